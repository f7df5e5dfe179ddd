import type { Db } from '../db/database';
import { invalidField } from '../http/errors';

export async function assertGroupsExist(db: Db, groupIds: string[]): Promise<void> {
  if (groupIds.length === 0) return;
  const groups = await db
    .selectFrom('list_entries')
    .select('id')
    .where('id', 'in', groupIds)
    .where('kind', '=', 'groups')
    .where('deleted', '=', false)
    .execute();
  if (groups.length < groupIds.length) {
    throw invalidField('groupIds', 'One of these groups no longer exists. Choose again.');
  }
}
