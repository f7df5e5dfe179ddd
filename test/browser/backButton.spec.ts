import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, field, shown, tab } from './support/steps';
import { row } from './support/ticketSteps';

const DESKTOP = { width: 1280, height: 800 };
const TABLET = { width: 700, height: 1000 };

async function typeSubject(page: Page) {
  await button(page, 'More actions').click();
  await button(page, 'Edit subject').click();
  await field(page, 'Subject').fill('Half typed');
}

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
    await expect(field(page, 'Customer e-mail')).toBeHidden();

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

for (const older of [false, true]) {
  test(`Back asks each time about text in a tab's sheet${older ? ', without the Navigation API' : ''}`, async ({
    team,
    openApp,
  }) => {
    const page = await openApp(team.ann);
    if (older) {
      await page.addInitScript('window.navigation = undefined');
      await page.reload();
    }
    await tab(page, 'Settings').click();
    await button(page, 'Edit profile').click();
    await field(page, 'Name').fill('Half typed');

    await page.goBack();
    await button(page, 'Keep editing').click();
    await expect(page).toHaveURL('./settings');
    await expect(field(page, 'Name')).toHaveValue('Half typed');

    await page.goBack();
    await button(page, 'Discard').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.goBack();
    await expect(shown(page, 'No tickets here.')).toBeVisible();
  });
}

test('the browser asks before a reload or Back takes a page with typed text away', async ({
  team,
  openApp,
}) => {
  const ticket = await team.addTicket();
  const page = await (await openApp(team.ann)).context().newPage();
  await page.goto(`./tickets/${ticket.id}`);
  await typeSubject(page);

  for (const leave of ['location.reload()', 'history.back()']) {
    const asked = page.waitForEvent('dialog').then(async (question) => {
      await question.dismiss();
      return question.type();
    });
    await page.evaluate(leave);
    expect(await asked).toBe('beforeunload');
    await expect(field(page, 'Subject')).toHaveValue('Half typed');
  }

  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  page.on('dialog', (question) => question.dismiss());
  expect((await page.reload())?.ok()).toBe(true);
});

for (const [turn, from, to, exit] of [
  ['narrows', DESKTOP, TABLET, 'Back'],
  ['widens', TABLET, DESKTOP, 'Close'],
] as const) {
  test(`a dialog and its text stay while the window ${turn}`, async ({ team, openApp }) => {
    const ticket = await team.addTicket({ assigneeId: team.ann.id });
    const page = await openApp(team.ann, '', { viewport: from });
    await row(page, ticket).click();
    await typeSubject(page);

    await page.setViewportSize(to);
    const wide = to === DESKTOP;
    await expect(page.getByRole('navigation')).toBeVisible({ visible: wide });
    await expect(field(page, 'Subject')).toHaveValue('Half typed');
    await button(page, 'Save').click();

    await expect(row(page, ticket)).toBeVisible({ visible: wide });
    await button(page, exit).click();
    await expect(row(page, ticket)).toBeVisible();
    await expect(row(page, ticket)).toContainText('Half typed');
  });
}

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP, hasTouch: false });

  test('Back and Forward ask about typed text, and keep the ticket and the history', async ({
    team,
    openApp,
  }) => {
    const mine = (description) => team.addTicket({ assigneeId: team.ann.id, description });
    const tickets = [await mine('No heat.'), await mine('No water.'), await mine('No light.')];
    const page = await openApp(team.ann);
    for (const ticket of tickets) {
      await row(page, ticket).click();
      await expect(page).toHaveURL(`./tickets/${ticket.id}`);
    }
    await page.goBack();
    await expect(shown(page, 'No water.')).toBeVisible();
    await typeSubject(page);

    await page.goBack();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Subject')).toHaveValue('Half typed');
    await page.goForward();
    await button(page, 'Discard').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL(`./tickets/${tickets[1].id}`);

    await page.goForward();
    await expect(shown(page, 'No light.')).toBeVisible();
  });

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
