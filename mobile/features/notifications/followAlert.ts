import type { Notification } from '@rovedesk/core';
import { openTicket } from '@/navigation/openTicket';
import type { Thunk } from '@/store/types';
import { markRead } from './syncNotifications';

export const followAlert =
  ({ ticketId }: Notification): Thunk =>
  (dispatch, getState) => {
    // A ticket marks its notifications as it opens, which one that is open already won't do.
    if (getState().notifications.openTicketId === ticketId) void dispatch(markRead({ ticketId }));
    openTicket(ticketId);
  };
