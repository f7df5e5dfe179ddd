import { sql, type Kysely } from 'kysely';

const people = `
  create table helpdesks (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    "timeZone" text not null,
    "nextTicketNumber" integer not null default 1,
    "createdAt" timestamptz(3) not null
  );
  create unique index helpdesks_only_one on helpdesks ((true));

  create table users (
    id uuid primary key default gen_random_uuid(),
    "helpdeskId" uuid not null references helpdesks,
    email text not null unique,
    name text not null,
    role text not null check (role in ('agent', 'manager', 'admin')),
    "groupIds" uuid[] not null default '{}',
    active boolean not null default true,
    signature text,
    "notifyNew" boolean not null default true,
    "notifyComments" boolean not null default true,
    "notifyAssign" boolean not null default true,
    "notifyByEmail" boolean not null default true,
    "accessStamp" uuid not null default gen_random_uuid(),
    "createdAt" timestamptz(3) not null
  );

  create table sign_in_codes (
    id bigint generated always as identity primary key,
    email text not null,
    "codeHash" bytea not null,
    "wrongTries" integer not null default 0,
    used boolean not null default false,
    "createdAt" timestamptz(3) not null
  );
  create index on sign_in_codes (email, id);

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    "tokenHash" bytea not null unique,
    email text not null,
    "userId" uuid references users,
    revoked boolean not null default false,
    "lastUsedAt" timestamptz(3) not null
  );
  create index on sessions ("userId");

  create table devices (
    id uuid primary key default gen_random_uuid(),
    "userId" uuid not null references users,
    "sessionId" uuid not null references sessions on delete cascade,
    "pushToken" text not null unique,
    platform text not null check (platform in ('ios', 'android', 'web')),
    "updatedAt" timestamptz(3) not null
  );
  create index on devices ("sessionId");

  create table list_entries (
    id uuid primary key default gen_random_uuid(),
    "helpdeskId" uuid not null references helpdesks,
    kind text not null check (kind in ('groups', 'types', 'categories')),
    name text not null,
    deleted boolean not null default false
  );
  create unique index list_entries_name on list_entries (kind, lower(name)) where not deleted;

  create table saved_replies (
    id uuid primary key default gen_random_uuid(),
    "authorId" uuid not null references users,
    title text not null,
    body text not null
  );`;

// Here "helpdeskId" has no foreign key, which would lock the row that every create updates.
const tickets = `
  create type ticket_status as enum ('new', 'open', 'pending', 'resolved', 'closed');
  create type ticket_priority as enum ('low', 'normal', 'high', 'urgent');

  create table customers (
    id uuid primary key,
    "helpdeskId" uuid not null,
    email text not null unique,
    name text,
    phone text,
    "searchText" text not null
  );

  create table tickets (
    id uuid primary key,
    "helpdeskId" uuid not null,
    number integer not null unique,
    status ticket_status not null,
    priority ticket_priority not null,
    "typeId" uuid references list_entries,
    "categoryId" uuid references list_entries,
    "groupId" uuid references list_entries,
    "assigneeId" uuid references users,
    "customerId" uuid not null references customers,
    "creatorId" uuid not null references users,
    "dueAt" timestamptz(3),
    "dueSetByHand" boolean not null,
    "resolvedAt" timestamptz(3),
    "createdAt" timestamptz(3) not null,
    "updatedAt" timestamptz(3) not null,
    "updatedById" uuid references users,
    revision integer not null,
    subject text not null,
    description text not null,
    "resolutionNote" text,
    "searchText" text not null,
    "declaredAttachmentIds" uuid[] not null default '{}'
  );

  create table comments (
    id uuid primary key,
    "ticketId" uuid not null references tickets on delete cascade,
    "authorId" uuid not null references users,
    body text not null,
    "isPrivate" boolean not null,
    "createdAt" timestamptz(3) not null,
    "writtenAt" timestamptz(3),
    delivery text check (delivery in ('queued', 'sent', 'undelivered')),
    "declaredAttachmentIds" uuid[] not null default '{}',
    revision integer not null
  );
  create index on comments ("ticketId", revision);

  create table attachments (
    id uuid primary key,
    "ticketId" uuid not null references tickets on delete cascade,
    "commentId" uuid references comments on delete cascade,
    "uploaderId" uuid not null references users,
    "fileName" text not null,
    "mimeType" text not null,
    "sizeBytes" integer not null,
    width integer not null,
    height integer not null,
    mailed boolean not null default false,
    "createdAt" timestamptz(3) not null,
    revision integer not null,
    bytes bytea not null,
    thumbnail bytea not null
  );
  alter table attachments alter bytes set storage external, alter thumbnail set storage external;
  create index on attachments ("ticketId", revision);
  create index on attachments ("commentId");

  create table ticket_events (
    id uuid primary key,
    "ticketId" uuid not null references tickets on delete cascade,
    "actorId" uuid references users,
    changes json not null,
    "createdAt" timestamptz(3) not null,
    revision integer not null
  );
  create index on ticket_events ("ticketId", revision);

  create table notifications (
    id uuid primary key default gen_random_uuid(),
    position bigint generated always as identity,
    "userId" uuid not null references users,
    "ticketId" uuid not null references tickets on delete cascade,
    kind text not null check (kind in ('new_ticket', 'comment', 'assigned')),
    text text not null,
    read boolean not null default false,
    shown boolean not null default false,
    emailed boolean not null default false,
    "createdAt" timestamptz(3) not null
  );
  create index on notifications ("userId", position);
  create index on notifications ("ticketId");
  create index notifications_unread on notifications ("userId") where not read;
  create index notifications_missed on notifications ("createdAt")
    where not read and not shown and not emailed;`;

