import { expect, test } from './support/fixtures';
import { button, field, radio, shown, tab } from './support/steps';
import { row } from './support/ticketSteps';

const DESKTOP = { width: 1280, height: 800 };
test.use({ viewport: DESKTOP, hasTouch: false });

test('the tabs, the list and the open ticket stand side by side', async ({ team, openApp }) => {
  const first = await team.addTicket({ assigneeId: team.admin.id });
  const second = await team.addTicket({ assigneeId: team.admin.id, description: 'No heat.' });
  const page = await openApp(team.admin, `tickets/${first.id}`);
  await expect(shown(page, first.description)).toBeVisible();
  await row(page, second).click();
  await expect(page).toHaveURL(`./tickets/${second.id}`);
  await page.reload();

  const parts = [tab(page, 'Tickets'), row(page, first), shown(page, 'No heat.')];
  const [tabs, list, ticket] = await Promise.all(parts.map((part) => part.boundingBox()));
  expect(tabs!.x + tabs!.width).toBeLessThan(list!.x);
  expect(list!.x + list!.width).toBeLessThan(ticket!.x);

  await tab(page, 'Settings').click();
  await button(page, /^Team/).click();
  await tab(page, 'Tickets').click();
  await expect(shown(page, 'No heat.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(shown(page, 'No ticket is open.')).toBeVisible();
});

test('a ticket and its reply stay open while the window narrows and widens', async ({
  team,
  openApp,
}) => {
  const ticket = await team.addTicket({ assigneeId: team.ann.id });
  const page = await openApp(team.ann);
  await row(page, ticket).click();
  await field(page, 'Reply').fill('Half a thought');

  await page.setViewportSize({ width: 600, height: 800 });
  await expect(button(page, 'Back')).toBeVisible();
  await expect(field(page, 'Reply')).toHaveValue('Half a thought');

  await page.setViewportSize(DESKTOP);
  await expect(row(page, ticket)).toBeVisible();
  await expect(field(page, 'Reply')).toHaveValue('Half a thought');
});

test('a keyboard reaches only what shows, with a visible focus that returns from a sheet', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.ann);
  await tab(page, 'Settings').press('Enter');
  await expect(radio(page, /^My open/)).toBeHidden();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Edit profile')).toBeFocused();
  await expect(button(page, 'Edit profile')).toHaveCSS('outline-style', 'auto');

  await page.keyboard.press('Enter');
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Edit profile')).toBeFocused();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(page.getByRole('switch', { name: 'New tickets in my groups' })).not.toBeChecked();
});
