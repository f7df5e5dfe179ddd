import { attachPhotos, fillTicket, restartOnceSaved } from './support/composing';
import { expect, test } from './support/fixtures';
import { button, field, goOffline, radio, shown, tab } from './support/steps';

test('a ticket for a new customer becomes #1, with status new', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp(team.ann);
  await tab(page, 'Create').click();
  await fillTicket(page);
  await field(page, 'Customer name').fill('Dana Dale');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: '#1' })).toBeVisible();
  await expect(button(page, 'Status, New')).toBeVisible();
  const customers = await server.as(team.ann).get('/customers?q=dana');
  expect(customers.items).toMatchObject([{ email: 'dana@example.com', name: 'Dana Dale' }]);

  await button(page, 'Back').click();
  for (const name of ['Customer e-mail', 'Subject', 'Description', 'Customer name']) {
    await expect(field(page, name)).toHaveValue('');
  }
});

test('an empty subject is scrolled to with its error, and nothing is saved', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp(team.ann, '', { viewport: { width: 320, height: 568 } });
  await tab(page, 'Create').click();
  await fillTicket(page, { subject: '   ' });
  await button(page, 'Next Monday').click();
  await button(page, 'Save').click();

  await expect(shown(page, 'Enter a subject.')).toBeInViewport();
  await expect(field(page, 'Subject')).toBeFocused();
  expect((await server.as(team.admin).get('/tickets')).items).toEqual([]);
});

test('three taps on Save make one ticket, and case makes no second customer', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp(team.ann);
  await tab(page, 'Create').click();
  await fillTicket(page, { email: 'Ann@Example.com' });
  await button(page, 'Save').evaluate((save: HTMLElement) => [1, 2, 3].forEach(() => save.click()));
  await button(page, 'Back').click();
  await fillTicket(page, { email: 'ann@example.com', subject: 'Still cold' });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '#2' })).toBeVisible();

  const { items } = await server.as(team.ann).get('/tickets');
  expect(items).toMatchObject([{ subject: 'Still cold' }, { subject: 'No heat' }]);
  expect(items[0].customerId).toBe(items[1].customerId);
});

test('every field and photo of a draft survives a restart and is saved', async ({
  server,
  team,
  openApp,
}) => {
  const type = await team.addEntry('types', 'Incident');
  const category = await team.addEntry('categories', 'Heating');
  const page = await openApp(team.ann);
  await tab(page, 'Create').click();
  await fillTicket(page);
  await field(page, 'Customer phone').fill('030 1234');
  await attachPhotos(page, 'boiler.jpg', 'blurred.jpg');
  await button(page, 'Remove blurred.jpg').click();
  const choices = { Priority: 'High', Type: 'Incident', Category: 'Heating', Group: 'Field' };
  for (const [name, label] of Object.entries(choices)) {
    await page.getByRole('combobox', { name }).selectOption({ label });
  }
  await button(page, /^Assignee/).click();
  await radio(page, /Bo Berg/).click();
  await page.getByLabel('Due date', { exact: true }).fill('2040-01-15T10:30');

  await restartOnceSaved(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '#1' })).toBeVisible();
  const api = server.as(team.ann);
  const [{ id }] = (await api.get('/tickets')).items;
  await expect
    .poll(() => api.get(`/tickets/${id}`))
    .toMatchObject({
      customer: { phone: '030 1234' },
      priority: 'high',
      typeId: type.id,
      categoryId: category.id,
      groupId: team.field.id,
      assigneeId: team.bo.id,
      dueAt: '2040-01-15T09:30:00.000Z',
      attachments: [{ fileName: 'boiler.jpg' }],
    });
});

test('a customer is suggested offline, with their details and open tickets', async ({
  team,
  openApp,
}) => {
  const customer = { email: 'jm@example.com', name: 'Jo Müller', phone: '030 555 0101' };
  await team.addTicket({ customer, assigneeId: team.ann.id });
  const page = await openApp(team.ann);
  await expect(button(page, /Boiler leaks/)).toBeVisible();
  await goOffline(page);
  await tab(page, 'Create').click();
  await field(page, 'Customer e-mail').fill('muller');
  await button(page, /^Jo Müller/).click();

  await expect(field(page, 'Customer e-mail')).toHaveValue(customer.email);
  await expect(field(page, 'Customer phone')).toHaveValue(customer.phone);
  await expect(page.getByRole('group', { name: 'Existing customer' })).toContainText(
    'Boiler leaks',
  );

  await field(page, 'Customer e-mail').fill('someone.else@example.com');
  await expect(field(page, 'Customer name')).toHaveValue('');
  await expect(field(page, 'Customer phone')).toHaveValue('');
});

test('the server suggests a customer who is on no saved ticket', async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await expect(shown(page, 'No tickets here.')).toBeVisible();
  // A sync that never answers keeps the new ticket off the phone.
  await page.route(/\/sync\b/, () => undefined);
  await team.addTicket({ customer: { email: 'jm@example.com', phone: '030 555 0101' } });
  await tab(page, 'Create').click();
  await field(page, 'Customer e-mail').fill('5550101');
  await expect(button(page, /^jm@example.com/)).toBeVisible();
});

test('a select shows its whole value, in whole words, at twice the text size', async ({
  team,
  openApp,
}) => {
  await team.addGroup('Maintenance and repairs');
  const page = await openApp(team.ann);
  await tab(page, 'Create').click();
  await page.getByRole('combobox', { name: 'Group' }).selectOption('Maintenance and repairs');
  await page.addStyleTag({ content: '[dir=auto] { zoom: 2 }' });

  for (const value of ['Normal', 'Maintenance and repairs']) {
    const { hiddenWidth, lines } = await shown(page, value).evaluate((text) => {
      const range = new Range();
      range.selectNodeContents(text);
      const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
      return { hiddenWidth: text.scrollWidth - text.clientWidth, lines: lineTops.size };
    });
    expect(hiddenWidth, value).toBe(0);
    expect(lines, value).toBeLessThanOrEqual(value.split(' ').length);
  }
});