const open = `status in ('new', 'open', 'pending')`;
const done = `status in ('resolved', 'closed')`;
const owned = `${open} and "assigneeId" is not null`;
const forFilters = `include ("groupId", "assigneeId", "dueAt")`;
const due = `coalesce("dueAt", 'infinity')`;

const listIndexes = `
  create extension if not exists pg_trgm;

  -- Lists are read from an index alone only where the table has been vacuumed since it changed.
  alter table tickets set (
    autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

  create index tickets_latest on tickets ("updatedAt", number)
    include (status, "groupId", "assigneeId", "searchText");
  create index tickets_due on tickets (${due}, number);
  create index tickets_priority on tickets (priority, "updatedAt", number);
  create index tickets_customer on tickets ("customerId");
  create index tickets_search on tickets using gin ("searchText" gin_trgm_ops)
    with (gin_pending_list_limit = 256);

  create index tickets_open on tickets ("updatedAt", number) ${forFilters} where ${open};
  create index tickets_open_due on tickets (${due}, number) ${forFilters} where ${open};
  create index tickets_open_priority on tickets (priority, "updatedAt", number) ${forFilters}
    where ${open};
  create index tickets_own on tickets ("assigneeId", "updatedAt", number) where ${owned};
  create index tickets_own_due on tickets ("assigneeId", ${due}, number) include ("dueAt")
    where ${owned};
  create index tickets_own_priority on tickets ("assigneeId", priority, "updatedAt", number)
    where ${owned};
  create index tickets_open_unassigned on tickets ("updatedAt", number) include ("groupId")
    where ${open} and "assigneeId" is null;

  create index tickets_done_group on tickets ("groupId", "updatedAt", number) where ${done};
  create index tickets_done_assigned on tickets ("assigneeId", "updatedAt", number) where ${done};
  create index tickets_to_close on tickets ("resolvedAt") where status = 'resolved';

  create index customers_search on customers using gin ("searchText" gin_trgm_ops)
    with (gin_pending_list_limit = 256);`;

const replays = `
  create table idempotency_keys (
    "userId" uuid not null references users,
    key text not null,
    fingerprint text not null,
    "ticketId" uuid not null,
    "eventId" uuid,
    "entryId" uuid,
    "createdAt" timestamptz(3) not null,
    primary key ("userId", key)
  );

  create table deleted_tickets (
    id uuid primary key,
    revision integer not null
  );`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(people + tickets + listIndexes + replays).execute(db);
}
