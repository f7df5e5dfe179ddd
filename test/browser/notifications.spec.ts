import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@rovedesk/core';
import { comment } from './support/composing';
import { expect, test } from './support/fixtures';
import { button, field, goOffline, goOnline, shown, signIn, tab } from './support/steps';

const ALLOWED = { permissions: ['notifications'] };

/** Records what the page raises through the browser's own API, and what its socket delivers. */
async function watchAlerts(page: Page) {
  // Recorded inside the page, so that the socket from before the reload can't pass for its own.
  await page.addInitScript(() => {
    globalThis.raised = [];
    globalThis.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        globalThis.raised.push(this);
      }
    };
    globalThis.delivered = [];
    globalThis.WebSocket = class extends WebSocket {
      constructor(url) {
        super(url);
        this.addEventListener('message', ({ data }) => globalThis.delivered.push(JSON.parse(data)));
      }
    };
  });
  const delivered = (type: string) => () =>
    page.evaluate((wanted) => globalThis.delivered.filter((m) => m.type === wanted).length, type);
  await page.reload();
  await expect.poll(delivered('ready')).toBe(1);
  return {
    connections: delivered('ready'),
    pushes: delivered('notification'),
    raised: () => page.evaluate(() => globalThis.raised.map(({ title, body }) => [title, body])),
    clickFirst: () => page.evaluate(() => globalThis.raised[0].dispatchEvent(new Event('click'))),
  };
}

const expectUnread = (page: Page, count: number) =>
  expect(tab(page, 'Notifications')).toHaveAccessibleName(
    count ? `Notifications, ${count} unread` : 'Notifications',
  );

test('assigning a new ticket opens it and pushes to the assignee', async ({ team, openApp }) => {
  const ticket = await team.addTicket();
  const [ann, bo] = [
    await openApp(team.ann, `tickets/${ticket.id}`),
    await openApp(team.bo, '', ALLOWED),
  ];
  const alerts = await watchAlerts(bo);

  await button(ann, /^Assignee/).click();
  await shown(ann, 'Bo Berg').click();
  await expect(button(ann, 'Status, Open')).toBeVisible();

  await expect
    .poll(alerts.raised)
    .toEqual([['Assigned to you', 'Ann Agent assigned you #1: Boiler leaks']]);
  expect(await alerts.pushes()).toBe(1);
  await expectUnread(bo, 2);

  await alerts.clickFirst();
  await expect(button(bo, 'Assignee, Bo Berg')).toBeVisible();
  await button(bo, 'Back').click();
  await expectUnread(bo, 0);
});

test('a comment is pushed to the assignee once, and not to its author', async ({
  team,
  openApp,
}) => {
  const ticket = await team.addTicket({ assigneeId: team.bo.id });
  const ann = await openApp(team.ann, `tickets/${ticket.id}`, ALLOWED);
  const bo = await openApp(team.bo, '', ALLOWED);
  const [toAnn, toBo] = [await watchAlerts(ann), await watchAlerts(bo)];

  await field(ann, 'Reply').fill('The part is on its way.');
  await button(ann, 'Send reply').click();

  await expect
    .poll(toBo.raised)
    .toEqual([['New comment', 'Ann Agent commented on #1: Boiler leaks']]);
  expect(await toBo.pushes()).toBe(1);

  // Once a later push has reached both, an earlier one would have too.
  await bo.reload();
  await team.addTicket({ subject: 'No heat' });
  const later = [['New ticket', 'Ada Admin created #2: No heat']];
  await expect.poll(toAnn.raised).toEqual(later);
  await expect.poll(toBo.raised).toEqual(later);
  expect(await toAnn.pushes()).toBe(1);
});

