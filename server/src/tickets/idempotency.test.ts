import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { createTicket, ticketInput, withKey } from '../../../test/support/tickets';

const server = await createTestServer();
const team = await server.createHelpdesk();
const elsewhere = await team.addGroup('Billing');
const ann = await team.addUser();
const [asAnn, asAdmin] = [ann, team.admin].map(server.as);
afterAll(() => server.close());

const reply = { body: 'On my way.', isPrivate: false };
const newPath = async (fields) => `/tickets/${(await createTicket(asAdmin, fields)).id}`;

const TABLES = ['tickets', 'comments', 'ticket_events', 'notifications', 'graphile_worker.jobs'];
const countRows = () =>
  Promise.all(
    TABLES.map(
      async (table) => (await sql`select from ${sql.table(table)}`.execute(server.db)).rows.length,
    ),
  );

test.each([
  ['create', (_, key) => asAdmin.post('/tickets', ticketInput(), key), [1, 0, 0, 1, 0]],
  ['reply', (path, key) => asAdmin.post(`${path}/comments`, reply, key), [0, 1, 0, 1, 1]],
  [
    'note',
    (path, key) => asAdmin.post(`${path}/comments`, { ...reply, isPrivate: true }, key),
    [0, 1, 0, 1, 0],
  ],
  ['change', (path, key) => asAdmin.patch(path, { status: 'pending' }, key), [0, 0, 1, 0, 0]],
  ['change of nothing', (path, key) => asAdmin.patch(path, {}, key), [0, 0, 0, 0, 0]],
  ['delete', (path, key) => asAdmin.delete(path, key), [-1, 0, 0, -1, 0]],
])('a %s sent four times at once and once later applies once', async (_, send, added) => {
  const [path, key] = [await newPath({ assigneeId: ann.id }), withKey()];
  const before = await countRows();

  const replies = await Promise.all([1, 2, 3, 4].map(() => send(path, key)));
  const later = await send(path, key);

  expect(later.status).toBeLessThan(300);
  for (const { status, body } of replies)
    expect([status, body]).toEqual([later.status, later.body]);
  expect((await countRows()).map((count, index) => count - before[index])).toEqual(added);
});

test('a replay answers with the ticket as it is now, and its own event', async () => {
  const [path, key] = [await newPath(), withKey()];
  const first = await asAnn.patch(path, { priority: 'high' }, key);
  await asAdmin.patch(path, { priority: 'low' });
  const { body } = await asAnn.patch(path, { priority: 'high' }, key);
  expect(body).toMatchObject({ priority: 'low', event: first.body.event });
});

test('a change that changed nothing does not apply when replayed later', async () => {
  const [path, key] = [await newPath(), withKey()];
  await asAnn.patch(path, { priority: 'normal' }, key);
  await asAdmin.patch(path, { priority: 'urgent' });
  expect((await asAnn.patch(path, { priority: 'normal' }, key)).body.priority).toBe('urgent');
});

test('a replay on a ticket that is now hidden or deleted succeeds with its removal', async () => {
  const [path, key] = [await newPath(), withKey()];
  const send = () => asAnn.post(`${path}/comments`, reply, key);
  const { id, ticketId } = (await send()).body;

  await asAdmin.patch(path, { groupId: elsewhere.id });
  expect((await send()).body).toEqual({
    id,
    ticket: { id: ticketId, revision: 3, removed: 'hidden' },
  });
  await asAdmin.delete(path);
  expect((await send()).body).toEqual({
    id,
    ticket: { id: ticketId, revision: 4, removed: 'deleted' },
  });
});

test('whoever creates a ticket out of their sight sees it once', async () => {
  const [input, key] = [ticketInput({ groupId: elsewhere.id }), withKey()];
  const { body: first } = await asAnn.post('/tickets', input, key);
  const { body: second } = await asAnn.post('/tickets', input, key);
  expect(first.subject).toBe(input.subject);
  expect(second).toEqual({ id: first.id, revision: 1, removed: 'hidden' });
});

test('a key reused for another body or another ticket is refused', async () => {
  const [path, key] = [await newPath(), withKey()];
  await asAnn.patch(path, { priority: 'high', subject: 'A' }, key);
  expect((await asAnn.patch(path, { subject: 'A', priority: 'high' }, key)).status).toBe(200);
  expect((await asAnn.patch(path, { priority: 'low', subject: 'A' }, key)).status).toBe(409);
  expect((await asAnn.patch(await newPath(), { priority: 'high', subject: 'A' }, key)).status).toBe(
    409,
  );
});

test("one user's key means nothing to another", async () => {
  const key = withKey('import row 1');
  const mine = await asAnn.post('/tickets', ticketInput(), key);
  const theirs = await asAdmin.post('/tickets', ticketInput(), key);
  expect(theirs.body.number).toBe(mine.body.number + 1);
});

test('a refusal stores no key', async () => {
  const [path, key] = [await newPath({ assigneeId: team.admin.id }), withKey()];
  expect((await asAnn.post(`${path}/take`, undefined, key)).status).toBe(409);
  await asAdmin.patch(path, { assigneeId: null });
  expect((await asAnn.post(`${path}/take`, undefined, key)).body.assigneeId).toBe(ann.id);
});

test('an overlong key is refused by name', async () => {
  const { body } = await asAnn.post('/tickets', ticketInput(), withKey('k'.repeat(256)));
  expect(body.fields).toHaveProperty('idempotency-key');
});
