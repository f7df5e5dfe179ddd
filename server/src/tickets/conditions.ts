import {
  DONE_STATUSES,
  isAdmin,
  NARROWING_FIELDS,
  OPEN_STATUSES,
  type Filter,
  type Status,
  type TicketQuery,
  type Viewer,
} from '@rovedesk/core';
import { sql, type RawBuilder } from 'kysely';

// The SQL twin of core's `canSee` and `listTickets`. A property test holds the two equal.

export type Condition = RawBuilder<boolean>;

// Spelled out, since a partial index cannot serve a prepared statement's parameter.
const statusIn = (statuses: readonly Status[]): Condition =>
  sql.raw(`tickets.status in ('${statuses.join("', '")}')`);

export const IS_OPEN = statusIn(OPEN_STATUSES);
const IS_DONE = statusIn(DONE_STATUSES);

/** As the indexes spell it: a ticket with no due time comes last. */
export const DUE = sql`coalesce("dueAt", 'infinity')`;

export const allOf = (conditions: Condition[]): Condition =>
  conditions.length > 0 ? sql`${sql.join(conditions, sql` and `)}` : sql`true`;

export function visibleTo(viewer: Viewer): Condition {
  if (isAdmin(viewer)) return sql`true`;
  return sql`(tickets."groupId" is null or tickets."groupId" = any(${viewer.groupIds})
    or tickets."assigneeId" = ${viewer.id})`;
}

function inFilter(filter: Filter, viewer: Viewer, now: string): Condition {
  switch (filter) {
    case 'my_open':
      return sql`${IS_OPEN} and "assigneeId" = ${viewer.id}`;
    case 'unassigned':
      return sql`${IS_OPEN} and "assigneeId" is null`;
    case 'all_open':
      return IS_OPEN;
    case 'overdue':
      return sql`${IS_OPEN} and ${DUE} < ${now}`;
    case 'resolved':
      return IS_DONE;
  }
}

/** A query's filter and narrowing, without its search. */
export function narrowedBy(query: TicketQuery, viewer: Viewer, now: string): Condition[] {
  const narrowing = NARROWING_FIELDS.filter((field) => query[field] !== undefined).map(
    (field): Condition => sql`${sql.ref(field)} = ${query[field]}`,
  );
  return query.filter ? [inFilter(query.filter, viewer, now), ...narrowing] : narrowing;
}