test("a comment's alert opens the ticket at that comment", async ({ server, team, openApp }) => {
  const author = await team.addUser({ name: 'محمد عبد الله' });
  const { id } = await team.addTicket({ assigneeId: team.bo.id });
  const note = (user, body) =>
    server.as(user).post(`/tickets/${id}/comments`, { body, isPrivate: true });
  for (let count = 0; count < 30; count += 1) {
    await (count === 20 ? note(author, 'The key is next door') : note(team.bo, 'Nothing new'));
  }
  const page = await openApp(team.bo);
  await tab(page, 'Notifications').click();

  const alert = shown(page, 'commented on #1');
  await expect(alert).toHaveCSS('direction', 'ltr');
  await alert.click();
  await expect(comment(page, 'The key is next door')).toBeInViewport({ ratio: 0.9 });
});

test("after a sign-out, the next user gets none of the last one's alerts", async ({
  server,
  team,
  openApp,
}) => {
  await team.addTicket({ groupId: team.field.id });
  const page = await openApp(team.ann, '', ALLOWED);
  const alerts = await watchAlerts(page);
  await expectUnread(page, 1);
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await signIn(page, server, team.cy);
  await tab(page, 'Notifications').click();
  await expect(shown(page, "You're all caught up.")).toBeVisible();

  await team.addTicket({ groupId: team.field.id, assigneeId: team.ann.id });
  await team.addTicket({ groupId: team.billing.id, subject: 'Wrong invoice' });

  await expect.poll(alerts.raised).toEqual([['New ticket', 'Ada Admin created #3: Wrong invoice']]);
  await expectUnread(page, 1);
  const devices = await server.db().selectFrom('devices').select(['userId', 'platform']).execute();
  expect(devices).toEqual([{ userId: team.cy.id, platform: 'web' }]);
});

test('an alert that only a browser showed is still e-mailed', async ({ server, team, openApp }) => {
  const alerts = await watchAlerts(await openApp(team.bo, '', ALLOWED));
  await team.addTicket({ assigneeId: team.bo.id });
  await expect.poll(alerts.raised).toHaveLength(1);

  server.clock.advance(3 * MINUTE_MS);
  expect((await server.mailbox.next(team.bo.email)).text).toContain('assigned you #1');
});

test('pushes resume after the server restarts', async ({ server, team, openApp }) => {
  const alerts = await watchAlerts(await openApp(team.bo, '', ALLOWED));
  await server.stop();
  await server.start();
  await expect.poll(alerts.connections).toBe(2);

  await team.addTicket();
  await expect.poll(alerts.pushes).toBe(1);
});

test('notifications are read offline, and the server hears of it later', async ({
  server,
  team,
  openApp,
}) => {
  for (const subject of ['One', 'Two', 'Three']) await team.addTicket({ subject });
  const page = await openApp(team.bo, '', ALLOWED);
  await expectUnread(page, 3);
  await tab(page, 'Notifications').click();
  await goOffline(page);
  await page.reload();

  await button(page, /^Mark read: .* Two$/).click();
  await expectUnread(page, 2);
  await button(page, 'Mark all read').click();
  await expectUnread(page, 0);
  await team.addTicket({ subject: 'Never seen' });
  await goOnline(page);

  await expect(button(page, /^Unread, .* Never seen/)).toBeVisible();
  expect((await server.as(team.bo).get('/notifications')).unreadCount).toBe(1);
});

test('older notifications load on scrolling, and all can be marked read', async ({
  server,
  team,
  openApp,
}) => {
  for (let count = 0; count < 55; count += 1) await team.addTicket();
  const page = await openApp(team.bo, '', ALLOWED);
  await expectUnread(page, 55);
  await tab(page, 'Notifications').click();

  await button(page, 'Mark all read').click();
  await expectUnread(page, 0);
  await expect
    .poll(() => server.as(team.bo).get('/notifications'))
    .toMatchObject({ unreadCount: 0 });

  await expect(async () => {
    await button(page, /^New ticket/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await button(page, /created #1:/).count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('without permission there is a banner, and a push shows in the app', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.bo);
  await tab(page, 'Notifications').click();
  await expect(shown(page, 'Notifications are off')).toBeVisible();
  const alerts = await watchAlerts(page);

  await team.addTicket();
  await button(page, 'Open').click();
  await expect(button(page, 'Status, New')).toBeVisible();
  expect(await alerts.raised()).toEqual([]);
});
