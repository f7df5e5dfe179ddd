import { createTransport } from 'nodemailer';

type Address = string | { name: string; address: string };

/** Always plain text, so nothing that a user typed can become markup. */
export interface Mail {
  to: Address;
  subject: string;
  text: string;
  replyTo?: Address;
  messageId?: string;
  inReplyTo?: string;
  references?: string[];
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Rejects with `MailRefused` where trying again would not help. */
  send(mail: Mail): Promise<void>;
}

export class MailRefused extends Error {}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

// A failed login or connection is the operator's to mend, after which the mail can still go.
const ABOUT_THE_MAIL = ['EENVELOPE', 'EMESSAGE'];

function errorFor({ code = '', command, responseCode }: SmtpFailure): Error {
  // Not the server's own words, which quote addresses and would end up in the log.
  const message = `Mail not sent: ${[code, command, responseCode].filter(Boolean).join(', ')}`;
  const isForNow = responseCode !== undefined && responseCode < 500;
  return ABOUT_THE_MAIL.includes(code) && !isForNow ? new MailRefused(message) : new Error(message);
}

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailer(url: string, from: string): Mailer {
  const { password, hostname } = new URL(url);
  const transport = createTransport({
    url,
    // Otherwise a server that offers no TLS, or seems to, would get the password in the clear.
    requireTLS: password !== '' && !LOOPBACK.includes(hostname),
    dnsTimeout: 10_000,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 60_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from }).catch((failure: SmtpFailure) => {
        throw errorFor(failure);
      });
    },
  };
}
