import { isOpen, type Ticket } from '@rovedesk/core';
import { resolutionDraftKey } from '@/features/drafts/draft';
import { enqueue, type Intent } from '@/features/queue/enqueue';
import { selectTicket } from '@/features/tickets/data/ticketSelectors';
import type { AsyncThunk } from '@/store/types';

/** A ticket's status before it was resolved. */
export type FormerStatus = Pick<Ticket, 'id' | 'status'>;

/** Clears the note's draft in the same write. Resolves to what an undo would restore. */
export const resolveTickets =
  (ticketIds: readonly string[], note: string): AsyncThunk<FormerStatus[]> =>
  async (dispatch, getState) => {
    const wereOpen = ticketIds.flatMap((id) => selectTicket(getState(), id) ?? []).filter(isOpen);
    // In a selection, those that are done already are left alone. If all are, the rules answer.
    const ids = wereOpen.length > 0 ? wereOpen.map(({ id }) => id) : ticketIds;
    const payload = { status: 'resolved', resolutionNote: note.trim() || undefined } as const;
    const plan = (): Intent[] => ids.map((ticketId) => ({ kind: 'update', ticketId, payload }));
    const draftKey = resolutionDraftKey(ticketIds);
    await dispatch(enqueue(plan, draftKey in getState().drafts ? draftKey : undefined));
    return wereOpen;
  };

export const undoResolve = (tickets: readonly FormerStatus[]): AsyncThunk =>
  enqueue(() =>
    tickets.map(({ id, status }) => ({
      kind: 'update',
      ticketId: id,
      payload: { status, onlyIf: { status: 'resolved' } },
    })),
  );
