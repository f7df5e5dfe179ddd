import type { ListKind } from '@rovedesk/core';
import { changeDirectory } from '@/features/directory/changeDirectory';
import type { AsyncThunk } from '@/store/types';

export const addEntry = (kind: ListKind, name: string): AsyncThunk =>
  changeDirectory({ method: 'POST', url: `/${kind}`, data: { name } });

export const renameEntry = (kind: ListKind, id: string, name: string): AsyncThunk =>
  changeDirectory({ method: 'PATCH', url: `/${kind}/${id}`, data: { name } });

export const deleteEntry = (kind: ListKind, id: string): AsyncThunk =>
  changeDirectory({ method: 'DELETE', url: `/${kind}/${id}` });
