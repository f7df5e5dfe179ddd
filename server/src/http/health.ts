import { sql } from 'kysely';
import * as z from 'zod';
import { ApiError } from './errors';
import type { Routes } from './routes';

export const healthRoutes: Routes = async (app, { db }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await sql`select 1`.execute(db).catch(() => {
        throw new ApiError({
          status: 503,
          code: 'unavailable',
          message: "The database isn't answering.",
        });
      });
      return { status: 'ok' as const };
    },
  );
};
