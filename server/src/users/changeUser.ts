import { isAdmin, type User, type UserChanges } from '@rovedesk/core';
import { sql } from 'kysely';
import { revokeSessionsOf } from '../auth/sessions';
import { USER_COLUMNS } from '../db/columns';
import { isDeadlock, type Db } from '../db/database';
import { conflict, notFound } from '../http/errors';
import type { Services } from '../http/routes';
import { IS_OPEN } from '../tickets/conditions';
import { writeTicketIn } from '../tickets/writeTicket';
import { assertGroupsExist } from './groupIds';

interface UserChange {
  actor: User;
  userId: string;
  changes: UserChanges;
}

const isActiveAdmin = (user: User): boolean => user.active && isAdmin(user);

async function saveChanges(trx: Db, { userId, changes }: UserChange): Promise<User> {
  // The admins are locked too, so that two of them cannot each remove the other.
  const locked = await trx
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where(sql<boolean>`id = ${userId} or (active and role = 'admin')`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const before = locked.find((user) => user.id === userId);
  if (!before) throw notFound('There is no such user.');

  const after = { ...before, ...changes };
  if (isActiveAdmin(before) && !isActiveAdmin(after) && locked.length === 1) {
    throw conflict(
      'last_admin',
      'This is the only active admin. Make someone else an admin first.',
    );
  }
  // A member may stay in a deleted group, which keeps its old tickets in their sight.
  const joinedGroupIds = after.groupIds.filter((id) => !before.groupIds.includes(id));
  await assertGroupsExist(trx, joinedGroupIds);

  const { role, groupIds, active } = after;
  await trx.updateTable('users').set({ role, groupIds, active }).where('id', '=', userId).execute();
  return after;
}

/** The user's row is locked by now, so nothing can be assigned to them behind this. */
async function releaseTickets(trx: Db, { actor, userId }: UserChange, now: string): Promise<void> {
  const tickets = await trx
    .selectFrom('tickets')
    .select('id')
    .where('assigneeId', '=', userId)
    .where(IS_OPEN)
    .orderBy('number')
    .forUpdate()
    .execute();
  for (const { id: ticketId } of tickets) {
    await writeTicketIn(trx, { ticketId, actor, command: { kind: 'release' } }, now);
  }
}

/** Changes role, groups or activity. A deactivation also frees the user's tickets and signs them out. */
export async function changeUser(services: Services, change: UserChange): Promise<User> {
  const { db, clock, pushSender } = services;
  try {
    const { user, endedSessionIds } = await db.transaction().execute(async (trx) => {
      const user = await saveChanges(trx, change);
      if (user.active) return { user, endedSessionIds: [] };
      await releaseTickets(trx, change, clock.now());
      return { user, endedSessionIds: await revokeSessionsOf(trx, user.id) };
    });
    if (endedSessionIds.length > 0) await pushSender.disconnect(endedSessionIds);
    return user;
  } catch (error) {
    // Correcting a customer also locks several tickets, in an order of its own.
    if (isDeadlock(error)) return changeUser(services, change);
    throw error;
  }
}
