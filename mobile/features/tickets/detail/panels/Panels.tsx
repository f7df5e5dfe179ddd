import type { Ticket, TicketChanges } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { ResolveDialog } from '@/features/resolve/ResolveDialog';
import { useAttempt } from '@/hooks/useAttempt';
import { updateTicket } from '../../data/ticketActions';
import { AssigneeSheet } from '../../parts/AssigneeSheet';
import { PrioritySheet } from '../../parts/PrioritySheet';
import { CustomerSheet } from './CustomerSheet';
import { DueSheet } from './DueSheet';
import { ListEntrySheet, type ListField } from './ListEntrySheet';
import { MoreSheet } from './MoreSheet';
import { StatusSheet } from './StatusSheet';

export type Panel =
  ListField | 'status' | 'priority' | 'assigneeId' | 'dueAt' | 'resolve' | 'customer' | 'more';

interface Props {
  panel: Panel;
  ticket: Ticket;
  editable: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

/** The one sheet or dialog that is open over a ticket. Each sends only the field that it shows. */
export function Panels({ panel, ticket, editable, onClose, onDeleted }: Props): ReactNode {
  const attempt = useAttempt();
  const change = (changes: TicketChanges): Promise<boolean> =>
    attempt(updateTicket(ticket.id, changes));

  switch (panel) {
    case 'status':
      return (
        <StatusSheet ticket={ticket} onPick={(status) => change({ status })} onClose={onClose} />
      );
    case 'priority':
      return (
        <PrioritySheet
          value={ticket.priority}
          onPick={(priority) => change({ priority })}
          onClose={onClose}
        />
      );
    case 'assigneeId':
      return (
        <AssigneeSheet
          groupId={ticket.groupId}
          value={ticket.assigneeId}
          onPick={(assigneeId) => change({ assigneeId })}
          onClose={onClose}
        />
      );
    case 'groupId':
    case 'typeId':
    case 'categoryId':
      return (
        <ListEntrySheet
          field={panel}
          ticket={ticket}
          onPick={(id) => change({ [panel]: id })}
          onClose={onClose}
        />
      );
    case 'dueAt':
      return (
        <DueSheet value={ticket.dueAt} onSave={(dueAt) => change({ dueAt })} onClose={onClose} />
      );
    case 'resolve':
      return <ResolveDialog tickets={[ticket]} onClose={onClose} />;
    case 'customer':
      return <CustomerSheet ticket={ticket} editable={editable} onClose={onClose} />;
    case 'more':
      return (
        <MoreSheet ticket={ticket} editable={editable} onClose={onClose} onDeleted={onDeleted} />
      );
  }
}
