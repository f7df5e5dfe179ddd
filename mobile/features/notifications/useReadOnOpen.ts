import { useEffect } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { ticketClosed, ticketOpened } from './notificationsSlice';
import { markRead } from './syncNotifications';

/** Only as the ticket opens: what arrives later may be in front of nobody. */
export function useReadOnOpen(ticketId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(ticketOpened(ticketId));
    void dispatch(markRead({ ticketId }));
    return () => void dispatch(ticketClosed(ticketId));
  }, [dispatch, ticketId]);
}
