import { parseSearch } from '@rovedesk/core';
import { sql } from 'kysely';
import { runPrepared, type Db } from '../db/database';
import { fitsPattern, holdsWord, indexPatterns } from '../db/textSearch';
import { visibleTo } from './conditions';
import { findTickets, type Listing } from './findTickets';
import type { TicketJson } from './readTicket';

const SAMPLED = 1000;
/** Fetching one match by the search index takes as long as passing this many tickets in order. */
const FETCH_COST = 50;

/**
 * Whether fetching every match beats reading in order until the page is full. The planner assumes
 * that matches are spread evenly, and would read everything for a word that was common only long
 * ago. The sample lies a tenth of the way back, so that this week's burst doesn't seem common.
 */
async function seemRare(db: Db, { viewer, limit }: Listing, patterns: string[]): Promise<boolean> {
  const [sample] = await runPrepared(
    db,
    sql<{ matching: number; visible: number; total: number }>`
      with counted as (select "nextTicketNumber" as total from helpdesks)
      select count(*) filter (where "searchText" like all((select ${patterns}::text[])::text[]))
          as matching,
        count(*) filter (where ${visibleTo(viewer)}) as visible, (table counted)
      from (select * from tickets
        where "updatedAt" <= (select "createdAt" from tickets
          where number >= (table counted) / 10 * 9 order by number limit 1)
        order by "updatedAt" desc limit ${sql.lit(SAMPLED)}) tickets`,
  );
  const { matching, visible, total } = sample!;
  const fetched = total * (matching / SAMPLED);
  const passed = Math.min(total, limit / (matching / SAMPLED) / (visible / SAMPLED));
  return fetched * FETCH_COST < passed;
}

export async function searchTickets(
  db: Db,
  listing: Listing,
  typed: string,
): Promise<TicketJson[]> {
  const { words, number } = parseSearch(typed);
  if (words.length === 0) return findTickets(db, listing);

  const isFirstPageOfNumber = number !== null && !listing.after;
  const named = isFirstPageOfNumber
    ? await findTickets(db, { ...listing, also: [sql`number = ${number}`] })
    : [];

  const patterns = indexPatterns(words);
  const fewMatch = patterns.length > 0 && (await seemRare(db, listing, patterns));
  const also = [...words.map(holdsWord), ...(fewMatch ? patterns.map(fitsPattern) : [])];
  if (number !== null) also.push(sql`number <> ${number}`);
  const others = await findTickets(db, { ...listing, also, fewMatch });
  return [...named, ...others];
}
