import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { JPEG_QUALITY, MAX_PHOTO_SIDE, type Jpeg } from './PhotoPicker';

/** The asset's own `fileSize` may be missing, or describe the camera's file before compression. */
export const sizeOfAsset = ({ uri }: ImagePickerAsset): number => new File(uri).size;

/** An iPhone hands over HEIC, which the server can't decode, so every photo is encoded anew. */
export async function assetToJpeg({ uri }: ImagePickerAsset): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(uri);
  const bitmaps: ImageRef[] = [];
  async function render(): Promise<ImageRef> {
    const bitmap = await context.renderAsync();
    bitmaps.push(bitmap);
    return bitmap;
  }

  try {
    // The asset's width and height may be 0, so the decoded picture is measured.
    let bitmap = await render();
    if (Math.max(bitmap.width, bitmap.height) > MAX_PHOTO_SIDE) {
      context.resize({ [bitmap.width > bitmap.height ? 'width' : 'height']: MAX_PHOTO_SIDE });
      bitmap = await render();
    }
    const saved = await bitmap.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(saved.uri);
    const bytes = await file.bytes();
    file.delete();
    return { bytes, width: saved.width, height: saved.height };
  } finally {
    // A decoded photo takes 50 MB or more, which can't wait for the garbage collector.
    for (const native of [context, ...bitmaps]) native.release();
  }
}
