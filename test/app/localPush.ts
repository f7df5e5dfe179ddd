import type { Notification } from '@rovedesk/core';
import type { AlertPermission, PushService } from '@/services/push/PushService';
import type { Services } from '@/services/Services';
import { createSignal } from '@/services/signal';
import { createLoop } from '@/store/loop';

const POLL_MS = 15_000;

/** The system's side of alerts, which outlives the app. */
export function createAlertTray() {
  return {
    permission: 'granted' as AlertPermission,
    /** What the user says when asked. */
    answer: 'granted' as AlertPermission,
    timesAsked: 0,
    settingsOpened: false,
    showing: new Map<string, Notification>(),
    /** Every alert ever shown, as "title: text". */
    history: [] as string[],
  };
}

/** Push with no socket: it polls `GET /notifications`, and a test can `emit` and `tap`. */
export function createLocalPush(
  { http, apiUrl, clock }: Pick<Services, 'http' | 'apiUrl' | 'clock'>,
  tray: ReturnType<typeof createAlertTray>,
) {
  const received = createSignal<Notification>();
  const opened = createSignal<Notification>();
  const emitted = new Set<string>();

  function emit(notification: Notification) {
    emitted.add(notification.id);
    received.emit(notification);
  }

  const push: PushService = {
    platform: 'ios',
    register: async () => 'local-push-token',
    onReceive: received.subscribe,
    onOpen: opened.subscribe,
    connect(token, onGap) {
      const since = new Date(clock.now()).toISOString();
      const headers = { authorization: `Bearer ${token}` };
      const poll = createLoop(clock, async () => {
        const { data } = await http.get('/notifications', { baseURL: apiUrl, headers });
        data.items
          .filter(({ id, read, createdAt }) => !read && createdAt >= since && !emitted.has(id))
          .forEach(emit);
        return POLL_MS;
      });
      void poll.run().then(onGap);
      return poll.stop;
    },
    permission: async () => tray.permission,
    async askPermission() {
      tray.timesAsked += 1;
      return (tray.permission = tray.answer);
    },
    openSettings: async () => void (tray.settingsOpened = true),
    async show(notification, title) {
      if (tray.permission !== 'granted') return false;
      tray.showing.set(notification.id, notification);
      tray.history.push(`${title}: ${notification.text}`);
      return true;
    },
    dismiss: async (id) => void tray.showing.delete(id),
    dismissAll: async () => tray.showing.clear(),
  };
  return { push, emit, tap: opened.emit };
}
