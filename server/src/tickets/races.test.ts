import { afterEach, beforeEach, expect, test } from 'vitest';
import { raceBehind } from '../../../test/support/locks';
import { createTestServer } from '../../../test/support/server';
import { createTicket, ticketInput } from '../../../test/support/tickets';
import { commentWrite } from './comments';
import { writeTicketIn } from './writeTicket';

let server, team, client;
beforeEach(async () => {
  server = await createTestServer();
  team = await server.createHelpdesk();
  client = server.as(team.admin);
});
afterEach(() => server.close());

const change =
  (table, { id }, fields) =>
  (trx) =>
    trx.updateTable(table).set(fields).where('id', '=', id).execute();

test('twenty creates at once get numbers 1 to 20 and share one new customer', async () => {
  const tickets = await Promise.all(Array.from({ length: 20 }, () => createTicket(client)));
  const numbers = tickets.map((ticket) => ticket.number).sort((a, b) => a - b);
  expect(numbers).toEqual(Array.from({ length: 20 }, (_, index) => index + 1));
  expect(new Set(tickets.map((ticket) => ticket.customerId)).size).toBe(1);
});

test('of two agents who take a ticket at once, one has it and the other is told who', async () => {
  const agents = [await team.addUser({ name: 'Ann' }), await team.addUser({ name: 'Bob' })];
  const ticket = await createTicket(client);
  const take = (agent) => server.as(agent).post(`/tickets/${ticket.id}/take`);

  const replies = await raceBehind(
    server.db,
    change('tickets', ticket, { priority: 'high' }),
    () => Promise.all(agents.map(take)),
    2,
  );

  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  const winner = agents.find((agent) => agent.id === won.body.assigneeId);
  expect([lost.status, lost.body.message]).toEqual([
    409,
    `${winner.name} already has this ticket.`,
  ]);
});

test('edits of different fields at once all last', async () => {
  const path = `/tickets/${(await createTicket(client)).id}`;
  const edits = [{ subject: 'Tray' }, { priority: 'urgent' }, { status: 'pending' }];
  await Promise.all(edits.map((edit) => client.patch(path, edit)));
  expect((await client.get(path)).body).toMatchObject(Object.assign({ revision: 4 }, ...edits));
});

test('corrections of one customer from two of their tickets at once both last', async () => {
  const [one, other] = [await createTicket(client), await createTicket(client)];
  await Promise.all([
    client.patch(`/tickets/${one.id}`, { customer: { name: 'Casey' } }),
    client.patch(`/tickets/${other.id}`, { customer: { phone: '555 0100' } }),
  ]);
  const { body } = await client.get(`/tickets/${one.id}`);
  expect(body).toMatchObject({ revision: 3, customer: { name: 'Casey', phone: '555 0100' } });
});

test('a comment that waited behind another notifies that one’s author', async () => {
  const ann = await team.addUser({ notifyNew: false });
  const { id: ticketId } = await createTicket(client);
  const note = { body: 'Seen.', isPrivate: true };

  await raceBehind(
    server.db,
    (trx) =>
      writeTicketIn(trx, { ticketId, actor: ann, ...commentWrite(ann, note) }, server.clock.now()),
    () => client.post(`/tickets/${ticketId}/comments`, note),
  );

  expect(server.pushes).toMatchObject([{ userId: ann.id, kind: 'comment' }]);
});

test('no ticket is created in a group that is being deleted', async () => {
  const group = await team.addGroup('Field');
  const { body } = await raceBehind(
    server.db,
    change('list_entries', group, { deleted: true }),
    () => client.post('/tickets', ticketInput({ groupId: group.id })),
  );
  expect(body.fields).toHaveProperty('groupId');
});

test('no ticket is assigned to someone who is being deactivated', async () => {
  const leaver = await team.addUser();
  const { id } = await createTicket(client);
  const { body } = await raceBehind(server.db, change('users', leaver, { active: false }), () =>
    client.patch(`/tickets/${id}`, { assigneeId: leaver.id }),
  );
  expect(body.code).toBe('inactive_assignee');
});

test('reopening drops an assignee who is being deactivated', async () => {
  const leaver = await team.addUser();
  const path = `/tickets/${(await createTicket(client, { assigneeId: leaver.id })).id}`;
  await client.patch(path, { status: 'resolved' });
  const { body } = await raceBehind(server.db, change('users', leaver, { active: false }), () =>
    client.patch(path, { status: 'open' }),
  );
  expect(body).toMatchObject({ status: 'open', assigneeId: null });
});
