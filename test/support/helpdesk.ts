import { randomUUID } from 'node:crypto';
import type { ListKind, User } from '@rovedesk/core';
import { startSession } from '@rovedesk/server/auth/sessions';
import { systemClock } from '@rovedesk/server/clock';
import { LIST_ENTRY_COLUMNS, USER_COLUMNS } from '@rovedesk/server/db/columns';
import type { Db } from '@rovedesk/server/db/database';

export type SignedInUser = User & { token: string };

/** Writes a helpdesk and its admin straight to the database, skipping codes and set-up. */
export async function createHelpdesk(db: Db, clock = systemClock) {
  const helpdesk = await db
    .insertInto('helpdesks')
    .values({ name: 'Harbour Support', timeZone: 'Europe/Berlin', createdAt: clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();

  /** One more token, as from another phone. */
  const signIn = (user: User) => startSession(db, user, clock.now());

  async function addUser(fields: Partial<User> = {}): Promise<SignedInUser> {
    const { name = `Agent ${randomUUID().slice(0, 8)}` } = fields;
    const user = await db
      .insertInto('users')
      .values({
        helpdeskId: helpdesk.id,
        name,
        email: `${name.toLowerCase().replaceAll(' ', '.')}@harbour.example`,
        role: 'agent',
        createdAt: clock.now(),
        ...fields,
      })
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();
    return { ...user, token: await signIn(user) };
  }

  const addEntry = (kind: ListKind, name: string) =>
    db
      .insertInto('list_entries')
      .values({ helpdeskId: helpdesk.id, kind, name })
      .returning(LIST_ENTRY_COLUMNS)
      .executeTakeFirstOrThrow();

  const addGroup = (name: string) => addEntry('groups', name);
  const admin = await addUser({ name: 'Ada Admin', role: 'admin' });
  return { helpdesk, admin, addUser, addGroup, addEntry, signIn };
}
