import type { Invitation, User } from '@rovedesk/core';
import { defaultName } from '../auth/defaultName';
import { USER_COLUMNS } from '../db/columns';
import { enqueueJob } from '../db/jobs';
import { duplicateField } from '../http/errors';
import type { Services } from '../http/routes';
import { assertGroupsExist } from './groupIds';

export function inviteUser(
  { db, clock }: Services,
  { helpdeskId }: User,
  invitation: Invitation,
): Promise<User> {
  const name = invitation.name ?? defaultName(invitation.email);
  return db.transaction().execute(async (trx) => {
    await assertGroupsExist(trx, invitation.groupIds);
    const user = await trx
      .insertInto('users')
      .values({ ...invitation, name, helpdeskId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning(USER_COLUMNS)
      .executeTakeFirst();
    if (!user) throw duplicateField('email', 'Someone with this address is already on the team.');
    await enqueueJob(trx, { name: 'mail_invitation', payload: { userId: user.id } });
    return user;
  });
}
