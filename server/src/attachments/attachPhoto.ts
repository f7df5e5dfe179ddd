import { randomUUID } from 'node:crypto';
import {
  isRemoval,
  LIMITS,
  REFUSALS,
  TOO_MANY_PHOTOS,
  type AttachmentReply,
  type Ticket,
  type User,
} from '@rovedesk/core';
import type { Db } from '../db/database';
import { enqueueJob } from '../db/jobs';
import { ApiError, conflict, forbidden, invalidField } from '../http/errors';
import type { Services } from '../http/routes';
import type { Idempotency } from '../tickets/idempotency';
import type { Written } from '../tickets/ticketWrite';
import { ATTACHMENT_FIELDS } from '../tickets/timeline';
import { writeTicket } from '../tickets/writeTicket';
import { preparePhoto, type Photo } from './preparePhoto';
import type { Upload } from './readUpload';

interface Placement {
  id: string;
  ticketId: string;
  commentId: string | null;
  uploaderId: string;
  fileName: string;
}

/** The comment or description that a photo goes with. */
interface ParentText {
  authorId: string;
  declaredAttachmentIds: string[];
}

function findParent(db: Db, { ticketId, commentId }: Placement): Promise<ParentText | undefined> {
  if (commentId) {
    return db
      .selectFrom('comments')
      .select(['authorId', 'declaredAttachmentIds'])
      .where((row) => row.and({ id: commentId, ticketId }))
      .executeTakeFirst();
  }
  return db
    .selectFrom('tickets')
    .select(['creatorId as authorId', 'declaredAttachmentIds'])
    .where('id', '=', ticketId)
    .executeTakeFirst();
}

async function assertMayAttach(trx: Db, placement: Placement): Promise<void> {
  const { id, ticketId, commentId, uploaderId } = placement;
  const parent = await findParent(trx, placement);
  if (!parent) throw invalidField('commentId', 'This ticket has no such comment.');
  const isDeclared = parent.declaredAttachmentIds.includes(id);
  if ((commentId || isDeclared) && parent.authorId !== uploaderId) {
    throw forbidden('Only the person who wrote this can add its photos.');
  }

  const stored = await trx
    .selectFrom('attachments')
    .select('id')
    .where((row) => row.and({ ticketId, commentId }))
    .execute();
  // A declared photo holds its place until it arrives.
  const places = new Set([id, ...parent.declaredAttachmentIds, ...stored.map((row) => row.id)]);
  if (places.size > LIMITS.photos) throw conflict('too_many_photos', TOO_MANY_PHOTOS);
}

async function storePhoto(trx: Db, ticket: Ticket, photo: Placement & Photo): Promise<void> {
  await trx
    .insertInto('attachments')
    .values({ ...photo, createdAt: ticket.updatedAt, revision: ticket.revision })
    .execute();
  // A reply's mail may be waiting for this photo. The job passes over a private note's.
  const { commentId } = photo;
  if (commentId) await enqueueJob(trx, { name: 'mail_reply', payload: { commentId } });
}

async function replyFor(db: Db, { entryId, ticket, replayed }: Written): Promise<AttachmentReply> {
  const id = entryId!;
  if (replayed && isRemoval(ticket)) return { id, ticket };
  const attachment = await db
    .selectFrom('attachments')
    .select(ATTACHMENT_FIELDS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError(REFUSALS.missing));
  return { ...attachment, ticket };
}

export async function attachPhoto(
  services: Services,
  write: { ticketId: string; actor: User; idempotency?: Idempotency },
  { id = randomUUID(), commentId, fileName, path }: Upload,
): Promise<AttachmentReply> {
  const { ticketId, actor } = write;
  const placement = { id, ticketId, commentId: commentId ?? null, uploaderId: actor.id, fileName };
  // Decoded before the ticket is locked, but judged last: a replay or a hidden ticket comes first.
  const photo = preparePhoto(path);
  await Promise.allSettled([photo]);

  const parent = await findParent(services.db, placement);
  const written = await writeTicket(services, {
    ...write,
    command: { kind: 'attach' },
    entryId: id,
    evenIfHidden: parent?.authorId === actor.id && parent.declaredAttachmentIds.includes(id),
    async alongside(trx, ticket) {
      await assertMayAttach(trx, placement);
      await storePhoto(trx, ticket, { ...placement, ...(await photo) });
    },
  });
  return replyFor(services.db, written);
}
