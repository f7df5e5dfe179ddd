import {
  JPEG_QUALITY,
  MAX_PHOTO_SIDE,
  type Jpeg,
  type PhotoPicker,
  type PhotoSource,
} from './PhotoPicker';

/** The browser scales at once what expo-image-manipulator would scale pixel by pixel in script. */
async function toJpeg(file: File): Promise<Jpeg> {
  const uri = URL.createObjectURL(file);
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

/** expo-image-picker drops all of a browser's files if one of them is no picture. */
function chooseFiles(source: PhotoSource): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  }).finally(() => input.remove());
}

export const systemPhotoPicker: PhotoPicker = {
  pick: async (source) =>
    (await chooseFiles(source)).map((file) => ({
      name: file.name,
      sizeBytes: () => file.size,
      toJpeg: () => toJpeg(file),
    })),
  recover: async () => [],
};
