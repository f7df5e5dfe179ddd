import { expect, test } from './support/fixtures';
import { button, field, shown, tab } from './support/steps';
import { row } from './support/ticketSteps';

for (const reloaded of [false, true]) {
  test(`Back closes what covers a ${reloaded ? 'reloaded ' : ''}ticket, asking about typed text, and only then the ticket`, async ({
    team,
    openApp,
  }) => {
    const ticket = await team.addTicket({ assigneeId: team.ann.id });
    const page = await openApp(team.ann);
    await row(page, ticket).click();
    await expect(page).toHaveURL(`./tickets/${ticket.id}`);
    if (reloaded) await page.reload();
    await button(page, /^Carla Customer/).click();
    await button(page, 'Move to another address').click();
    await field(page, 'Customer e-mail').fill('half@typed');

    await page.goBack();
    await expect(button(page, 'Discard')).toBeVisible();
    await expect(page).toHaveURL(`./tickets/${ticket.id}`);
    await button(page, 'Discard').click();

    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL(`./tickets/${ticket.id}`);

    await page.goBack();
    await expect(row(page, ticket)).toBeVisible();
  });
}

test("after a reload, Back closes a tab's sheet, and only then leaves the tab", async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.ann);
  await tab(page, 'Settings').click();
  await expect(page).toHaveURL('./settings');
  await page.reload();
  await button(page, 'Edit profile').click();
  await expect(field(page, 'Name')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL('./settings');
  await expect(button(page, 'Edit profile')).toBeVisible();

  await page.goBack();
  await expect(shown(page, 'No tickets here.')).toBeVisible();
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

  test('Back and Forward retrace tabs and open tickets', async ({ team, openApp }) => {
    const first = await team.addTicket({ assigneeId: team.ann.id });
    const second = await team.addTicket({ assigneeId: team.ann.id, description: 'No heat.' });
    const page = await openApp(team.ann);
    for (const ticket of [first, second]) {
      await row(page, ticket).click();
      await expect(page).toHaveURL(`./tickets/${ticket.id}`);
    }
    await tab(page, 'Settings').click();
    await expect(page).toHaveURL('./settings');

    for (const text of [second.description, first.description, 'No ticket is open.']) {
      await page.goBack();
      await expect(shown(page, text)).toBeVisible();
    }
    await page.goForward();
    await expect(shown(page, first.description)).toBeVisible();
  });
});
