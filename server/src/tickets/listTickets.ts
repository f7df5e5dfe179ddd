import { LIMITS, type TicketQuery, type Viewer, type Workload } from '@rovedesk/core';
import { sql } from 'kysely';
import { runPrepared, type Db } from '../db/database';
import { encodeCursor, pageStart } from '../http/cursor';
import { IS_OPEN, visibleTo } from './conditions';
import { placeSchema } from './findTickets';
import { searchTickets } from './searchTickets';

/** A `Page<Ticket>`, as JSON. */
export async function listTicketPage(
  db: Db,
  viewer: Viewer,
  { q = '', cursor, ...query }: TicketQuery & { cursor?: string },
  now: string,
): Promise<string> {
  const after = pageStart(placeSchema, cursor);
  const listing = { viewer, now, query, after, limit: LIMITS.pageSize + 1 };
  const found = await searchTickets(db, listing, q);
  const items = found.slice(0, LIMITS.pageSize);
  const hasMore = found.length > items.length;
  const nextCursor = hasMore ? encodeCursor(placeSchema.parse(JSON.parse(items.at(-1)!))) : null;
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

export function countOpenTickets(db: Db, viewer: Viewer, now: string): Promise<Workload> {
  return runPrepared(
    db,
    sql<Workload[number]>`
      select "assigneeId", count(*) as open, count(*) filter (where "dueAt" < ${now}) as overdue
      from tickets where ${IS_OPEN} and ${visibleTo(viewer)} group by "assigneeId"`,
  );
}
