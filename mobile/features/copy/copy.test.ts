import { randomUUID } from 'node:crypto';
import { LIMITS } from '@rovedesk/core';
import { sendAction } from '@/features/queue/sendAction';
import { pullTimelines } from '@/features/sync/pullTimelines';
import {
  selectAllTickets,
  selectIsUnseen,
  selectTicket,
} from '@/features/tickets/data/ticketSelectors';
import { selectTimeline, selectTimelineState } from '@/features/tickets/data/timelineSelectors';
import { startWorkday } from '../../../test/app/workday';
import { ticketSeen } from './copySlice';
import { takeIn, trimCopy } from './takeIn';

const report = (...tickets) => takeIn({ reports: tickets.map((ticket) => ({ ticket })) });
const raisePriority = { kind: 'update', payload: { priority: 'high' } };

it('lets no late reply undo a newer one, or bring back a removed ticket', async () => {
  const { phone, ticket } = await startWorkday();
  phone.dispatch(report({ ...ticket, subject: 'Newer', revision: 3 }));
  phone.dispatch(report({ ...ticket, subject: 'Older', revision: 2 }));
  phone.dispatch(report({ id: ticket.id, removed: 'hidden', revision: 2 }));
  expect(selectTicket(phone.state(), ticket.id).subject).toBe('Newer');

  phone.dispatch(report({ id: ticket.id, removed: 'hidden', revision: 5 }));
  phone.dispatch(report({ ...ticket, revision: 4 }));
  expect(selectTicket(phone.state(), ticket.id)).toBeUndefined();
});

it("has the user's own timelines after a cold start offline, and says which it lacks", async () => {
  const { server, phone, ticket, bo } = await startWorkday();
  const other = server.addTicket(bo);
  for (const { id } of [ticket, other]) server.run(bo, id, raisePriority);
  await phone.settle();
  server.reachable = false;
  await phone.restart();
  expect(selectTimeline(phone.state(), ticket.id).entries).toHaveLength(1);
  expect(selectTimelineState(phone.state(), other.id)).toBe('missing');
});

it("takes only a create's own reply for the whole timeline of a new ticket", async () => {
  const { server, phone, bo } = await startWorkday();
  const customer = { email: 'customer@example.com', name: 'Renamed' };
  const { id, priority } = server.addTicket(bo, { customer });
  async function send(action) {
    const reply = await phone.dispatch(sendAction({ id: randomUUID(), ...action }));
    phone.dispatch(takeIn({ reports: [reply] }));
  }

  await send({ kind: 'update', ticketId: id, payload: { priority } });
  await phone.dispatch(pullTimelines([id]));
  expect(selectTimeline(phone.state(), id).entries).toMatchObject([
    { changes: [{ to: 'Renamed' }] },
  ]);

  const own = { id: randomUUID(), customer, subject: 'No heat', description: 'Cold.' };
  await send({ kind: 'create', ticketId: own.id, payload: own });
  await send({ ...raisePriority, ticketId: own.id });
  expect(selectTimelineState(phone.state(), own.id)).toBe('current');
});

it('erases a ticket from the disk once it is moved out of sight', async () => {
  const { server, phone, ticket, bo } = await startWorkday();
  server.run(bo, ticket.id, {
    kind: 'update',
    payload: { groupId: randomUUID(), assigneeId: null },
  });
  await phone.settle();
  expect([...phone.disk.rows.values()].join()).not.toContain(ticket.id);
});

it('drops the cursor with a record that it cannot read, and keeps the queue', async () => {
  const { server, phone, ticket, commentsOn } = await startWorkday();
  server.reachable = false;
  await phone.comment(ticket.id, 'still here');
  phone.disk.rows.set(`copy/tickets/${ticket.id.slice(-2)}`, '{"version":1,"value":{"tor');
  await phone.restart();
  expect(phone.state().copy.meta.cursor).toBeNull();

  server.reachable = true;
  await phone.settle();
  await phone.settle();
  expect(commentsOn(ticket.id)).toEqual(['still here']);
  expect(selectAllTickets(phone.state())).toEqual(server.tickets());
});

it("marks another person's change until the ticket is opened", async () => {
  const { server, phone, ticket, bo } = await startWorkday();
  expect(selectIsUnseen(phone.state(), ticket.id)).toBe(false);
  const { ticket: changed } = server.run(bo, ticket.id, raisePriority);
  phone.dispatch(report({ ...changed, updatedAt: '2999-01-01T00:00:00.000Z' }));
  expect(selectIsUnseen(phone.state(), ticket.id)).toBe(true);
  phone.dispatch(ticketSeen({ id: ticket.id, at: changed.updatedAt }));
  expect(selectIsUnseen(phone.state(), ticket.id)).toBe(false);
});

describe('a large copy', () => {
  async function withTickets(count) {
    const day = await startWorkday();
    day.server.reachable = false;
    const another = () => ({
      ...day.ticket,
      id: randomUUID(),
      assigneeId: null,
      updatedAt: '2999',
    });
    day.phone.dispatch(report(...Array.from({ length: count }, another)));
    await day.phone.settle();
    return day;
  }

  it('writes one small row for one changed ticket', async () => {
    const { phone, ticket } = await withTickets(LIMITS.savedTickets);
    const write = jest.spyOn(phone.services.storage, 'write');
    phone.dispatch(report({ ...ticket, revision: 2 }));
    await phone.settle();
    const rows = write.mock.calls.flatMap(([written]) => Object.values(written));
    expect(rows).toHaveLength(1);
    expect(rows[0].length).toBeLessThan(60_000);
  });

  it("is trimmed to its bound, the user's own tickets first", async () => {
    const { phone, ticket } = await withTickets(LIMITS.savedTickets + 600);
    phone.dispatch(trimCopy());
    expect(selectAllTickets(phone.state())).toHaveLength(LIMITS.savedTickets);
    expect(selectTicket(phone.state(), ticket.id)).toEqual(ticket);
    expect(phone.state().copy.meta.truncated).toBe(true);
  });
});
