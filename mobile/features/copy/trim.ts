import { compareText, isOpen, LIMITS, type Ticket } from '@rovedesk/core';
import type { CopyState } from './copyState';
import { forgetTicket } from './mergeRecords';
import { allIds, allRows, dropRow, rowOf } from './table';

/** Room for search results and new tickets, so that the copy isn't trimmed at every start. */
const SLACK = 500;
const TIMELINES_OF_OTHERS = 300;

export interface TrimRequest {
  userId: string;
  /** Tickets with unsent work. */
  inUse: string[];
}

/** Brings the draft `copy` back within its bounds, reading from the undrafted `before`. */
export function trim(copy: CopyState, before: CopyState, { userId, inUse }: TrimRequest): void {
  const seenAt = (id: string): string => rowOf(before.seen, id) ?? '';
  const timelinesOfOthers = allIds(before.timelines)
    .filter((id) => rowOf(before.tickets, id)?.assigneeId !== userId && !inUse.includes(id))
    .sort((a, b) => compareText(seenAt(b), seenAt(a)));
  for (const id of timelinesOfOthers.splice(TIMELINES_OF_OTHERS)) dropRow(copy.timelines, id);

  const tickets = allRows(before.tickets);
  if (tickets.length <= LIMITS.savedTickets + SLACK) return;
  const needed = new Set([...inUse, ...timelinesOfOthers]);
  const worth = (ticket: Ticket): number =>
    4 * Number(needed.has(ticket.id)) +
    2 * Number(isOpen(ticket)) +
    Number(ticket.assigneeId === userId);
  tickets.sort((a, b) => worth(b) - worth(a) || compareText(b.updatedAt, a.updatedAt));
  for (const ticket of tickets.slice(LIMITS.savedTickets)) {
    forgetTicket(copy, ticket.id);
    if (isOpen(ticket)) copy.meta.truncated = true;
  }
  copy.removals = {};
  copy.generation += 1;
}
