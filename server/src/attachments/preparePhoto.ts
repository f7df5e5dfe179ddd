import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { LIMITS, type Attachment } from '@rovedesk/core';
import sharp, { type ResizeOptions } from 'sharp';
import { ApiError, tooLarge, unsupportedType } from '../http/errors';

export interface Photo extends Pick<Attachment, 'mimeType' | 'sizeBytes' | 'width' | 'height'> {
  bytes: Buffer;
  thumbnail: Buffer;
}

// A progressive picture or a GIF is decoded whole, and the others a strip at a time.
const MAX_MEGAPIXELS = { whole: 25, inStrips: 52 };
const THUMBNAIL_SIDE = 400;
const NOT_A_PHOTO = "This file isn't a JPEG, PNG, WebP or GIF picture, or it is damaged.";

// Checked before sharp sees the file, since it would also parse SVG, TIFF and more.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

// No picture is decoded twice, so the cache would only hold memory.
sharp.cache(false);

const within = (side: number): ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

async function reencode(path: string): Promise<Photo> {
  const image = sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height, format, isProgressive } = await image.metadata();
  const limit = MAX_MEGAPIXELS[isProgressive || format === 'gif' ? 'whole' : 'inStrips'];
  if (width * height > limit * 1e6) throw tooLarge(`This photo has more than ${limit} megapixels.`);

  const { data: bytes, info } = await image
    .resize(within(LIMITS.photoSide))
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
  return {
    mimeType: 'image/jpeg',
    sizeBytes: info.size,
    width: info.width,
    height: info.height,
    bytes,
    thumbnail: await sharp(bytes).resize(within(THUMBNAIL_SIDE)).jpeg().toBuffer(),
  };
}

async function prepare(path: string): Promise<Photo> {
  const start = await buffer(createReadStream(path, { end: 11 }));
  if (!PHOTO_SIGNATURE.test(start.toString('latin1'))) throw unsupportedType(NOT_A_PHOTO);
  return reencode(path).catch((error: unknown) => {
    throw error instanceof ApiError ? error : unsupportedType(NOT_A_PHOTO);
  });
}

let lastInLine: Promise<unknown> = Promise.resolve();

/**
 * The file as an upright JPEG without metadata such as its location, and a thumbnail.
 * Photos take turns, because decoding a large one can take hundreds of megabytes.
 */
export function preparePhoto(path: string): Promise<Photo> {
  const photo = lastInLine.then(() => prepare(path));
  lastInLine = Promise.allSettled([photo]);
  return photo;
}
