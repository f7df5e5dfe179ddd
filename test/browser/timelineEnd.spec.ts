import { API_HEADER, API_VERSION } from '@rovedesk/core';
import { comment } from './support/composing';
import { button, field } from './support/steps';
import { expect, test } from './support/ticketFixtures';

test.use({ viewport: { width: 320, height: 640 } });

test('a reply stays in view when its failure adds a notice and a banner', async ({ page }) => {
  await page.route('**/comments', (route) =>
    route.fulfill({ status: 500, headers: { [API_HEADER]: API_VERSION } }),
  );
  await field(page, 'Reply').fill('On my way.');
  await button(page, 'Send reply').click();

  const reply = comment(page, 'On my way.');
  await expect(reply).toContainText("Couldn't save. Try again.");
  await expect(button(page, /^1 (change is waiting|unsent item)/)).toBeVisible();
  await expect(reply).toBeInViewport({ ratio: 0.95 });
});
