import type { ListEntry, ListKind } from '@rovedesk/core';
import { LIST_ENTRY_COLUMNS } from '../db/columns';
import { isUniqueViolation, type Db } from '../db/database';
import { conflict, duplicateField, notFound } from '../http/errors';
import { IS_OPEN } from '../tickets/conditions';

function refuseDuplicate(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  throw duplicateField('name', 'This name is already in the list.');
}

export function liveEntries(db: Db, kind: ListKind): Promise<ListEntry[]> {
  return db
    .selectFrom('list_entries')
    .select(LIST_ENTRY_COLUMNS)
    .where('kind', '=', kind)
    .where('deleted', '=', false)
    .orderBy('name')
    .execute();
}

export function addEntry(
  db: Db,
  kind: ListKind,
  entry: Pick<ListEntry, 'helpdeskId' | 'name'>,
): Promise<ListEntry> {
  return db
    .insertInto('list_entries')
    .values({ ...entry, kind })
    .returning(LIST_ENTRY_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);
}

export function changeEntry(
  db: Db,
  kind: ListKind,
  id: string,
  changes: Partial<Pick<ListEntry, 'name' | 'deleted'>>,
): Promise<ListEntry> {
  return db
    .updateTable('list_entries')
    .set(changes)
    .where((row) => row.and({ id, kind, deleted: false }))
    .returning(LIST_ENTRY_COLUMNS)
    .executeTakeFirstOrThrow(() => notFound('This is no longer in the list.'))
    .catch(refuseDuplicate);
}

async function assertNoOpenTickets(trx: Db, groupId: string): Promise<void> {
  const { count } = await trx
    .selectFrom('tickets')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('groupId', '=', groupId)
    .where(IS_OPEN)
    .executeTakeFirstOrThrow();
  if (count === 0) return;
  throw conflict(
    'group_in_use',
    count === 1
      ? 'This group still has 1 open ticket. Move or resolve it first.'
      : `This group still has ${count} open tickets. Move or resolve them first.`,
  );
}

/** The row stays, and so do a group's members: old tickets keep their names and their readers. */
export function deleteEntry(db: Db, kind: ListKind, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // Marking comes first. It waits for any write that names the group, so the count includes it.
    await changeEntry(trx, kind, id, { deleted: true });
    if (kind === 'groups') await assertNoOpenTickets(trx, id);
  });
}
