import { useEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import type { DueDateTypingProps } from './DueDateTyping';

/** To a browser, a date without its time has no value and is no change. Only its validity tells. */
export function DueDateTyping({
  empty,
  onHalfTyped,
  onEmptied,
  children,
}: DueDateTypingProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);

  // React takes a half-typed input for an empty one, and so would never clear it.
  useEffect(() => {
    if (empty && input.current) input.current.value = '';
  }, [empty]);

  function report({ target }: SyntheticEvent): void {
    if (!(target instanceof HTMLInputElement)) return;
    input.current = target;
    if (!target.validity.valid) onHalfTyped();
    else if (!target.value && !empty) onEmptied();
  }

  return (
    <div onChange={report} onKeyUp={report}>
      {children}
    </div>
  );
}
