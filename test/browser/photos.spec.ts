import { LIMITS, MINUTE_MS } from '@rovedesk/core';
import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { photoFile, picture } from '../support/photos';
import { attachPhotos, comment, pickFiles } from './support/composing';
import { button, field, shown } from './support/steps';
import { expect, test } from './support/ticketFixtures';

test('a sixth photo is rejected with a message', async ({ page }) => {
  await attachPhotos(page, '1.jpg', '2.jpg', '3.jpg', '4.jpg', '5.jpg');
  await button(page, 'Add photos from the library').click();
  await expect(shown(page, 'You can attach up to 5 photos.')).toBeVisible();

  await button(page, 'Remove 5.jpg').click();
  await expect(shown(page, 'You can attach up to 5 photos.')).toBeHidden();
  await pickFiles(page, { '6.jpg': await photoFile(), '7.jpg': await photoFile() });
  await expect(shown(page, 'You can attach up to 5 photos.')).toBeVisible();
  await expect(button(page, /^Remove \d/)).toHaveCount(5);
});

test('a photo of exactly 10 MB is sent, and a larger or broken one is named', async ({
  page,
  saved,
}) => {
  const photo = await photoFile();
  await field(page, 'Reply').fill('Here is the meter.');
  await pickFiles(page, {
    'exact.jpg': Buffer.concat([photo], LIMITS.photoBytes),
    'over.jpg': Buffer.concat([photo], LIMITS.photoBytes + 1),
    'broken.jpg': Buffer.from('not a picture'),
  });
  await expect(shown(page, 'over.jpg is over 10 MB.')).toBeVisible();
  await expect(shown(page, "broken.jpg can't be read as a photo.")).toBeVisible();

  await button(page, 'Send reply').click();
  await expect.poll(saved).toMatchObject({
    comments: [{ body: 'Here is the meter.' }],
    attachments: [{ fileName: 'exact.jpg' }],
  });
});

test('a PDF picked with a photo is named, and the photo is kept', async ({ page }) => {
  await pickFiles(page, { 'x.pdf': Buffer.from('%PDF-1.7'), 'good.jpg': await photoFile() });
  await expect(shown(page, "x.pdf can't be read as a photo.")).toBeVisible();
  await expect(button(page, 'Remove good.jpg')).toBeVisible();
});

test('a double tap removes one photo, and Undo puts each back in its place', async ({
  page,
  saved,
}) => {
  const names = ['a.jpg', 'b.jpg', 'c.jpg'];
  const inTray = () =>
    button(page, /^Remove .\.jpg$/).evaluateAll((all) =>
      all.map(({ ariaLabel }) => ariaLabel?.replace('Remove ', '')),
    );
  await field(page, 'Reply').fill('Three views.');
  await attachPhotos(page, ...names);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5 * MINUTE_MS);
  await button(page, 'Remove a.jpg').tap();
  await expect.poll(inTray).toEqual(['b.jpg', 'c.jpg']);
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.runFor(200);
  await button(page, 'Remove b.jpg').tap();
  await page.clock.runFor(1_000);
  await button(page, 'Remove c.jpg').tap();
  await page.clock.resume();
  await expect.poll(inTray).toEqual(['b.jpg']);

  await button(page, 'Undo').click();
  await expect.poll(inTray).toEqual(['b.jpg', 'c.jpg']);
  await button(page, 'Undo').click();
  await expect.poll(inTray).toEqual(names);
  await expect(button(page, 'Undo')).toBeHidden();
  await button(page, 'Send reply').click();
  await expect.poll(saved).toMatchObject({ attachments: names.map((fileName) => ({ fileName })) });
});

test('a slow upload shows its progress on the photo, and raises no banner', async ({ page }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const grainy = sharp({
    create: { width: 1200, height: 900, channels: 3, background: 'grey', noise },
  });
  await pickFiles(page, { 'wall.jpg': await grainy.jpeg().toBuffer() });
  await expect(button(page, 'Remove wall.jpg')).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  const slowLink = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 10_000 };
  await devTools.send('Network.emulateNetworkConditions', slowLink);
  await field(page, 'Reply').fill('The wall.');
  await button(page, 'Send reply').click();

  const progress = page.getByRole('progressbar', { name: 'Uploading wall.jpg' });
  await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await expect(button(page, /waiting to be sent/)).toBeHidden();
});

/** Which of red and blue is painted at the upper right, and which at the lower left. */
async function coloursOf(shownPhoto: Locator) {
  const pixels = await sharp(await shownPhoto.screenshot())
    .resize(4, 4, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return [6, 9].map((cell) => (pixels[cell * 3]! > pixels[cell * 3 + 2]! ? 'red' : 'blue'));
}

test('a large portrait photo is scaled down, and upright in thumbnail and viewer', async ({
  page,
  saved,
}) => {
  // Stored on its side: the red half on the left belongs at the top.
  const sideways = await picture(4000, 3000, 'blue')
    .composite([{ input: await picture(2000, 3000, 'red').jpeg().toBuffer(), gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await pickFiles(page, { 'portrait.jpg': sideways });
  await expect(button(page, 'Remove portrait.jpg')).toBeVisible();
  await field(page, 'Reply').fill('The flue.');
  await button(page, 'Send reply').click();
  await expect.poll(saved).toMatchObject({ attachments: [{ width: 1536, height: 2048 }] });

  await page.reload();
  const thumbnail = button(comment(page, 'The flue.'), 'Open portrait.jpg');
  await expect.poll(() => coloursOf(thumbnail)).toEqual(['red', 'blue']);
  await thumbnail.click();
  const viewed = page.getByRole('img', { name: 'portrait.jpg' }).last();
  // The thumbnail that shows first may be replaced during a screenshot.
  await expect(async () => expect(await coloursOf(viewed)).toEqual(['red', 'blue'])).toPass();
  await button(page, 'Zoom in or out').click();
  await expect.poll(async () => (await viewed.boundingBox())?.width).toBeGreaterThan(1000);
});
