import type { Notification } from '@rovedesk/core';
import { sql } from 'kysely';
import { runPrepared, type Database } from '../db/database';
import { listenTo } from './listenTo';

export type PushEvent =
  | { type: 'notification'; notification: Notification }
  | { type: 'sessionEnded'; sessionId: string }
  // The listener was cut off for a while, and may have missed either of the others.
  | { type: 'gap' };

export interface PushSender {
  /** Called once the rows are committed. A phone that misses a push catches up from them. */
  send(notifications: Notification[]): Promise<void>;
  /** Closes the connections of sessions that have ended. */
  disconnect(sessionIds: string[]): Promise<void>;
  /** Hears what any server process sends. Resolves to the function that stops it. */
  listen(onEvent: (event: PushEvent) => void): Promise<() => Promise<void>>;
}

const CHANNEL = 'rovedesk_push';

/** Reaches every server process through PostgreSQL, since any of them may hold a user's socket. */
export function createPushSender({ db, pool }: Database): PushSender {
  // One event to a message keeps each far below PostgreSQL's limit of 8,000 bytes.
  async function publish(events: PushEvent[]): Promise<void> {
    await runPrepared(
      db,
      sql`select pg_notify(${CHANNEL}, event::text)
        from json_array_elements(${JSON.stringify(events)}) event`,
    );
  }

  return {
    send: (notifications) =>
      publish(notifications.map((notification) => ({ type: 'notification', notification }))),
    disconnect: (sessionIds) =>
      publish(sessionIds.map((sessionId) => ({ type: 'sessionEnded', sessionId }))),
    listen: (onEvent) =>
      listenTo({
        connectionString: pool.options.connectionString,
        channel: CHANNEL,
        onMessage: (payload) => onEvent(JSON.parse(payload) as PushEvent),
        onResumed: () => onEvent({ type: 'gap' }),
      }),
  };
}
