import { isOpen, type Ticket } from '@rovedesk/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showToast } from '@/components/ui/Toast';
import { selectMe } from '@/features/directory/selectors';
import { useAttempt } from '@/hooks/useAttempt';
import type { RootState } from '@/store/types';
import { takeTicket, updateTicket } from '../data/ticketActions';
import { selectTicket } from '../data/ticketSelectors';
import { undoOf } from '../data/undoChange';
import { ticketNumber } from './ticketNumber';

export const canBeTaken = (ticket: Ticket): boolean => isOpen(ticket) && ticket.assigneeId === null;

/** Takes a ticket, and offers to give it back. */
export function useTake(): (ticketId: string) => Promise<void> {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const store = useStore<RootState>();
  return useCallback(
    async (ticketId) => {
      const before = store.getState();
      const ticket = selectTicket(before, ticketId);
      if (!ticket || !(await attempt(takeTicket(ticketId)))) return;
      const undo = updateTicket(ticketId, undoOf(ticket, { assigneeId: selectMe(before).id }));
      showToast({
        kind: 'success',
        text: t('tickets.take.done', { ticket: ticketNumber(ticket) }),
        action: { label: t('common.undo'), onPress: () => attempt(undo) },
      });
    },
    [attempt, store, t],
  );
}
