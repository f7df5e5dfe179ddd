import { useCallback, useLayoutEffect, useRef } from 'react';

const DOUBLE_TAP_MS = 500;

/**
 * Drops the second half of a double tap, which would land on whatever slid under the finger.
 * So it belongs in the parent of the items that shift. The function that it returns is stable.
 */
export function useSingleTap<Args extends unknown[]>(
  handler: (...args: Args) => unknown,
): (...args: Args) => void {
  const latestHandler = useRef(handler);
  const handledAt = useRef(-Infinity);
  useLayoutEffect(() => {
    latestHandler.current = handler;
  });
  return useCallback((...args) => {
    const now = performance.now();
    if (now - handledAt.current < DOUBLE_TAP_MS) return;
    handledAt.current = now;
    latestHandler.current(...args);
  }, []);
}
