import type { Filter, Sort, TicketQuery, Workload } from '../api/ticketQueries';
import { PRIORITIES, type Ticket } from '../api/tickets';
import { canSee, type Viewer } from './access';
import { isOpen, isOverdue } from './lifecycle';
import { holdsEveryWord, parseSearch, ticketSearchText } from './search';

// The server's list queries are the SQL twin of this file; a property test holds the two equal.

function inFilter(ticket: Ticket, filter: Filter, viewer: Viewer, now: string): boolean {
  switch (filter) {
    case 'my_open':
      return isOpen(ticket) && ticket.assigneeId === viewer.id;
    case 'unassigned':
      return isOpen(ticket) && ticket.assigneeId === null;
    case 'all_open':
      return isOpen(ticket);
    case 'overdue':
      return isOverdue(ticket, now);
    case 'resolved':
      return !isOpen(ticket);
  }
}

export const NARROWING_FIELDS = [
  'status',
  'priority',
  'groupId',
  'typeId',
  'assigneeId',
  'customerId',
] as const;

type Order = (a: Ticket, b: Ticket) => number;

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const NEVER_DUE = '9999';
const latestFirst: Order = (a, b) => compareText(b.updatedAt, a.updatedAt) || b.number - a.number;

const ORDERS: Record<Sort, Order> = {
  updated: latestFirst,
  due: (a, b) => compareText(a.dueAt ?? NEVER_DUE, b.dueAt ?? NEVER_DUE) || a.number - b.number,
  priority: (a, b) =>
    PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) || latestFirst(a, b),
};

// Search runs at every keystroke, and folding is most of its cost.
const searchTexts = new WeakMap<Ticket, string>();

function searchTextOf(ticket: Ticket): string {
  let text = searchTexts.get(ticket);
  if (text === undefined) searchTexts.set(ticket, (text = ticketSearchText(ticket)));
  return text;
}

export function listOrder({ q = '', sort = 'updated' }: TicketQuery): Order {
  const { number } = parseSearch(q);
  const order = ORDERS[sort];
  if (number === null) return order;
  return (a, b) => Number(b.number === number) - Number(a.number === number) || order(a, b);
}

/** The tickets that `GET /tickets` lists for this query, in its order. */
export function listTickets(
  tickets: readonly Ticket[],
  query: TicketQuery,
  viewer: Viewer,
  now: string,
): Ticket[] {
  const { words, number } = parseSearch(query.q ?? '');
  const narrowedBy = NARROWING_FIELDS.filter((field) => query[field] !== undefined);
  return tickets
    .filter(
      (ticket) =>
        (!query.filter || inFilter(ticket, query.filter, viewer, now)) &&
        narrowedBy.every((field) => ticket[field] === query[field]) &&
        canSee(viewer, ticket) &&
        (words.length === 0 ||
          ticket.number === number ||
          holdsEveryWord(searchTextOf(ticket), words)),
    )
    .sort(listOrder(query));
}

/** What `GET /tickets/counts` answers for these tickets. */
export function countWorkload(tickets: readonly Ticket[], viewer: Viewer, now: string): Workload {
  const byAssignee = new Map<string | null, Workload[number]>();
  for (const ticket of tickets) {
    if (!isOpen(ticket) || !canSee(viewer, ticket)) continue;
    const { assigneeId } = ticket;
    const load = byAssignee.get(assigneeId) ?? { assigneeId, open: 0, overdue: 0 };
    load.open += 1;
    if (isOverdue(ticket, now)) load.overdue += 1;
    byAssignee.set(assigneeId, load);
  }
  return [...byAssignee.values()];
}

export function openCountOf(workload: Workload, assigneeId: string | null): number {
  return workload.find((load) => load.assigneeId === assigneeId)?.open ?? 0;
}

type FilterCounts = Record<Exclude<Filter, 'resolved'>, number>;

export function countFilters(workload: Workload, viewer: Viewer): FilterCounts {
  return {
    my_open: openCountOf(workload, viewer.id),
    unassigned: openCountOf(workload, null),
    all_open: workload.reduce((sum, load) => sum + load.open, 0),
    overdue: workload.reduce((sum, load) => sum + load.overdue, 0),
  };
}
