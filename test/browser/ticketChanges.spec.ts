import { expect, test } from './support/fixtures';
import { button, field, goOffline, goOnline, radio, shown } from './support/steps';

test("assigning offers the group's people, and opens a new ticket", async ({
  server,
  team,
  openApp,
}) => {
  const { id } = await team.addTicket({ groupId: team.field.id });
  await team.addUser({ name: 'Dee Departed', active: false, groupIds: [team.field.id] });
  const page = await openApp(team.ann, `tickets/${id}`);
  await expect(button(page, 'Status, New')).toBeVisible();

  await button(page, 'Assignee, Unassigned').click();
  const people = page.getByRole('dialog').getByRole('radio');
  await expect(people).toHaveText([/Ann Agent/, /Bo Berg/, /Mia Manager/]);
  await page.getByRole('searchbox', { name: 'Search people' }).fill('BERG');
  await expect(people).toHaveCount(1);
  await people.click();

  await expect(button(page, 'Status, Open')).toBeVisible();
  await expect(
    shown(page, 'Ann Agent assigned it to Bo Berg and set the status to Open'),
  ).toBeVisible();
  await expect
    .poll(() => server.as(team.ann).get(`/tickets/${id}`))
    .toMatchObject({ status: 'open', assigneeId: team.bo.id });
});

test('Resolve sets the time and shows the note, and Reopen clears them', async ({
  server,
  team,
  openApp,
}) => {
  const { id } = await team.addTicket({ assigneeId: team.ann.id });
  const saved = () => server.as(team.ann).get(`/tickets/${id}`);
  const page = await openApp(team.ann, `tickets/${id}`);
  const note = page.getByText('Replaced the valve.', { exact: true });

  await button(page, 'Resolve').click();
  await field(page, 'Resolution note').fill('Replaced the valve.');
  await button(page.getByRole('dialog'), 'Resolve').click();
  await expect.poll(saved).toMatchObject({ status: 'resolved', resolvedAt: expect.any(String) });
  await expect(note).toBeVisible();

  await button(page, 'Reopen').click();
  await expect.poll(saved).toMatchObject({ status: 'open', resolvedAt: null });
  await expect(note).toBeHidden();
});

test("changes made offline keep a colleague's changes to other fields", async ({
  server,
  team,
  openApp,
}) => {
  const { id } = await team.addTicket({ assigneeId: team.ann.id });
  const heating = await team.addEntry('categories', 'Heating');
  const page = await openApp(team.ann, `tickets/${id}`);
  await button(page, 'Category, None').click();
  await expect(radio(page, 'Heating')).toBeVisible();
  await goOffline(page);

  await radio(page, 'Heating').click();
  await field(page, 'Reply').fill('On my way.');
  await server.as(team.bo).patch(`/tickets/${id}`, { status: 'pending', priority: 'low' });
  await button(page, 'More actions').click();
  await button(page, 'Edit subject').click();
  await field(page, 'Subject').fill('  ');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a subject.')).toBeVisible();
  await field(page, 'Subject').fill('Boiler drips');
  await button(page, 'Save').click();
  await button(page, 'Send reply').click();
  await expect(shown(page, 'Pending sync')).toHaveCount(3);
  await goOnline(page);

  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  expect(await server.as(team.ann).get(`/tickets/${id}`)).toMatchObject({
    status: 'pending',
    priority: 'low',
    subject: 'Boiler drips',
    categoryId: heating.id,
    comments: [{ body: 'On my way.' }],
  });
});

test("a colleague's reassignment raises a toast, and the reply being typed outlasts a restart", async ({
  server,
  team,
  openApp,
}) => {
  const { id } = await team.addTicket();
  const page = await openApp(team.ann, `tickets/${id}`);
  await button(page, 'Take this ticket').click();
  await expect(shown(page, 'Ann Agent took it')).toBeVisible();
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  expect(await shown(page, 'is now assigned').count()).toBe(0);

  await field(page, 'Reply').fill('Half a thought');
  await server.as(team.bo).patch(`/tickets/${id}`, { assigneeId: team.bo.id });
  await expect(shown(page, '#1 is now assigned to Bo Berg.')).toBeVisible();

  await page.reload();
  await expect(field(page, 'Reply')).toHaveValue('Half a thought');
});

test('a due date saved untouched in another zone stays as it was, and a quick choice moves it', async ({
  server,
  team,
  openApp,
}) => {
  const { id, dueAt } = await team.addTicket();
  const saved = () => server.as(team.ann).get(`/tickets/${id}`);
  const page = await openApp(team.ann, `tickets/${id}`, { timezoneId: 'Asia/Kathmandu' });

  await button(page, /^Due,.* in Berlin$/).click();
  await button(page, 'Save').click();
  await button(page, 'Status, New').click();
  await radio(page, /^Pending/).click();
  await expect.poll(saved).toMatchObject({ status: 'pending', dueAt, dueSetByHand: false });

  await button(page, /^Due,/).click();
  await button(page, 'Tomorrow morning').click();
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject({ dueAt: expect.stringContaining('T03:15:00.000Z') });
});

test('a ticket moved to another group shows once more, with a notice', async ({
  team,
  openApp,
}) => {
  const { id } = await team.addTicket({ groupId: team.field.id });
  const page = await openApp(team.ann, `tickets/${id}`);

  await button(page, 'Group, Field').click();
  await radio(page, "Billing, You won't see the ticket there").click();
  await expect(shown(page, 'Ann Agent moved it to Billing')).toBeVisible();
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  await expect(shown(page, 'This ticket now belongs to Billing.')).toBeVisible();
  await expect(field(page, 'Reply')).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(radio(page, 'Unassigned, 0')).toBeVisible();
});

test('only an admin can delete, and whoever has the ticket open is told', async ({
  team,
  openApp,
}) => {
  const { id } = await team.addTicket();
  const agent = await openApp(team.ann, `tickets/${id}`);
  await button(agent, 'More actions').click();
  await expect(button(agent, 'Copy link')).toBeVisible();
  await expect(button(agent, 'Delete ticket')).toHaveCount(0);

  const admin = await openApp(team.admin, `tickets/${id}`);
  await button(admin, 'More actions').click();
  await button(admin, 'Delete ticket').click();
  await button(admin, 'Delete').click();

  await expect(radio(admin, 'All open, 0')).toBeVisible();
  await expect(shown(agent, 'This ticket was deleted.')).toBeVisible();
});
