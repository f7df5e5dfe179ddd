import { isOverdue, type Ticket, type Viewer } from '@rovedesk/core';
import { selectNow } from '@/features/connection/connectionSlice';
import { changedIds, changedKeys } from '@/features/copy/table';
import { selectMe } from '@/features/directory/selectors';
import type { RootState } from '@/store/types';
import { selectAllTickets, selectCommandContext, selectListedTicket } from './ticketSelectors';

interface Summary<Result> {
  of(tickets: Ticket[], viewer: Viewer, now: string): Result;
  /** Takes some tickets' share out of the whole, and puts their new share in. */
  amend(whole: Result, oldShare: Result, newShare: Result): Result;
}

/** Time alone does one thing to a ticket: it makes it overdue. */
function idsChangedByTime(before: RootState, after: RootState): string[] {
  const [then, now] = [selectNow(before), selectNow(after)];
  if (then === now) return [];
  return selectAllTickets(after)
    .filter((ticket) => isOverdue(ticket, then) !== isOverdue(ticket, now))
    .map(({ id }) => id);
}

const idsChangedBetween = (before: RootState, after: RootState): string[] => [
  ...new Set([
    ...changedIds(before.copy.tickets, after.copy.tickets),
    ...changedKeys(before.queue.byTicket, after.queue.byTicket),
    ...idsChangedByTime(before, after),
  ]),
];

/** Selects a summary of all tickets. After its first call it reads only those that changed. */
export function createRunningSelector<Result>(
  summary: Summary<Result>,
): (state: RootState) => Result {
  let last: { state: RootState; result: Result } | undefined;

  function summarise(state: RootState, ids?: string[]): Result {
    const tickets = ids?.flatMap((id) => selectListedTicket(state, id) ?? []);
    return summary.of(tickets ?? selectAllTickets(state), selectMe(state), selectNow(state));
  }

  function resultFor(state: RootState): Result {
    if (!last || selectCommandContext(last.state) !== selectCommandContext(state))
      return summarise(state);
    const ids = idsChangedBetween(last.state, state);
    if (ids.length === 0) return last.result;
    return summary.amend(last.result, summarise(last.state, ids), summarise(state, ids));
  }

  return (state) => {
    if (last?.state !== state) last = { state, result: resultFor(state) };
    return last.result;
  };
}
