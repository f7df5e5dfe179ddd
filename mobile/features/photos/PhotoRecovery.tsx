import { useEffect } from 'react';
import { showToast } from '@/components/ui/Toast';
import { t } from '@/i18n';
import { useAppDispatch } from '@/store/hooks';
import { recoverPhotos, type PhotoProblem } from './attachPhotos';
import { describeProblems } from './describeProblems';

function announce(problems: PhotoProblem[] | undefined): void {
  if (!problems) return;
  if (problems.length > 0) showToast({ kind: 'error', text: describeProblems(problems) });
  else showToast({ kind: 'success', text: t('photos.recovered') });
}

/** Android may shut the app down behind the camera. This files the photo once the app is back. */
export function PhotoRecovery(): null {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(recoverPhotos()).then(announce, () => announce([{ kind: 'notPicked' }]));
  }, [dispatch]);
  return null;
}
