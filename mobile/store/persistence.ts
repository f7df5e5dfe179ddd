import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type * as z from 'zod';
import type { KeyValueStorage } from '@/services/Services';
import { ignoreFailure } from './Failure';
import { decodeRow, encodeRow } from './storedFormat';

/** Where redux-persist keeps one slice. It is handed the state itself, not its JSON. */
export interface SliceStorage<State> {
  getItem(key: string): Promise<Partial<State> | undefined>;
  setItem(key: string, state: State): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One row, for a small slice. Only what `schema` names is stored. */
export function rowStorage<State>(
  storage: KeyValueStorage,
  schema: z.ZodType<Partial<State>>,
): SliceStorage<State> {
  return {
    getItem: async (key) => decodeRow((await storage.read(key)).get(key), schema),
    setItem: async (key, state) => storage.write({ [key]: encodeRow(schema.parse(state)) }),
    removeItem: (key) => storage.write({ [key]: null }),
  };
}

/**
 * Only for what can be fetched again: redux-persist reports success after a failed write, and
 * overwrites what it failed to read. The queue and drafts are written by `workStorage`.
 */
export function cached<State>(
  key: string,
  reducer: Reducer<State>,
  storage: SliceStorage<NoInfer<State>>,
): Reducer<State> {
  const config = {
    key,
    keyPrefix: '',
    storage,
    serialize: false,
    deserialize: false,
    timeout: 0,
    writeFailHandler: ignoreFailure,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
