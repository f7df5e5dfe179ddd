import { fillTicket, restartOnceSaved } from './support/composing';
import { expect, test } from './support/fixtures';
import { button, field, shown, tab } from './support/steps';

const LAYLA = { email: 'layla@example.com', name: 'Layla Haddad', phone: null };

test('a pasted name leaves with its address, and a suggestion brings its own details', async ({
  server,
  team,
  openApp,
}) => {
  await team.addTicket({ customer: LAYLA });
  const page = await openApp(team.ann);
  await tab(page, 'Create').click();
  await fillTicket(page, { email: 'Wrong Person <wrong@example.com>' });
  await field(page, 'Customer phone').fill('030 1234');
  await expect(field(page, 'Customer name')).toHaveValue('Wrong Person');
  await restartOnceSaved(page);
  await field(page, 'Customer e-mail').fill('lay');
  await expect(field(page, 'Customer name')).toHaveValue('');

  await button(page, /^Layla Haddad/).click();
  await expect(field(page, 'Customer name')).toHaveValue(LAYLA.name);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '#2' })).toBeVisible();
  expect((await server.as(team.ann).get('/customers?q=layla')).items).toMatchObject([LAYLA]);
});

test('a new name for an existing customer is announced, and leaves a history line', async ({
  team,
  openApp,
}) => {
  await team.addTicket({ customer: LAYLA });
  const page = await openApp(team.ann);
  await tab(page, 'Create').click();
  await field(page, 'Customer name').fill('Layla Stone');
  await fillTicket(page, { email: LAYLA.email });
  await expect(shown(page, 'Saving will rename Layla Haddad to Layla Stone')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'name from Layla Haddad to Layla Stone')).toBeVisible();
});

test('a ticket moved to a pasted address names the new customer', async ({
  server,
  team,
  openApp,
}) => {
  const { id } = await team.addTicket();
  const page = await openApp(team.ann, `tickets/${id}`);
  await button(page, /^Carla Customer/).click();
  await button(page, 'Move to another address').click();
  await field(page, 'Customer e-mail').fill('Céline Dion <Celine@Example.com>');
  await button(page, 'Move ticket').click();
  await expect
    .poll(() => server.as(team.ann).get(`/tickets/${id}`))
    .toMatchObject({ customer: { email: 'celine@example.com', name: 'Céline Dion' } });
});
