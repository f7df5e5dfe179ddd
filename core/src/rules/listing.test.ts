import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CREATED_AT, NOW, SEEDED, ticketRecord, userRecord } from '../../../test/support/records';
import type { Filter, TicketQuery } from '../api/ticketQueries';
import { STATUSES } from '../api/tickets';
import { countFilters, countWorkload, listTickets } from './listing';

const ann = userRecord('ann', { role: 'manager' });
const tickets = [
  ticketRecord({ number: 1, status: 'open', assigneeId: 'ann', dueAt: NOW, updatedAt: NOW }),
  ticketRecord({ number: 2, priority: 'urgent', dueAt: null }),
  ticketRecord({
    number: 3,
    status: 'pending',
    assigneeId: 'bob',
    priority: 'low',
    dueAt: CREATED_AT,
  }),
  ticketRecord({ number: 4, status: 'resolved', assigneeId: 'ann', dueAt: CREATED_AT }),
  ticketRecord({ number: 5, status: 'closed' }),
  ticketRecord({ number: 6, groupId: 'billing', dueAt: CREATED_AT }),
];

it.each<[TicketQuery, number[]]>([
  [{}, [1, 5, 4, 3, 2]],
  [{ filter: 'my_open' }, [1]],
  [{ filter: 'unassigned' }, [2]],
  [{ filter: 'all_open' }, [1, 3, 2]],
  [{ filter: 'overdue' }, [3]],
  [{ filter: 'resolved' }, [5, 4]],
  [{ filter: 'all_open', assigneeId: 'bob' }, [3]],
  [{ groupId: 'billing' }, []],
  [{ q: '#6' }, []],
  [{ sort: 'due' }, [3, 4, 1, 5, 2]],
  [{ sort: 'priority' }, [2, 1, 5, 4, 3]],
])('lists %j as %j', (query, numbers) => {
  expect(listTickets(tickets, query, ann, NOW).map(({ number }) => number)).toEqual(numbers);
});

it('counts on each chip what that chip lists', () => {
  const anyTicket = fc.record({
    status: fc.constantFrom(...STATUSES),
    assigneeId: fc.constantFrom('ann', 'bob', null),
    groupId: fc.constantFrom('billing', null),
    dueAt: fc.constantFrom(CREATED_AT, NOW, null),
  });
  fc.assert(
    fc.property(fc.array(anyTicket.map(ticketRecord)), (some) => {
      for (const [filter, count] of Object.entries(
        countFilters(countWorkload(some, ann, NOW), ann),
      )) {
        expect(listTickets(some, { filter: filter as Filter }, ann, NOW)).toHaveLength(count);
      }
    }),
    SEEDED,
  );
});
