import {
  customerSearchText,
  leftToRight,
  ticketSearchText,
  type Notification,
  type NotificationKind,
  type Ticket,
} from '@rovedesk/core';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { columnList } from '../db/columns';
import { runPrepared, type Db } from '../db/database';
import { addJobCall } from '../db/jobs';
import type { Tables } from '../db/tables';
import type { Decision } from './decide';
import type { Locked } from './lockTicket';
import { TICKET_COLUMNS } from './readTicket';
import type { TicketWrite } from './ticketWrite';

type Step = RawBuilder<unknown>;

const insert = <Table extends keyof Tables>(table: Table, row: Selectable<Tables[Table]>): Step =>
  sql`insert into ${sql.raw(table)}
    select * from json_populate_record(null::${sql.raw(table)}, ${JSON.stringify(row)})`;

const FIXED = ['id', 'helpdeskId', 'number', 'description', 'creatorId', 'createdAt'];
const CHANGEABLE = columnList([...TICKET_COLUMNS, 'searchText'].filter((c) => !FIXED.includes(c)));

/** Defines `saved`, which holds the ticket's number if the ticket was written. */
function ticketSteps({ command }: TicketWrite, locked: Locked, ticket: Ticket): Step {
  if (command.kind === 'delete') {
    return sql`saved as (delete from tickets where id = ${ticket.id} returning number),
      tombstone as (${insert('deleted_tickets', { id: ticket.id, revision: ticket.revision })})`;
  }
  if (ticket === locked.ticket) return sql`saved as (select ${ticket.number}::integer as number)`;

  const row = { ...ticket, searchText: ticketSearchText(ticket) };
  if (command.kind === 'create') {
    const json = JSON.stringify({
      ...row,
      declaredAttachmentIds: command.payload.attachmentIds ?? [],
    });
    return sql`
      numbered as (update helpdesks set "nextTicketNumber" = "nextTicketNumber" + 1
        returning "nextTicketNumber" - 1 as number),
      saved as (insert into tickets select ticket.* from numbered,
        jsonb_populate_record(null::tickets, ${json}::jsonb || to_jsonb(numbered)) ticket
        returning number)`;
  }
  return sql`saved as (update tickets set (${CHANGEABLE}) =
    (select ${CHANGEABLE} from json_populate_record(null::tickets, ${JSON.stringify(row)}))
    where id = ${ticket.id} returning number)`;
}

function customerSteps(locked: Locked, { id: ticketId, customer }: Ticket): Step[] {
  const known = [locked.customer, locked.ticket?.customer].find((it) => it?.id === customer.id);
  const { id, name, phone } = customer;
  if (known?.name === name && known.phone === phone) return [];

  const searchText = customerSearchText(customer);
  if (!known) return [insert('customers', { ...customer, searchText })];
  return [
    sql`update customers set name = ${name}, phone = ${phone}, "searchText" = ${searchText}
      where id = ${id}`,
    sql`update tickets set revision = revision + 1 where "customerId" = ${id} and id <> ${ticketId}`,
  ];
}

function recordSteps(
  write: TicketWrite,
  { ticket, event, comment }: Decision,
  now: string,
): Step[] {
  const { id: ticketId, revision } = ticket;
  const { idempotency, entryId = null } = write;
  const declaredAttachmentIds = write.comment?.attachmentIds ?? [];
  const outcome = { ticketId, eventId: event?.id ?? null, entryId, createdAt: now };
  return [
    comment && insert('comments', { ...comment, declaredAttachmentIds, revision }),
    event && insert('ticket_events', { ...event, revision }),
    idempotency && insert('idempotency_keys', { ...idempotency, ...outcome }),
  ].filter((step) => !!step);
}

const DEEDS: Record<NotificationKind, string> = {
  new_ticket: 'created',
  comment: 'commented on',
  assigned: 'assigned you',
};

// The text is finished in SQL because a new ticket's number is taken in the same statement.
function notifyStep({ actor }: TicketWrite, { ticket, alerts }: Decision): Step {
  if (alerts.length === 0) return sql`select where false`;
  const worded = alerts.map((alert) => ({
    ...alert,
    deed: leftToRight(`${actor?.name} ${DEEDS[alert.kind]}`),
  }));
  return sql`
    insert into notifications ("userId", "ticketId", kind, text, "createdAt")
    select "userId", ${ticket.id}, kind,
      format('%s #%s: %s', deed, number, ${ticket.subject}::text), ${ticket.updatedAt}
    from saved, json_to_recordset(${JSON.stringify(worded)}) as ("userId" uuid, kind text, deed text)
    returning id, "userId", "ticketId", kind, text, read`;
}

interface Saved {
  number: number;
  notifications: Notification[];
}

/** Writes every row of a decision, and its jobs, in one statement. */
export async function saveDecision(
  trx: Db,
  write: TicketWrite,
  locked: Locked,
  decision: Decision,
  now: string,
): Promise<Saved> {
  const { ticket } = decision;
  const others = [...customerSteps(locked, ticket), ...recordSteps(write, decision, now)];
  const steps = [
    ticketSteps(write, locked, ticket),
    sql`notified as (${notifyStep(write, decision)})`,
    ...others.map((step, index) => sql`${sql.raw(`step${index}`)} as (${step})`),
  ];
  const jobs = (write.jobs ?? []).map((job, index) => addJobCall(job).as(`job${index}`));
  const [saved] = await runPrepared(
    trx,
    sql<Saved>`with ${sql.join(steps)}
      select number, (select coalesce(json_agg(notified), '[]') from notified) as notifications
      from ${sql.join([sql`saved`, ...jobs])}`,
  );
  const { number, notifications } = saved!;
  const createdAt = ticket.updatedAt;
  return { number, notifications: notifications.map((row) => ({ ...row, createdAt })) };
}
