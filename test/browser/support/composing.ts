import { expect, type Page } from '@playwright/test';
import { photoFile } from '../../support/photos';
import { button, field } from './steps';

export async function fillTicket(
  page: Page,
  { email = 'dana@example.com', subject = 'No heat' } = {},
) {
  await field(page, 'Customer e-mail').fill(email);
  await field(page, 'Subject').fill(subject);
  await field(page, 'Description').fill('Cold since Monday.');
}

/** Hands the picker these files, by name. */
export async function pickFiles(page: Page, files: Record<string, Buffer>) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos from the library').click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg',
    })),
  );
}

export async function attachPhotos(page: Page, ...names: string[]) {
  const photo = await photoFile();
  await pickFiles(page, Object.fromEntries(names.map((name) => [name, photo])));
  for (const name of names) await expect(button(page, `Remove ${name}`)).toBeVisible();
}

/** A draft reaches the disk just after the screen, under the lock that this waits for. */
export async function restartOnceSaved(page: Page) {
  await page.evaluate(() => navigator.locks.request('work', () => undefined));
  await page.reload();
}

export const comment = (page: Page, text: string) =>
  page.getByRole('article').filter({ hasText: text });
