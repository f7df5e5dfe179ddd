import {
  LIMITS,
  parseSearch,
  type Page,
  type Ticket,
  type TicketQuery,
  type Viewer,
  type Workload,
} from '@rovedesk/core';
import { sql } from 'kysely';
import { runPrepared, type Db } from '../db/database';
import { fitsPattern, holdsWord, indexPatterns } from '../db/textSearch';
import { encodeCursor, pageStart } from '../http/cursor';
import { IS_OPEN, visibleTo } from './conditions';
import { findTickets, placeSchema, type Listing } from './findTickets';

const SAMPLED_TICKETS = 1000;
const FEW_MATCHES = 4000;

/**
 * Judged from the latest tickets. The planner assumes that matches are spread evenly, and would read
 * the whole history for a word that was common only long ago.
 */
async function seemRare(db: Db, patterns: string[]): Promise<boolean> {
  const [sample] = await runPrepared(
    db,
    sql<{ matches: number; total: number }>`
      select count(*) filter (where "searchText" like all(${patterns})) as matches,
        (select "nextTicketNumber" from helpdesks) as total
      from (select "searchText" from tickets order by "updatedAt" desc
        limit ${sql.lit(SAMPLED_TICKETS)}) latest`,
  );
  return (sample!.matches / SAMPLED_TICKETS) * sample!.total < FEW_MATCHES;
}

async function search(db: Db, listing: Listing, typed: string): Promise<Ticket[]> {
  const { words, number } = parseSearch(typed);
  if (words.length === 0) return findTickets(db, listing);

  const isFirstPageOfNumber = number !== null && !listing.after;
  const named = isFirstPageOfNumber
    ? await findTickets(db, { ...listing, also: [sql`number = ${number}`] })
    : [];

  const patterns = indexPatterns(words);
  const fewMatch = patterns.length > 0 && (await seemRare(db, patterns));
  const also = [...words.map(holdsWord), ...(fewMatch ? patterns.map(fitsPattern) : [])];
  if (number !== null) also.push(sql`number <> ${number}`);
  const others = await findTickets(db, { ...listing, also, fewMatch });
  return [...named, ...others];
}

export async function listTicketPage(
  db: Db,
  viewer: Viewer,
  { q = '', cursor, ...query }: TicketQuery & { cursor?: string },
  now: string,
): Promise<Page<Ticket>> {
  const after = pageStart(placeSchema, cursor);
  const found = await search(db, { viewer, now, query, after, limit: LIMITS.pageSize + 1 }, q);
  const items = found.slice(0, LIMITS.pageSize);
  const hasMore = found.length > items.length;
  return { items, nextCursor: hasMore ? encodeCursor(placeSchema.parse(items.at(-1))) : null };
}

export function countOpenTickets(db: Db, viewer: Viewer, now: string): Promise<Workload> {
  return runPrepared(
    db,
    sql<Workload[number]>`
      select "assigneeId", count(*) as open, count(*) filter (where "dueAt" < ${now}) as overdue
      from tickets where ${IS_OPEN} and ${visibleTo(viewer)} group by "assigneeId"`,
  );
}
