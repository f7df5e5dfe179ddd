import type { Notification } from '@rovedesk/core';
import type { Unsubscribe } from '../Services';

export interface PushService {
  /** Resolves to this install's push token. */
  register(): Promise<string>;
  onReceive(handler: (notification: Notification) => void): Unsubscribe;
  onOpen(handler: (ticketId: string) => void): Unsubscribe;
}
