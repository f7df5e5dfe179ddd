import type { WebSocket } from '@fastify/websocket';
import { PUSH_SIGNED_OUT, type PushMessage } from '@rovedesk/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { PushEvent } from './pushSender';

/** WebSocket's own close code. The app answers it by reconnecting and catching up. */
export const TRY_AGAIN = 1013;

interface Connection {
  socket: WebSocket;
  userId: string;
  sessionId: string;
}

const tell = ({ socket }: Connection, message: PushMessage): void =>
  socket.send(JSON.stringify(message));

/** The signed-in sockets that this process holds. */
export class Connections {
  private readonly byUser = new Map<string, Set<Connection>>();
  private readonly owingAPong = new WeakSet<WebSocket>();

  constructor(private readonly db: Db) {}

  async add(connection: Connection): Promise<void> {
    const { socket, userId } = connection;
    if (socket.readyState !== socket.OPEN) return;
    const ofUser = this.byUser.get(userId) ?? new Set();
    this.byUser.set(userId, ofUser.add(connection));
    socket.on('pong', () => this.owingAPong.delete(socket));
    socket.on('close', () => ofUser.delete(connection));

    // A sign-out since the token was checked found no connection to close.
    await this.closeEnded([connection]);
    tell(connection, { type: 'ready' });
  }

  hear(event: PushEvent): void {
    if (event.type === 'notification') {
      this.byUser.get(event.notification.userId)?.forEach((connection) => tell(connection, event));
      return;
    }
    for (const { socket, sessionId } of this.all()) {
      if (event.type === 'gap') socket.close(TRY_AGAIN);
      else if (sessionId === event.sessionId) socket.close(PUSH_SIGNED_OUT);
    }
  }

  /** Drops whoever ignored the last beat, and sessions whose end was never announced. */
  async heartbeat(): Promise<void> {
    for (const { socket } of this.all()) {
      if (this.owingAPong.has(socket)) socket.terminate();
      else socket.ping();
      this.owingAPong.add(socket);
    }
    await this.closeEnded(this.all());
  }

  private all(): Connection[] {
    return [...this.byUser.values()].flatMap((ofUser) => [...ofUser]);
  }

  private async closeEnded(connections: Connection[]): Promise<void> {
    const live = await this.db
      .selectFrom('sessions')
      .select('id')
      .where(sql<boolean>`id = any(${connections.map(({ sessionId }) => sessionId)})`)
      .where('revoked', '=', false)
      .execute();
    const liveIds = new Set(live.map(({ id }) => id));
    for (const { socket, sessionId } of connections) {
      if (!liveIds.has(sessionId)) socket.close(PUSH_SIGNED_OUT);
    }
  }
}
