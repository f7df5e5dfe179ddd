import type { Invitation, UserChanges } from '@rovedesk/core';
import { changeDirectory } from '@/features/directory/changeDirectory';
import type { AsyncThunk } from '@/store/types';

export const inviteUser = (data: Invitation): AsyncThunk =>
  changeDirectory({ method: 'POST', url: '/users', data });

export const changeUser = (id: string, data: UserChanges): AsyncThunk =>
  changeDirectory({ method: 'PATCH', url: `/users/${id}`, data });
