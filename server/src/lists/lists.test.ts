import { randomUUID } from 'node:crypto';
import { LIST_KINDS } from '@rovedesk/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { raceBehind } from '../../../test/support/locks';
import { createTestServer } from '../../../test/support/server';
import { createTicket, ticketInput } from '../../../test/support/tickets';
import { writeTicketIn } from '../tickets/writeTicket';

let server, team, client;
beforeAll(async () => {
  server = await createTestServer();
  team = await server.createHelpdesk();
  client = server.as(team.admin);
});
afterAll(() => server.close());

describe.each(LIST_KINDS)('%s', (kind) => {
  const add = (name) => client.post(`/${kind}`, { name });
  const listed = async () => (await client.get(`/${kind}`)).body.items.map(({ name }) => name);

  test('an entry is added, renamed and deleted, which frees its name', async () => {
    const path = `/${kind}/${(await add(' north ')).body.id}`;
    expect(await listed()).toContain('north');

    await client.patch(path, { name: 'North' });
    expect(await listed()).toContain('North');

    expect((await client.delete(path)).status).toBe(204);
    expect(await listed()).not.toContain('North');
    expect((await client.patch(path, { name: 'South' })).status).toBe(404);
    expect((await add('North')).status).toBe(201);
  });

  test('a name that differs only in case, spacing or how an accent is encoded is refused', async () => {
    await add('Café team');
    const other = `/${kind}/${(await add('Kitchen')).body.id}`;
    for (const name of ['CAFÉ TEAM', ' Café  team ', 'Cafe\u0301 team']) {
      for (const { status, body } of [await add(name), await client.patch(other, { name })]) {
        expect([status, body.fields]).toEqual([409, { name: 'This name is already in the list.' }]);
      }
    }
  });
});

test('a group with open tickets is kept, and the refusal counts them', async () => {
  const group = await team.addGroup('Field');
  for (const status of ['open', 'pending', 'resolved']) {
    const { id } = await createTicket(client, { groupId: group.id });
    await client.patch(`/tickets/${id}`, { status });
  }
  const { status, body } = await client.delete(`/groups/${group.id}`);
  expect([status, body.message]).toEqual([409, expect.stringContaining('2 open tickets')]);
  expect((await client.delete(`/types/${group.id}`)).status).toBe(404);
  expect((await client.get('/groups')).body.items).toContainEqual(group);
});

test('a ticket that is being created in the group at that moment counts', async () => {
  const group = await team.addGroup('Night shift');
  const payload = ticketInput({ id: randomUUID(), groupId: group.id });
  const create = { ticketId: payload.id, actor: team.admin, command: { kind: 'create', payload } };
  const { status, body } = await raceBehind(
    server.db,
    (trx) => writeTicketIn(trx, create, server.clock.now()),
    () => client.delete(`/groups/${group.id}`),
  );
  expect([status, body.message]).toEqual([409, expect.stringContaining('1 open ticket.')]);
});

test('old tickets of a deleted group keep its name and exactly their readers', async () => {
  const group = await team.addGroup('Payroll');
  const [member, outsider] = [await team.addUser({ groupIds: [group.id] }), await team.addUser()];
  const path = `/tickets/${(await createTicket(client, { groupId: group.id })).id}`;
  await client.patch(path, { status: 'resolved' });

  await client.delete(`/groups/${group.id}`);

  expect((await server.as(member).get(path)).body.groupId).toBe(group.id);
  expect((await server.as(outsider).get(path)).status).toBe(403);
  const { directory } = (await client.get('/sync')).body;
  expect(directory.groups).toContainEqual({ ...group, deleted: true });
});
