import { expect, type Locator, type Page } from '@playwright/test';

export const chip = (page: Page, name: string) => page.getByRole('radio', { name });

export const row = (page: Page, { number }: { number: number }) =>
  page.getByTestId('ticket-list').getByLabel(new RegExp(`^#${number},`));

export async function expectRows(page: Page, tickets: { number: number }[]) {
  await expect(page.getByTestId('ticket-list').getByText(/^#\d+$/)).toHaveText(
    tickets.map(({ number }) => `#${number}`),
  );
}

/** Puts a finger on the target's left part. Playwright itself can only tap. */
export async function touch(target: Locator) {
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  const at = (dx: number) => [{ x: box.x + 40 + dx, y: box.y + box.height / 2 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  return {
    moveTo: (dx: number) =>
      session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(dx) }),
    lift: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

export async function swipeRight(target: Locator, distance = 200) {
  const finger = await touch(target);
  for (let dx = 10; dx <= distance; dx += 10) await finger.moveTo(dx);
  await finger.lift();
}
