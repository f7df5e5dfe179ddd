import { MINUTE_MS, type Comment } from '@rovedesk/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { enqueueJob } from '../db/jobs';
import type { Task } from '../jobs/context';
import { raiseRevision } from '../tickets/revision';
import { MailRefused } from './mailer';
import { latePhotosMail, replyMail, type MailedPhoto, type Reply } from './replyMail';

const PHOTO_WAIT_MS = 15 * MINUTE_MS;
// With the job runner's growing pauses, about a day.
const ATTEMPTS_BEFORE_UNDELIVERED = 13;

type StoredReply = Reply & Pick<Comment, 'delivery' | 'createdAt'> & { lacksPhotos: boolean };

function findReply(db: Db, commentId: string): Promise<StoredReply | undefined> {
  return db
    .selectFrom('comments')
    .innerJoin('tickets', 'tickets.id', 'comments.ticketId')
    .innerJoin('customers', 'customers.id', 'tickets.customerId')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select(['comments.id', 'comments.createdAt', 'ticketId', 'body', 'delivery'])
    .select(['number', 'subject', 'signature'])
    .select(['customers.name as customerName', 'customers.email as customerEmail'])
    .select(['users.name as authorName', 'users.email as authorEmail'])
    .select(
      sql<boolean>`not comments."declaredAttachmentIds"
        <@ array(select id from attachments where "commentId" = comments.id)`.as('lacksPhotos'),
    )
    .where('comments.id', '=', commentId)
    .where('isPrivate', '=', false)
    .executeTakeFirst();
}

/** The photos to send, and when the first of them arrived. */
async function findPhotos(db: Db, reply: StoredReply): Promise<[MailedPhoto[], string?]> {
  const rows = await db
    .selectFrom('attachments')
    .select([
      'id',
      'fileName as filename',
      'mimeType as contentType',
      'bytes as content',
      'createdAt',
    ])
    .where('commentId', '=', reply.id)
    .$if(reply.delivery === 'sent', (query) => query.where('mailed', '=', false))
    .orderBy('revision')
    .execute();
  return [rows.map(({ createdAt, ...photo }) => photo), rows[0]?.createdAt];
}

async function recordDelivery(
  db: Db,
  reply: StoredReply,
  delivery: Comment['delivery'],
): Promise<void> {
  if (delivery === reply.delivery) return;
  const revision = await raiseRevision(db, reply.ticketId);
  await db.updateTable('comments').set({ delivery, revision }).where('id', '=', reply.id).execute();
}

/** Sends whatever of a public reply its customer lacks, so running it twice does no harm. */
export const deliverReply: Task<'mail_reply'> = async (context, payload, attempt) => {
  const { db, mailer, clock, publicUrl, log } = context;
  // A lock on the ticket would make its next save wait for the mail server.
  await sql`select pg_advisory_xact_lock(hashtext(${payload.commentId}))`.execute(db);
  const reply = await findReply(db, payload.commentId);
  if (!reply || reply.delivery === 'undelivered') return;

  const textHasGone = reply.delivery === 'sent';
  const [photos, firstPhotoAt] = await findPhotos(db, reply);
  const unsentSince = textHasGone ? firstPhotoAt : reply.createdAt;
  if (!unsentSince) return;

  const delayMs = Date.parse(unsentSince) + PHOTO_WAIT_MS - Date.parse(clock.now());
  if (reply.lacksPhotos && delayMs > 0) {
    return enqueueJob(db, { name: 'mail_reply', payload, delayMs });
  }

  try {
    await mailer.send((textHasGone ? latePhotosMail : replyMail)(reply, photos, publicUrl));
  } catch (error) {
    if (!(error instanceof MailRefused) && attempt < ATTEMPTS_BEFORE_UNDELIVERED) throw error;
    log.warn({ ...payload, reason: String(error) }, 'Reply undelivered');
    await enqueueJob(db, { name: 'mail_undelivered', payload });
    return recordDelivery(db, reply, 'undelivered');
  }
  await recordDelivery(db, reply, 'sent');
  await db
    .updateTable('attachments')
    .set({ mailed: true })
    .where(sql<boolean>`id = any(${photos.map(({ id }) => id)})`)
    .execute();
};
