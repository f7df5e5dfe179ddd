import {
  cursorField,
  markReadSchema,
  notificationIdsSchema,
  notificationPageSchema,
} from '@rovedesk/core';
import * as z from 'zod';
import { noContent, type Routes } from '../http/routes';
import { listNotifications, markNotifications } from './inbox';

export const notificationRoutes: Routes = async (app, { db }) => {
  app.get(
    '/notifications',
    {
      schema: {
        querystring: z.object({ cursor: cursorField }),
        response: { 200: notificationPageSchema },
      },
    },
    ({ user, query }) => listNotifications(db, user, query.cursor),
  );

  app.post(
    '/notifications/read',
    { schema: { body: markReadSchema, response: noContent } },
    async ({ user, body }, reply) => {
      await markNotifications(db, user.id, body, 'read');
      return reply.status(204).send();
    },
  );

  app.post(
    '/notifications/shown',
    { schema: { body: notificationIdsSchema, response: noContent } },
    async ({ user, session, body }, reply) => {
      // A browser tab may be unattended, so what it shows is still e-mailed.
      const browser = await db
        .selectFrom('devices')
        .select('id')
        .where('sessionId', '=', session.id)
        .where('platform', '=', 'web')
        .executeTakeFirst();
      if (!browser) await markNotifications(db, user.id, body, 'shown');
      return reply.status(204).send();
    },
  );
};
