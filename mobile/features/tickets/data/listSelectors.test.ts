import { countWorkload, HOUR_MS, listTickets } from '@rovedesk/core';
import fc from 'fast-check';
import { selectNow } from '@/features/connection/connectionSlice';
import { selectMe } from '@/features/directory/selectors';
import { ignoreFailure } from '@/store/Failure';
import { startWorkday } from '../../../../test/app/workday';
import { createListSelector, selectWorkload } from './listSelectors';
import { takeTicket, updateTicket } from './ticketActions';
import { selectAllTickets } from './ticketSelectors';

const QUERIES = [
  { filter: 'my_open' },
  { filter: 'unassigned', sort: 'priority' },
  { filter: 'overdue', sort: 'due' },
  { filter: 'resolved' },
  { q: '3' },
];
const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

it('keeps lists and counts equal to a fresh count, through edits, syncs and time', async () => {
  const { server, phone, bo } = await startWorkday();
  const ids = Array.from({ length: 8 }, () => server.addTicket(bo).id);
  const changes = fc.oneof(
    fc.record({ status: fc.constantFrom('open', 'resolved') }),
    fc.record({ priority: fc.constantFrom('low', 'high', 'urgent') }),
    fc.record({ assigneeId: fc.constantFrom(bo.id, null) }),
    fc.record({ dueAt: fc.integer({ min: 1, max: 100 }).map(inHours) }),
  );
  const kind = fc.constantFrom('edit', 'take', 'colleague', 'sync', 'wait');
  const steps = fc.sample(fc.tuple(kind, fc.constantFrom(...ids), changes), {
    seed: 1,
    numRuns: 200,
  });
  const selectors = QUERIES.map(createListSelector);
  let hours = 0;

  for (const [step, id, payload] of steps) {
    server.reachable = step === 'sync';
    if (step === 'edit') await phone.dispatch(updateTicket(id, payload)).catch(ignoreFailure);
    if (step === 'take') await phone.dispatch(takeTicket(id)).catch(ignoreFailure);
    if (step === 'colleague') server.run(bo, id, { kind: 'update', payload });
    if (step === 'sync') await phone.settle();
    if (step === 'wait') hours += 2;

    const state = {
      ...phone.state(),
      connection: { online: true, phoneTime: Date.parse(inHours(hours)) },
    };
    const [tickets, me, now] = [selectAllTickets(state), selectMe(state), selectNow(state)];
    expect(new Set(selectWorkload(state))).toEqual(new Set(countWorkload(tickets, me, now)));
    expect(selectors.map((select) => select(state))).toEqual(
      QUERIES.map((query) => listTickets(tickets, query, me, now).map((ticket) => ticket.id)),
    );
  }
});
