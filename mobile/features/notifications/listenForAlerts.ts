import type { Notification } from '@rovedesk/core';
import { showToast } from '@/components/ui/Toast';
import { anyReply, callApi } from '@/features/connection/callApi';
import { selectAccount } from '@/features/session/sessionSlice';
import { syncNow } from '@/features/sync/pullChanges';
import { t } from '@/i18n';
import type { Unsubscribe } from '@/services/Services';
import { ignoreFailure } from '@/store/Failure';
import { createLoop } from '@/store/loop';
import type { Thunk } from '@/store/types';
import { firstTime } from './firstTime';
import { followAlert } from './followAlert';
import { isForCurrentUser, raiseAlerts } from './raiseAlerts';
import { syncNotifications } from './syncNotifications';

/** Registers this device for the signed-in user, and takes their pushes and taps. */
export const listenForAlerts =
  (token: string): Thunk<Unsubscribe> =>
  (dispatch, getState, { services: { push, clock } }) => {
    const list = createLoop(clock, () => dispatch(syncNotifications()));
    const registration = createLoop(clock, async () => {
      const data = { pushToken: await push.register(), platform: push.platform };
      await dispatch(callApi({ method: 'PUT', url: '/devices', data }, anyReply));
    });

    // A browser asks only after a click, which the banner provides.
    async function askOncePerSignIn(): Promise<void> {
      if (push.platform === 'web' || (await push.permission()) !== 'askable') return;
      const [first] = await dispatch(firstTime('asked', [selectAccount(getState()).sessionId]));
      if (first) await push.askPermission();
    }

    async function receive(notification: Notification): Promise<void> {
      void dispatch(syncNow());
      const raising = dispatch(raiseAlerts([notification])).catch(() => [notification]);
      void list.run();
      const [refused] = await raising;
      if (!refused || refused.ticketId === getState().notifications.openTicketId) return;
      showToast({
        text: refused.text,
        action: { label: t('notifications.open'), onPress: () => dispatch(followAlert(refused)) },
      });
    }

    async function open(notification: Notification): Promise<void> {
      // Android reports the tap again when it restarts the app from the recent apps.
      const ids = [notification.id];
      const [first] = await dispatch(firstTime('tapped', ids)).catch(() => ids);
      if (first && isForCurrentUser(getState(), notification)) dispatch(followAlert(notification));
    }

    const subscriptions = [
      push.onReceive(receive),
      push.onOpen(open),
      push.connect(token, list.run),
      list.stop,
      registration.stop,
    ];
    void registration.run();
    askOncePerSignIn().catch(ignoreFailure);
    return () => subscriptions.forEach((stop) => stop());
  };
