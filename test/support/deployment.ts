import { fileURLToPath } from 'node:url';
import { readSettings } from '@rovedesk/server/settings';
import { startServer } from '@rovedesk/server/startServer';
import { openMailbox } from '../../dev/mailbox';
import { createTestClock } from './clock';
import { createTestDatabase } from './database';
import { freePort } from './freePort';

const WEB_ROOT =
  process.env.WEB_ROOT || fileURLToPath(new URL('../../mobile/dist', import.meta.url));

export const environmentFor = (databaseUrl: string, smtpUrl: string, port: number) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Harbour Support <desk@harbour.example>',
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  HOST: '127.0.0.1',
  PORT: String(port),
  LOG_LEVEL: 'error',
  WEB_ROOT,
});

/** The server as production assembles it, on a throwaway database and a real SMTP listener. */
export async function deploy() {
  const [database, mailbox, port] = await Promise.all([
    createTestDatabase(),
    openMailbox(),
    freePort(),
  ]);
  const clock = createTestClock();
  const settings = readSettings(environmentFor(database.url, mailbox.url, port));
  const url = settings.PUBLIC_URL;
  let server = await startServer(settings, clock);

  /** Each call resolves to the reply's body, and rejects unless it was a success. */
  function as({ token }: { token: string }) {
    const caller = (method: string) => async (path: string, content?: unknown) => {
      const isForm = content instanceof FormData;
      const reply = await fetch(url + path, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          ...(!isForm && { 'content-type': 'application/json' }),
        },
        body: isForm ? content : JSON.stringify(content),
      });
      if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${await reply.text()}`);
      return reply.status === 204 ? undefined : reply.json();
    };
    return {
      get: caller('GET'),
      post: caller('POST'),
      patch: caller('PATCH'),
      delete: caller('DELETE'),
    };
  }

  return {
    url,
    databaseUrl: database.url,
    mailbox,
    clock,
    as,
    db: () => server.db,
    stop: () => server.close(),
    start: async () => void (server = await startServer(settings, clock)),
    async close() {
      await server.close();
      await Promise.all([mailbox.close(), database.drop()]);
    },
  };
}
export type Deployment = Awaited<ReturnType<typeof deploy>>;
