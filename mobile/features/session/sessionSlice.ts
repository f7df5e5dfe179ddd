import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { helpdeskSchema, userSchema } from '@rovedesk/core';
import * as z from 'zod';
import type { StoredWork } from '@/features/queue/workStorage';
import type { RootState } from '@/store/types';

export const ACCOUNT_KEY = 'account';

const accountSchema = z.object({
  /** New at each sign-in. The saved copy names the one that it belongs to. */
  sessionId: z.string(),
  apiUrl: z.string(),
  user: userSchema,
  helpdesk: helpdeskSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** Until first-run set-up is done, the server's session has neither a user nor a helpdesk. */
export const storedAccountSchema = accountSchema.or(
  accountSchema.extend({ user: z.null(), helpdesk: z.null() }),
);

export type SignOutReason = 'disabled' | 'requested' | 'alreadySetUp';

export interface SessionState {
  /** `unavailable`: the phone's storage could not be read, which is not a sign-out. */
  status: 'loading' | 'unavailable' | 'signedOut' | 'setup' | 'signedIn';
  token: string | null;
  /** Outlives a sign-out, since screens read it until they have unmounted. */
  account: Account | null;
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = {
  status: 'loading',
  token: null,
  account: null,
  signOutReason: null,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    storageUnavailable: (state): SessionState => ({ ...state, status: 'unavailable', token: null }),
    setupStarted: (_state, { payload: token }: PayloadAction<string>): SessionState => ({
      ...initialState,
      status: 'setup',
      token,
    }),
    signedIn: (
      _state,
      { payload }: PayloadAction<{ token: string; account: Account; work: StoredWork }>,
    ): SessionState => ({
      ...initialState,
      status: 'signedIn',
      token: payload.token,
      account: payload.account,
    }),
    signedOut: (state, { payload }: PayloadAction<SignOutReason | null>): SessionState => ({
      ...state,
      status: 'signedOut',
      token: null,
      signOutReason: payload,
    }),
  },
});

export const sessionReducer = slice.reducer;
export const { storageUnavailable, setupStarted, signedIn, signedOut } = slice.actions;

export const selectSignedIn = (state: RootState): boolean => state.session.status === 'signedIn';

export function selectAccount({ session }: RootState): Account {
  if (!session.account) throw new Error('Nobody has signed in.');
  return session.account;
}
