import { LIMITS, type Filter, type Ticket, type Viewer } from '@rovedesk/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { IS_OPEN, visibleTo, type Condition } from '../tickets/conditions';
import { findTickets, placeSchema } from '../tickets/findTickets';
import type { CopyProgress } from './cursor';

const PAGE_SIZE = 250;

export const COPY_START: CopyProgress = { stage: 0, sent: 0 };

const stagesFor = (viewer: Viewer): { filter: Filter; also?: Condition[] }[] => [
  { filter: 'my_open' },
  { filter: 'all_open', also: [sql`"assigneeId" is distinct from ${viewer.id}`] },
  { filter: 'resolved' },
];

/**
 * One page of a phone's first copy, with the progress to go on from unless it is the last.
 * A ticket that moves between pages may be skipped here; the change log then brings it.
 */
export async function readCopyPage(
  db: Db,
  viewer: Viewer,
  progress: CopyProgress,
  now: string,
): Promise<{ tickets: Ticket[]; copy?: CopyProgress }> {
  const room = Math.min(PAGE_SIZE, LIMITS.savedTickets - progress.sent);
  const tickets: Ticket[] = [];
  for (const [stage, { filter, also }] of stagesFor(viewer).entries()) {
    if (stage < progress.stage) continue;
    const after = stage === progress.stage ? progress.after : undefined;
    const listing = { viewer, now, query: { filter }, also, after, limit: PAGE_SIZE };
    const found = (await findTickets(db, listing)).slice(0, room - tickets.length);
    tickets.push(...found.map((json): Ticket => JSON.parse(json)));
    if (tickets.length < room) continue;

    const sent = progress.sent + room;
    if (sent === LIMITS.savedTickets) break;
    return { tickets, copy: { stage, after: placeSchema.parse(tickets.at(-1)), sent } };
  }
  return { tickets };
}

export async function seesMoreThanACopyHolds(db: Db, viewer: Viewer): Promise<boolean> {
  const beyond = await db
    .selectFrom('tickets')
    .select('number')
    .where(IS_OPEN)
    .where(visibleTo(viewer))
    .offset(LIMITS.savedTickets)
    .limit(1)
    .executeTakeFirst();
  return beyond !== undefined;
}
