import type { ImagePickerAsset } from 'expo-image-picker';
import { JPEG_QUALITY, MAX_PHOTO_SIDE, type Jpeg } from './PhotoPicker';

export const sizeOfAsset = ({ fileSize = 0 }: ImagePickerAsset): number => fileSize;

/** The browser scales at once what expo-image-manipulator would scale pixel by pixel in script. */
export async function assetToJpeg({ uri }: ImagePickerAsset): Promise<Jpeg> {
  const image = new Image();
  image.src = uri;
  await image.decode().finally(() => URL.revokeObjectURL(uri));

  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(image.width, image.height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  const { width, height } = canvas;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  // JPEG would turn the clear parts of a screenshot black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
