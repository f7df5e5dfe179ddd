import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isFailure } from '@/store/Failure';
import { useAppDispatch } from '@/store/hooks';
import type { AsyncThunk } from '@/store/types';
import { failureText } from './useAttempt';

interface Request {
  /** Says whether the thunk worked. A second call while one is running does nothing. */
  send: (thunk: AsyncThunk<unknown>) => Promise<boolean>;
  busy: boolean;
  /** Why the last call failed, unless a field of the form says so. */
  error: string | undefined;
}

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/** Puts a refusal under the fields that it names, and says whether the form has any of them. */
function showUnderFields<Values extends FieldValues>(
  failure: unknown,
  form: Form<Values>,
): boolean {
  const fields = (isFailure(failure, 'refused') && failure.refusal?.fields) || {};
  const refused = Object.entries(fields).filter(([name]) => name in form.getValues());
  for (const [name, message] of refused) {
    form.setError(name as FieldPath<Values>, { type: 'server', message }, { shouldFocus: true });
  }
  return refused.length > 0;
}

/** For a form or dialog that waits for the server, and shows a failure in place. */
export function useRequest<Values extends FieldValues>(form?: Form<Values>): Request {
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
      const shown = form && showUnderFields(failure, form);
      if (!shown && !isFailure(failure, 'stale')) setError(failureText(failure, t));
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { send, busy, error };
}
