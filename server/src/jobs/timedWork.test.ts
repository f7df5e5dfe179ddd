import { DAY_MS } from '@rovedesk/core';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { runDueJobs } from '../../../test/support/jobs';
import { createTestServer } from '../../../test/support/server';
import { createTicket, syncPages, ticketInput, withKey } from '../../../test/support/tickets';
import { writeTicketIn } from '../tickets/writeTicket';

let server, team, api;
beforeEach(async () => {
  server = await createTestServer();
  server.clock.advance(0);
  team = await server.createHelpdesk();
  api = server.as(team.admin);
});
afterEach(() => server.close());

const detail = async (id) => (await api.get(`/tickets/${id}`)).body;

async function resolvedTicket() {
  const { id } = await createTicket(api);
  await api.patch(`/tickets/${id}`, { status: 'resolved' });
  return id;
}

function pass(ms) {
  server.clock.advance(ms);
  return runDueJobs(server);
}

test('a ticket closes 7 days after it was last resolved, and not a moment sooner', async () => {
  const id = await resolvedTicket();
  await pass(6 * DAY_MS);
  await api.patch(`/tickets/${id}`, { status: 'open' });
  await api.patch(`/tickets/${id}`, { status: 'resolved' });
  const { cursor } = await syncPages(api);
  await pass(7 * DAY_MS - 1);
  expect((await detail(id)).status).toBe('resolved');
  await pass(1);
  expect((await syncPages(api, cursor)).tickets).toMatchObject([
    { id, status: 'closed', updatedById: null },
  ]);
});

test('after downtime, several processes close each due ticket once', async () => {
  const ids = await Promise.all(Array.from({ length: 12 }, resolvedTicket));
  const unresolved = await createTicket(api);
  server.clock.advance(20 * DAY_MS);
  await Promise.all([runDueJobs(server), runDueJobs(server), runDueJobs(server)]);
  for (const id of ids) {
    expect((await detail(id)).events).toMatchObject([
      { changes: [{ to: 'resolved' }] },
      { changes: [{ to: 'closed' }], actorId: null },
    ]);
  }
  expect((await detail(unresolved.id)).status).toBe('new');
});

test('a ticket that is being reopened at that moment stays open', async () => {
  const ticketId = await resolvedTicket();
  const command = { kind: 'update', payload: { status: 'open' } };
  await server.db.transaction().execute(async (trx) => {
    await writeTicketIn(trx, { ticketId, actor: team.admin, command }, server.clock.now());
    await pass(8 * DAY_MS);
  });
  expect((await detail(ticketId)).status).toBe('open');
});

test('codes are pruned after a day, and keys, notifications and idle tokens after 90', async () => {
  const count = async (table) => (await server.db.selectFrom(table).selectAll().execute()).length;
  const kept = () =>
    Promise.all(['sign_in_codes', 'idempotency_keys', 'notifications', 'sessions'].map(count));
  await server.as().post('/auth/code', { email: (await team.addUser()).email });
  await api.post('/tickets', ticketInput(), withKey());

  await pass(DAY_MS);
  expect(await kept()).toEqual([1, 1, 1, 2]);
  await api.get('/me');
  await pass(89 * DAY_MS);
  expect(await kept()).toEqual([0, 1, 1, 2]);
  await pass(DAY_MS / 2);
  expect(await kept()).toEqual([0, 0, 0, 1]);
  expect((await api.get('/me')).status).toBe(200);
});

test('a pruned change log resyncs a phone that fell behind, but not one that kept up', async () => {
  await createTicket(api);
  const behind = await syncPages(api);
  await createTicket(api);
  const current = await syncPages(api);

  await pass(29 * DAY_MS);
  expect((await syncPages(api, behind.cursor)).pages).toMatchObject([
    { reset: false, tickets: [{ number: 2 }] },
  ]);
  await pass(2 * DAY_MS);
  const { pages, tickets } = await syncPages(api, behind.cursor);
  expect([pages[0].reset, tickets.length]).toEqual([true, 2]);
  expect((await syncPages(api, current.cursor)).pages).toMatchObject([{ reset: false }]);
});
