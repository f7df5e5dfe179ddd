import type { SyncPage, User } from '@rovedesk/core';
import { sql } from 'kysely';
import { runPrepared, type Db } from '../db/database';
import { encodeCursor } from '../http/cursor';
import { readChanges } from './changes';
import { COPY_START, readCopyPage, seesMoreThanACopyHolds } from './copy';
import type { CopyProgress, LogPoint, SyncCursor } from './cursor';
import { readDirectory } from './directory';

interface SyncRequest {
  user: User;
  accessStamp: string;
  cursor: SyncCursor | undefined;
  pending: string[];
  now: string;
}

interface Head extends LogPoint {
  directoryStamp: string;
  /** The cursor's log row is still there: it was neither pruned nor lost in a restore. */
  knowsCursor: boolean;
  applied: string[];
}

async function readHead(db: Db, { user, cursor, pending }: SyncRequest): Promise<Head> {
  const [head] = await runPrepared(
    db,
    sql<Head>`
      select position, "directoryStamp",
        (select stamp from ticket_changes where position = sync_state.position),
        exists (select from ticket_changes
          where position = ${cursor?.position} and stamp = ${cursor?.stamp}) as "knowsCursor",
        array(select key from idempotency_keys
          where "userId" = ${user.id} and key = any(${pending})) as applied
      from sync_state`,
  );
  return head!;
}

type Content = Pick<SyncPage, 'tickets' | 'removed'> & { reached: LogPoint; copy?: CopyProgress };

async function readContent(
  db: Db,
  { user, now }: SyncRequest,
  from: LogPoint & Pick<SyncCursor, 'copy'>,
  head: LogPoint,
): Promise<Content> {
  const nothing = { tickets: [], removed: [], reached: from };
  if (from.copy) return { ...nothing, ...(await readCopyPage(db, user, from.copy, now)) };
  return from.position < head.position ? readChanges(db, user, from) : nothing;
}

async function readPage(db: Db, request: SyncRequest): Promise<SyncPage> {
  const { user, accessStamp, cursor, now } = request;
  const head = await readHead(db, request);
  const { directoryStamp } = head;

  const reset = !cursor || !head.knowsCursor || cursor.accessStamp !== accessStamp;
  const from = reset ? { ...head, copy: COPY_START } : cursor;
  const { tickets, removed, reached, copy } = await readContent(db, request, from, head);

  const { position, stamp } = reached;
  const hasMore = copy !== undefined || position < head.position;
  return {
    cursor: encodeCursor({
      position,
      stamp,
      accessStamp,
      directoryStamp,
      copy,
    } satisfies SyncCursor),
    hasMore,
    reset,
    truncated: reset && (await seesMoreThanACopyHolds(db, user)),
    tickets,
    removed,
    directory: reset || cursor.directoryStamp !== directoryStamp ? await readDirectory(db) : null,
    applied: hasMore ? [] : head.applied,
    serverTime: now,
  };
}

/** Read from one snapshot, so that `applied` names exactly the writes that the pages contain. */
export function readSyncPage(db: Db, request: SyncRequest): Promise<SyncPage> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPage(snapshot, request));
}
