import { LIMITS, notificationPageSchema, type MarkRead } from '@rovedesk/core';
import { anyReply, callApi } from '@/features/connection/callApi';
import { callForCopy } from '@/features/copy/takeIn';
import { selectSignedIn } from '@/features/session/sessionSlice';
import { ignoreFailure } from '@/store/Failure';
import type { AsyncThunk } from '@/store/types';
import {
  newestReceived,
  olderReceived,
  readHere,
  readsSent,
  selectUnread,
  selectUnreadCount,
} from './notificationsSlice';
import { raiseAlerts } from './raiseAlerts';

const url = '/notifications';

const sendRead = (data: MarkRead): AsyncThunk<unknown> =>
  callApi({ method: 'POST', url: `${url}/read`, data }, anyReply);

/** Tells the server what was read, fetches the newest page, and raises the alerts it missed. */
export const syncNotifications =
  (): AsyncThunk =>
  (dispatch, getState, { services }) =>
    // In turns, so that a slow page never replaces a newer one.
    services.tabs.exclusive(url, async () => {
      if (!selectSignedIn(getState())) return;
      while (getState().notifications.unsentReads.length > 0) {
        const ids = getState().notifications.unsentReads.slice(0, LIMITS.pageSize);
        await dispatch(sendRead({ ids }));
        dispatch(readsSent(ids));
      }
      dispatch(newestReceived(await dispatch(callApi({ url }, notificationPageSchema))));

      // What was already waiting at sign-in is only listed.
      const { firstSyncAt } = getState().copy.meta;
      const missed = getState()
        .notifications.items.slice(0, LIMITS.pageSize)
        .filter(({ read, createdAt }) => !read && firstSyncAt && createdAt >= firstSyncAt);
      await dispatch(raiseAlerts(missed));
    });

export const loadOlderNotifications = (): AsyncThunk => async (dispatch, getState) => {
  const { nextCursor: cursor } = getState().notifications;
  if (!cursor) return;
  const page = await dispatch(callForCopy({ url, params: { cursor } }, notificationPageSchema));
  dispatch(olderReceived({ ...page, cursor }));
};

/** Shows at once, and reaches the server whenever there is a connection. It never rejects. */
export const markRead =
  (which: MarkRead): AsyncThunk =>
  async (dispatch, getState) => {
    const state = getState();
    const unread = selectUnread(state);
    const ids = unread
      .filter(({ id, ticketId }) =>
        'ids' in which ? which.ids.includes(id) : 'all' in which || ticketId === which.ticketId,
      )
      .map(({ id }) => id);
    const serverMayHaveMore =
      state.notifications.nextCursor === undefined || selectUnreadCount(state) > unread.length;
    if (ids.length === 0 && !serverMayHaveMore) return;

    dispatch(readHere(ids));
    // Only ids wait for a connection: "all", sent hours later, would cover what nobody has seen.
    if (serverMayHaveMore) await dispatch(sendRead(which)).catch(ignoreFailure);
    await dispatch(syncNotifications()).catch(ignoreFailure);
  };
