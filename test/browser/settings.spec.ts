import { comment } from './support/composing';
import { expect, test } from './support/fixtures';
import { button, field, goOffline, radio, shown, signIn, tab } from './support/steps';

test('a name, a signature and an alert switch reach the server', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp(team.ann);
  await tab(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Assignments' }).click();
  await button(page, 'Edit profile').click();
  await field(page, 'Name').fill('Ann Ångström');
  await field(page, 'Signature').fill('Ann\nField team');

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(shown(page, 'Profile saved.')).toBeVisible();
  await expect(shown(page, 'Ann Ångström')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Assignments' })).not.toBeChecked();
  expect(await server.as(team.ann).get('/me')).toMatchObject({
    name: 'Ann Ångström',
    signature: 'Ann\nField team',
    notifyAssign: false,
    notifyNew: true,
  });
});

test('offline, Settings says so, a switch flips back and a form keeps its input', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.ann);
  await tab(page, 'Settings').click();
  await goOffline(page);
  await page.getByRole('switch', { name: 'Assignments' }).click();
  await expect(shown(page, 'Changes here need a connection.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Assignments' })).toBeChecked();

  await button(page, 'Edit profile').click();
  await field(page, 'Signature').fill('Ann');
  await button(page, 'Save').click();
  await expect(shown(page.getByRole('dialog'), "Couldn't save. Try again.")).toBeVisible();
  await expect(field(page, 'Signature')).toHaveValue('Ann');
});

test('the appearance follows the system until another is chosen', async ({ team, openApp }) => {
  const page = await openApp(team.ann, '', { colorScheme: 'dark' });
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await tab(page, 'Settings').click();
  await radio(page, 'Light').click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
});

test('after an admin signs out, a manager starts at Tickets and has no admin screens', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp(team.admin);
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await signIn(page, server, team.manager);
  await expect(shown(page, 'No tickets here.')).toBeVisible();

  await page.goto('./team');
  await expect(shown(page, 'No tickets here.')).toBeVisible();
  await tab(page, 'Settings').click();
  await expect(shown(page, 'Manager · Field')).toBeVisible();
  await expect(button(page, /^(Team|Lists)/)).toHaveCount(0);
});

test('signing out with unsent work warns first', async ({ team, openApp }) => {
  const ticket = await team.addTicket();
  const page = await openApp(team.ann, `tickets/${ticket.id}`);
  await expect(shown(page, ticket.description)).toBeVisible();
  await goOffline(page);
  await field(page, 'Reply').fill('On my way.');
  await button(page, 'Send reply').click();
  await expect(comment(page, 'On my way.')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Settings').click();

  await button(page, 'Sign out').click();
  await expect(shown(page, "1 item hasn't been sent.")).toBeVisible();
  await button(page, 'Stay signed in').click();
  await button(page, 'Unsent work, 1 item on this device').click();
  await expect(shown(page, 'On my way.')).toBeVisible();
});
