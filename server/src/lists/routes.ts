import { LIST_KINDS, listEntryInputSchema, listEntrySchema, pageOf } from '@rovedesk/core';
import { adminOnly, idParams, noContent, onlyPage, type Routes } from '../http/routes';
import { addEntry, changeEntry, deleteEntry, liveEntries } from './entries';

export const listRoutes: Routes = async (app, { db }) => {
  for (const kind of LIST_KINDS) {
    app.get(`/${kind}`, { schema: { response: { 200: pageOf(listEntrySchema) } } }, () =>
      liveEntries(db, kind).then(onlyPage),
    );

    app.post(
      `/${kind}`,
      {
        config: adminOnly,
        schema: { body: listEntryInputSchema, response: { 201: listEntrySchema } },
      },
      async ({ user, body }, reply) => {
        const entry = await addEntry(db, kind, { ...body, helpdeskId: user.helpdeskId });
        return reply.status(201).send(entry);
      },
    );

    app.patch(
      `/${kind}/:id`,
      {
        config: adminOnly,
        schema: {
          params: idParams,
          body: listEntryInputSchema,
          response: { 200: listEntrySchema },
        },
      },
      ({ params, body }) => changeEntry(db, kind, params.id, body),
    );

    app.delete(
      `/${kind}/:id`,
      { config: adminOnly, schema: { params: idParams, response: noContent } },
      async ({ params }, reply) => {
        await deleteEntry(db, kind, params.id);
        return reply.status(204).send();
      },
    );
  }
};
