import type { Notification } from '@rovedesk/core';

export interface PushSender {
  /** Called once the rows are committed. A phone that misses a push catches up from them. */
  send(notifications: Notification[]): Promise<void>;
  /** Closes the connections of sessions that have ended. */
  disconnect(sessionIds: string[]): Promise<void>;
}
