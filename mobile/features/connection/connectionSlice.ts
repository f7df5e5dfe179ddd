import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AsyncThunk, RootState, Thunk } from '@/store/types';

const TICK_MS = 30_000;

export interface ConnectionState {
  /** Whether our server answers, which a connected phone can't take for granted. */
  online: boolean;
  phoneTime: number;
}

const initialState: ConnectionState = { online: true, phoneTime: 0 };

const slice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    ticked(state, { payload }: PayloadAction<number>) {
      state.phoneTime = payload;
    },
  },
});

export const connectionReducer = slice.reducer;
export const { reachabilityChanged } = slice.actions;

export const tick =
  (): AsyncThunk<number> =>
  async (dispatch, _getState, { services }) => {
    dispatch(slice.actions.ticked(services.clock.now()));
    return TICK_MS;
  };

const onServerClock = (phoneTime: number, offsetMs: number): string =>
  new Date(phoneTime + offsetMs).toISOString();

/** This instant on the server's clock. */
export const serverTime =
  (): Thunk<string> =>
  (_dispatch, getState, { services }) =>
    onServerClock(services.clock.now(), getState().copy.meta.clockOffsetMs);

export const selectOnline = (state: RootState): boolean => state.connection.online;

/** The server's time, moving twice a minute, for whatever a screen counts from now. */
export const selectNow = createSelector(
  [
    (state: RootState) => state.connection.phoneTime,
    (state: RootState) => state.copy.meta.clockOffsetMs,
  ],
  onServerClock,
);
