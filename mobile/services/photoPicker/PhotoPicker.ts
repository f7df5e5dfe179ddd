import { LIMITS } from '@rovedesk/core';

export type PhotoSource = 'camera' | 'library';

/** The longer side of a photo that the app keeps and uploads, in pixels. */
export const MAX_PHOTO_SIDE = LIMITS.photoSide;
export const JPEG_QUALITY = 0.8;

export interface Jpeg {
  bytes: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

/** A file that the user chose. It lies where the system may purge it, so read it at once. */
export interface PickedFile {
  name: string | null;
  sizeBytes(): number;
  /** Upright and scaled down. Rejects if the file is not a picture. */
  toJpeg(): Promise<Jpeg>;
}

export interface PhotoPicker {
  /** Empty if the user cancels. A browser may hand over more than `limit` files. */
  pick(source: PhotoSource, limit: number): Promise<PickedFile[] | 'denied'>;
  /** What the user picked while Android had shut the app down behind the picker. */
  recover(): Promise<PickedFile[]>;
}
