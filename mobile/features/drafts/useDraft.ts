import { useCallback, useState } from 'react';
import { isFailure } from '@/store/Failure';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Draft } from './draft';
import { selectDraft } from './draftsSlice';
import { setDraftValues } from './editDraft';

interface EditableDraft extends Draft {
  edit: (values: Draft['values']) => void;
  /** The disk refused the latest edit, so it is only on screen. */
  diskFull: boolean;
}

export function useDraft(key: string): EditableDraft {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, key));
  const exists = useAppSelector((state) => key in state.drafts);
  const [refused, setRefused] = useState(false);

  const edit = useCallback(
    (values: Draft['values']) => {
      dispatch(setDraftValues(key, values)).then(
        () => setRefused(false),
        (error) => setRefused(isFailure(error, 'storage')),
      );
    },
    [dispatch, key],
  );

  return { ...draft, edit, diskFull: refused && exists };
}
