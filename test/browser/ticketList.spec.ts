import { expect, test } from './support/fixtures';
import { button, goOffline, radio, shown } from './support/steps';
import { chip, expectRows, row } from './support/ticketSteps';

const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

test('Overdue lists the unresolved tickets whose due time has passed', async ({
  server,
  team,
  openApp,
}) => {
  const late = await team.addTicket({ dueAt: inHours(-3) });
  const lateButResolved = await team.addTicket({ dueAt: inHours(-3) });
  await team.addTicket({ dueAt: inHours(3) });
  await server.as(team.admin).patch(`/tickets/${lateButResolved.id}`, { status: 'resolved' });
  const page = await openApp(team.ann);

  await chip(page, 'Overdue, 1').click();
  await expectRows(page, [late]);
  await expect(row(page, late)).toContainText('3 h overdue');

  await chip(page, 'Resolved').click();
  await expectRows(page, [lateButResolved]);
});

test("an agent has no All open, and can't reach another group's ticket by list, search or link", async ({
  team,
  openApp,
}) => {
  const ours = await team.addTicket({ groupId: team.field.id });
  const theirs = await team.addTicket({ groupId: team.billing.id });
  const page = await openApp(team.ann);

  await chip(page, 'Unassigned, 1').click();
  await expectRows(page, [ours]);
  await expect(chip(page, 'All open')).toHaveCount(0);

  await page.getByRole('searchbox').fill(`#${theirs.number}`);
  await expect(shown(page, 'No tickets here.')).toBeVisible();

  await page.goto(`./tickets/${theirs.id}`);
  await expect(shown(page, "You don't have access to this ticket.")).toBeVisible();
});

for (const connection of ['online', 'offline']) {
  test(`search finds numbers, accents, Chinese and addresses under any chip, ${connection}`, async ({
    team,
    openApp,
  }) => {
    const muller = await team.addTicket({ subject: 'Invoice for Müller' });
    const second = await team.addTicket({ subject: '王經理的印表機' });
    const floorTwo = await team.addTicket({
      subject: 'Lift stuck on floor 2',
      customer: { email: 'desk@northgate.example' },
    });
    const page = await openApp(team.ann);
    await expect(chip(page, 'Unassigned, 3')).toBeVisible();
    if (connection === 'offline') await goOffline(page);

    for (const [typed, found] of [
      ['2', [second, floorTwo]],
      ['muller', [muller]],
      ['#2', [second, floorTwo]],
      ['經理', [second]],
      [' NORTHG ', [floorTwo]],
    ] as const) {
      await page.getByRole('searchbox').fill(typed);
      await expectRows(page, [...found]);
    }
  });
}

test('sort and narrowing apply at once, and outlast a restart', async ({ team, openApp }) => {
  const assigneeId = team.ann.id;
  const urgent = await team.addTicket({ assigneeId, priority: 'urgent', groupId: team.field.id });
  const soonest = await team.addTicket({ assigneeId, priority: 'low', dueAt: inHours(1) });
  const latest = await team.addTicket({ assigneeId, groupId: team.field.id });
  const page = await openApp(team.ann);
  await expectRows(page, [latest, soonest, urgent]);

  await button(page, 'Sort and filter').click();
  await radio(page, 'Due').click();
  await expectRows(page, [soonest, urgent, latest]);
  await radio(page, 'Priority').click();
  await expectRows(page, [urgent, latest, soonest]);
  await page.getByRole('combobox', { name: 'Group' }).selectOption('Field');
  await button(page, 'Done').click();
  await expectRows(page, [urgent, latest]);

  // The choice is stored a moment later, so this tab stays open while another starts.
  const restarted = await page.context().newPage();
  await expect(async () => {
    await restarted.goto('./tickets');
    await chip(restarted, 'My open, 3').waitFor();
    expect(await button(restarted, 'Remove filter Group: Field').count()).toBe(1);
  }).toPass();
  await button(restarted, 'Remove filter Group: Field').click();
  await expectRows(restarted, [urgent, latest, soonest]);
});

test('five cards fit the screen, and Back returns to the same place in a long list', async ({
  team,
  openApp,
}) => {
  const tickets = [];
  while (tickets.length < 80) tickets.unshift(await team.addTicket({ assigneeId: team.ann.id }));
  const page = await openApp(team.manager);
  await chip(page, 'All open, 80').click();
  await expect(row(page, tickets[4])).toBeInViewport({ ratio: 1 });

  const list = page.getByTestId('ticket-list');
  const pitch =
    (await row(page, tickets[1]).boundingBox())!.y - (await row(page, tickets[0]).boundingBox())!.y;
  await list.evaluate((scroller, top) => (scroller.scrollTop = top), 38 * pitch);
  await expect(row(page, tickets[40])).toBeInViewport({ ratio: 1 });
  const place = await row(page, tickets[40]).boundingBox();

  await row(page, tickets[40]).click();
  await expect(shown(page, 'Conversation')).toBeVisible();
  await expect(list).toBeHidden();
  await button(page, 'Back').click();

  await expect.poll(() => row(page, tickets[40]).boundingBox()).toEqual(place);
  expect(await list.getByRole('button').count()).toBeLessThan(40);
});

test("a colleague's change marks the row until the ticket is opened", async ({
  server,
  team,
  openApp,
}) => {
  const ticket = await team.addTicket({ assigneeId: team.ann.id });
  const page = await openApp(team.ann);
  await expectRows(page, [ticket]);

  await server.as(team.bo).patch(`/tickets/${ticket.id}`, { priority: 'high' });
  await button(page, 'Refresh').click();
  await expect(row(page, ticket)).toHaveAccessibleName(
    /High priority.*Changed since you opened it/,
  );

  await row(page, ticket).click();
  await button(page, 'Back').click();
  await expect(row(page, ticket)).toBeVisible();
  await expect(row(page, ticket)).not.toHaveAccessibleName(/Changed since/);
});

test('a list that the server fails to give says so, and loads on another try', async ({
  team,
  openApp,
}) => {
  await team.addTicket({ subject: 'Lift stuck' });
  const page = await openApp(team.ann);
  await expect(chip(page, 'Unassigned, 1')).toBeVisible();
  await page.context().route(/\/tickets\?/, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: 500,
      json: { code: 'internal', message: 'Broken.' },
    }),
  );

  await page.getByRole('searchbox').fill('boiler');
  await expect(shown(page, "Couldn't load tickets.")).toBeVisible();
  await page.context().unrouteAll({ behavior: 'wait' });
  await button(page, 'Try again').click();
  await expect(shown(page, 'No tickets here.')).toBeVisible();
});
