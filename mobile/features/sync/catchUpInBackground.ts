import { syncNotifications } from '@/features/notifications/syncNotifications';
import { restoreSession } from '@/features/session/restoreSession';
import { runInBackground } from '@/services/backgroundTask';
import type { Services } from '@/services/Services';
import { engineFor } from '@/store/engine';
import { ignoreFailure } from '@/store/Failure';
import type { AsyncThunk } from '@/store/types';
import { catchUp } from './pullChanges';

const catchUpUnattended =
  (): AsyncThunk =>
  async (dispatch, getState, { flushCache }) => {
    if (getState().session.status === 'unavailable') await dispatch(restoreSession());
    // Side by side, since the OS may end the task during a long upload.
    await Promise.all([dispatch(catchUp()), dispatch(syncNotifications()).catch(ignoreFailure)]);
    await flushCache();
  };

/** Whenever the OS allows: sends the queue, syncs, and raises the alerts that were missed. */
export function catchUpInBackground(services: Services): void {
  void runInBackground(async () => {
    const { store, ready } = engineFor(services);
    await ready;
    await store.dispatch(catchUpUnattended());
  });
}
