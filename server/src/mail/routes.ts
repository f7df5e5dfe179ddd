import { commentReplySchema, idField, type Ticket } from '@rovedesk/core';
import type { Db } from '../db/database';
import { enqueueJob } from '../db/jobs';
import { conflict, notFound } from '../http/errors';
import { idParams, type Routes } from '../http/routes';
import { commentReplyFor } from '../tickets/comments';
import { idempotencyOf } from '../tickets/idempotency';
import { writeTicket } from '../tickets/writeTicket';

async function queueAgain(trx: Db, ticket: Ticket, commentId: string): Promise<void> {
  const { isPrivate, delivery } = await trx
    .selectFrom('comments')
    .select(['isPrivate', 'delivery'])
    .where((row) => row.and({ id: commentId, ticketId: ticket.id }))
    .executeTakeFirstOrThrow(() => notFound('This ticket has no such comment.'));
  if (isPrivate) throw conflict('private_note', 'A private note is never sent to the customer.');
  // A colleague has resent it already, and the customer should get it once.
  if (delivery !== 'undelivered') return;

  await trx
    .updateTable('comments')
    .set({ delivery: 'queued', revision: ticket.revision })
    .where('id', '=', commentId)
    .execute();
  await enqueueJob(trx, { name: 'mail_reply', payload: { commentId } });
}

export const mailRoutes: Routes = async (app, services) => {
  const params = idParams.extend({ commentId: idField });

  app.post(
    '/tickets/:id/comments/:commentId/resend',
    { schema: { params, response: { 200: commentReplySchema } } },
    async (request) => {
      const { id: ticketId, commentId } = request.params;
      const written = await writeTicket(services, {
        ticketId,
        actor: request.user,
        idempotency: idempotencyOf(request),
        command: { kind: 'resend' },
        entryId: commentId,
        alongside: (trx, ticket) => queueAgain(trx, ticket, commentId),
      });
      return commentReplyFor(services.db, written);
    },
  );
};
