import { workChanged, type StoredWork } from '@/features/queue/workStorage';
import type { RootState, Thunk } from '@/store/types';
import { selectDraft } from './draftsSlice';

interface SentDraft {
  /** A draft is sent once: a second tap finds it gone. */
  isStillIn: (state: RootState) => boolean;
  /** Shows the queued work, and leaves of the draft only what was typed during the write. */
  clear: (work: StoredWork) => Thunk;
}

/** A draft from the tap on Send until its actions are on the disk. */
export function sentDraft(atTheTap: RootState, key: string): SentDraft {
  const textIn = (state: RootState): string => selectDraft(state, key).values.body ?? '';
  const sentText = textIn(atTheTap);
  const isStillIn = (state: RootState): boolean =>
    key in state.drafts && textIn(state).startsWith(sentText);

  return {
    isStillIn,
    clear: (work) => (dispatch, getState) => {
      const state = getState();
      const body = isStillIn(state) ? textIn(state).slice(sentText.length).trimStart() : '';
      // The keystroke's own write is next in line, and takes this to the disk.
      const rest = body
        ? { values: { ...selectDraft(state, key).values, body }, photos: [] }
        : null;
      dispatch(workChanged({ ...work, drafts: { [key]: rest } }));
    },
  };
}
