import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import { attachmentReplySchema, canSee, REFUSALS, type Viewer } from '@rovedesk/core';
import type { Db } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import { idParams, type Routes } from '../http/routes';
import { idempotencyOf } from '../tickets/idempotency';
import { attachPhoto } from './attachPhoto';
import { MULTIPART_LIMITS, readUpload, type Upload } from './readUpload';

const PICTURES = [
  { url: '/attachments/:id', column: 'bytes' },
  { url: '/attachments/:id/thumbnail', column: 'thumbnail' },
] as const;

/** What makes two uploads the same. A retry may differ in its boundary and its order of parts. */
async function contentOf({ id, commentId, path }: Upload): Promise<unknown> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return { id, commentId, file: hash.digest('base64') };
}

async function readPicture(
  db: Db,
  viewer: Viewer,
  id: string,
  column: (typeof PICTURES)[number]['column'],
): Promise<{ mimeType: string; content: Buffer }> {
  const picture = await db
    .selectFrom('attachments')
    .innerJoin('tickets', 'tickets.id', 'ticketId')
    .select((row) => ['groupId', 'assigneeId', 'mimeType', row.ref(column).as('content')])
    .where('attachments.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('This photo no longer exists.'));
  if (!canSee(viewer, picture)) throw new ApiError(REFUSALS.hidden);
  return picture;
}

export const attachmentRoutes: Routes = async (app, services) => {
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  app.post(
    '/tickets/:id/attachments',
    {
      schema: {
        description: 'A multipart form: `file`, and optionally `id` and `commentId`, in any order.',
        params: idParams,
        response: { 201: attachmentReplySchema },
      },
    },
    async (request, reply) => {
      const upload = await readUpload(request);
      const idempotency = idempotencyOf(request, await contentOf(upload));
      const write = { ticketId: request.params.id, actor: request.user, idempotency };
      return reply.status(201).send(await attachPhoto(services, write, upload));
    },
  );

  for (const { url, column } of PICTURES) {
    app.get(url, { schema: { params: idParams } }, async ({ user, params }, reply) => {
      const { mimeType, content } = await readPicture(services.db, user, params.id, column);
      return reply.type(mimeType).send(content);
    });
  }
};
