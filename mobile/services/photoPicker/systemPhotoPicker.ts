import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { JPEG_QUALITY, type PhotoPicker, type PickedFile } from './PhotoPicker';
import { assetToJpeg, sizeOfAsset } from './pickedAsset';

const filesOf = ({ assets }: ImagePickerResult): PickedFile[] =>
  (assets ?? []).map((asset) => ({
    name: asset.fileName ?? null,
    sizeBytes: () => sizeOfAsset(asset),
    toJpeg: () => assetToJpeg(asset),
  }));

// The picker may ask for more by itself, as for storage on Android 9, and rejects if refused.
const isDenial = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');

export const systemPhotoPicker: PhotoPicker = {
  async pick(source, limit) {
    try {
      if (source === 'camera') {
        if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
        // At full quality, a shot from a large sensor would pass the size limit.
        return filesOf(await launchCameraAsync({ mediaTypes: 'images', quality: JPEG_QUALITY }));
      }
      // The system's picker hands over only what was chosen, so it needs no library permission.
      return filesOf(
        await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: limit,
        }),
      );
    } catch (error) {
      if (isDenial(error)) return 'denied';
      throw error;
    }
  },

  async recover() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? filesOf(result) : [];
  },
};
