import type { ListKind, Role, User } from '@rovedesk/core';
import { USER_COLUMNS } from '@rovedesk/server/db/columns';
import type { Db } from '@rovedesk/server/db/database';
import { SAVED_REPLIES } from './stories';

export interface Desk {
  groupId: string;
  typeId: string;
  agents: User[];
}

export interface Team {
  manager: User;
  field: Desk;
  billing: Desk;
  categoryIds: string[];
}

export async function seedTeam(db: Db, createdAt: string): Promise<Team> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { id: helpdeskId } = await db
    .insertInto('helpdesks')
    .values({ name: 'Northfield Heating', timeZone, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();

  async function addEntry(kind: ListKind, name: string): Promise<string> {
    const entry = db.insertInto('list_entries').values({ helpdeskId, kind, name }).returning('id');
    return (await entry.executeTakeFirstOrThrow()).id;
  }

  const addUser = (name: string, login: string, role: Role, groupIds: string[]): Promise<User> =>
    db
      .insertInto('users')
      .values({
        helpdeskId,
        name,
        email: `${login}@northfield.example`,
        role,
        groupIds,
        signature: `${name}\nNorthfield Heating`,
        createdAt,
      })
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();

  const field = await addEntry('groups', 'Field service');
  const billing = await addEntry('groups', 'Billing');
  await addUser('Alex Morgan', 'admin', 'admin', [field, billing]);
  const manager = await addUser('Maria Santos', 'manager', 'manager', [field, billing]);
  const replies = SAVED_REPLIES.map((reply) => ({ ...reply, authorId: manager.id }));
  await db.insertInto('saved_replies').values(replies).execute();

  return {
    manager,
    categoryIds: [await addEntry('categories', 'Home'), await addEntry('categories', 'Business')],
    field: {
      groupId: field,
      typeId: await addEntry('types', 'Call-out'),
      agents: [
        await addUser('Sam Rivers', 'sam', 'agent', [field]),
        await addUser('Noor Khan', 'noor', 'agent', [field]),
      ],
    },
    billing: {
      groupId: billing,
      typeId: await addEntry('types', 'Question'),
      agents: [await addUser('Ben Carter', 'ben', 'agent', [billing]), manager],
    },
  };
}
