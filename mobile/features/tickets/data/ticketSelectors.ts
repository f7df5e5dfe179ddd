import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { type CommandContext, type Ticket } from '@rovedesk/core';
import { allRows, rowOf } from '@/features/copy/table';
import { selectMe, selectUsersById } from '@/features/directory/selectors';
import { selectActionsOf } from '@/features/queue/queueSlice';
import type { RootState } from '@/store/types';
import { overlay, type Overlay } from './overlay';

/** The id of a customer on a pending ticket, until the server has matched or made the record. */
export const UNSAVED_CUSTOMER_ID = '';

// Reselect's default cache keeps a result for every time that it was ever called with.
export const LATEST_ONLY = { memoize: lruMemoize };

export const selectCommandContext = createSelector(
  [selectMe, selectUsersById],
  (me, users): Omit<CommandContext, 'now'> => ({
    helpdeskId: me.helpdeskId,
    actor: me,
    findUser: (id) => users.get(id),
    findCustomer: () => ({ id: UNSAVED_CUSTOMER_ID }),
  }),
);

// A ticket keeps its identity until it or its own actions change, so only its row renders.
const overlayOnce = weakMapMemoize(overlay);

export function selectOverlay(state: RootState, id: string): Overlay {
  const { tickets, lastLook } = state.copy;
  const saved = lastLook?.ticket.id === id ? lastLook.ticket : rowOf(tickets, id);
  return overlayOnce(saved, selectActionsOf(state, id), selectCommandContext(state));
}

/** The saved ticket with the user's unsent work drawn over it. */
export const selectTicket = (state: RootState, id: string): Ticket | undefined =>
  selectOverlay(state, id).ticket;

/** As lists have it: a ticket that the user sent out of sight is already gone from them. */
export const selectListedTicket = (state: RootState, id: string): Ticket | undefined =>
  overlayOnce(
    rowOf(state.copy.tickets, id),
    selectActionsOf(state, id),
    selectCommandContext(state),
  ).ticket;

export const selectAllTickets = createSelector(
  [
    (state: RootState) => state.copy.tickets,
    (state: RootState) => state.queue.byTicket,
    selectCommandContext,
  ],
  (saved, byTicket, context): Ticket[] => [
    ...allRows(saved).filter(({ id }) => !(id in byTicket)),
    ...Object.entries(byTicket).flatMap(
      ([id, actions]) => overlayOnce(rowOf(saved, id), actions, context).ticket ?? [],
    ),
  ],
  LATEST_ONLY,
);

/** Someone else changed the ticket after this user last had it open. */
export function selectIsUnseen(state: RootState, id: string): boolean {
  const { tickets, seen, meta } = state.copy;
  const ticket = rowOf(tickets, id);
  const seenAt = rowOf(seen, id) ?? meta.firstSyncAt;
  if (!ticket?.updatedById || !seenAt) return false;
  return ticket.updatedById !== selectMe(state).id && ticket.updatedAt > seenAt;
}
