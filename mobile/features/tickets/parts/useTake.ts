import type { Ticket } from '@rovedesk/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { selectMe } from '@/features/directory/selectors';
import { useAttempt } from '@/hooks/useAttempt';
import { useAppSelector } from '@/store/hooks';
import type { AsyncThunk } from '@/store/types';
import { takeTicket, updateTicket } from '../data/ticketActions';
import { ticketNumber } from './ticketNumber';

/** Taking a new ticket opened it, so the undo makes it new again. */
const undoTake = ({ id, status }: Ticket, myId: string): AsyncThunk =>
  updateTicket(
    id,
    status === 'new'
      ? { assigneeId: null, status, onlyIf: { assigneeId: myId, status: 'open' } }
      : { assigneeId: null, onlyIf: { assigneeId: myId } },
  );

/** Takes a ticket, and offers to give it back. */
export function useTake(): (ticket: Ticket) => Promise<void> {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const myId = useAppSelector((state) => selectMe(state).id);
  return useCallback(
    async (ticket) => {
      if (!(await attempt(takeTicket(ticket.id)))) return;
      showToast({
        kind: 'success',
        text: t('tickets.take.done', { ticket: ticketNumber(ticket) }),
        action: { label: t('common.undo'), onPress: () => attempt(undoTake(ticket, myId)) },
      });
    },
    [attempt, myId, t],
  );
}
