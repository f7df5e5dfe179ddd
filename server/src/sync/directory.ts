import type { Directory, ListEntry, ListKind } from '@rovedesk/core';
import { USER_COLUMNS } from '../db/columns';
import type { Db } from '../db/database';

export async function readDirectory(db: Db): Promise<Directory> {
  const entries = await db.selectFrom('list_entries').selectAll().orderBy('name').execute();
  const listOf = (wanted: ListKind): ListEntry[] =>
    entries.flatMap(({ kind, ...entry }) => (kind === wanted ? entry : []));
  return {
    helpdesk: await db.selectFrom('helpdesks').selectAll().executeTakeFirstOrThrow(),
    users: await db.selectFrom('users').select(USER_COLUMNS).orderBy('name').execute(),
    groups: listOf('groups'),
    types: listOf('types'),
    categories: listOf('categories'),
    savedReplies: await db.selectFrom('saved_replies').selectAll().orderBy('title').execute(),
  };
}
