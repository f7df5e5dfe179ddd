import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { button, field, goOffline, goOnline, shown } from './support/steps';
import { chip, row } from './support/ticketSteps';

test("a ticket's link opens it for a colleague, and so does a web link in its text", async ({
  server,
  team,
  openApp,
}) => {
  const { id } = await team.addTicket({
    description: `See <b>notes.zip</b> (${server.url}/health).`,
  });
  const page = await openApp(team.ann, `tickets/${id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await expect(page.getByRole('article')).toContainText('<b>notes.zip</b>');
  const opened = page.context().waitForEvent('page');
  await page.getByRole('article').getByRole('link').click();
  await expect(await opened).toHaveURL(`${server.url}/health`);

  await page.bringToFront();
  await button(page, 'More actions').click();
  await button(page, 'Copy link').click();
  await expect(shown(page, 'Copied.')).toBeVisible();

  const colleague = await openApp(team.bo);
  await colleague.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(colleague.getByRole('heading', { name: 'Boiler leaks' })).toBeVisible();
});

test('the customer card moves a ticket after a typo, corrects the record and leads to their other tickets', async ({
  server,
  team,
  openApp,
}) => {
  const earlier = await team.addTicket({ subject: 'Radiator is cold' });
  const { id } = await team.addTicket({ customer: { email: 'crala@example.com' } });
  const page = await openApp(team.ann, `tickets/${id}`);

  await button(page, 'crala@example.com, Customer').click();
  await expect(shown(page, 'No other tickets.')).toBeVisible();
  await button(page, 'Move to another address').click();
  await field(page, 'Customer e-mail').fill('Carla <Carla@Example.com>');
  await button(page, 'Move ticket').click();
  await expect(page.getByRole('heading', { name: 'Carla Customer' })).toBeVisible();

  await button(page, 'Edit name or phone').click();
  await field(page, 'Phone').fill('+49 30 1234');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => server.as(team.ann).get(`/tickets/${id}`))
    .toMatchObject({ customer: { ...earlier.customer, phone: '+49 30 1234' } });

  await button(page, '#1, Radiator is cold, New').click();
  await expect(page.getByRole('heading', { name: 'Radiator is cold' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Call +49 30 1234')).toBeVisible();
});

test('a ticket with 2,000 comments renders a screenful, jumps to the latest and shows what is sent', async ({
  server,
  team,
  openApp,
}) => {
  const { id } = await team.addTicket();
  const comments = Array.from({ length: 2_000 }, (_, index) => ({
    id: randomUUID(),
    ticketId: id,
    authorId: team.bo.id,
    body: `Visit ${index + 1}.${' Still dripping.'.repeat(index % 7)}`,
    isPrivate: true,
    createdAt: new Date(Date.now() - (2_000 - index) * 60_000).toISOString(),
    revision: index + 2,
  }));
  await server.db().insertInto('comments').values(comments).execute();
  await server.db().updateTable('tickets').set({ revision: 2_001 }).execute();
  const page = await openApp(team.ann, `tickets/${id}`);
  await expect(shown(page, 'Water under the boiler.')).toBeInViewport();

  await button(page, 'Jump to latest').click();
  await expect(shown(page, 'Visit 2000.')).toBeInViewport();
  expect(await page.getByRole('article').count()).toBeLessThan(40);

  await button(page, 'Back to top').click();
  await expect(page.getByRole('heading', { name: 'Boiler leaks' })).toBeInViewport();
  await field(page, 'Reply').fill('Fixed at last.');
  await button(page, 'Send reply').click();
  await expect(shown(page.getByRole('article'), 'Fixed at last.')).toBeInViewport();
});

test("a timeline that isn't saved says so, and a reply written offline keeps its time", async ({
  server,
  team,
  openApp,
}) => {
  const ticket = await team.addTicket();
  await server
    .as(team.bo)
    .post(`/tickets/${ticket.id}/comments`, { body: 'Mind the dog.', isPrivate: true });
  const page = await openApp(team.ann);
  await chip(page, 'Unassigned, 1').click();
  await goOffline(page);

  await row(page, ticket).click();
  await expect(shown(page, "This conversation isn't saved on this device.")).toBeVisible();
  await field(page, 'Reply').fill('On my way.');
  await button(page, 'Send reply').click();
  const reply = page.getByRole('article').filter({ hasText: 'On my way.' });
  await expect(reply).toContainText('Pending sync');
  server.clock.advance(6 * 3_600_000);
  await goOnline(page);

  await expect(reply).toContainText('Written ');
  await expect(page.getByRole('article').filter({ hasText: 'Mind the dog.' })).toContainText(
    'Private note',
  );
});

test('a closed ticket can be read but not changed', async ({ server, team, openApp }) => {
  const { id, createdAt } = await team.addTicket();
  await server
    .db()
    .updateTable('tickets')
    .set({ status: 'closed', resolvedAt: createdAt })
    .execute();
  const page = await openApp(team.ann, `tickets/${id}`);

  await expect(page.getByRole('group', { name: 'Status, Closed' })).toBeVisible();
  await expect(button(page, /^(Status|Assignee|Due|Resolve|Reopen|Take|Send)/)).toHaveCount(0);
  await button(page, 'More actions').click();
  await expect(button(page, 'Copy link')).toBeVisible();
  await expect(button(page, 'Edit subject')).toHaveCount(0);
});
