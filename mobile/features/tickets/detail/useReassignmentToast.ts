import type { Ticket } from '@rovedesk/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { rowOf } from '@/features/copy/table';
import { selectUser } from '@/features/directory/selectors';
import { useAppSelector } from '@/store/hooks';
import { ticketNumber } from '../parts/ticketNumber';

/**
 * Says so when the assignee changes underneath the user. Their own change shows first and is
 * saved later, so only someone else's moves the shown and the saved assignee together.
 */
export function useReassignmentToast(ticket: Ticket | undefined): void {
  const { t } = useTranslation();
  const shown = ticket?.assigneeId;
  const saved = useAppSelector(
    (state) => ticket && rowOf(state.copy.tickets, ticket.id)?.assigneeId,
  );
  const name = useAppSelector((state) => selectUser(state, shown ?? null)?.name);
  const previous = useRef({ shown, saved });

  const announce = useEffectEvent(() => {
    if (!ticket) return;
    const named = { ticket: ticketNumber(ticket), name: name ?? t('tickets.unknown') };
    showToast({ text: t(shown ? 'ticketDetail.reassigned' : 'ticketDetail.released', named) });
  });

  useEffect(() => {
    const before = previous.current;
    previous.current = { shown, saved };
    if (before.saved === undefined || saved === undefined) return;
    if (before.saved !== saved && before.shown !== shown) announce();
  }, [shown, saved]);
}
