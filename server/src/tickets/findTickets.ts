import { isAdmin, prioritySchema, type Sort, type TicketQuery, type Viewer } from '@rovedesk/core';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { runPrepared, type Db } from '../db/database';
import { allOf, DUE, narrowedBy, visibleTo, type Condition } from './conditions';
import { TICKET_JSON, type TicketJson } from './readTicket';

const time = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/);

/** A ticket's place in each of the orders. */
export const placeSchema = z.object({
  number: z.int32(),
  updatedAt: time,
  dueAt: time.nullable(),
  priority: prioritySchema,
});
type Place = z.infer<typeof placeSchema>;

const ORDERS: Record<Sort, { by: RawBuilder<unknown>; after: (place: Place) => Condition }> = {
  updated: {
    by: sql`"updatedAt" desc, number desc`,
    after: ({ updatedAt, number }) => sql`("updatedAt", number) < (${updatedAt}, ${number})`,
  },
  due: {
    by: sql`${DUE}, number`,
    after: ({ dueAt, number }) => sql`(${DUE}, number) > (${dueAt ?? 'infinity'}, ${number})`,
  },
  priority: {
    by: sql`priority desc, "updatedAt" desc, number desc`,
    after: ({ priority, updatedAt, number }) =>
      sql`(priority, "updatedAt", number) < (${priority}, ${updatedAt}, ${number})`,
  },
};

export interface Listing {
  viewer: Viewer;
  now: string;
  query: Omit<TicketQuery, 'q'>;
  also?: Condition[];
  /** Find all the matches and then sort them, rather than read tickets in order until enough match. */
  fewMatch?: boolean;
  after?: Place;
  limit: number;
}

/**
 * The latest few from each place where a viewer sees tickets. Walking all resolved tickets
 * instead would take long for someone whose groups hold few of them.
 */
function latestInSight(viewer: Viewer, where: Condition, limit: number): RawBuilder<unknown> {
  const latest = (column: string, test: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select number, "updatedAt" from tickets where ${where} and ${sql.ref(column)} ${test}
    order by ${sql.ref(column)} desc, ${ORDERS.updated.by} limit ${sql.lit(limit)})`;
  // The subquery hides how many groups there are, so that one plan is kept for every viewer.
  return sql`(
    select found.* from unnest((select ${viewer.groupIds}::uuid[])) as own (id),
      lateral ${latest('groupId', sql`= own.id`)} found
    union ${latest('groupId', sql`is null`)}
    union ${latest('assigneeId', sql`= ${viewer.id}`)}) tickets`;
}

/** The next tickets of a list. */
export async function findTickets(db: Db, listing: Listing): Promise<TicketJson[]> {
  const { viewer, now, query, also = [], fewMatch, after, limit } = listing;
  const { filter, sort = 'updated' } = query;
  const order = ORDERS[sort];
  const conditions = [...narrowedBy(query, viewer, now), ...also];
  const isPlain = conditions.length === (filter ? 1 : 0);
  const where = allOf(after ? [...conditions, order.after(after)] : conditions);
  // One's own tickets are always in sight. Asking again would have the list planned anew each time.
  const inSight = filter === 'my_open' ? where : allOf([where, visibleTo(viewer)]);
  const source =
    isPlain && filter === 'resolved' && sort === 'updated' && !isAdmin(viewer)
      ? latestInSight(viewer, where, limit)
      : sql`tickets where ${inSight}`;
  const matches = fewMatch ? sql`(select * from ${source} offset 0) tickets` : source;
  const top = sql`order by ${order.by} limit ${sql.lit(limit)}`;
  // Most lists skip many tickets, so their numbers are chosen first, from an index alone.
  const chosen =
    isPlain && filter === 'my_open'
      ? matches
      : sql`tickets where number = any(array(select number from ${matches} ${top}))`;
  const statement = sql<{ json: TicketJson }>`select ${TICKET_JSON} as json from ${chosen} ${top}`;
  // The best plan for a search or a narrowed list depends on what is asked for.
  const rows = isPlain ? await runPrepared(db, statement) : (await statement.execute(db)).rows;
  return rows.map(({ json }) => json);
}
