import { attachPhotos, comment, restartOnceSaved } from './support/composing';
import { button, field, goOffline, goOnline, radio, shown } from './support/steps';
import { expect, test } from './support/ticketFixtures';

test('a comment added offline shows "Pending sync" and posts on reconnect', async ({
  page,
  saved,
}) => {
  await goOffline(page);
  await field(page, 'Reply').fill('On my way.');
  await button(page, 'Send reply').click();
  await expect(comment(page, 'On my way.')).toContainText('Pending sync');
  expect((await saved()).comments).toEqual([]);

  await goOnline(page);
  await expect(comment(page, 'On my way.')).not.toContainText('Pending sync');
  expect((await saved()).comments).toMatchObject([{ body: 'On my way.', isPrivate: false }]);
});

test('a note and a reply stay two drafts, through a restart', async ({ page }) => {
  await radio(page, 'Private note').click();
  await field(page, 'Note').fill('Owes us money.');
  await attachPhotos(page, 'invoice.jpg');
  await radio(page, 'Public reply').click();
  await expect(shown(page, 'To carla@example.com')).toBeVisible();
  await expect(field(page, 'Reply')).toHaveValue('');
  await expect(button(page, 'Open invoice.jpg')).toBeHidden();
  await field(page, 'Reply').fill('Dear Carla');

  await restartOnceSaved(page);
  await expect(field(page, 'Note')).toHaveValue('Owes us money.');
  await expect(button(page, 'Open invoice.jpg')).toBeVisible();
  await radio(page, 'Public reply').click();
  await expect(field(page, 'Reply')).toHaveValue('Dear Carla');
});

test('notes stay private, and nothing of them is in the mail to the customer', async ({
  page,
  server,
  saved,
}) => {
  await radio(page, 'Private note').click();
  await attachPhotos(page, 'secret.jpg');
  for (const note of ['First secret', 'Second secret']) {
    await field(page, 'Note').fill(note);
    await button(page, 'Send note').click();
    await expect(field(page, 'Note')).toHaveValue('');
  }
  await radio(page, 'Public reply').click();
  await attachPhotos(page, 'valve.jpg');
  await field(page, 'Reply').fill('The valve is replaced.');
  await button(page, 'Send reply').click();

  const mail = await server.mailbox.next('carla@example.com');
  expect(mail.text).toContain('The valve is replaced.');
  expect(mail.attachments.map(({ filename }) => filename)).toEqual(['valve.jpg']);
  expect(mail.source).not.toContain('secret');
  expect((await saved()).comments.map(({ isPrivate }) => isPrivate)).toEqual([true, true, false]);
});

test('a reply that the mail server refuses is marked, and can be resent', async ({
  page,
  server,
}) => {
  const acceptAgain = server.mailbox.refuse('carla@example.com', 'forGood');
  await field(page, 'Reply').fill('Are you home?');
  await button(page, 'Send reply').click();
  await expect(comment(page, 'Are you home?')).toContainText('Undelivered');

  acceptAgain();
  await button(page, 'Resend').click();
  expect((await server.mailbox.next('carla@example.com')).text).toContain('Are you home?');
});

test('ten lines keep the cursor and Send in view in the room above a keyboard', async ({
  page,
}) => {
  await goOffline(page);
  await page.setViewportSize({ width: 320, height: 320 });
  await attachPhotos(page, 'meter.jpg');
  const reply = field(page, 'Reply');
  await reply.pressSequentially([...'abcdefghij'].join('\n'));

  await expect(reply).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Send reply')).toBeInViewport({ ratio: 1 });
  const hiddenBelow = await reply.evaluate(
    (input) => input.scrollHeight - input.scrollTop - input.clientHeight,
  );
  expect(hiddenBelow).toBeLessThan(16);
});

test("a colleague's comment is announced to someone who is writing", async ({
  page,
  server,
  team,
  ticket,
}) => {
  await field(page, 'Reply').fill('We will come on');
  await server
    .as(team.bo)
    .post(`/tickets/${ticket.id}/comments`, { body: 'Mine.', isPrivate: true });
  await expect(shown(page, 'Bo Berg commented while you were writing.')).toBeVisible();
  await expect(field(page, 'Reply')).toHaveValue('We will come on');
});
