import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { shallowEqual, useStore } from 'react-redux';
import type { RootState } from '@/store/types';
import type { Draft } from './draft';
import { selectDraft } from './draftsSlice';
import { useDraft } from './useDraft';

/**
 * Keeps a form and its draft alike. Each edit is saved, and the form follows when the draft is
 * sent, discarded or changed in another tab. Without a draft, the form shows `initial`.
 */
export function useFormDraft<Values extends Partial<Draft['values']>, Parsed>(
  { getValues, reset, subscribe }: UseFormReturn<Values, unknown, Parsed>,
  key: string,
  initial: Values,
): { diskFull: boolean } {
  const store = useStore<RootState>();
  const { values: drafted, edit, diskFull } = useDraft(key);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A reset names no field, and is no edit.
        callback: ({ name, values }) => name && edit(values as Draft['values']),
      }),
    [subscribe, edit],
  );

  useEffect(() => {
    // A field may have filled in another since this render, so the store is asked again.
    const latest = { ...initial, ...selectDraft(store.getState(), key).values };
    if (!shallowEqual(latest, getValues())) reset(latest);
  }, [drafted, store, key, initial, getValues, reset]);

  return { diskFull };
}
