import type { ProfileChanges } from '@rovedesk/core';
import { changeDirectory } from '@/features/directory/changeDirectory';
import type { AsyncThunk } from '@/store/types';

export const changeProfile = (data: ProfileChanges): AsyncThunk =>
  changeDirectory({ method: 'PATCH', url: '/me', data });
