import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  /** Who it was really delivered to, whatever its headers say. */
  recipients: string[];
  subject: string;
  text: string;
  source: string;
}

const REFUSAL_CODES = { forGood: 550, forNow: 451 };
const WAIT_LIMIT_MS = 30_000;

interface Mailbox {
  /** What to give the server as SMTP_URL. */
  url: string;
  messages: ReceivedMail[];
  /** The oldest mail to this address that no earlier call returned. Waits for it to arrive. */
  next(address: string): Promise<ReceivedMail>;
  subscribe(listener: (mail: ReceivedMail) => void): void;
  /** Returns a function that lifts the refusal. */
  refuse(address: string, howLong: keyof typeof REFUSAL_CODES): () => void;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it is sent and passes nothing on. */
export async function openMailbox(port = 0, options?: SMTPServerOptions): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  const returned = new Set<ReceivedMail>();
  const refusals = new Map<string, number>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      const responseCode = refusals.get(address);
      done(responseCode ? Object.assign(new Error('Mailbox unavailable'), { responseCode }) : null);
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      try {
        const source = await buffer(stream);
        const { subject = '', text = '', ...parsed } = await simpleParser(source);
        const mail = { ...parsed, subject, text, recipients, source: source.toString() };
        messages.push(mail);
        arrivals.emit('mail', mail);
        done();
      } catch (error) {
        done(error as Error);
      }
    },
    ...options,
  });
  // A sender that dies in the middle of a mail must not take the mailbox with it.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  async function next(address: string): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(WAIT_LIMIT_MS);
    for (;;) {
      const mail = messages.find((it) => it.recipients.includes(address) && !returned.has(it));
      if (mail) {
        returned.add(mail);
        return mail;
      }
      await once(arrivals, 'mail', { signal }).catch(() => {
        throw new Error(`No mail arrived for ${address}.`);
      });
    }
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    next,
    subscribe: (onMail) => void arrivals.on('mail', onMail),
    refuse(address, howLong) {
      refusals.set(address, REFUSAL_CODES[howLong]);
      return () => void refusals.delete(address);
    },
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}

export function signInCodeIn({ subject, text }: ReceivedMail): string | undefined {
  return /sign-in code/i.test(subject) ? /\b\d{6}\b/.exec(text)?.[0] : undefined;
}
