import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { connectionReducer, type ConnectionState } from '@/features/connection/connectionSlice';
import { copyReducer } from '@/features/copy/copySlice';
import type { CopyState } from '@/features/copy/copyState';
import { createCopyStorage } from '@/features/copy/copyStorage';
import { draftsReducer, type DraftsState } from '@/features/drafts/draftsSlice';
import {
  notificationsReducer,
  savedNotificationsSchema,
  type NotificationsState,
} from '@/features/notifications/notificationsSlice';
import {
  preferencesReducer,
  preferencesSchema,
  type Preferences,
} from '@/features/preferences/preferencesSlice';
import { queueReducer, type QueueState } from '@/features/queue/queueSlice';
import { sessionReducer, type SessionState } from '@/features/session/sessionSlice';
import type { Services } from '@/services/Services';
import { cached, rowStorage } from './persistence';

export interface RootState {
  session: SessionState;
  connection: ConnectionState;
  copy: CopyState;
  queue: QueueState;
  drafts: DraftsState;
  notifications: NotificationsState;
  preferences: Preferences;
}

export function createRootReducer(services: Services): Reducer<RootState> {
  const { storage } = services;
  return combineReducers({
    session: sessionReducer,
    connection: connectionReducer,
    copy: cached('copy', copyReducer, createCopyStorage(services)),
    queue: queueReducer,
    drafts: draftsReducer,
    notifications: cached(
      'notifications',
      notificationsReducer,
      rowStorage(storage, savedNotificationsSchema),
    ),
    preferences: cached('preferences', preferencesReducer, rowStorage(storage, preferencesSchema)),
  });
}
