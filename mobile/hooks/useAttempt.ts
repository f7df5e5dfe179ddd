import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { isFailure } from '@/store/Failure';
import { useAppDispatch } from '@/store/hooks';
import type { AsyncThunk } from '@/store/types';

export function failureText(error: unknown, t: TFunction): string {
  if (isFailure(error, 'refused') && error.refusal) return error.refusal.message;
  return t(isFailure(error, 'storage') ? 'common.storageFull' : 'common.saveFailed');
}

/** Runs a thunk and says whether it worked. A failure is shown in a toast. */
export function useAttempt(): (thunk: AsyncThunk<unknown>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  return useCallback(
    async (thunk) => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        if (!isFailure(error, 'stale')) showToast({ kind: 'error', text: failureText(error, t) });
        return false;
      }
    },
    [dispatch, t],
  );
}
