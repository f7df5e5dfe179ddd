import { button, field, tab } from './support/steps';
import { expect, test } from './support/ticketFixtures';

test('Enter starts a new line in a reply, and Ctrl+Enter sends it', async ({ page, saved }) => {
  await field(page, 'Reply').pressSequentially('Hello,\non my way.');
  await page.keyboard.press('Control+Enter');
  await expect.poll(saved).toMatchObject({ comments: [{ body: 'Hello,\non my way.' }] });
  await expect(field(page, 'Reply')).toHaveValue('');
});

test('Enter saves an edited subject', async ({ page, saved }) => {
  await button(page, 'More actions').click();
  await button(page, 'Edit subject').click();
  await field(page, 'Subject').fill('Boiler drips');
  await page.keyboard.press('Enter');
  await expect.poll(saved).toMatchObject({ subject: 'Boiler drips' });
});

test("a name pasted with the customer's address fills in their name", async ({ team, openApp }) => {
  const page = await openApp(team.ann);
  await tab(page, 'Create').click();
  await field(page, 'Customer e-mail').fill('"Zoë Müller" <zoe@example.com>');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Customer name')).toHaveValue('Zoë Müller');
});
