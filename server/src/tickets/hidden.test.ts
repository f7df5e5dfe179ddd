import { afterAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { createTicket, syncPages } from '../../../test/support/tickets';

const server = await createTestServer();
const team = await server.createHelpdesk();
const [field, billing] = [await team.addGroup('Field'), await team.addGroup('Billing')];
const asAdmin = server.as(team.admin);
afterAll(() => server.close());

const createHidden = (fields) =>
  createTicket(asAdmin, {
    subject: 'Secret merger',
    customer: { email: 'board@secret.example' },
    groupId: billing.id,
    ...fields,
  });

const ROUTES = [
  ['GET', '', undefined, 200],
  ['PATCH', '', { priority: 'high' }, 200],
  ['POST', '/take', undefined, 200],
  ['POST', '/comments', { body: 'Hello', isPrivate: true }, 201],
  ['DELETE', '', undefined, 204],
];

test.each(ROUTES)(
  'an admin outside the group may %s /tickets/:id%s',
  async (method, tail, body, status) => {
    const { id } = await createHidden();
    expect((await asAdmin.send(method, `/tickets/${id}${tail}`, body)).status).toBe(status);
  },
);

describe.each(['agent', 'manager'])("another group's ticket, as %s", async (role) => {
  const client = server.as(await team.addUser({ role, groupIds: [field.id] }));

  test.each(ROUTES)(
    '%s /tickets/:id%s is refused and changes nothing',
    async (method, tail, body) => {
      const ticket = await createHidden();
      const reply = await client.send(method, `/tickets/${ticket.id}${tail}`, body);
      expect([reply.status, reply.body.code]).toEqual([403, 'ticket_hidden']);
      expect((await asAdmin.get(`/tickets/${ticket.id}`)).body).toMatchObject(ticket);
    },
  );

  test('is in no list, search, count or customer suggestion', async () => {
    const { number, customerId } = await createHidden({ dueAt: '2020-01-01T00:00:00Z' });
    const queries = ['', 'filter=unassigned', 'filter=overdue', 'q=merger', `q=%23${number}`];
    for (const url of [
      ...queries.map((query) => `/tickets?${query}`),
      `/tickets?groupId=${billing.id}`,
      `/tickets?customerId=${customerId}`,
      '/tickets/counts',
      '/customers?q=secret',
    ]) {
      expect([url, (await client.get(url)).body.items]).toEqual([url, []]);
    }
  });

  test('is in no sync, not even as a removal', async () => {
    const { cursor } = await syncPages(client);
    const { id } = await createHidden();
    await asAdmin.patch(`/tickets/${id}`, { priority: 'high' });
    await asAdmin.delete(`/tickets/${(await createHidden()).id}`);

    expect(await syncPages(client, cursor)).toMatchObject({ tickets: [], removed: [] });
    expect(await syncPages(client)).toMatchObject({ tickets: [], removed: [] });
    expect((await client.post('/sync/timelines', { tickets: [{ id, since: 0 }] })).body).toEqual({
      items: [],
      removed: [{ id, revision: 2, removed: 'hidden' }],
    });
  });

  test('is in sight of its assignee', async () => {
    const assignee = await team.addUser({ role });
    const { id } = await createHidden({ assigneeId: assignee.id });
    expect((await server.as(assignee).get(`/tickets/${id}`)).status).toBe(200);
  });

  test('All open is for those who oversee', async () => {
    expect((await client.get('/tickets?filter=all_open')).status).toBe(
      role === 'agent' ? 403 : 200,
    );
  });
});
