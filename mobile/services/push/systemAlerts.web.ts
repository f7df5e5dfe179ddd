import type { Notification as TicketNotification } from '@rovedesk/core';
import { createSignal } from '../signal';
import type { SystemAlerts } from './PushService';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

const opened = createSignal<TicketNotification>();
const showing = new Map<string, Notification>();

export const systemAlerts: SystemAlerts = {
  platform: 'web',
  // Safari on an iPhone has no notifications for a page.
  permission: async () => PERMISSIONS[globalThis.Notification?.permission ?? 'denied'],
  askPermission: async () => PERMISSIONS[await Notification.requestPermission()],

  async show(notification, title) {
    if ((await systemAlerts.permission()) !== 'granted') return false;
    const alert = new Notification(title, { body: notification.text, tag: notification.id });
    showing.set(notification.id, alert);
    alert.onclose = () => showing.delete(notification.id);
    alert.onclick = () => {
      window.focus();
      alert.close();
      opened.emit(notification);
    };
    return true;
  },
  dismiss: async (id) => showing.get(id)?.close(),
  dismissAll: async () => showing.forEach((alert) => alert.close()),
  onOpen: opened.subscribe,
};
