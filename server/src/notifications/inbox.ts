import {
  LIMITS,
  notificationSchema,
  type MarkRead,
  type NotificationPage,
  type Viewer,
} from '@rovedesk/core';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../db/database';
import { encodeCursor, pageStart } from '../http/cursor';
import { visibleTo, type Condition } from '../tickets/conditions';

/** A notification quotes its ticket's subject, so it is hidden for as long as the ticket is. */
export const inSightOf = (viewer: Viewer): Condition => sql`
  exists (select from tickets where tickets.id = notifications."ticketId" and ${visibleTo(viewer)})`;

export async function listNotifications(
  db: Db,
  viewer: Viewer,
  cursor?: string,
): Promise<NotificationPage> {
  const before = pageStart(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER;
  const own = db
    .selectFrom('notifications')
    .where('userId', '=', viewer.id)
    .where(inSightOf(viewer));
  const rows = await own
    .select([...notificationSchema.keyof().options, 'position'])
    .where('position', '<', before)
    .orderBy('position', 'desc')
    .limit(LIMITS.pageSize + 1)
    .execute();
  const { unreadCount } = await own
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('read', '=', false)
    .executeTakeFirstOrThrow();

  const items = rows.slice(0, LIMITS.pageSize);
  const nextCursor = rows.length > items.length ? encodeCursor(items.at(-1)?.position) : null;
  return { items, nextCursor, unreadCount };
}

function chosenBy(which: MarkRead): Condition {
  if ('ids' in which) return sql`id = any(${which.ids})`;
  return 'ticketId' in which ? sql`"ticketId" = ${which.ticketId}` : sql`true`;
}

export async function markNotifications(
  db: Db,
  userId: string,
  which: MarkRead,
  mark: 'read' | 'shown',
): Promise<void> {
  await db
    .updateTable('notifications')
    .set(mark, true)
    .where('userId', '=', userId)
    .where(mark, '=', false)
    .where(chosenBy(which))
    .execute();
}
