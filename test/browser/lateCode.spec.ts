import { expect, test } from './support/fixtures';
import { button, goOffline, goOnline, radio } from './support/steps';

const LATE_CODE = /gestureViews/;
const NOT_SAVED_YET = { serviceWorkers: 'block' } as const;

const openSheet = (page) => button(page, 'Sort and filter').click();
const sheetContent = (page) => radio(page.getByRole('dialog'), /./).first();

test('a sheet opens after an offline start', async ({ team, openApp }) => {
  const page = await openApp(team.ann);
  await goOffline(page);
  await page.reload();
  await openSheet(page);
  await expect(sheetContent(page)).toBeVisible();
});

test('a sheet opens when the network drops before the app is saved', async ({ team, openApp }) => {
  const page = await openApp(team.ann, '', NOT_SAVED_YET);
  await page.waitForFunction(
    (code) => performance.getEntriesByType('resource').some(({ name }) => code.test(name)),
    LATE_CODE,
  );
  await page.context().setOffline(true);
  await openSheet(page);
  await expect(sheetContent(page)).toBeVisible();
});

test('a sheet whose code was cut off opens when the network returns', async ({ team, openApp }) => {
  const page = await openApp(team.ann, '', NOT_SAVED_YET);
  await page.route(LATE_CODE, (route) => route.abort());
  await page.reload();
  await openSheet(page);
  await expect(page.getByRole('dialog').getByRole('progressbar')).toBeVisible();
  await page.context().setOffline(true);
  await page.unroute(LATE_CODE);
  await goOnline(page);
  await expect(sheetContent(page)).toBeVisible();
});
