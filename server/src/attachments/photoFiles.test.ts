import { LIMITS } from '@rovedesk/core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { photoFile, picture, uploaderFor } from '../../../test/support/photos';
import { createTestServer } from '../../../test/support/server';
import { createTicket } from '../../../test/support/tickets';

let server, admin, client;
beforeAll(async () => {
  server = await createTestServer();
  ({ admin } = await server.createHelpdesk());
  client = server.as(admin);
});
afterAll(() => server.close());

const send = async (file) =>
  uploaderFor(server.app, admin)((await createTicket(client)).id, { file });
const download = async (url) => sharp((await client.get(url)).bytes);

async function brightnessAt(image, left, top) {
  const pixel = image.clone().extract({ left, top, width: 1, height: 1 });
  return (await pixel.raw().toBuffer())[0];
}

test('a portrait photo is upright, in full and as a thumbnail', async () => {
  // The camera stored it on its side: the white left half is the top of the scene.
  const sideways = picture(400, 600, 'black').extend({ left: 400, background: 'white' });
  const { body } = await send(await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer());

  expect(body).toMatchObject({ width: 600, height: 800 });
  for (const [url, width, height] of [
    [body.url, 600, 800],
    [body.thumbnailUrl, 300, 400],
  ]) {
    const image = await download(url);
    expect(await image.metadata()).toMatchObject({ width, height, autoOrient: { width, height } });
    expect(await brightnessAt(image, width - 1, 0)).toBeGreaterThan(240);
    expect(await brightnessAt(image, 0, height - 1)).toBeLessThan(15);
  }
});

test('the place where a photo was taken is not kept', async () => {
  const place = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };
  const file = await picture().withExif(place).jpeg().toBuffer();
  expect(await sharp(file).metadata()).toHaveProperty('exif');

  const { body } = await send(file);
  for (const url of [body.url, body.thumbnailUrl]) {
    expect(await (await download(url)).metadata()).not.toHaveProperty('exif');
  }
});

test('a photo of exactly 10 MB is accepted, and one byte more gets a message', async () => {
  const padded = async (size) => Buffer.concat([await photoFile()], size);
  expect((await send(await padded(LIMITS.photoBytes))).status).toBe(201);
  expect(await send(await padded(LIMITS.photoBytes + 1))).toEqual({
    status: 413,
    body: { code: 'too_large', message: 'A photo can be up to 10 MB.' },
  });
});

test('a large photo is scaled down to the size that the app sends', async () => {
  const { body } = await send(await picture(4096, 1024).jpeg().toBuffer());
  expect(body).toMatchObject({ width: 2048, height: 512 });
});

test('a small file that claims too many pixels is refused', async () => {
  const file = await photoFile();
  const frameHeader = file.indexOf(Buffer.from([0xff, 0xc0]));
  file.writeUInt16BE(30_000, frameHeader + 5);
  file.writeUInt16BE(30_000, frameHeader + 7);
  const { status, body } = await send(file);
  expect([status, body.message]).toEqual([413, 'This photo has more than 52 megapixels.']);
});

test.each(['png', 'webp', 'gif'])(
  'a transparent %s is served as a JPEG on white',
  async (format) => {
    const bytes = await picture(60, 40, 'transparent').toFormat(format).toBuffer();
    const { body } = await send(new File([bytes], `screen.${format}`));

    const served = await client.get(body.url);
    expect(body).toMatchObject({ fileName: 'screen.jpg', sizeBytes: served.bytes.length });
    expect(served.headers['content-type']).toBe('image/jpeg');
    expect(await brightnessAt(sharp(served.bytes), 0, 0)).toBe(255);
  },
);

test.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['text named like a photo', () => Buffer.from('<html>Not a photo</html>')],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a TIFF', () => picture().tiff().toBuffer()],
  ['half a JPEG', async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2_000)],
])('%s is refused', async (_, fileOf) => {
  const { status, body } = await send(await fileOf());
  expect([status, body.code]).toEqual([415, 'unsupported_type']);
});

test.each([
  ['Zähler 王.JPEG', 'Zähler 王.jpg'],
  ['../holiday/beach.png', 'beach.jpg'],
  ['<b>\u202egnp.exe', 'bgnp.jpg'],
  [' .jpg', 'photo.jpg'],
  [`${'😀'.repeat(300)}.jpg`, `${'😀'.repeat(100)}.jpg`],
  [encodeURIComponent('Zähler 2.jpg'), 'Zähler 2.jpg'],
  ['..%2Fmeter%0D%0A.jpg', '..meter.jpg'],
  ['Zähler 100%.jpg', 'Zähler 100%.jpg'],
])('the file name %j becomes %j', async (sent, kept) => {
  const { body } = await send(new File([await photoFile()], sent));
  expect(body.fileName).toBe(kept);
});
