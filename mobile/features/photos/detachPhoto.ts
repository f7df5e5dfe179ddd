import { unsentPhotoName } from '@/features/copy/photoNames';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { removeDraftPhoto } from '@/features/drafts/editDraft';
import type { PickedFile } from '@/services/photoPicker/PhotoPicker';
import { ignoreFailure } from '@/store/Failure';
import type { AsyncThunk } from '@/store/types';

/** What `attachFile` needs to put a photo back. It is held in memory, so no file is left behind. */
export interface Detached {
  file: PickedFile;
  position: number;
}

export const detachPhoto =
  (draftKey: string, photoId: string, onDetached: (photo: Detached) => void): AsyncThunk =>
  async (dispatch, getState, { services }) => {
    const bytes = await services.photos.read(unsentPhotoName(photoId)).catch(ignoreFailure);
    const { photos } = selectDraft(getState(), draftKey);
    const position = photos.findIndex(({ id }) => id === photoId);
    const photo = photos[position];
    if (!photo) return;
    if (bytes) {
      const { fileName: name, width, height } = photo;
      const file: PickedFile = {
        name,
        sizeBytes: () => bytes.length,
        toJpeg: async () => ({ bytes, width, height }),
      };
      onDetached({ file, position });
    }
    await dispatch(removeDraftPhoto(draftKey, photoId));
  };
