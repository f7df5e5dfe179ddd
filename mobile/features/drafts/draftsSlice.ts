import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { workChanged, type StoredWork } from '@/features/queue/workStorage';
import { signedIn, signedOut } from '@/features/session/sessionSlice';
import type { RootState } from '@/store/types';
import { EMPTY_DRAFT, unlessBlank, type Draft } from './draft';

export type DraftsState = Record<string, Draft>;

const noDrafts = (): DraftsState => ({});

function change(state: DraftsState, { drafts = {} }: StoredWork): DraftsState {
  for (const [key, draft] of Object.entries(drafts)) {
    if (draft) state[key] = draft;
    else delete state[key];
  }
  return state;
}

const slice = createSlice({
  name: 'drafts',
  initialState: noDrafts,
  reducers: {
    draftEdited: (
      state,
      { payload: { key, draft } }: PayloadAction<{ key: string; draft: Draft }>,
    ) => change(state, { drafts: { [key]: unlessBlank(draft) } }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_state, { payload }) => change(noDrafts(), payload.work))
      .addCase(signedOut, noDrafts)
      .addCase(workChanged, (state, { payload }) => change(state, payload)),
});

export const draftsReducer = slice.reducer;
export const { draftEdited } = slice.actions;

export const selectDraft = (state: RootState, key: string): Draft =>
  state.drafts[key] ?? EMPTY_DRAFT;
