import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { attachPhotos, comment } from './support/composing';
import { expect, test } from './support/fixtures';
import { button, field, goOffline, shown, tab } from './support/steps';
import { row } from './support/ticketSteps';

/** Notes each serious finding and carries on, so that one run lists them all. */
async function audit(page: Page, place: string) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ preload: false })');
  const findings: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') continue;
    for (const { target, html } of nodes) {
      // The rule wants a row read out word for word as it is drawn. Ours say a full name in place
      // of initials, and a ticket's subject before its time and badges.
      const spellsOutInitials =
        id === 'label-content-name-mismatch' &&
        (await page.locator(String(target)).getByTestId('avatar').count()) > 0;
      if (!spellsOutInitials) findings.push(`${id}: ${html}`);
    }
  }
  expect.soft(findings, place).toEqual([]);
}

/** Opens the sheet or dialog behind each of these buttons in turn. */
async function auditBehind(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await button(page, name).click();
    const close = button(page.getByRole('dialog'), /^(Close|Cancel|Stay)/);
    await close.click({ trial: true });
    await audit(page, String(name));
    await close.click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme, axe-core finds nothing serious`, () => {
    test.use({ colorScheme });

    test('in sign-in and set-up', async ({ openApp }) => {
      const page = await openApp();
      await button(page, 'Send code').click();
      await audit(page, 'the address');
      await field(page, 'E-mail address').fill('ann@harbour.example');
      await button(page, 'Send code').click();
      await button(page, 'Sign in').click();
      await audit(page, 'the code');

      const founder = await openApp({ email: 'founder@harbour.example' });
      await audit(founder, 'set-up');
      await auditBehind(founder, /^Time zone/);
    });

    test('in the list and a ticket', async ({ server, team, openApp }) => {
      const ticket = await team.addTicket({
        assigneeId: team.admin.id,
        priority: 'urgent',
        dueAt: '2020-01-01T00:00:00Z',
      });
      await server.as(team.ann).post(`/tickets/${ticket.id}/comments`, {
        body: 'See https://example.com',
        isPrivate: true,
      });
      const page = await openApp(team.admin, '', { permissions: ['notifications'] });
      await page.getByRole('radio', { name: 'All open, 1' }).click();
      await audit(page, 'Tickets');
      await auditBehind(page, 'Sort and filter');
      await button(page, 'Select tickets').click();
      await button(page, 'Select all').click();
      await audit(page, 'a selection');
      await button(page, 'Close').click();

      await row(page, ticket).click();
      await expect(comment(page, 'example.com')).toBeVisible();
      await audit(page, 'a ticket');
      await auditBehind(
        page,
        /^Status,/,
        /^Priority,/,
        /^Assignee,/,
        /^Group,/,
        /^Due,/,
        /Carla Customer/,
        'More actions',
        'Saved replies',
        'Resolve',
      );

      await page.setViewportSize({ width: 1280, height: 800 });
      await expect(row(page, ticket)).toBeVisible();
      await audit(page, 'the desktop');
    });

    test('in Notifications, Create and unsent work', async ({ team, openApp }) => {
      const page = await openApp(team.ann, '', { permissions: ['notifications'] });
      await team.addTicket();
      await tab(page, 'Notifications, 1 unread').click();
      await audit(page, 'Notifications');

      await tab(page, 'Create').click();
      await attachPhotos(page, 'valve.jpg');
      await goOffline(page);
      await button(page, 'Save').click();
      await audit(page, 'Create');
      await auditBehind(page, 'Open valve.jpg');

      await tab(page, 'Settings').click();
      await auditBehind(page, 'Sign out');
      await button(page, /^Unsent work/).click();
      await expect(button(page, 'Back')).toBeVisible();
      await audit(page, 'Unsent work');
    });

    test('in Settings, Team and Lists', async ({ team, openApp }) => {
      const page = await openApp(team.admin);
      await tab(page, 'Settings').click();
      await audit(page, 'Settings');
      await auditBehind(page, 'Edit profile');
      await button(page, /^Team/).click();
      await auditBehind(page, 'Invite someone', /^Bo Berg/);
      await audit(page, 'Team');
      await button(page, 'Back').click();
      await button(page, /^Lists/).click();
      await expect(shown(page, 'Billing')).toBeVisible();
      await audit(page, 'Lists');
      await auditBehind(page, 'Add a group', 'Delete Field');
    });
  });
}
