import type { Notification } from '@rovedesk/core';
import { anyReply, callApi } from '@/features/connection/callApi';
import { selectAccount, selectSignedIn } from '@/features/session/sessionSlice';
import { t } from '@/i18n';
import { ignoreFailure } from '@/store/Failure';
import type { AsyncThunk, RootState } from '@/store/types';
import { firstTime } from './firstTime';

// Android drops a faster burst. The rest are in the list, and are e-mailed.
const MOST_AT_ONCE = 5;

export const isForCurrentUser = (state: RootState, { userId }: Notification): boolean =>
  selectSignedIn(state) && selectAccount(state).user.id === userId;

/** Takes them newest first, and raises each only once. Resolves to those the system refused. */
export const raiseAlerts =
  (notifications: Notification[]): AsyncThunk<Notification[]> =>
  async (dispatch, getState, { services: { push } }) => {
    const freshIds = await dispatch(
      firstTime(
        'raised',
        notifications.map(({ id }) => id),
      ),
    );
    const fresh = notifications.filter(({ id }) => freshIds.includes(id)).slice(0, MOST_AT_ONCE);
    const ids: string[] = [];
    const refused: Notification[] = [];
    for (const notification of fresh.reverse()) {
      if (!isForCurrentUser(getState(), notification)) continue;
      const title = t(`notifications.kind.${notification.kind}`);
      if (await push.show(notification, title).catch(ignoreFailure)) ids.push(notification.id);
      else refused.push(notification);
    }
    // Nobody may be at a browser, so what it shows is still e-mailed.
    if (ids.length > 0 && push.platform !== 'web') {
      const request = { method: 'POST', url: '/notifications/shown', data: { ids } };
      await dispatch(callApi(request, anyReply)).catch(ignoreFailure);
    }
    return refused;
  };
