import { forgetSavedPhotos } from '@/features/copy/photoNames';
import { ignoreFailure } from '@/store/Failure';
import type { AsyncThunk } from '@/store/types';
import { ACCOUNT_KEY, signedOut, type SignOutReason } from './sessionSlice';

/** Wipes the token and the saved copy. Unsent work stays on the disk, for its author alone. */
export const endSession =
  (reason: SignOutReason): AsyncThunk =>
  async (dispatch, _getState, { services, flushCache }) => {
    const { storage, vault, photos, tabs, push } = services;
    dispatch(signedOut(reason));
    await tabs.exclusive(ACCOUNT_KEY, () =>
      Promise.all(
        [
          storage.write({ [ACCOUNT_KEY]: null }),
          vault.write(null),
          forgetSavedPhotos(photos),
          push.dismissAll(),
          flushCache(),
        ].map((wipe) => wipe.catch(ignoreFailure)),
      ),
    );
    tabs.announceWrite([ACCOUNT_KEY]);
  };
