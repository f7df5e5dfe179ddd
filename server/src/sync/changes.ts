import { canSee, isRemoval, type Removal, type Ticket, type Viewer } from '@rovedesk/core';
import { sql } from 'kysely';
import { runPrepared, type Db } from '../db/database';
import { asSeenBy, removalsOfMissing, TICKET_FIELDS } from '../tickets/readTicket';
import type { LogPoint } from './cursor';

const LOG_ROWS_PER_PAGE = 500;

/** Splits the tickets that were looked for into those in sight and removals for the rest. */
export async function splitBySight<Found extends Ticket>(
  db: Db,
  viewer: Viewer,
  ids: string[],
  found: Found[],
): Promise<{ visible: Found[]; removed: Removal[] }> {
  const foundIds = new Set(found.map((ticket) => ticket.id));
  const hidden = found.map((ticket) => asSeenBy<Ticket>(viewer, ticket)).filter(isRemoval);
  const deleted = await removalsOfMissing(
    db,
    ids.filter((id) => !foundIds.has(id)),
  );
  const visible = found.filter((ticket) => canSee(viewer, ticket));
  return { visible, removed: [...hidden, ...deleted] };
}

/** The tickets changed in the next stretch of the log, as they are now, and where it ends. */
export async function readChanges(
  db: Db,
  viewer: Viewer,
  since: LogPoint,
): Promise<{ tickets: Ticket[]; removed: Removal[]; reached: LogPoint }> {
  const log = await db
    .selectFrom('ticket_changes')
    .selectAll()
    .where('position', '>', since.position)
    .orderBy('position')
    .limit(LOG_ROWS_PER_PAGE)
    .execute();
  const ids = [...new Set(log.flatMap((change) => change.ticketId ?? []))];
  const found = await runPrepared(
    db,
    sql<Ticket>`select ${TICKET_FIELDS} from tickets where id = any(${ids})`,
  );
  const { visible, removed } = await splitBySight(db, viewer, ids, found);

  // Even its id would give away a ticket that was never in sight.
  const onceInSight = new Set(
    log.filter((old) => old.existed && canSee(viewer, old)).map((change) => change.ticketId),
  );
  return {
    tickets: visible,
    removed: removed.filter((removal) => onceInSight.has(removal.id)),
    reached: log.at(-1) ?? since,
  };
}
