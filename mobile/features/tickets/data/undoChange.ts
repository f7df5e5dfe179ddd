import { applyCommand, type Ticket, type TicketChanges } from '@rovedesk/core';
import { serverTime } from '@/features/connection/connectionSlice';
import { enqueue } from '@/features/queue/enqueue';
import type { AsyncThunk } from '@/store/types';
import { selectCommandContext, selectTicket } from './ticketSelectors';

export type UndoableChange = Pick<Ticket, 'assigneeId'> | Pick<Ticket, 'priority'>;

/** What puts a ticket back as it was before the change. */
export function undoOf(before: Ticket, change: UndoableChange): TicketChanges {
  if ('priority' in change) return { priority: before.priority };
  const { assigneeId, status } = before;
  // Assigning a new ticket opened it, so the undo makes it new again.
  return status === 'new' && change.assigneeId
    ? { assigneeId, status, onlyIf: { ...change, status: 'open' } }
    : { assigneeId, onlyIf: change };
}

/** One ticket that has moved on doesn't hold back the rest. Resolves to how many were left. */
export const undoChange =
  (before: readonly Ticket[], change: UndoableChange): AsyncThunk<number> =>
  async (dispatch, getState) => {
    const state = getState();
    const context = { ...selectCommandContext(state), now: dispatch(serverTime()) };
    const undos = before.flatMap((ticket) => {
      const undo = { kind: 'update', payload: undoOf(ticket, change) } as const;
      const { refusal } = applyCommand(selectTicket(state, ticket.id), undo, context);
      return refusal ? [] : { ...undo, ticketId: ticket.id };
    });
    await dispatch(enqueue(() => undos));
    return before.length - undos.length;
  };
