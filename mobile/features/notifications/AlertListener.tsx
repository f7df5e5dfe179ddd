import { useEffect, useRef } from 'react';
import { selectOnline } from '@/features/connection/connectionSlice';
import { useServices } from '@/services/ServicesContext';
import { ignoreFailure } from '@/store/Failure';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { listenForAlerts } from './listenForAlerts';
import { selectUnread } from './notificationsSlice';
import { syncNotifications } from './syncNotifications';

const selectSyncedCursor = (state: RootState): string | null =>
  selectOnline(state) && state.copy.meta.syncedAt ? state.copy.meta.cursor : null;

/** Mounted once, for as long as someone is signed in. */
export function AlertListener(): null {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const token = useAppSelector((state) => state.session.token);
  const cursor = useAppSelector(selectSyncedCursor);
  const unread = useAppSelector(selectUnread);
  const unreadBefore = useRef(unread);

  useEffect(() => {
    if (token) return dispatch(listenForAlerts(token));
  }, [dispatch, token]);

  // Following the sync also brings alerts through a network that blocks WebSockets.
  useEffect(() => {
    if (cursor) dispatch(syncNotifications()).catch(ignoreFailure);
  }, [dispatch, cursor]);

  useEffect(() => {
    const stillUnread = new Set(unread.map(({ id }) => id));
    for (const { id } of unreadBefore.current) {
      if (!stillUnread.has(id)) push.dismiss(id).catch(ignoreFailure);
    }
    unreadBefore.current = unread;
  }, [push, unread]);

  return null;
}
