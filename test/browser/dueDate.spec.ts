import type { Page } from '@playwright/test';
import { fillTicket } from './support/composing';
import { expect, test } from './support/fixtures';
import { button, shown, tab } from './support/steps';

const HALF_TYPED = 'Enter the whole date and a time.';
const dueInput = (page: Page) => page.getByLabel('Due date', { exact: true });
const isHalfTyped = (input: HTMLInputElement) => input.validity.badInput;

test('Create refuses a due date without a time, until it is cleared', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp(team.ann);
  await tab(page, 'Create').click();
  await fillTicket(page);
  await dueInput(page).pressSequentially('03032040');
  await button(page, 'Save').click();
  await expect(shown(page, HALF_TYPED)).toBeInViewport();
  expect(await dueInput(page).evaluate(isHalfTyped)).toBe(true);
  expect((await server.as(team.ann).get('/tickets')).items).toEqual([]);

  await button(page, 'Clear the due date').click();
  await expect.poll(() => dueInput(page).evaluate(isHalfTyped)).toBe(false);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '#1' })).toBeVisible();
});

test('the Due sheet keeps a half-typed date, with an error, until it is whole', async ({
  server,
  team,
  openApp,
}) => {
  const { id } = await team.addTicket({ dueAt: '2040-03-03T09:30:00.000Z' });
  const page = await openApp(team.ann, `tickets/${id}`);
  await button(page, /^Due,/).click();
  // The year comes third, whether the browser puts the day or the month first.
  async function focusYear() {
    await dueInput(page).click({ position: { x: 20, y: 24 } });
    for (const key of ['ArrowRight', 'ArrowRight']) await page.keyboard.press(key);
  }
  await focusYear();
  await page.keyboard.press('Backspace');
  await button(page, 'Save').click();
  await expect(shown(page, HALF_TYPED)).toBeVisible();

  await focusYear();
  await page.keyboard.type('2041');
  await expect(shown(page, HALF_TYPED)).toBeHidden();
  await button(page, 'Save').click();
  await expect
    .poll(() => server.as(team.ann).get(`/tickets/${id}`))
    .toMatchObject({ dueAt: '2041-03-03T09:30:00.000Z' });
});

test('emptying every part of the Due sheet removes the due date', async ({
  server,
  team,
  openApp,
}) => {
  const { id } = await team.addTicket();
  const page = await openApp(team.ann, `tickets/${id}`);
  await button(page, /^Due,/).click();
  await dueInput(page).click({ position: { x: 20, y: 24 } });
  // Six parts where the clock has AM and PM.
  for (let part = 0; part < 6; part++) {
    for (const key of ['Backspace', 'ArrowRight']) await page.keyboard.press(key);
  }
  await button(page, 'Save').click();
  await expect.poll(() => server.as(team.ann).get(`/tickets/${id}`)).toMatchObject({ dueAt: null });
});
