import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFailure } from '@/store/Failure';
import { useAppDispatch } from '@/store/hooks';
import type { AsyncThunk } from '@/store/types';
import { failureText } from './useAttempt';

interface Request {
  /** Says whether the thunk worked. A second call while one is running does nothing. */
  send: (thunk: AsyncThunk<unknown>) => Promise<boolean>;
  busy: boolean;
  /** Why the last call failed. */
  error: string | undefined;
}

/** For a form or dialog that waits for the server, and shows a failure in place. */
export function useRequest(): Request {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function send(thunk: AsyncThunk<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await dispatch(thunk);
      return true;
    } catch (failure) {
      if (!isFailure(failure, 'stale')) setError(failureText(failure, t));
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { send, busy, error };
}
