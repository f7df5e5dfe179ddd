import type { Task } from '../jobs/context';
import { messageIdFor, ticketLink } from './references';

/** Tells a reply's author, who may have resolved the ticket and never open it again. */
export const reportUndelivered: Task<'mail_undelivered'> = async (context, payload) => {
  const { db, mailer, publicUrl } = context;
  const reply = await db
    .selectFrom('comments')
    .innerJoin('tickets', 'tickets.id', 'ticketId')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['ticketId', 'number', 'email', 'comments.revision'])
    .where('comments.id', '=', payload.commentId)
    .where((row) => row.and({ delivery: 'undelivered', active: true }))
    .executeTakeFirst();
  if (!reply) return;

  // It quotes nothing of the ticket, which may have left its author's sight.
  await mailer.send({
    to: reply.email,
    messageId: messageIdFor(`undelivered.${payload.commentId}.${reply.revision}`, publicUrl),
    subject: `Your reply to #${reply.number} wasn't delivered`,
    text:
      "The mail server didn't accept it. Check the customer's address, then tap Resend:\n" +
      `${ticketLink(reply.ticketId, publicUrl)}\n`,
  });
};
