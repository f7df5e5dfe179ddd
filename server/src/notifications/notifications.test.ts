import { MINUTE_MS } from '@rovedesk/core';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { PUBLIC_URL } from '../../../test/support/jobs';
import { createMailingServer } from '../../../test/support/mailingServer';
import { createTicket } from '../../../test/support/tickets';

let server, admin, bo, api;
beforeEach(async () => {
  server = await createMailingServer();
  server.clock.advance(0);
  admin = server.as(server.admin);
  bo = await server.addUser({ name: 'Bo' });
  api = server.as(bo);
});
afterEach(() => server.close());

const inbox = async (user = bo) => (await server.as(user).get('/notifications')).body;
const hide = async ({ id }) =>
  admin.patch(`/tickets/${id}`, { groupId: (await server.addGroup('Billing')).id });

describe('the list', () => {
  test("holds new tickets, assignments and comments, newest first, and not one's own", async () => {
    const { id } = await createTicket(admin, { subject: 'No heat' });
    await admin.patch(`/tickets/${id}`, { assigneeId: bo.id });
    await admin.post(`/tickets/${id}/comments`, { body: 'Urgent', isPrivate: true });
    expect(await inbox()).toMatchObject({
      items: [
        { kind: 'comment', text: 'Ada Admin commented on #1: No heat', ticketId: id, read: false },
        { kind: 'assigned' },
        { kind: 'new_ticket' },
      ],
      unreadCount: 3,
      nextCursor: null,
    });
    expect((await inbox(server.admin)).items).toEqual([]);
  });

  test('comes in pages of 50', async () => {
    for (let made = 0; made < 51; made++) await createTicket(admin);
    const first = await inbox();
    expect([first.items.length, first.unreadCount]).toEqual([50, 51]);
    expect((await api.get(`/notifications?cursor=${first.nextCursor}`)).body).toMatchObject({
      items: [{ text: expect.stringContaining('#1:') }],
      nextCursor: null,
    });
    expect((await api.get('/notifications?cursor=nonsense')).status).toBe(400);
  });

  test('loses a ticket that leaves sight', async () => {
    await hide(await createTicket(admin));
    expect(await inbox()).toMatchObject({ items: [], unreadCount: 0 });
  });

  test('is marked read by id, by ticket or all at once, by its owner alone', async () => {
    const cy = await server.addUser();
    for (let made = 0; made < 3; made++) await createTicket(admin);
    const [first, second] = (await inbox()).items;
    async function readAfter(user, which) {
      expect((await server.as(user).post('/notifications/read', which)).status).toBe(204);
      return (await inbox()).items.map(({ read }) => read);
    }
    expect(await readAfter(cy, { ids: [first.id] })).toEqual([false, false, false]);
    expect(await readAfter(bo, { ids: [first.id] })).toEqual([true, false, false]);
    expect(await readAfter(bo, { ticketId: second.ticketId })).toEqual([true, true, false]);
    expect(await readAfter(bo, { all: true })).toEqual([true, true, true]);
    expect([(await inbox()).unreadCount, (await inbox(cy)).unreadCount]).toEqual([0, 3]);
  });
});

describe('missed alerts', () => {
  function twoMinutesOn() {
    server.clock.advance(2 * MINUTE_MS);
    return server.runJobs();
  }
  async function showOn(platform) {
    await api.put('/devices', { pushToken: 'install-1', platform });
    await api.post('/notifications/shown', { ids: [(await inbox()).items[0].id] });
  }

  test('go in one e-mail with links after two minutes, however many processes look', async () => {
    const tickets = [await createTicket(admin), await createTicket(admin)];
    server.clock.advance(2 * MINUTE_MS - 1);
    expect(await server.runJobs()).toEqual([]);
    server.clock.advance(1);
    await Promise.all([server.runJobs(), server.runJobs()]);
    const { messages } = server.mailbox;
    expect(messages).toMatchObject([
      {
        recipients: [bo.email],
        subject: 'Ada Admin created #1: The printer is jammed (and 1 more)',
      },
    ]);
    for (const { id } of tickets)
      expect(messages[0].text).toContain(`${PUBLIC_URL}/app/tickets/${id}\n`);
    expect(await twoMinutesOn()).toEqual([]);
  });

  test.each([
    ['they were read', () => api.post('/notifications/read', { all: true })],
    ['a phone showed them', () => showOn('android')],
    ['the toggle is off', () => api.patch('/me', { notifyByEmail: false })],
    ['the user was deactivated', () => admin.patch(`/users/${bo.id}`, { active: false })],
    ['the ticket left sight', hide],
  ])('are not e-mailed when %s', async (_, happen) => {
    await happen(await createTicket(admin));
    expect(await twoMinutesOn()).toEqual([]);
  });

  test('are e-mailed when only a browser showed them', async () => {
    await createTicket(admin);
    await showOn('web');
    expect(await twoMinutesOn()).toHaveLength(1);
  });

  test.each([
    ['forNow', 1],
    ['forGood', 0],
  ])('refused %s arrive %i times later, and hold up no colleague', async (howLong, later) => {
    const cy = await server.addUser();
    const lift = server.mailbox.refuse(bo.email, howLong);
    await createTicket(admin);
    expect(await twoMinutesOn()).toMatchObject([{ recipients: [cy.email] }]);
    lift();
    expect(await server.runJobs()).toHaveLength(later);
  });
});
