import { LIMITS } from '@rovedesk/core';
import { t } from '@/i18n';
import type { PhotoProblem } from './attachPhotos';

export const PHOTO_LIMITS = { max: LIMITS.photos, megabytes: LIMITS.photoBytes / 2 ** 20 };

export const describeProblems = (problems: readonly PhotoProblem[]): string =>
  problems
    .map(({ kind, ...about }) =>
      t(`photos.problem.${kind}`, { name: '', ...PHOTO_LIMITS, ...about }),
    )
    .join('\n');
