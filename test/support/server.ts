import type { Notification } from '@rovedesk/core';
import { buildServer, type ServerOptions } from '@rovedesk/server/buildServer';
import { openDatabase } from '@rovedesk/server/db/database';
import { migrate } from '@rovedesk/server/db/migrate';
import type { Services } from '@rovedesk/server/http/routes';
import type { Mailer } from '@rovedesk/server/mail/mailer';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { createTestClock } from './clock';
import { createTestDatabase, type TestDatabase } from './database';
import { createHelpdesk } from './helpdesk';

type Headers = Record<string, string>;

/** Calls the API in process. Each call resolves to `{ status, body, headers }`. */
export function apiClient(app: FastifyInstance, token?: string) {
  async function send(
    method: InjectOptions['method'],
    url: string,
    json?: unknown,
    more?: Headers,
  ) {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...more,
    };
    const reply = await app.inject({ method, url, headers, payload: JSON.stringify(json) });
    const isJson = String(reply.headers['content-type']).includes('json');
    const body = isJson ? reply.json() : undefined;
    return { status: reply.statusCode, headers: reply.headers, body, bytes: reply.rawPayload };
  }
  return {
    send,
    get: (url: string, headers?: Headers) => send('GET', url, undefined, headers),
    post: (url: string, json?: unknown, headers?: Headers) => send('POST', url, json, headers),
    put: (url: string, json?: unknown, headers?: Headers) => send('PUT', url, json, headers),
    patch: (url: string, json?: unknown, headers?: Headers) => send('PATCH', url, json, headers),
    delete: (url: string, headers?: Headers) => send('DELETE', url, undefined, headers),
  };
}

export type ApiClient = ReturnType<typeof apiClient>;

/** The real server on a throwaway database. Unless others are given, mail and pushes are recorded. */
export async function createTestServer(
  options: Partial<Omit<ServerOptions, 'db' | 'clock'>> = {},
  existing?: TestDatabase,
) {
  const { url, drop } = existing ?? (await createTestDatabase());
  const database = openDatabase(url, 6);
  if (existing) await migrate(database);
  const clock = createTestClock();
  const mails: Parameters<Mailer['send']>[0][] = [];
  const pushes: Notification[] = [];
  const services: Services = {
    db: database.db,
    clock,
    mailer: options.mailer ?? { send: async (mail) => void mails.push(mail) },
    pushSender: options.pushSender ?? {
      send: async (notifications) => void pushes.push(...notifications),
      disconnect: async () => {},
      listen: async () => async () => {},
    },
  };
  const app = await buildServer({ ...options, ...services });

  return {
    app,
    services,
    database,
    databaseUrl: url,
    db: database.db,
    clock,
    mails,
    pushes,
    /** A client with this user's token, or with none. */
    as: (user?: { token: string }) => apiClient(app, user?.token),
    createHelpdesk: () => createHelpdesk(database.db, clock),
    /** Resolves to its address, on a free loopback port. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await app.close();
      await database.close();
      await drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
