import {
  canChangeSavedReply,
  pageOf,
  savedReplyInputSchema,
  savedReplySchema,
  type SavedReply,
  type User,
} from '@rovedesk/core';
import type { Db } from '../db/database';
import { forbidden, notFound } from '../http/errors';
import { idParams, noContent, onlyPage, type Routes } from '../http/routes';

const missingReply = (): Error => notFound('This saved reply no longer exists.');

async function assertMayChange(db: Db, user: User, id: string): Promise<void> {
  const saved = await db
    .selectFrom('saved_replies')
    .select('authorId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(missingReply);
  if (!canChangeSavedReply(user, saved)) {
    throw forbidden('Only its author or an admin can change this saved reply.');
  }
}

/** A save whose answer was lost is tried again, and must not leave two. */
async function addOnce(db: Db, content: Omit<SavedReply, 'id'>): Promise<SavedReply> {
  const same = await db
    .selectFrom('saved_replies')
    .selectAll()
    .where((row) => row.and(content))
    .executeTakeFirst();
  return (
    same ?? db.insertInto('saved_replies').values(content).returningAll().executeTakeFirstOrThrow()
  );
}

export const savedReplyRoutes: Routes = async (app, { db }) => {
  app.get('/saved-replies', { schema: { response: { 200: pageOf(savedReplySchema) } } }, () =>
    db.selectFrom('saved_replies').selectAll().orderBy('title').execute().then(onlyPage),
  );

  app.post(
    '/saved-replies',
    { schema: { body: savedReplyInputSchema, response: { 201: savedReplySchema } } },
    async ({ user, body }, reply) =>
      reply.status(201).send(await addOnce(db, { ...body, authorId: user.id })),
  );

  app.patch(
    '/saved-replies/:id',
    {
      schema: {
        params: idParams,
        body: savedReplyInputSchema.partial(),
        response: { 200: savedReplySchema },
      },
    },
    async ({ user, params: { id }, body }) => {
      await assertMayChange(db, user, id);
      // With its id, even an empty body has a column to set.
      return db
        .updateTable('saved_replies')
        .set({ ...body, id })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow(missingReply);
    },
  );

  app.delete(
    '/saved-replies/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ user, params: { id } }, reply) => {
      await assertMayChange(db, user, id);
      await db.deleteFrom('saved_replies').where('id', '=', id).execute();
      return reply.status(204).send();
    },
  );
};
