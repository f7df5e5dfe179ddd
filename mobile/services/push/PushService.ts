import type { DeviceInput, Notification } from '@rovedesk/core';
import type { Unsubscribe } from '../Services';

/** `askable`: not granted, and the system would still show its question. */
export type AlertPermission = 'granted' | 'askable' | 'denied';

/** The alerts of the phone, or of the browser. */
export interface SystemAlerts {
  platform: DeviceInput['platform'];
  permission(): Promise<AlertPermission>;
  askPermission(): Promise<AlertPermission>;
  /** Absent in a browser, whose settings no page can open. */
  openSettings?: () => Promise<void>;
  /** Resolves to whether the system showed it. */
  show(notification: Notification, title: string): Promise<boolean>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Called for a tap on an alert, also for the one that started the app. */
  onOpen(handler: (notification: Notification) => void): Unsubscribe;
}

export interface PushService extends SystemAlerts {
  /** Resolves to this install's push token. */
  register(): Promise<string>;
  /**
   * Receives this session's notifications until the result is called. `onGap` says that some may
   * have been missed: the connection has just opened, or the server has ended the session.
   */
  connect(sessionToken: string, onGap: () => void): Unsubscribe;
  onReceive(handler: (notification: Notification) => void): Unsubscribe;
}
