import { readFile } from 'node:fs/promises';
import { LIMITS, type Attachment } from '@rovedesk/core';
import sharp, { type ResizeOptions } from 'sharp';
import { ApiError, tooLarge, unsupportedType } from '../http/errors';

export interface Photo extends Pick<Attachment, 'mimeType' | 'sizeBytes' | 'width' | 'height'> {
  bytes: Buffer;
  thumbnail: Buffer;
}

const MAX_MEGAPIXELS = 52;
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

async function reencode(original: Buffer): Promise<Photo> {
  const image = sharp(original, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can be up to ${MAX_MEGAPIXELS} megapixels.`);
  }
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
  const original = await readFile(path);
  if (!PHOTO_SIGNATURE.test(original.toString('latin1', 0, 12))) throw unsupportedType(NOT_A_PHOTO);
  return reencode(original).catch((error: unknown) => {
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
