import { unsentPhotoName } from '@/features/copy/photoNames';
import { photosOf, type LocalPhoto } from '@/features/queue/pendingAction';
import { selectActions } from '@/features/queue/queueSlice';
import { changeWork } from '@/features/queue/workStorage';
import { ignoreFailure, throwStorageFailure } from '@/store/Failure';
import type { AsyncThunk, Thunk } from '@/store/types';
import { EMPTY_DRAFT, type Draft } from './draft';
import { draftEdited, selectDraft } from './draftsSlice';

// Each of these resolves once the draft is on the disk, and throws a `Failure` if it can't be.

const alreadyShown = (): Thunk => () => undefined;

/** Typing can't wait for the disk, so the store changes first and the disk follows. */
const editDraft =
  (key: string, edit: (draft: Draft) => Draft): AsyncThunk =>
  async (dispatch, getState, { services: { photos } }) => {
    const before = selectDraft(getState(), key);
    const draft = edit(before);
    dispatch(draftEdited({ key, draft }));
    await dispatch(
      changeWork(({ drafts }) => ({ drafts: { [key]: drafts[key] ?? null } }), alreadyShown),
    );
    // A photo removed just as its draft was being sent now belongs to the queue.
    const kept = [...draft.photos, ...photosOf(selectActions(getState()))].map(({ id }) => id);
    const dropped = before.photos.filter(({ id }) => !kept.includes(id));
    if (dropped.length === 0) return;
    await photos.remove(dropped.map(({ id }) => unsentPhotoName(id))).catch(ignoreFailure);
  };

export const setDraftValues = (key: string, values: Draft['values']): AsyncThunk =>
  editDraft(key, (draft) => ({ ...draft, values: { ...draft.values, ...values } }));

export const addDraftPhoto =
  (
    key: string,
    details: Omit<LocalPhoto, 'id'>,
    jpeg: Uint8Array<ArrayBuffer>,
    position = Infinity,
  ): AsyncThunk =>
  async (dispatch, _getState, { services: { photos, newId } }) => {
    const photo = { ...details, id: newId() };
    await photos.save(unsentPhotoName(photo.id), jpeg).catch(throwStorageFailure);
    await dispatch(
      editDraft(key, (draft) => ({
        ...draft,
        photos: [...draft.photos.slice(0, position), photo, ...draft.photos.slice(position)],
      })),
    );
  };

export const removeDraftPhoto = (key: string, photoId: string): AsyncThunk =>
  editDraft(key, (draft) => ({
    ...draft,
    photos: draft.photos.filter(({ id }) => id !== photoId),
  }));

export const discardDraft = (key: string): AsyncThunk => editDraft(key, () => EMPTY_DRAFT);
