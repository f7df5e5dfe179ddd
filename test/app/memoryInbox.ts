import { randomUUID } from 'node:crypto';
import type { Notification, Ticket, User } from '@rovedesk/core';
import type { MemoryServer } from './memoryServer';

/** Gives the in-memory server its notification routes. */
export function addInbox(server: MemoryServer) {
  const rows: Notification[] = [];
  const shownIds: string[] = [];
  const rowsOf = (user: User) =>
    rows.filter(
      (row) => row.userId === user.id && !('removed' in server.detailFor(user, row.ticketId)),
    );

  Object.assign(server.routes, {
    'GET /notifications': ({ user }) => {
      const items = rowsOf(user);
      return { items, nextCursor: null, unreadCount: items.filter(({ read }) => !read).length };
    },
    'POST /notifications/shown': ({ body }) => void shownIds.push(...body.ids),
    'POST /notifications/read': ({ user, body: { all, ticketId, ids = [] } }) => {
      for (const row of rowsOf(user))
        row.read ||= all || row.ticketId === ticketId || ids.includes(row.id);
    },
  });

  function notify(user: User, ticket: Ticket, text = 'Bo commented') {
    const createdAt = new Date().toISOString();
    const row: Notification = {
      id: randomUUID(),
      userId: user.id,
      ticketId: ticket.id,
      kind: 'comment',
      text,
      read: false,
      createdAt,
    };
    rows.unshift(row);
    return row;
  }
  return { notify, shownIds };
}
