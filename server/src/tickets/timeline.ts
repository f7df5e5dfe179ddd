import { attachmentSchema, type TicketDetail, type TimelinesRequest } from '@rovedesk/core';
import { sql, type RawBuilder } from 'kysely';
import { COMMENT_COLUMNS, EVENT_COLUMNS, inJson, type Field } from '../db/columns';
import { runPrepared, type Db } from '../db/database';
import { TICKET_FIELDS } from './readTicket';

/** Selects an `Attachment` from `attachments`. */
export const ATTACHMENT_FIELDS = [
  ...attachmentSchema.omit({ url: true, thumbnailUrl: true }).keyof().options,
  sql<string>`'/attachments/' || id`.as('url'),
  sql<string>`'/attachments/' || id || '/thumbnail'`.as('thumbnailUrl'),
];

const entriesOf = (table: string, fields: readonly Field[]): RawBuilder<unknown> => sql`
  (select coalesce(json_agg(entry), '[]') from (
    select ${sql.join(fields.map(inJson))} from ${sql.raw(table)} stored
    where "ticketId" = tickets.id and revision > since order by stored."createdAt"
  ) entry)`;

const DETAIL_FIELDS = sql`${TICKET_FIELDS},
  ${entriesOf('comments', COMMENT_COLUMNS)} as comments,
  ${entriesOf('attachments', ATTACHMENT_FIELDS)} as attachments,
  ${entriesOf('ticket_events', EVENT_COLUMNS)} as events`;

// Each is one statement, so that a ticket's revision and its timeline always agree.

export async function findDetail(db: Db, id: string, since = 0): Promise<TicketDetail | undefined> {
  const query = sql<TicketDetail>`
    select ${DETAIL_FIELDS} from tickets, (values (${since}::integer)) as wanted (since)
    where id = ${id}`;
  return (await runPrepared(db, query))[0];
}

export async function findDetails(
  db: Db,
  wanted: TimelinesRequest['tickets'],
): Promise<TicketDetail[]> {
  const { rows } = await sql<TicketDetail>`
    select ${DETAIL_FIELDS}
    from json_to_recordset(${JSON.stringify(wanted)}) as wanted (id uuid, since integer)
    join tickets using (id)`.execute(db);
  return rows;
}
