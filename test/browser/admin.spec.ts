import type { Locator } from '@playwright/test';
import { expect, test as base } from './support/fixtures';
import { button, field, radio, shown, signIn, tab } from './support/steps';

/** `page` is the admin's phone, on Settings. */
const test = base.extend({
  async page({ team, openApp }, provide) {
    const page = await openApp(team.admin);
    await tab(page, 'Settings').click();
    await provide(page);
  },
});

const errorUnder = (control: Locator) => control.locator('+ [role=alert]');

async function expectRefused(input: Locator, message: string) {
  await expect(input.page().getByRole('alert')).toHaveText(message);
  await expect(errorUnder(input)).toHaveText(message);
  await expect(input).toBeFocused();
}

test.describe('Team', () => {
  test.beforeEach(({ page }) => button(page, /^Team/).click());

  test('someone is invited by mail with a role and groups, which can be changed', async ({
    page,
    server,
  }) => {
    await button(page, 'Invite someone').click();
    await field(page, 'E-mail address').fill(' Dee@Harbour.example ');
    await field(page, 'Name').fill('Dee Dahl');
    await radio(page, 'Manager').click();
    await page.getByRole('checkbox', { name: 'Billing' }).click();
    await button(page, 'Send invitation').click();
    expect((await server.mailbox.next('dee@harbour.example')).text).toContain(server.url);

    await button(page, /^Dee Dahl.*Manager · Billing$/).click();
    await radio(page, 'Agent').click();
    await page.getByRole('checkbox', { name: 'Field' }).click();
    await button(page, 'Save').click();
    await expect(button(page, /^Dee Dahl.*Agent · Billing · Field$/)).toBeVisible();
  });

  test("a colleague's address is refused under its field, until it is changed", async ({
    page,
    team,
  }) => {
    await button(page, 'Invite someone').click();
    const address = field(page, 'E-mail address');
    await address.fill(team.bo.email);
    await button(page, 'Send invitation').click();
    await expectRefused(address, 'Someone with this address is already on the team.');
    await address.fill('dee@harbour.example');
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('a group that was deleted meanwhile is refused under Groups, and another can be chosen', async ({
    page,
    server,
    team,
  }) => {
    await button(page, 'Invite someone').click();
    await field(page, 'E-mail address').fill('dee@harbour.example');
    const billing = page.getByRole('checkbox', { name: 'Billing' });
    await billing.click();
    await server.as(team.admin).delete(`/groups/${team.billing.id}`);
    await expect(billing).toBeHidden();
    await button(page, 'Send invitation').click();
    await expect(errorUnder(page.getByRole('group', { name: 'Groups' }))).toContainText(
      'no longer exists',
    );

    await page.getByRole('checkbox', { name: 'Field' }).click();
    await button(page, 'Send invitation').click();
    await expect(button(page, /dee@harbour.example, Agent · Field$/)).toBeVisible();
  });

  test('a pasted address brings its name, unless there is one already', async ({ page }) => {
    await button(page, 'Invite someone').click();
    await field(page, 'E-mail address').fill('Dee Dahl <dee@example.com>');
    await expect(field(page, 'Name')).toHaveValue('Dee Dahl');
    await field(page, 'E-mail address').fill('Front desk <dee@harbour.example>');
    await button(page, 'Send invitation').click();
    await expect(button(page, /^Dee Dahl, dee@harbour.example/)).toBeVisible();
  });

  test('deactivating someone unassigns their tickets and signs them out, until reactivated', async ({
    page,
    server,
    team,
    openApp,
  }) => {
    const forBo = { assigneeId: team.bo.id };
    const tickets = [await team.addTicket(forBo), await team.addTicket(forBo)];
    const bo = await openApp(team.bo);
    await expect(radio(bo, 'My open, 2')).toBeVisible();
    await bo.goto('about:blank');

    await button(page, /^Bo Berg/).click();
    await button(page, 'Deactivate').click();
    const question = page.getByRole('dialog', { name: 'Deactivate Bo Berg?' });
    await expect(question).toContainText('Their 2 open tickets will be unassigned.');
    await button(question, 'Deactivate').click();
    await expect(page.getByRole('heading', { name: 'Deactivated' })).toBeVisible();
    for (const { id } of tickets) {
      expect(await server.as(team.admin).get(`/tickets/${id}`)).toMatchObject({
        assigneeId: null,
        status: 'open',
      });
    }
    await bo.goto('./');
    await expect(shown(bo, 'Account disabled.')).toBeVisible();

    await button(page, /^Bo Berg/).click();
    await button(page, 'Reactivate').click();
    await expect(page.getByRole('heading', { name: 'Deactivated' })).toBeHidden();
    await signIn(bo, server, team.bo);
    await expect(radio(bo, 'Unassigned, 2')).toBeVisible();
  });

  test('the only admin can be neither deactivated nor demoted, and is told why', async ({
    page,
    server,
    team,
  }) => {
    const reason = 'This is the only active admin.';
    await button(page, /^Ada Admin \(you\)/).click();
    await button(page, 'Deactivate').click();
    const question = page.getByRole('dialog', { name: 'Deactivate Ada Admin?' });
    await button(question, 'Deactivate').click();
    await expect(question).toContainText(reason);
    await button(question, 'Cancel').click();
    await expect(shown(page, reason)).toBeHidden();

    await radio(page, 'Agent').click();
    await button(page, 'Save').click();
    await expect(shown(page, reason)).toBeVisible();
    expect(await server.as(team.admin).get('/me')).toMatchObject({ role: 'admin', active: true });
  });
});

test.describe('Lists', () => {
  test.beforeEach(({ page }) => button(page, /^Lists/).click());

  test('each list takes a new entry, renames it and deletes it', async ({ page }) => {
    for (const kind of ['group', 'ticket type', 'category']) {
      await button(page, `Add a ${kind}`).click();
      await field(page, 'Name').fill('Boilrs');
      await page.keyboard.press('Enter');
      await button(page, 'Rename Boilrs').click();
      await field(page.getByRole('dialog', { name: `Rename ${kind}` }), 'Name').fill('Boilers');
      await button(page, 'Save').click();
      await button(page, 'Delete Boilers').click();
      await button(page, 'Delete').click();
      await expect(shown(page, 'Boilers')).toHaveCount(0);
    }
  });

  test('a duplicate name is refused under its field, and kept', async ({ page }) => {
    await button(page, 'Add a group').click();
    await field(page, 'Name').fill('billing ');
    await button(page, 'Add').click();
    await expectRefused(field(page, 'Name'), 'This name is already in the list.');
    await expect(field(page, 'Name')).toHaveValue('billing ');
  });

  test('a group with open tickets stays, and the refusal counts them', async ({ page, team }) => {
    await team.addTicket({ groupId: team.field.id });
    await team.addTicket({ groupId: team.field.id });
    await button(page, 'Delete Field').click();
    await button(page, 'Delete').click();
    await expect(page.getByRole('alert')).toContainText('2 open tickets');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(button(page, 'Rename Field')).toBeVisible();
  });
});
