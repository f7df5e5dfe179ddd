import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { storeVariants } from '../../../test/support/storedTickets';
import { createTicket, syncPages, withKey } from '../../../test/support/tickets';
import { writeTicketIn } from '../tickets/writeTicket';

const server = await createTestServer();
const { db } = server;
const team = await server.createHelpdesk();
const [field, billing] = [await team.addGroup('Field'), await team.addGroup('Billing')];
const ann = await team.addUser({ groupIds: [field.id] });
const [asAnn, asAdmin] = [ann, team.admin].map(server.as);
afterAll(() => server.close());

async function syncAfter(change, client = asAnn) {
  const { cursor } = await syncPages(client);
  await change();
  return syncPages(client, cursor);
}

test('an idle sync is empty and under 1 KB', async () => {
  const { cursor } = await syncPages(asAnn);
  const { body, bytes } = await asAnn.get(`/sync?cursor=${cursor}`);
  expect(body).toMatchObject({
    cursor,
    hasMore: false,
    reset: false,
    tickets: [],
    directory: null,
  });
  expect(bytes.length).toBeLessThan(1024);
});

test('tickets that leave sight or are deleted come as removals', async () => {
  const moved = await createTicket(asAnn, { groupId: field.id });
  const unassigned = await createTicket(asAnn, { groupId: billing.id, assigneeId: ann.id });
  const deleted = await createTicket(asAnn);

  const { tickets, removed } = await syncAfter(async () => {
    await asAdmin.patch(`/tickets/${moved.id}`, { groupId: billing.id });
    await asAdmin.patch(`/tickets/${moved.id}`, { priority: 'low' });
    await asAdmin.patch(`/tickets/${unassigned.id}`, { assigneeId: null });
    await asAdmin.delete(`/tickets/${deleted.id}`);
  });

  expect(tickets).toEqual([]);
  expect(new Set(removed)).toEqual(
    new Set([
      { id: moved.id, revision: 3, removed: 'hidden' },
      { id: unassigned.id, revision: 2, removed: 'hidden' },
      { id: deleted.id, revision: 2, removed: 'deleted' },
    ]),
  );
});

test('a write that began first and commits last is not missed', async () => {
  const slow = await createTicket(asAnn);
  const { cursor } = await db.transaction().execute(async (trx) => {
    const write = { ticketId: slow.id, actor: ann, command: { kind: 'take' } };
    await writeTicketIn(trx, write, server.clock.now());
    return syncAfter(() => createTicket(asAnn));
  });
  expect((await syncPages(asAnn, cursor)).tickets).toMatchObject([{ id: slow.id, revision: 2 }]);
});

describe('the directory', () => {
  const savedReply = { authorId: ann.id, title: 'Hi', body: 'Hello' };

  test.each([
    ['a user', () => asAdmin.patch('/me', { name: 'Ada L' })],
    ['a list', () => team.addEntry('categories', 'Hardware')],
    ['the saved replies', () => db.insertInto('saved_replies').values(savedReply).execute()],
    ['the helpdesk', () => db.updateTable('helpdesks').set({ name: 'Quay' }).execute()],
  ])('comes after a change to %s', async (_, change) => {
    const { pages } = await syncAfter(change);
    expect(pages).toMatchObject([{ reset: false, directory: { groups: [billing, field] } }]);
  });

  test('does not come with a new ticket', async () => {
    const { pages } = await syncAfter(() => createTicket(asAdmin));
    expect(pages).toMatchObject([{ tickets: [{ revision: 1 }], directory: null }]);
  });
});

describe('a new copy starts', () => {
  const changeUser = (fields) => (user) =>
    db.updateTable('users').set(fields).where('id', '=', user.id).execute();

  async function pruneLog() {
    await createTicket(asAdmin);
    const newest = db.selectFrom('sync_state').select('position');
    await db.deleteFrom('ticket_changes').where('position', '<', newest).execute();
  }

  test.each([
    ['a change of role', changeUser({ role: 'admin' })],
    ['a change of groups', changeUser({ groupIds: [billing.id] })],
    ['the log was pruned', pruneLog],
    [
      'the log was replaced',
      () => db.updateTable('ticket_changes').set({ stamp: randomUUID() }).execute(),
    ],
  ])('after %s', async (_, change) => {
    const user = await team.addUser();
    const { pages } = await syncAfter(() => change(user), server.as(user));
    expect(pages[0]).toMatchObject({
      reset: true,
      directory: { helpdesk: { id: user.helpdeskId } },
    });
  });

  test("for a cursor that is unreadable or someone else's", async () => {
    for (const cursor of ['nonsense', (await syncPages(asAdmin)).cursor]) {
      expect((await syncPages(asAnn, cursor)).pages[0].reset).toBe(true);
    }
  });
});

test("`applied` names the user's own writes, and only on the last page", async () => {
  const [mine, theirs, unsent] = [randomUUID(), randomUUID(), randomUUID()];
  const ticket = await createTicket(asAnn);
  const { cursor } = await syncPages(asAnn);
  await storeVariants(db, ticket, Array(600).fill({ groupId: billing.id }));
  await asAnn.patch(`/tickets/${ticket.id}`, { priority: 'high' }, withKey(mine));
  await asAdmin.patch(`/tickets/${ticket.id}`, { subject: 'Tray' }, withKey(theirs));

  const { pages } = await syncPages(asAnn, cursor, [mine, theirs, unsent]);

  expect(pages).toMatchObject([
    { applied: [], tickets: [] },
    { applied: [mine], tickets: [{ priority: 'high' }] },
  ]);
});
