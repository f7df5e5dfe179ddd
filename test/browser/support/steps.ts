import { expect, type Locator, type Page } from '@playwright/test';
import { signInCodeIn } from '../../../dev/mailbox';
import type { Deployment } from '../../support/deployment';

const named =
  (role: Parameters<Page['getByRole']>[0]) => (within: Page | Locator, name: string | RegExp) =>
    within.getByRole(role, { name, exact: true });

export const button = named('button');
export const field = named('textbox');
export const radio = named('radio');
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Screens under the current one stay in the page, so only what shows is matched. */
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true });

export async function signIn(
  page: Page,
  server: Pick<Deployment, 'mailbox'>,
  { email }: { email: string },
) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  let code: string | undefined;
  while (!code) code = signInCodeIn(await server.mailbox.next(email));
  await field(page, 'Six-digit code').fill(code);
  await expect(field(page, 'Six-digit code')).toBeHidden();
}

/** Waits until the app itself is saved, so that `page.reload()` then works as a restart. */
export async function goOffline(page: Page) {
  // Not `controller`: a page that was loading just as the worker took over never gets one.
  const workerState = async () => (await navigator.serviceWorker.ready).active?.state;
  await expect.poll(() => page.evaluate(workerState)).toBe('activated');
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
