import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '@/services/Services';
import type { Loop } from './loop';
import type { RootState } from './rootReducer';

export type { RootState };

/** What every thunk is handed. */
export interface Runtime {
  services: Services;
  sync: Loop;
  /** Text and photos are sent side by side, so that an upload holds back no text. */
  senders: readonly Loop[];
  /** Fetches the thumbnails of the user's own tickets. */
  thumbnails: Loop;
  /** Resolves once the cached slices were written, or failed to be. */
  flushCache: () => Promise<unknown>;
}

export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Runtime, UnknownAction>;
export type AsyncThunk<Result = void> = Thunk<Promise<Result>>;
