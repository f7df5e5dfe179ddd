import type { Task } from '../jobs/context';
import { messageIdFor } from './references';

export const sendInvitation: Task<'mail_invitation'> = async (context, { userId }) => {
  const { db, mailer, publicUrl } = context;
  const invited = await db
    .selectFrom('users')
    .innerJoin('helpdesks', 'helpdesks.id', 'users.helpdeskId')
    .select(['email', 'helpdesks.name as helpdeskName'])
    .where('users.id', '=', userId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!invited) return;

  await mailer.send({
    to: invited.email,
    messageId: messageIdFor(`invitation.${userId}`, publicUrl),
    subject: `You're invited to ${invited.helpdeskName} on Rovedesk`,
    text:
      `You've been added to the team of ${invited.helpdeskName}.\n\n` +
      `Sign in as ${invited.email}, in the Rovedesk app or here:\n${publicUrl}/app\n\n` +
      "There is no password: you'll get a code by e-mail.\n",
  });
};
