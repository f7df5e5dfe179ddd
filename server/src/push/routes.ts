import websocket, { type WebSocket } from '@fastify/websocket';
import { deviceInputSchema, PUSH_SIGNED_OUT, pushHelloSchema } from '@rovedesk/core';
import type { FastifyInstance } from 'fastify';
import { resumeSession } from '../auth/sessions';
import { ApiError } from '../http/errors';
import { noContent, type Routes } from '../http/routes';
import { Connections, TRY_AGAIN } from './connections';

const HELLO_WITHIN_MS = 10_000;
// Proxies commonly close a connection after a silent minute.
const HEARTBEAT_MS = 25_000;
const POLICY_VIOLATION = 1008;

/** For the whole server, so that an upgrade sent to any other route is closed too. */
export async function acceptWebSockets(app: FastifyInstance): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: 1024 },
    // A polite close would hold up a stopping server until every sleeping phone had timed out.
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
}

function tokenIn(hello: string): string | undefined {
  try {
    return pushHelloSchema.parse(JSON.parse(hello)).token;
  } catch {
    return undefined;
  }
}

const askForHello = (socket: WebSocket): void =>
  socket.close(POLICY_VIOLATION, 'Send { "token": … } first.');

export const pushRoutes: Routes = async (app, { db, clock, pushSender }) => {
  const connections = new Connections(db);
  const stopListening = await pushSender.listen((event) => connections.hear(event));
  // A beat that finds the database away is made up for by the next.
  const heartbeat = setInterval(() => connections.heartbeat().catch(() => {}), HEARTBEAT_MS);
  heartbeat.unref();
  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await stopListening();
  });

  async function admit(socket: WebSocket, token: string): Promise<void> {
    try {
      const { id: sessionId, user } = await resumeSession(db, token, clock.now());
      if (user) await connections.add({ socket, sessionId, userId: user.id });
      else socket.close(PUSH_SIGNED_OUT);
    } catch (error) {
      socket.close(error instanceof ApiError ? PUSH_SIGNED_OUT : TRY_AGAIN);
    }
  }

  // Public only until its first message, which must hold a token.
  app.get('/push', { websocket: true, config: { access: 'public' } }, (socket) => {
    const patience = setTimeout(askForHello, HELLO_WITHIN_MS, socket).unref();
    socket.once('message', (hello) => {
      clearTimeout(patience);
      const token = tokenIn(String(hello));
      if (token === undefined) askForHello(socket);
      else void admit(socket, token);
    });
  });

  app.put(
    '/devices',
    { schema: { body: deviceInputSchema, response: noContent } },
    async ({ body, user, session }, reply) => {
      const device = { ...body, userId: user.id, sessionId: session.id, updatedAt: clock.now() };
      await db
        .insertInto('devices')
        .values(device)
        .onConflict((taken) => taken.column('pushToken').doUpdateSet(device))
        .execute();
      return reply.status(204).send();
    },
  );
};
