import {
  syncPageSchema,
  syncQuerySchema,
  timelinesReplySchema,
  timelinesRequestSchema,
} from '@rovedesk/core';
import { decodeCursor } from '../http/cursor';
import type { Routes } from '../http/routes';
import { findDetails } from '../tickets/timeline';
import { splitBySight } from './changes';
import { syncCursorSchema } from './cursor';
import { readSyncPage } from './syncPage';

export const syncRoutes: Routes = async (app, { db, clock }) => {
  app.get(
    '/sync',
    { schema: { querystring: syncQuerySchema, response: { 200: syncPageSchema } } },
    ({ user, session, query: { cursor = '', pending = [] } }) =>
      readSyncPage(db, {
        user,
        accessStamp: session.accessStamp,
        cursor: decodeCursor(syncCursorSchema, cursor),
        pending,
        now: clock.now(),
      }),
  );

  app.post(
    '/sync/timelines',
    { schema: { body: timelinesRequestSchema, response: { 200: timelinesReplySchema } } },
    async ({ user, body: { tickets } }) => {
      const ids = tickets.map((ticket) => ticket.id);
      const { visible, removed } = await splitBySight(
        db,
        user,
        ids,
        await findDetails(db, tickets),
      );
      return { items: visible, removed };
    },
  );
};
