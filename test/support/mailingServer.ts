import { createSmtpMailer } from '@rovedesk/server/mail/mailer';
import { openMailbox } from '../../dev/mailbox';
import { runDueJobs } from './jobs';
import { createTestServer } from './server';

/** A test server with a helpdesk, whose mail goes over SMTP to a mailbox of its own. */
export async function createMailingServer() {
  const mailbox = await openMailbox();
  const mailer = createSmtpMailer(mailbox.url, 'Harbour Support <help@harbour.example>');
  const server = await createTestServer({ mailer });
  return {
    ...server,
    ...(await server.createHelpdesk()),
    mailbox,
    /** Resolves to the mail that they sent. */
    async runJobs() {
      const before = mailbox.messages.length;
      await runDueJobs(server);
      return mailbox.messages.slice(before);
    },
    close: () => Promise.all([server.close(), mailbox.close()]),
  };
}
