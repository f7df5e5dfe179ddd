import { useState } from 'react';
import { selectDraft } from '@/features/drafts/draftsSlice';
import type { LocalPhoto } from '@/features/queue/pendingAction';
import { useAttempt } from '@/hooks/useAttempt';
import type { PhotoSource } from '@/services/photoPicker/PhotoPicker';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { attachFile, attachPhotos, type PhotoProblem } from './attachPhotos';
import { detachPhoto, type Detached } from './detachPhoto';

export interface DraftPhotos {
  photos: readonly LocalPhoto[];
  /** Picked photos have yet to reach the draft, so it must not be sent. */
  preparing: boolean;
  /** What went wrong with the latest pick. */
  problems: readonly PhotoProblem[];
  pick: (source: PhotoSource) => Promise<void>;
  remove: (photoId: string) => void;
  /** Puts back the latest of the photos removed since `clearNotices` or a pick, if there is one. */
  undoRemoval: (() => void) | undefined;
  dismissProblems: () => void;
  clearNotices: () => void;
}

export function useDraftPhotos(draftKey: string): DraftPhotos {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const photos = useAppSelector((state) => selectDraft(state, draftKey).photos);
  const [picksInHand, setPicksInHand] = useState<readonly symbol[]>([]);
  const [problemsByDraft, setProblemsByDraft] = useState<Record<string, PhotoProblem[]>>({});
  const problems = problemsByDraft[draftKey] ?? [];
  const setProblems = (found: PhotoProblem[]): void => setProblemsByDraft({ [draftKey]: found });
  const [removedByDraft, setRemovedByDraft] = useState<Record<string, Detached[]>>({});
  const lastRemoved = removedByDraft[draftKey]?.[0];
  const changeRemoved = (change: (latestFirst: Detached[]) => Detached[]): void =>
    setRemovedByDraft((all) => ({ ...all, [draftKey]: change(all[draftKey] ?? []) }));

  function clearNotices(): void {
    setProblems([]);
    changeRemoved(() => []);
  }

  async function pick(source: PhotoSource): Promise<void> {
    const thisPick = Symbol();
    clearNotices();
    const onPicked = (): void => setPicksInHand((picks) => [...picks, thisPick]);
    setProblems(await dispatch(attachPhotos(draftKey, source, onPicked)));
    setPicksInHand((picks) => picks.filter((each) => each !== thisPick));
  }

  function remove(photoId: string): void {
    setProblems([]);
    const keep = (photo: Detached): void => changeRemoved((earlier) => [photo, ...earlier]);
    void attempt(detachPhoto(draftKey, photoId, keep));
  }

  async function putBack(photo: Detached): Promise<void> {
    changeRemoved((all) => all.filter((each) => each !== photo));
    const problem = await dispatch(attachFile(draftKey, photo.file, photo.position));
    setProblems(problem ? [problem] : []);
    if (problem) changeRemoved((others) => [photo, ...others]);
  }

  return {
    photos,
    preparing: picksInHand.length > 0,
    problems,
    pick,
    remove,
    undoRemoval: lastRemoved && (() => void putBack(lastRemoved)),
    dismissProblems: () => setProblems([]),
    clearNotices,
  };
}
