import { useEffect, useState } from 'react';
import { showToast } from '@/components/ui/Toast';
import { useAppSelector } from '@/store/hooks';
import { describeSetback } from './describeAction';
import { ticketLabel } from './ticketLabel';

/** Tells the user, wherever they are by then, that something they did was not saved. */
export function SetbackToast(): null {
  const setback = useAppSelector((state) => state.queue.latestSetback);
  // One from the background task is old news, and the banner reports it.
  const [beforeMount] = useState(setback);
  useEffect(() => {
    if (!setback || setback === beforeMount) return;
    showToast({ kind: 'error', about: ticketLabel(setback.about), text: describeSetback(setback) });
  }, [setback, beforeMount]);
  return null;
}
