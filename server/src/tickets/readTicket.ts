import {
  canSee,
  REFUSALS,
  ticketSchema,
  type Removal,
  type Ticket,
  type Viewer,
} from '@rovedesk/core';
import { sql } from 'kysely';
import { columnList, CUSTOMER_COLUMNS, inJson } from '../db/columns';
import { runPrepared, type Db } from '../db/database';
import { ApiError } from '../http/errors';

export const TICKET_COLUMNS = ticketSchema.omit({ customer: true }).keyof().options;

const CUSTOMER = sql`(select to_json(customer) from (select ${columnList(CUSTOMER_COLUMNS)}
  from customers where id = tickets."customerId") customer) as customer`;

/** Selects a whole `Ticket` from `tickets`. */
export const TICKET_FIELDS = sql`${columnList(TICKET_COLUMNS, 'tickets')}, ${CUSTOMER}`;

/** A `Ticket` as the API sends it. */
export type TicketJson = string;

/** Parsing a list's rows only to write them out again would take a third of the server's thread. */
export const TICKET_JSON = sql`(select to_json(ticket)::text
  from (select ${sql.join(TICKET_COLUMNS.map(inJson))}, ${CUSTOMER}) ticket)`;

export async function findTicket(db: Db, id: string): Promise<Ticket | undefined> {
  const query = sql<Ticket>`select ${TICKET_FIELDS} from tickets where id = ${id}`;
  return (await runPrepared(db, query))[0];
}

/** Throws the 404 or 403 that a missing or hidden ticket gets on every route. */
export function assertVisible(viewer: Viewer, ticket: Ticket | undefined): asserts ticket {
  if (!ticket) throw new ApiError(REFUSALS.missing);
  if (!canSee(viewer, ticket)) throw new ApiError(REFUSALS.hidden);
}

export function asSeenBy<Seen extends Ticket>(viewer: Viewer, ticket: Seen): Seen | Removal {
  const { id, revision } = ticket;
  return canSee(viewer, ticket) ? ticket : { id, revision, removed: 'hidden' };
}

/** Removals for tickets that are not there. One that never existed gets revision 0. */
export async function removalsOfMissing(db: Db, ids: string[]): Promise<Removal[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<Removal>`
    select id, coalesce(revision, 0) as revision, 'deleted' as removed
    from unnest(${ids}::uuid[]) as missing (id) left join deleted_tickets using (id)`.execute(db);
  return rows;
}
