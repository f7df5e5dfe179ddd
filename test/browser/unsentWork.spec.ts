import { API_HEADER, API_VERSION } from '@rovedesk/core';
import sharp from 'sharp';
import { attachPhotos, comment, fillTicket, restartOnceSaved } from './support/composing';
import { button, field, goOffline, goOnline, radio, shown, tab } from './support/steps';
import { expect, test } from './support/ticketFixtures';

const OFFLINE_BANNER = /^Offline – showing saved tickets/;
const readClipboard = () => navigator.clipboard.readText();

test('unsent work is listed in plain words, and a discarded ticket takes its own along', async ({
  page,
}) => {
  await goOffline(page);
  await button(page, 'Back').click();
  await tab(page, 'Create').click();
  await fillTicket(page);
  await attachPhotos(page, 'a.jpg', 'b.jpg');
  await button(page, 'Save').click();
  await field(page, 'Reply').fill('Booked.');
  await button(page, 'Send and set pending').click();
  await button(page, OFFLINE_BANNER).click();
  await expect(button(page, 'Set status to Pending, No heat')).toBeAttached();

  await button(page, 'Discard').first().click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Also discarded: 1 comment, 2 photos, 1 change.');
  await button(dialog, 'Discard').click();
  await expect(shown(page, 'Everything is sent.')).toBeVisible();
});

test('a refused ticket is corrected in the form, and what followed it is then sent', async ({
  page,
  server,
  team,
}) => {
  const api = server.as(team.admin);
  await goOffline(page);
  await button(page, 'Back').click();
  await tab(page, 'Create').click();
  await fillTicket(page);
  await attachPhotos(page, 'boiler.jpg');
  await button(page, /^Assignee/).click();
  await radio(page, /Bo Berg/).click();
  await button(page, 'Save').click();
  await field(page, 'Reply').fill('Booked.');
  await button(page, 'Send reply').click();
  await button(page, 'Back').click();
  await field(page, 'Subject').fill('The next request');

  await api.patch(`/users/${team.bo.id}`, { active: false });
  await goOnline(page);
  await expect(shown(page, 'Bo Berg is deactivated.')).toBeVisible();
  await tab(page, 'Tickets').click();
  await button(page, '1 unsent item needs you').click();
  await button(page, 'Edit').click();
  await expect(button(page, 'Assignee, Bo Berg')).toBeInViewport();
  await button(page, 'Assignee, Bo Berg').click();
  await button(page, 'Assign to me').click();
  await button(page, 'Save').click();

  await expect(async () => {
    const [{ id }] = (await api.get('/tickets?q=heat')).items;
    expect(await api.get(`/tickets/${id}`)).toMatchObject({
      assigneeId: team.ann.id,
      comments: [{ body: 'Booked.' }],
      attachments: [{ fileName: 'boiler.jpg' }],
    });
  }).toPass();
  await button(page, 'Draft ticket').click();
  await expect(field(page, 'Subject')).toHaveValue('The next request');
});

test('text for a ticket that was moved away can be edited and sent once it is back', async ({
  page,
  server,
  team,
  ticket,
  saved,
}) => {
  const move = (to: object) => server.as(team.admin).patch(`/tickets/${ticket.id}`, to);
  await goOffline(page);
  await field(page, 'Reply').fill('Coming today.');
  await button(page, 'Send reply').click();
  await button(page, OFFLINE_BANNER).click();
  await move({ groupId: team.billing.id, assigneeId: team.cy.id });
  await goOnline(page);
  await button(page, 'Edit').click();
  await expect(page.getByRole('dialog')).toContainText("You don't have access to this ticket.");

  await move({ groupId: null });
  await field(page, 'Text').fill('Coming tomorrow.');
  await button(page, 'Send again').click();
  await expect.poll(saved).toMatchObject({ comments: [{ body: 'Coming tomorrow.' }] });
});

test('a draft on a deleted ticket can still be copied, and then discarded', async ({
  page,
  server,
  team,
  ticket,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await field(page, 'Reply').fill('A long answer.');
  await server.as(team.admin).delete(`/tickets/${ticket.id}`);
  await restartOnceSaved(page);
  await button(page, 'Review').click();
  await expect(shown(page, '#1 Boiler leaks')).toBeVisible();
  await button(page, 'Copy').click();
  await expect.poll(() => page.evaluate(readClipboard)).toBe('A long answer.');

  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(shown(page, 'Everything is sent.')).toBeVisible();
});

test('photos for a deleted ticket can be saved, from the queue and from a draft', async ({
  page,
  server,
  team,
  ticket,
}) => {
  async function saveFromViewer(name: string) {
    const viewer = page.getByRole('dialog');
    await button(page, `Open ${name}`).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(viewer, 'Save photo').click(),
    ]);
    await button(viewer, 'Close').click();
    const { format } = await sharp(await download.path()).metadata();
    return [download.suggestedFilename(), format];
  }
  await goOffline(page);
  await field(page, 'Reply').fill('See the valve.');
  await attachPhotos(page, 'queued.jpg');
  await button(page, 'Send reply').click();
  await expect(button(page, 'Remove queued.jpg')).toBeHidden();
  await attachPhotos(page, 'drafted.jpg');
  await button(page, OFFLINE_BANNER).click();
  await server.as(team.admin).delete(`/tickets/${ticket.id}`);
  await goOnline(page);

  await expect(shown(page, 'Waiting for an earlier change that failed.')).toBeVisible();
  await expect(shown(page, "The ticket was deleted, so this can't be sent.")).toBeVisible();
  await expect(button(page, /^(Copy|Retry|Edit)$/)).toHaveText(['Copy', 'Retry']);
  for (const name of ['queued.jpg', 'drafted.jpg']) {
    expect(await saveFromViewer(name)).toEqual([name, 'jpeg']);
  }
});

test('a draft stays within reach on a ticket that was closed', async ({ page, server }) => {
  await field(page, 'Reply').fill('One more thing.');
  await server
    .db()
    .updateTable('tickets')
    .set({ status: 'closed', resolvedAt: server.clock.now(), revision: 2 })
    .execute();
  await restartOnceSaved(page);
  await expect(shown(page, 'This ticket is closed and read-only.')).toBeVisible();
  await button(page, 'Review').click();
  await expect(shown(page, 'One more thing.')).toBeVisible();
  await expect(shown(page, "The ticket was closed, so this can't be sent.")).toBeVisible();
});

test('server errors are told at once, and the fifth offers Retry and Discard', async ({
  page,
  saved,
}) => {
  await page.clock.install();
  await page.route('**/comments', (route) =>
    route.fulfill({ status: 500, headers: { [API_HEADER]: API_VERSION } }),
  );
  await field(page, 'Reply').fill('On my way.');
  await button(page, 'Send reply').click();
  const reply = comment(page, 'On my way.');
  await expect(reply).toContainText("Couldn't save. Try again.");
  const skipBackoff = () => page.clock.fastForward(20_000).then(() => reply.innerText());
  await expect.poll(skipBackoff).toContain('Stopped after 5 attempts.');
  await expect(button(reply, 'Discard')).toBeVisible();

  await page.unrouteAll();
  await button(reply, 'Retry').click();
  await expect.poll(saved).toMatchObject({ comments: [{ body: 'On my way.' }] });
});
