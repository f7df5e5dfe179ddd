import { sessionSchema, type Session, type Setup, type Verification } from '@rovedesk/core';
import { anyReply, callApi } from '@/features/connection/callApi';
import { ignoreFailure, isFailure, throwStorageFailure } from '@/store/Failure';
import { encodeRow } from '@/store/storedFormat';
import type { AsyncThunk } from '@/store/types';
import { endSession } from './endSession';
import { restoreSession } from './restoreSession';
import { ACCOUNT_KEY, type SignOutReason } from './sessionSlice';

export const beginSession =
  ({ token, user, helpdesk }: Session): AsyncThunk =>
  async (dispatch, _getState, { services: { storage, vault, tabs, apiUrl, newId } }) => {
    const account = { sessionId: newId(), apiUrl, user, helpdesk };
    await tabs
      .exclusive(ACCOUNT_KEY, async () => {
        // In this order, no crash leaves one user's token beside another's account.
        await storage.write({ [ACCOUNT_KEY]: null });
        await vault.write(token);
        await storage.write({ [ACCOUNT_KEY]: encodeRow(account) });
      })
      .catch(throwStorageFailure);
    tabs.announceWrite([ACCOUNT_KEY]);
    await dispatch(restoreSession());
  };

export const requestCode = (email: string): AsyncThunk<unknown> =>
  callApi({ method: 'POST', url: '/auth/code', data: { email } }, anyReply);

const openSession =
  (url: string, data: Verification | Setup): AsyncThunk =>
  async (dispatch) =>
    dispatch(beginSession(await dispatch(callApi({ method: 'POST', url, data }, sessionSchema))));

export const verifyCode = (verification: Verification): AsyncThunk =>
  openSession('/auth/verify', verification);

export const signOut =
  (reason: SignOutReason = 'requested'): AsyncThunk =>
  (dispatch) => {
    dispatch(callApi({ method: 'POST', url: '/auth/sign-out', data: {} }, anyReply)).catch(
      ignoreFailure,
    );
    return dispatch(endSession(reason));
  };

/** Whoever finishes second has nothing left to set up, and goes back to sign-in. */
export const setUpHelpdesk =
  (setup: Setup): AsyncThunk =>
  async (dispatch) => {
    try {
      await dispatch(openSession('/setup', setup));
    } catch (error) {
      if (!isFailure(error, 'refused') || error.refusal?.code !== 'already_set_up') throw error;
      await dispatch(signOut('alreadySetUp'));
    }
  };
