import { fileURLToPath } from 'node:url';
import { readSettings } from '@rovedesk/server/settings';
import { startServer } from '@rovedesk/server/startServer';
import { openMailbox } from '../../dev/mailbox';
import { createTestClock } from './clock';
import { createTestDatabase } from './database';
import { freePort } from './freePort';

const WEB_ROOT =
  process.env.WEB_ROOT || fileURLToPath(new URL('../../mobile/dist', import.meta.url));

/** The server as production assembles it, on a throwaway database and a real SMTP listener. */
export async function deploy() {
  const [database, mailbox, port] = await Promise.all([
    createTestDatabase(),
    openMailbox(),
    freePort(),
  ]);
  const url = `http://127.0.0.1:${port}`;
  const clock = createTestClock();
  const settings = readSettings({
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Harbour Support <desk@harbour.example>',
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: String(port),
    LOG_LEVEL: 'error',
    WEB_ROOT,
  });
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
