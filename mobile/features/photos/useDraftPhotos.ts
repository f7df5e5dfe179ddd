import { useState } from 'react';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { removeDraftPhoto } from '@/features/drafts/editDraft';
import type { LocalPhoto } from '@/features/queue/pendingAction';
import { useAttempt } from '@/hooks/useAttempt';
import type { PhotoSource } from '@/services/photoPicker/PhotoPicker';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { attachPhotos, type PhotoProblem } from './attachPhotos';

export interface DraftPhotos {
  photos: readonly LocalPhoto[];
  /** Picked photos have yet to reach the draft, so it must not be sent. */
  preparing: boolean;
  /** What went wrong with the latest pick. */
  problems: readonly PhotoProblem[];
  pick: (source: PhotoSource) => Promise<void>;
  remove: (photoId: string) => void;
  dismissProblems: () => void;
}

export function useDraftPhotos(draftKey: string): DraftPhotos {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const photos = useAppSelector((state) => selectDraft(state, draftKey).photos);
  const [picksInHand, setPicksInHand] = useState<readonly symbol[]>([]);
  const [problemsByDraft, setProblemsByDraft] = useState<Record<string, PhotoProblem[]>>({});
  const problems = problemsByDraft[draftKey] ?? [];
  const setProblems = (found: PhotoProblem[]): void => setProblemsByDraft({ [draftKey]: found });
  const dismissProblems = (): void => setProblems([]);

  async function pick(source: PhotoSource): Promise<void> {
    const thisPick = Symbol();
    dismissProblems();
    const onPicked = (): void => setPicksInHand((picks) => [...picks, thisPick]);
    setProblems(await dispatch(attachPhotos(draftKey, source, onPicked)));
    setPicksInHand((picks) => picks.filter((each) => each !== thisPick));
  }

  function remove(photoId: string): void {
    dismissProblems();
    void attempt(removeDraftPhoto(draftKey, photoId));
  }

  return { photos, preparing: picksInHand.length > 0, problems, pick, remove, dismissProblems };
}
