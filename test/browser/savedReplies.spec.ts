import { button, field, goOffline, goOnline, shown } from './support/steps';
import { expect, test } from './support/ticketFixtures';

test("a colleague inserts a saved reply with their own customer's name", async ({
  page,
  team,
  openApp,
}) => {
  await field(page, 'Reply').fill('Hello Carla Customer, we are on our way.');
  await button(page, 'Saved replies').click();
  await button(page, 'Save what you typed').click();
  await field(page, 'Title').fill('On our way');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit On our way')).toBeVisible();

  const customer = { email: 'dana@example.com', name: 'Dana' };
  await team.addTicket({ customer, subject: 'No heat', assigneeId: team.bo.id });
  const bo = await openApp(team.bo);
  await button(bo, /No heat/).click();
  await button(bo, 'Saved replies').click();
  await expect(button(bo, /On our way/)).toHaveAccessibleName('Insert On our way');
  await button(bo, 'Insert On our way').click();
  await expect(field(bo, 'Reply')).toHaveValue('Hello Dana, we are on our way.');
});

test('its author edits a saved reply, keeping the edit while offline, and deletes it', async ({
  page,
  server,
  team,
}) => {
  await server.as(team.ann).post('/saved-replies', { title: 'Thanks', body: 'Thank you.' });
  await page.reload();
  await button(page, 'Saved replies').click();
  await button(page, 'Edit Thanks').click();
  await field(page, 'Title').fill('Many thanks');
  await goOffline(page);
  await button(page, 'Save').click();
  await expect(shown(page, "Couldn't save. Try again.")).toBeVisible();

  await goOnline(page);
  await button(page, 'Save').click();
  await button(page, 'Edit Many thanks').click();
  await button(page, 'Delete saved reply').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No saved replies yet.')).toBeVisible();
});
