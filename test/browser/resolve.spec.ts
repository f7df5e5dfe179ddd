import { restartOnceSaved } from './support/composing';
import { button, field, shown } from './support/steps';
import { expect, test } from './support/ticketFixtures';

test('a resolution note survives a restart, shows on the ticket and returns on Undo', async ({
  page,
  saved,
}) => {
  const dialog = page.getByRole('dialog');
  await button(page, 'Resolve').click();
  await field(dialog, 'Resolution note').fill('New valve.');
  await restartOnceSaved(page);
  await button(page, 'Resolve').click();
  await button(dialog, 'Resolve').click();
  await expect(dialog).toBeHidden();
  await expect(shown(page, /^New valve\.$/)).toBeVisible();

  await button(page, 'Undo').click();
  await expect.poll(saved).toMatchObject({ status: 'open', resolvedAt: null, revision: 3 });
  await button(page, 'Resolve').click();
  await expect(field(dialog, 'Resolution note')).toHaveValue('New valve.');
});

test('one tap sends and resolves, and another reply reopens and sets pending', async ({
  page,
  saved,
}) => {
  await field(page, 'Reply').fill('Fixed.');
  await button(page, 'Send and resolve').click();
  await expect.poll(saved).toMatchObject({ status: 'resolved', comments: [{ body: 'Fixed.' }] });
  await expect(shown(page, 'A public reply reopens this ticket.')).toBeVisible();

  await field(page, 'Reply').fill('Is it still warm?');
  await button(page, 'Send and set pending').click();
  await expect.poll(saved).toMatchObject({ status: 'pending', resolvedAt: null });
});
