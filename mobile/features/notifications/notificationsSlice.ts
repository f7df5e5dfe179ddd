import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  canSee,
  isRemoval,
  LIMITS,
  notificationSchema,
  type Notification,
  type NotificationPage,
} from '@rovedesk/core';
import * as z from 'zod';
import { received, resyncStarted } from '@/features/copy/copySlice';
import { signedIn, signedOut } from '@/features/session/sessionSlice';
import type { RootState } from '@/store/types';

export const savedNotificationsSchema = z.object({
  sessionId: z.string().nullable(),
  items: z.array(notificationSchema).overwrite((items) => items.slice(0, LIMITS.pageSize)),
  /** Null until the server has answered once. */
  unreadCount: z.number().nullable(),
  /** Read here, and yet to be told to the server. */
  unsentReads: z.array(z.string()),
});

type AlertedComment = Pick<Notification, 'ticketId' | 'createdAt'>;

export interface NotificationsState extends z.infer<typeof savedNotificationsSchema> {
  /** Undefined until the newest page was fetched since the last start or resync. */
  nextCursor?: string | null;
  openTicketId?: string;
  /** The comment of a tapped alert, until it has been scrolled to. */
  followed?: AlertedComment;
}

const EMPTY: NotificationsState = {
  sessionId: null,
  items: [],
  unreadCount: null,
  unsentReads: [],
};

function markAsRead(state: NotificationsState, matches: (item: Notification) => boolean): void {
  for (const item of state.items.filter((each) => !each.read && matches(each))) {
    item.read = true;
    state.unreadCount &&= state.unreadCount - 1;
  }
}

const slice = createSlice({
  name: 'notifications',
  initialState: EMPTY,
  reducers: {
    newestReceived(state, { payload: page }: PayloadAction<NotificationPage>) {
      // Older pages stay where this one joins them, so that a scrolled list doesn't jump.
      const joint = state.items.findIndex(({ id }) => id === page.items.at(-1)?.id);
      const joins = joint >= 0 && page.nextCursor !== null && state.nextCursor !== undefined;
      const newest = page.items.map((item) => ({ ...item }));
      state.items = joins ? [...newest, ...state.items.slice(joint + 1)] : newest;
      if (!joins) state.nextCursor = page.nextCursor;
      state.unreadCount = page.unreadCount;
      markAsRead(state, ({ id }) => state.unsentReads.includes(id));
    },
    olderReceived(state, { payload }: PayloadAction<NotificationPage & { cursor: string }>) {
      if (payload.cursor !== state.nextCursor) return;
      state.items.push(...payload.items);
      state.nextCursor = payload.nextCursor;
    },
    readHere(state, { payload: ids }: PayloadAction<string[]>) {
      state.unsentReads.push(...ids);
      markAsRead(state, ({ id }) => ids.includes(id));
    },
    readsSent(state, { payload: ids }: PayloadAction<string[]>) {
      state.unsentReads = state.unsentReads.filter((id) => !ids.includes(id));
    },
    ticketOpened(state, { payload }: PayloadAction<string>) {
      state.openTicketId = payload;
    },
    ticketClosed(state, { payload }: PayloadAction<string>) {
      if (state.openTicketId === payload) state.openTicketId = undefined;
      if (state.followed?.ticketId === payload) state.followed = undefined;
    },
    commentFollowed(state, { payload }: PayloadAction<AlertedComment>) {
      state.followed = payload;
    },
    commentReached(state) {
      state.followed = undefined;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => EMPTY)
      .addCase(signedIn, (state, { payload: { account } }) =>
        state.sessionId === account.sessionId ? state : { ...EMPTY, sessionId: account.sessionId },
      )
      .addCase(resyncStarted, (state) => {
        state.nextCursor = undefined;
      })
      .addCase(received, (state, { payload: { reports, viewer } }) => {
        const gone = reports.filter(({ ticket }) => isRemoval(ticket) || !canSee(viewer, ticket));
        if (gone.length === 0) return;
        const goneIds = new Set(gone.map(({ ticket }) => ticket.id));
        markAsRead(state, ({ ticketId }) => goneIds.has(ticketId));
        state.items = state.items.filter(({ ticketId }) => !goneIds.has(ticketId));
      }),
});

export const notificationsReducer = slice.reducer;
export const {
  newestReceived,
  olderReceived,
  readHere,
  readsSent,
  ticketOpened,
  ticketClosed,
  commentFollowed,
  commentReached,
} = slice.actions;

export const selectUnreadCount = (state: RootState): number => state.notifications.unreadCount ?? 0;

export const selectUnread = createSelector(
  [(state: RootState) => state.notifications.items],
  (items) => items.filter(({ read }) => !read),
);
