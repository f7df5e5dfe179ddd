import { HOUR_MS } from '@rovedesk/core';
import { attachPhotos, comment, fillTicket } from './support/composing';
import { button, field, goOffline, goOnline, radio, shown, signIn, tab } from './support/steps';
import { expect, test } from './support/ticketFixtures';

async function reply(page, text: string) {
  await field(page, 'Reply').fill(text);
  await button(page, 'Send reply').click();
  await expect(comment(page, text)).toBeVisible();
}

const bodiesIn = (saved) => async () => (await saved()).comments.map(({ body }) => body);

test('a whole day offline arrives once, in order, without a tap', async ({
  server,
  team,
  openApp,
}) => {
  const morning = await team.addTicket({ assigneeId: team.ann.id });
  await server
    .as(team.bo)
    .post(`/tickets/${morning.id}/comments`, { body: 'Key is next door', isPrivate: true });
  const page = await openApp();
  const timelinesSaved = page.waitForResponse('**/sync/timelines');
  await signIn(page, server, team.ann);
  await (await timelinesSaved).finished();
  await goOffline(page);

  await tab(page, 'Create').click();
  await fillTicket(page);
  await attachPhotos(page, 'before.jpg', 'after.jpg');
  await button(page, 'Save').click();
  await reply(page, 'Valve replaced');
  await page.reload();
  await button(page, 'Resolve').click();
  await field(page, 'Resolution note').fill('Warm again');
  await button(page.getByRole('dialog'), 'Resolve').click();
  await expect(button(page, 'Reopen')).toBeVisible();

  await page.goto('./');
  await expect(shown(page, 'Offline – showing saved tickets')).toBeVisible();
  await button(page, /Boiler leaks/).click();
  await expect(comment(page, 'Key is next door')).toBeVisible();
  await button(page, 'Back').click();
  await radio(page, /^Resolved/).click();
  await expect(button(page, /No heat.*Pending sync/)).toBeVisible();

  await goOnline(page);
  await expect(button(page, /^#2, No heat(?!.*Pending sync)/)).toBeVisible();
  const { items } = await server.as(team.admin).get('/tickets?q=heat');
  expect(items).toHaveLength(1);
  expect(await server.as(team.admin).get(`/tickets/${items[0].id}`)).toMatchObject({
    status: 'resolved',
    resolutionNote: 'Warm again',
    comments: [{ body: 'Valve replaced' }],
    attachments: [{ fileName: 'before.jpg' }, { fileName: 'after.jpg' }],
  });
  expect((await server.mailbox.next('dana@example.com')).text).toContain('Valve replaced');
});

test('a reply whose answer was lost makes one comment, mail and notification', async ({
  server,
  team,
  ticket,
  page,
  saved,
}) => {
  await server
    .as(team.bo)
    .post(`/tickets/${ticket.id}/comments`, { body: 'Any news?', isPrivate: true });
  // With sync blocked too, only a second try can tell the phone that the first one arrived.
  await page.route('**/sync?*', (route) => route.abort());
  let tries = 0;
  await page.route('**/comments', async (route) => {
    const response = await route.fetch();
    await (++tries === 1 ? route.abort() : route.fulfill({ response }));
  });
  await reply(page, 'Fixed');
  await expect.poll(() => tries).toBe(2);
  await expect.poll(async () => (await saved()).comments.at(-1).delivery).toBe('sent');

  expect(await bodiesIn(saved)()).toEqual(['Any news?', 'Fixed']);
  expect(server.mailbox.messages.filter(({ text }) => text.includes('Fixed'))).toHaveLength(1);
  const { items } = await server.as(team.bo).get('/notifications');
  expect(items.filter(({ kind }) => kind === 'comment')).toHaveLength(1);
});

test('work written while the server is down sends by itself, and shows when it was written', async ({
  server,
  page,
  saved,
}) => {
  await server.stop();
  await reply(page, 'Written early');
  await expect(comment(page, 'Written early')).toContainText('Pending sync');
  server.clock.advance(6 * HOUR_MS);
  await server.start();

  await expect.poll(bodiesIn(saved)).toEqual(['Written early']);
  const [{ writtenAt, createdAt }] = (await saved()).comments;
  for (const time of [writtenAt, createdAt]) {
    const onTheClock = new Date(time).toLocaleTimeString('en-GB', {
      timeZone: 'Europe/Berlin',
      hour: 'numeric',
      minute: '2-digit',
    });
    await expect(comment(page, 'Written early')).toContainText(onTheClock);
  }
});

test('queued work outlives the token, and sends at the next sign-in', async ({
  server,
  team,
  page,
  saved,
}) => {
  await goOffline(page);
  await reply(page, 'Still mine');
  await server.db().deleteFrom('sessions').where('userId', '=', team.ann.id).execute();
  await goOnline(page);
  await expect(shown(page, 'Account disabled.')).toBeVisible();
  await signIn(page, server, team.ann);
  await expect.poll(bodiesIn(saved)).toEqual(['Still mine']);
});

test('signing out warns of unsent work, which the next user neither sees nor sends', async ({
  server,
  team,
  page,
  saved,
}) => {
  await goOffline(page);
  await reply(page, 'From Ann');
  await button(page, 'Back').click();
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await goOnline(page);

  await signIn(page, server, team.manager);
  await tab(page, 'Tickets').click();
  await radio(page, /^All open/).click();
  await button(page, /Boiler leaks/).click();
  await reply(page, 'From Mia');
  await expect.poll(bodiesIn(saved)).toEqual(['From Mia']);
  await expect(comment(page, 'From Ann')).toHaveCount(0);
});

test("two tabs neither lose nor double each other's work", async ({ page, saved }) => {
  const second = await page.context().newPage();
  await second.goto(page.url());
  await expect(field(second, 'Reply')).toBeVisible();
  await goOffline(page);
  await reply(page, 'Step one');
  await expect(comment(second, 'Step one')).toContainText('Pending sync');
  await reply(second, 'Step two');
  await expect(comment(page, 'Step two')).toBeVisible();
  await reply(page, 'Step three');

  await goOnline(page);
  for (const each of [page, second]) await expect(shown(each, 'Pending sync')).toHaveCount(0);
  expect(await bodiesIn(saved)()).toEqual(['Step one', 'Step two', 'Step three']);
  await expect(comment(second, 'Step')).toHaveCount(3);
});
