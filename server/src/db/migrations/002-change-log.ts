import { sql, type Kysely } from 'kysely';

// Both triggers on sync_state wait for the commit, so its row is the last lock that a writer takes
// and positions become visible in order. A sequence would let a slow commit land behind a cursor.
const changeLog = `
  create table sync_state (
    position bigint not null,
    "directoryStamp" uuid not null default gen_random_uuid()
  );
  insert into sync_state (position) values (0);

  create table ticket_changes (
    position bigint primary key,
    stamp uuid not null default gen_random_uuid(),
    "ticketId" uuid,
    existed boolean not null default false,
    "groupId" uuid,
    "assigneeId" uuid,
    "createdAt" timestamptz(3) not null default now()
  );
  insert into ticket_changes (position) values (0);

  create function log_ticket_change() returns trigger language plpgsql as $$
  begin
    with counter as (update sync_state set position = position + 1 returning position)
    insert into ticket_changes (position, "ticketId", existed, "groupId", "assigneeId")
    select position, coalesce(new.id, old.id), tg_op <> 'INSERT', old."groupId", old."assigneeId"
    from counter;
    return null;
  end $$;
  create constraint trigger log_change after insert or update or delete on tickets
    deferrable initially deferred for each row execute function log_ticket_change();

  create function stamp_directory() returns trigger language plpgsql as $$
  begin
    update sync_state set "directoryStamp" = gen_random_uuid();
    return null;
  end $$;
  create constraint trigger stamp_directory after update of name, "timeZone" on helpdesks
    deferrable initially deferred for each row execute function stamp_directory();
  create constraint trigger stamp_directory after insert or update or delete on users
    deferrable initially deferred for each row execute function stamp_directory();
  create constraint trigger stamp_directory after insert or update or delete on list_entries
    deferrable initially deferred for each row execute function stamp_directory();
  create constraint trigger stamp_directory after insert or update or delete on saved_replies
    deferrable initially deferred for each row execute function stamp_directory();

  create function stamp_access() returns trigger language plpgsql as $$
  begin
    new."accessStamp" = gen_random_uuid();
    return new;
  end $$;
  create trigger stamp_access before update on users for each row
    when (old.role <> new.role
      or not (old."groupIds" @> new."groupIds" and old."groupIds" <@ new."groupIds"))
    execute function stamp_access();`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(changeLog).execute(db);
}
