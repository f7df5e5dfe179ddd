import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { raceBehind } from '../../../test/support/locks';
import { createTestServer } from '../../../test/support/server';
import { createTicket } from '../../../test/support/tickets';
import { writeTicketIn } from '../tickets/writeTicket';

let server, team, client, disconnect;
beforeEach(async () => {
  server = await createTestServer();
  disconnect = vi.spyOn(server.services.pushSender, 'disconnect');
  team = await server.createHelpdesk();
  client = server.as(team.admin);
});
afterEach(() => server.close());

const invite = (fields) =>
  client.post('/users', { email: 'ann.lee@harbour.example', role: 'agent', ...fields });
const change = (user, changes) => client.patch(`/users/${user.id}`, changes);
const detailOf = async ({ id }) => (await client.get(`/tickets/${id}`)).body;

test('an invitation adds the user and queues one mail, however the address is typed again', async () => {
  const group = await team.addGroup('Field');
  const { status, body: user } = await invite({ role: 'manager', groupIds: [group.id] });
  const again = await invite({ email: ' Ann <Ann.Lee@Harbour.example>' });

  expect(status).toBe(201);
  expect(user).toMatchObject({ name: 'Ann Lee', role: 'manager', groupIds: [group.id] });
  expect([again.status, Object.keys(again.body.fields)]).toEqual([409, ['email']]);
  expect((await client.get('/users')).body.items).toMatchObject([{ id: team.admin.id }, user]);
  const jobs = await sql`select task_identifier from graphile_worker.jobs`.execute(server.db);
  expect(jobs.rows).toEqual([{ task_identifier: 'mail_invitation' }]);
});

test('nobody joins a missing group, but a member may stay in a deleted one', async () => {
  const [group, type] = [await team.addGroup('Field'), await team.addEntry('types', 'Fault')];
  const member = await team.addUser({ groupIds: [group.id] });
  await client.delete(`/groups/${group.id}`);

  for (const groupIds of [[group.id], [type.id], [randomUUID()]]) {
    expect((await invite({ groupIds })).body.fields).toHaveProperty('groupIds');
    expect((await change(team.admin, { groupIds })).body.fields).toHaveProperty('groupIds');
  }
  const changes = { role: 'manager', groupIds: [group.id] };
  await change(member, changes);
  expect((await server.as(member).get('/me')).body).toMatchObject(changes);
});

test.each([{ role: 'manager' }, { active: false }])(
  'the only active admin is refused %j, with the reason',
  async (changes) => {
    const other = await team.addUser({ role: 'admin', active: false });
    const { status, body } = await change(team.admin, changes);
    expect([status, body.message]).toEqual([409, expect.stringContaining('only active admin')]);

    await change(other, { active: true });
    expect((await change(team.admin, changes)).body).toMatchObject(changes);
  },
);

test('of two admins who remove each other at once, one remains', async () => {
  const other = await team.addUser({ role: 'admin' });
  const replies = await raceBehind(
    server.db,
    (trx) => sql`select from users for update`.execute(trx),
    () =>
      Promise.all([
        change(other, { active: false }),
        server.as(other).patch(`/users/${team.admin.id}`, { role: 'agent' }),
      ]),
    2,
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('deactivation unassigns and opens the user’s open tickets, and leaves resolved ones', async () => {
  const bob = await team.addUser();
  const tickets = [];
  for (const status of ['open', 'pending', 'resolved']) {
    const { id } = await createTicket(client, { assigneeId: bob.id });
    tickets.push((await client.patch(`/tickets/${id}`, { status })).body);
  }

  await change(bob, { active: false });

  const unassigned = { field: 'assigneeId', from: bob.id, to: null };
  expect(await Promise.all(tickets.map(detailOf))).toMatchObject([
    {
      status: 'open',
      assigneeId: null,
      events: [{ actorId: team.admin.id, changes: [unassigned] }],
    },
    { status: 'open', assigneeId: null },
    { status: 'resolved', assigneeId: bob.id },
  ]);
});

test('deactivation ends every session for good, and reactivation allows a new one', async () => {
  const bob = await team.addUser();
  await team.signIn(bob);

  await change(bob, { active: false });
  const { status, body } = await server.as(bob).get('/me');
  expect([status, body.message]).toEqual([401, 'Account disabled.']);
  expect(disconnect.mock.calls[0][0]).toHaveLength(2);

  await change(bob, { active: true });
  expect((await server.as(bob).get('/me')).status).toBe(401);
  expect((await server.as({ token: await team.signIn(bob) }).get('/me')).status).toBe(200);
});

test('a ticket that is being assigned during the deactivation is unassigned too', async () => {
  const [bob, ticket] = [await team.addUser(), await createTicket(client)];
  const take = { ticketId: ticket.id, actor: bob, command: { kind: 'take' } };
  await raceBehind(
    server.db,
    (trx) => writeTicketIn(trx, take, server.clock.now()),
    () => change(bob, { active: false }),
  );
  expect(await detailOf(ticket)).toMatchObject({ revision: 3, assigneeId: null });
});

test('a deactivation that loses a deadlock is tried again', async () => {
  const bob = await team.addUser();
  const ticket = await createTicket(client, { assigneeId: bob.id });
  await sql`
    create sequence tries;
    create function lose_once() returns trigger language plpgsql as $$ begin
      if nextval('tries') = 1 then raise deadlock_detected; end if;
      return new;
    end $$;
    create trigger lose_once before update on tickets for each row execute function lose_once();
  `.execute(server.db);

  expect((await change(bob, { active: false })).status).toBe(200);
  expect(await detailOf(ticket)).toMatchObject({ revision: 2, assigneeId: null });
});

test('a deactivation that fails halfway changes nothing', async () => {
  const bob = await team.addUser();
  const ticket = await createTicket(client, { assigneeId: bob.id });
  await sql`alter table sessions add check (not revoked)`.execute(server.db);

  expect((await change(bob, { active: false })).status).toBe(500);

  expect((await server.as(bob).get(`/tickets/${ticket.id}`)).body).toMatchObject(ticket);
  expect(disconnect).not.toHaveBeenCalled();
});
