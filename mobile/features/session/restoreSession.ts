import { trimCopy } from '@/features/copy/takeIn';
import { mirrorWork } from '@/features/queue/mirrorWork';
import { readWork, WORK_LOCK } from '@/features/queue/workStorage';
import { catchUp } from '@/features/sync/pullChanges';
import { decodeRow } from '@/store/storedFormat';
import type { AsyncThunk } from '@/store/types';
import {
  ACCOUNT_KEY,
  selectSignedIn,
  setupStarted,
  signedIn,
  signedOut,
  storageUnavailable,
  storedAccountSchema,
} from './sessionSlice';

/** Takes up whichever session is on the disk, with its user's unsent work. */
export const restoreSession =
  (): AsyncThunk =>
  (dispatch, _getState, { services: { storage, vault, tabs, apiUrl } }) =>
    tabs.exclusive(ACCOUNT_KEY, async () => {
      try {
        const account = decodeRow(
          (await storage.read(ACCOUNT_KEY)).get(ACCOUNT_KEY),
          storedAccountSchema,
        );
        // A token alone is no session: iOS keeps it through a reinstall.
        const token = account?.apiUrl === apiUrl && (await vault.read());
        if (!token) return void dispatch(signedOut(null));
        if (!account.user) return void dispatch(setupStarted(token));
        await tabs.exclusive(WORK_LOCK, async () =>
          dispatch(signedIn({ token, account, work: await readWork(storage, account) })),
        );
      } catch {
        return void dispatch(storageUnavailable());
      }
      dispatch(trimCopy());
      void dispatch(catchUp());
    });

export const followOtherTab =
  (writtenKeys: string[]): AsyncThunk =>
  async (dispatch, getState) => {
    if (writtenKeys.includes(ACCOUNT_KEY)) await dispatch(restoreSession());
    else if (selectSignedIn(getState())) await dispatch(mirrorWork(writtenKeys));
  };
