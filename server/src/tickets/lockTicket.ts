import type { Customer, ListKind, Recipient, Ticket, TicketChanges, User } from '@rovedesk/core';
import { sql, type RawBuilder } from 'kysely';
import { columnList, CUSTOMER_COLUMNS } from '../db/columns';
import { runPrepared, type Db } from '../db/database';
import type { StoredKey } from './idempotency';
import { TICKET_FIELDS } from './readTicket';
import type { TicketWrite } from './ticketWrite';

export const LIST_FIELDS = [
  { field: 'groupId', kind: 'groups', noun: 'group' },
  { field: 'typeId', kind: 'types', noun: 'ticket type' },
  { field: 'categoryId', kind: 'categories', noun: 'category' },
] as const;

type Person = Recipient & Pick<User, 'name'>;

/** All that the rules need to know for one write. */
export interface Locked {
  ticket: Ticket | undefined;
  storedKey: StoredKey | null;
  wasDeleted: boolean;
  /** The live list entries, among those that the command names. */
  entries: { id: string; kind: ListKind }[];
  /** The record that the command files the ticket under or corrects, if it exists. */
  customer: Customer | undefined;
  people: Person[];
  commenterIds: string[];
}

type Row = Ticket & {
  named: { entries: Locked['entries']; assignees: Person[]; customers: Customer[] };
  facts: Omit<Locked, 'ticket' | 'entries' | 'customer'> & { revision: number | null };
};

const PERSON = sql`id, name, role, "groupIds", active, "notifyNew", "notifyComments", "notifyAssign"`;
const CUSTOMER = columnList(CUSTOMER_COLUMNS);

/** The query's rows as a JSON array. Where they aren't needed, the query isn't even sent. */
const rowsIf = (needed: unknown, query: RawBuilder<unknown>): RawBuilder<unknown> =>
  needed ? sql`(select coalesce(json_agg(found), '[]') from (${query}) found)` : sql`'[]'::json`;

function namedBy({ command, actor }: TicketWrite): TicketChanges {
  if (command.kind === 'take') return { assigneeId: actor?.id };
  return command.kind === 'create' || command.kind === 'update' ? command.payload : {};
}

/** Locked so that no group is deleted, and no assignee deactivated, before the write commits. */
function lockNamed(write: TicketWrite, assigneeIds: string[]): RawBuilder<unknown> {
  const named = namedBy(write);
  const entryIds = LIST_FIELDS.flatMap(({ field }) => named[field] ?? []);
  const email =
    named.customer?.email ??
    sql`(select email from customers
      where id = (select "customerId" from tickets where id = ${write.ticketId}))`;
  const entries = sql`
    select id, kind from list_entries where id = any(${entryIds}) and not deleted for share`;
  const assignees = sql`select ${PERSON} from users where id = any(${assigneeIds}) for share`;
  const customers = sql`select ${CUSTOMER} from customers where email = ${email} for no key update`;
  return sql`select
    ${rowsIf(entryIds.length, entries)} as entries,
    ${rowsIf(assigneeIds.length, assignees)} as assignees,
    ${rowsIf(named.customer, customers)} as customers`;
}

function readFacts({ ticketId, command, idempotency }: TicketWrite): RawBuilder<unknown> {
  const isCreate = command.kind === 'create';
  const commenterIds =
    command.kind === 'comment'
      ? sql`array(select distinct "authorId" from comments where "ticketId" = ${ticketId})`
      : sql`'{}'::uuid[]`;
  const concerned = isCreate ? sql`active` : sql`id = any(commenters.ids || ticket."assigneeId")`;
  return sql`select
    (select revision from tickets where id = ${ticketId}),
    (select to_json(stored) from idempotency_keys stored
      where "userId" = ${idempotency?.userId} and key = ${idempotency?.key}) as "storedKey",
    exists (select from deleted_tickets where id = ${ticketId}) as "wasDeleted",
    ${rowsIf(true, sql`select ${PERSON} from users where ${concerned}`)} as people,
    commenters.ids as "commenterIds"
    from (select ${commenterIds} as ids offset 0) commenters`;
}

async function lockAndRead(trx: Db, write: TicketWrite, assigneeIds: string[]): Promise<Row> {
  // What the command names is locked before the ticket, the order that deactivation uses too.
  const [row] = await runPrepared(
    trx,
    sql<Row>`
      with named as materialized (${lockNamed(write, assigneeIds)})
      select ticket.*, to_json(named) as named, to_json(facts) as facts from named
      left join (select ${TICKET_FIELDS} from tickets where id = ${write.ticketId} for update)
        ticket on true,
      lateral (${readFacts(write)}) facts`,
  );
  return row!;
}

/** Locks the ticket and reads what the rules need, nearly always in one round trip. */
export async function lockTicket(trx: Db, write: TicketWrite): Promise<Locked> {
  const assigneeIds = [namedBy(write).assigneeId ?? []].flat();
  let row = await lockAndRead(trx, write, assigneeIds);

  // Reopening keeps an assignee who is active, so that one must stay active too.
  const keptAssigneeIds = row.status === 'resolved' && row.assigneeId ? [row.assigneeId] : [];
  // After a wait for the lock only the ticket is fresh: the facts are as the statement began.
  const waited = row.revision !== row.facts.revision;
  if (waited || keptAssigneeIds.length > 0) {
    row = await lockAndRead(trx, write, [...assigneeIds, ...keptAssigneeIds]);
  }

  const { named, facts, ...ticket } = row;
  return {
    ...facts,
    ticket: ticket.id ? ticket : undefined,
    entries: named.entries,
    customer: named.customers[0],
    people: [...new Map([...facts.people, ...named.assignees].map((p) => [p.id, p])).values()],
  };
}
