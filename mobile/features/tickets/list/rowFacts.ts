import { customerLabel, isOpen, isOverdue, type Priority, type Status } from '@rovedesk/core';
import { selectNow } from '@/features/connection/connectionSlice';
import { selectUser } from '@/features/directory/selectors';
import { selectSyncState } from '@/features/queue/queueSlice';
import { t } from '@/i18n';
import { formatAgo, formatTimeLeft } from '@/i18n/time';
import { useAppSelector } from '@/store/hooks';
import { selectIsUnseen, selectTicket } from '../data/ticketSelectors';
import { ticketNumber } from '../parts/ticketNumber';
import { canBeTaken } from '../parts/useTake';

export interface RowFacts {
  number: string;
  subject: string;
  customer: string;
  status: Status;
  priority: Priority;
  assignee: string | undefined;
  updated: string;
  timeLeft: string | undefined;
  overdue: boolean;
  unseen: boolean;
  takeable: boolean;
  sync: 'pending' | 'failed' | null;
}

export function useRowFacts(id: string): RowFacts | undefined {
  const ticket = useAppSelector((state) => selectTicket(state, id));
  const assignee = useAppSelector((state) => selectUser(state, ticket?.assigneeId ?? null)?.name);
  const unseen = useAppSelector((state) => selectIsUnseen(state, id));
  const sync = useAppSelector((state) => selectSyncState(state, id));
  const now = useAppSelector(selectNow);
  return (
    ticket && {
      number: ticketNumber(ticket),
      subject: ticket.subject,
      customer: customerLabel(ticket.customer),
      status: ticket.status,
      priority: ticket.priority,
      assignee,
      updated: formatAgo(ticket.updatedAt, now),
      timeLeft: ticket.dueAt && isOpen(ticket) ? formatTimeLeft(ticket.dueAt, now) : undefined,
      overdue: isOverdue(ticket, now),
      unseen,
      takeable: canBeTaken(ticket),
      sync,
    }
  );
}

export const syncText = (sync: 'pending' | 'failed'): string =>
  t(sync === 'failed' ? 'ticketList.row.failed' : 'unsent.state.pending');

/** The row as a screen reader says it. */
export const spokenRow = (facts: RowFacts): string =>
  [
    facts.number,
    facts.subject,
    facts.customer,
    t(`common.status.${facts.status}`),
    t('ticketList.row.priority', { priority: t(`common.priority.${facts.priority}`) }),
    facts.assignee
      ? t('ticketList.row.assignee', { name: facts.assignee })
      : t('tickets.unassigned'),
    facts.timeLeft,
    t('ticketList.row.updated', { time: facts.updated }),
    facts.unseen && t('ticketList.row.unseen'),
    facts.sync && syncText(facts.sync),
  ]
    .filter(Boolean)
    .join(', ');
