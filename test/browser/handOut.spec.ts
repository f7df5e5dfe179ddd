import { expect, test } from './support/fixtures';
import { button, goOffline, goOnline, radio, shown } from './support/steps';
import { chip, expectRows, row, swipeRight, touch } from './support/ticketSteps';

test('a swipe takes a ticket, a short one does not, and Undo makes it new again', async ({
  server,
  team,
  openApp,
}) => {
  const [ticket, other] = [await team.addTicket(), await team.addTicket()];
  const saved = () => server.as(team.ann).get(`/tickets/${ticket.id}`);
  const page = await openApp(team.ann);
  await chip(page, 'Unassigned, 2').click();

  await swipeRight(row(page, other), 50);
  await swipeRight(row(page, ticket));
  await button(page, 'Undo').click();

  await expect.poll(saved).toMatchObject({ assigneeId: null, status: 'new', revision: 3 });
  expect((await saved()).events[0].changes).toContainEqual({
    field: 'assigneeId',
    from: null,
    to: team.ann.id,
  });
  await expectRows(page, [ticket, other]);
});

test('a swipe with a mouse takes the ticket without opening it', async ({ team, openApp }) => {
  const ticket = await team.addTicket();
  const page = await openApp(team.ann, '', { hasTouch: false, isMobile: false });
  await chip(page, 'Unassigned, 1').click();

  const { x, y } = (await row(page, ticket).boundingBox())!;
  await page.mouse.move(x + 40, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 40, { steps: 12 });
  await page.mouse.up();

  await expect(chip(page, 'My open, 1')).toBeVisible();
  expect(page.url()).not.toContain(ticket.id);
});

test('a double tap on Take leaves the ticket that slides under the finger', async ({
  server,
  team,
  openApp,
}) => {
  const [last, next, top] = [
    await team.addTicket(),
    await team.addTicket(),
    await team.addTicket(),
  ];
  const page = await openApp(team.ann);
  await chip(page, 'Unassigned, 3').click();
  const start = await page.evaluate(() => performance.now());
  // The page's stopwatch is set by hand, so the gaps are the same on any machine.
  async function takeAt(ms: number, { number }) {
    await page.evaluate((now) => void (performance.now = () => now), start + ms);
    await button(page, `Take #${number}`).tap();
  }

  await takeAt(0, top);
  await expectRows(page, [next, last]);
  await takeAt(300, next);
  await takeAt(900, last);

  await expect
    .poll(async () => (await server.as(team.ann).get('/tickets?filter=unassigned')).items)
    .toMatchObject([{ id: next.id }]);
  await expectRows(page, [next]);
});

test('of two agents who take one ticket, one has it and the other is told who', async ({
  server,
  team,
  openApp,
}) => {
  const ticket = await team.addTicket();
  const page = await openApp(team.ann);
  await chip(page, 'Unassigned, 1').click();
  await goOffline(page);

  await button(page, 'Take #1').click();
  await chip(page, 'My open, 1').click();
  await expect(row(page, ticket)).toContainText('Pending sync');
  await server.as(team.bo).post(`/tickets/${ticket.id}/take`, {});
  await goOnline(page);

  await expect(shown(page, 'Bo Berg already has this ticket.')).toBeVisible();
  await expect(chip(page, 'My open, 0')).toBeVisible();
});

test("a manager hands out a colleague's whole queue", async ({ server, team, openApp }) => {
  const heldBy = ({ id }) => team.addTicket({ assigneeId: id, groupId: team.field.id });
  const [first, second] = [await heldBy(team.bo), await heldBy(team.bo)];
  await heldBy(team.ann);
  const page = await openApp(team.manager);

  await chip(page, 'All open, 3').click();
  await page.getByRole('checkbox', { name: 'Bo Berg, 2 open, 0 overdue' }).click();
  await expectRows(page, [second, first]);
  await button(page, 'Select tickets').click();
  await button(page, 'Select all').click();
  await button(page, 'Assign').click();
  await radio(page, 'Ann Agent, 1 open').click();

  await expect(shown(page, '2 tickets assigned to Ann Agent.')).toBeVisible();
  await expect
    .poll(async () => (await server.as(team.ann).get('/tickets?filter=my_open')).items)
    .toHaveLength(3);
  await expect(shown(page, 'No tickets here.')).toBeVisible();
  await expect(shown(page, 'Your filters hide 3 tickets.')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(row(page, first)).toHaveAccessibleName(/Assigned to Ann Agent/);
});

for (const [action, choice] of [
  ['Assign', /^Mia Manager/],
  ['Priority', 'Urgent'],
] as const) {
  test(`Undo after a bulk ${action} gives each ticket back what it had`, async ({
    server,
    team,
    openApp,
  }) => {
    const tickets = [
      await team.addTicket({ assigneeId: team.bo.id, priority: 'low' }),
      await team.addTicket({ assigneeId: team.ann.id, priority: 'high' }),
      await team.addTicket(),
    ];
    const page = await openApp(team.admin);
    await chip(page, 'All open, 3').click();
    await button(page, 'Select tickets').click();
    await button(page, 'Select all').click();
    await button(page, action).click();
    await radio(page, choice).click();
    await button(page, 'Undo').click();

    for (const { id, assigneeId, status, priority, dueAt } of tickets) {
      await expect
        .poll(() => server.as(team.admin).get(`/tickets/${id}`))
        .toMatchObject({ assigneeId, status, priority, dueAt, revision: 3 });
    }
  });
}

test('a long press selects tickets, to change their priority or resolve them', async ({
  server,
  team,
  openApp,
}) => {
  const mine = () => team.addTicket({ assigneeId: team.ann.id });
  const [first, second, untouched] = [await mine(), await mine(), await mine()];
  const page = await openApp(team.ann);
  async function selectTwo() {
    const finger = await touch(row(page, first));
    await expect(shown(page, '1 selected')).toBeVisible();
    await finger.lift();
    await row(page, second).tap();
    await expect(shown(page, '2 selected')).toBeVisible();
  }

  await selectTwo();
  await button(page, 'Priority').click();
  await radio(page, 'Urgent').click();
  await expectRows(page, [second, first, untouched]);
  await expect(shown(page, 'Pending sync')).toHaveCount(0);

  await selectTwo();
  await button(page, 'Resolve').click();
  await button(page.getByRole('dialog'), 'Resolve').click();

  await expectRows(page, [untouched]);
  await expect
    .poll(async () => (await server.as(team.ann).get('/tickets?filter=resolved')).items)
    .toMatchObject([{ priority: 'urgent' }, { priority: 'urgent' }]);
});
