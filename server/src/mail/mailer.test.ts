import { expect, onTestFinished, test } from 'vitest';
import { openMailbox } from '../../../dev/mailbox';
import { createSmtpMailer, MailRefused } from './mailer';

const PASSWORD = 'p@ss: wörd/1';
const LOGIN = `desk:${encodeURIComponent(PASSWORD)}`;
// The mailbox has its library's self-signed certificate.
const TRUSTING = '?tls.rejectUnauthorized=false';
// It reaches the mailbox, but isn't one of loopback's names.
const ELSEWHERE = '0.0.0.0';

async function mailServer(options = {}) {
  const passwords = [];
  const mailbox = await openMailbox(0, {
    disabledCommands: [],
    onAuth({ password }, _session, done) {
      passwords.push(password);
      done(password === PASSWORD ? null : new Error('Wrong password'), { user: 'desk' });
    },
    ...options,
  });
  onTestFinished(mailbox.close);
  const send = (origin, query = '') =>
    createSmtpMailer(`${origin}:${new URL(mailbox.url).port}${query}`, 'desk@harbour.example').send(
      { to: 'ann@harbour.example', subject: 'Hello', text: 'Hello' },
    );
  return { passwords, messages: mailbox.messages, send };
}

test.each([
  ['smtps', { secure: true }],
  ['smtp', {}],
])('%s: logs in over TLS, unless the certificate is untrusted', async (scheme, options) => {
  const { passwords, messages, send } = await mailServer(options);
  await expect(send(`${scheme}://${LOGIN}@${ELSEWHERE}`)).rejects.toThrow('Mail not sent');
  expect(passwords).toEqual([]);

  await send(`${scheme}://${LOGIN}@${ELSEWHERE}`, TRUSTING);
  expect([passwords, messages.length]).toEqual([[PASSWORD], 1]);
});

test('a password is sent without TLS only over loopback', async () => {
  const { passwords, messages, send } = await mailServer({ disabledCommands: ['STARTTLS'] });
  await expect(send(`smtp://${LOGIN}@${ELSEWHERE}`)).rejects.toThrow('STARTTLS');
  expect(passwords).toEqual([]);

  await send(`smtp://${LOGIN}@127.0.0.1`);
  expect(messages).toHaveLength(1);
});

test('a wrong password leaves the mail to be tried again', async () => {
  const { send } = await mailServer();
  const failure = await send('smtp://desk:wrong@127.0.0.1', TRUSTING).catch((error) => error);
  expect(failure.message).toContain('EAUTH');
  expect(failure).not.toBeInstanceOf(MailRefused);
});
