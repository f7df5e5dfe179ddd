import type { Notification } from '@rovedesk/core';
import { openTicket } from '@/navigation/openTicket';
import type { Thunk } from '@/store/types';
import { commentFollowed } from './notificationsSlice';
import { markRead } from './syncNotifications';

export const followAlert =
  ({ kind, ticketId, createdAt }: Notification): Thunk =>
  (dispatch, getState) => {
    if (kind === 'comment') dispatch(commentFollowed({ ticketId, createdAt }));
    // A ticket marks its notifications as it opens, which one that is open already won't do.
    if (getState().notifications.openTicketId === ticketId) void dispatch(markRead({ ticketId }));
    openTicket(ticketId);
  };
