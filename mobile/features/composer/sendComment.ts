import { applyCommand, type NewComment, type Status, type Ticket } from '@rovedesk/core';
import { serverTime } from '@/features/connection/connectionSlice';
import { addComment } from '@/features/tickets/data/ticketActions';
import { selectCommandContext } from '@/features/tickets/data/ticketSelectors';
import type { AsyncThunk } from '@/store/types';

export type FollowUp = Extract<Status, 'resolved' | 'pending'>;

/** Resolves to the ticket as the comment alone leaves it, which is what an undo goes back to. */
export const sendComment =
  (ticket: Ticket, comment: NewComment, status?: FollowUp): AsyncThunk<Ticket> =>
  async (dispatch, getState) => {
    const context = { ...selectCommandContext(getState()), now: dispatch(serverTime()) };
    const outcome = applyCommand(ticket, { kind: 'comment', payload: comment }, context);
    await dispatch(addComment(ticket.id, comment, status && { status }));
    return outcome.refusal ? ticket : outcome.ticket;
  };
