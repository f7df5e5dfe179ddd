import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { ticketQuerySchema } from '@rovedesk/core';
import * as z from 'zod';
import { signedOut } from '@/features/session/sessionSlice';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  /** The chip, sort and narrowing last chosen on Tickets. */
  listView: ticketQuerySchema
    .omit({ q: true, customerId: true })
    .required({ filter: true, sort: true }),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type ListView = Preferences['listView'];

const initialState: Preferences = {
  appearance: 'system',
  listView: { filter: 'my_open', sort: 'updated' },
};

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => {
      state.listView = initialState.listView;
    }),
});

export const preferencesReducer = slice.reducer;
export const { preferencesChanged } = slice.actions;
