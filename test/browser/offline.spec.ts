import { expect, test } from './support/fixtures';
import { button, goOffline, shown } from './support/steps';

test('the app starts offline with its saved tickets', async ({ team, openApp }) => {
  await team.addTicket({ assigneeId: team.ann.id });
  const page = await openApp(team.ann);
  await expect(button(page, /Boiler leaks/)).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(shown(page, 'Offline – showing saved tickets')).toBeVisible();
  await expect(button(page, /Boiler leaks/)).toBeVisible();
});
