import type { PhotoStore } from '@/services/Services';

export type PhotoSize = 'thumbnail' | 'full';

const SAVED = 'saved-';

/** A photo that only this phone has, in a draft or the queue. */
export const unsentPhotoName = (id: string): string => `unsent-${id}.jpg`;

/** A copy of one of the server's attachments. */
export const savedPhotoName = (id: string, size: PhotoSize): string => `${SAVED}${size}-${id}.jpg`;

export async function forgetSavedPhotos(
  photos: PhotoStore,
  except: ReadonlySet<string> = new Set(),
): Promise<void> {
  const names = (await photos.names()).filter(
    (name) => name.startsWith(SAVED) && !except.has(name),
  );
  if (names.length > 0) await photos.remove(names);
}
