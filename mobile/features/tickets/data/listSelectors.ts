import { createSelector } from '@reduxjs/toolkit';
import {
  countFilters,
  countWorkload,
  listOrder,
  listTickets,
  type Ticket,
  type TicketQuery,
  type Workload,
} from '@rovedesk/core';
import { selectOnline } from '@/features/connection/connectionSlice';
import { selectMe } from '@/features/directory/selectors';
import type { RootState } from '@/store/types';
import { createRunningSelector } from './runningSelector';

function mergeInOrder<Item>(
  many: Item[],
  few: Item[],
  order: (a: Item, b: Item) => number,
): Item[] {
  const merged: Item[] = [];
  let taken = 0;
  for (const item of few) {
    while (taken < many.length && order(many[taken]!, item) <= 0) merged.push(many[taken++]!);
    merged.push(item);
  }
  return merged.concat(many.slice(taken));
}

/** Selects the ids of the tickets that match a query, in its order. */
export function createListSelector(query: TicketQuery): (state: RootState) => string[] {
  const selectMatches = createRunningSelector<Ticket[]>({
    of: (tickets, viewer, now) => listTickets(tickets, query, viewer, now),
    amend(listed, oldMatches, newMatches) {
      const gone = new Set(oldMatches);
      const kept = listed.filter((ticket) => !gone.has(ticket));
      return mergeInOrder(kept, newMatches, listOrder(query));
    },
  });
  return createSelector([selectMatches], (tickets) => tickets.map(({ id }) => id));
}

const selectSavedWorkload = createRunningSelector<Workload>({
  of: countWorkload,
  amend(whole, oldShare, newShare) {
    const loads = new Map(whole.map((load) => [load.assigneeId, load]));
    function add({ assigneeId, open, overdue }: Workload[number], sign: 1 | -1): void {
      const was = loads.get(assigneeId) ?? { open: 0, overdue: 0 };
      loads.set(assigneeId, {
        assigneeId,
        open: was.open + sign * open,
        overdue: was.overdue + sign * overdue,
      });
    }
    for (const load of oldShare) add(load, -1);
    for (const load of newShare) add(load, 1);
    return [...loads.values()].filter(({ open }) => open > 0);
  },
});

/** Open and overdue tickets by assignee: the server's count where the copy lacks some. */
export function selectWorkload(state: RootState): Workload {
  const { meta, workload } = state.copy;
  return (meta.truncated && selectOnline(state) && workload) || selectSavedWorkload(state);
}

export const selectFilterCounts = createSelector([selectWorkload, selectMe], countFilters);
