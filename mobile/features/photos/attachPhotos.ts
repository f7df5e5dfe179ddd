import { LIMITS } from '@rovedesk/core';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { addDraftPhoto } from '@/features/drafts/editDraft';
import { selectAccount } from '@/features/session/sessionSlice';
import type { PhotoSource, PickedFile } from '@/services/photoPicker/PhotoPicker';
import { ignoreFailure, isFailure } from '@/store/Failure';
import type { AsyncThunk, RootState } from '@/store/types';

export type PhotoProblem =
  | { kind: 'tooMany' | 'denied' | 'notPicked' | 'noSpace' }
  | { kind: 'tooLarge' | 'unreadable'; name: string };

const UNNAMED = 'photo.jpg';

/** The row that names the draft for which the picker was last opened. */
const pickingKey = (state: RootState): string => `picking/${selectAccount(state).user.id}`;

const roomIn = (state: RootState, draftKey: string): number =>
  LIMITS.photos - selectDraft(state, draftKey).photos.length;

export const attachFile =
  (draftKey: string, file: PickedFile, position?: number): AsyncThunk<PhotoProblem | undefined> =>
  async (dispatch, getState) => {
    const name = file.name || UNNAMED;
    try {
      if (file.sizeBytes() > LIMITS.photoBytes) return { kind: 'tooLarge', name };
      const { bytes, ...size } = await file.toJpeg();
      if (roomIn(getState(), draftKey) <= 0) return { kind: 'tooMany' };
      const fileName = name.replace(/(\.\w+)?$/, '.jpg');
      await dispatch(addDraftPhoto(draftKey, { fileName, ...size }, bytes, position));
      return undefined;
    } catch (error) {
      return isFailure(error, 'storage') ? { kind: 'noSpace' } : { kind: 'unreadable', name };
    }
  };

/** One at a time, so that a single decoded photo is in memory. A bad file spares the others. */
const attachFiles =
  (draftKey: string, files: readonly PickedFile[]): AsyncThunk<PhotoProblem[]> =>
  async (dispatch) => {
    const problems: PhotoProblem[] = [];
    for (const file of files) {
      const problem = await dispatch(attachFile(draftKey, file));
      if (problem) problems.push(problem);
      if (problem && !('name' in problem)) break;
    }
    return problems;
  };

/** Opens the picker and adds what is chosen to a draft. Resolves to what went wrong, if any. */
export const attachPhotos =
  (draftKey: string, source: PhotoSource, onPicked: () => void): AsyncThunk<PhotoProblem[]> =>
  async (dispatch, getState, { services: { photoPicker, storage } }) => {
    const room = roomIn(getState(), draftKey);
    // To the picker, a limit of 0 would mean no limit.
    if (room <= 0) return [{ kind: 'tooMany' }];
    // Not awaited: a browser opens its picker only straight after a tap.
    storage.write({ [pickingKey(getState())]: draftKey }).catch(ignoreFailure);

    const picked = await photoPicker.pick(source, room).catch(ignoreFailure);
    if (!Array.isArray(picked)) return [{ kind: picked ?? 'notPicked' }];
    onPicked();
    return dispatch(attachFiles(draftKey, picked));
  };

/** Finishes a pick that Android cut short. Resolves to undefined if there was none. */
export const recoverPhotos =
  (): AsyncThunk<PhotoProblem[] | undefined> =>
  async (dispatch, getState, { services: { photoPicker, storage } }) => {
    const key = pickingKey(getState());
    const files = await photoPicker.recover();
    const draftKey = files.length > 0 && (await storage.read(key)).get(key);
    return draftKey ? dispatch(attachFiles(draftKey, files)) : undefined;
  };
