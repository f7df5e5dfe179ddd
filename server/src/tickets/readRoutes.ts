import { constants } from 'node:zlib';
import {
  filtersFor,
  ticketDetailQuerySchema,
  ticketDetailSchema,
  ticketPageQuerySchema,
  ticketPageSchema,
  workloadSchema,
} from '@rovedesk/core';
import { forbidden } from '../http/errors';
import { idParams, type Routes } from '../http/routes';
import { countOpenTickets, listTicketPage } from './listTickets';
import { assertVisible } from './readTicket';
import { findDetail } from './timeline';

// A page takes less time to compress in one go than to pass through a stream.
const QUICK_GZIP = { syncThreshold: 128 * 1024, zlibOptions: { level: constants.Z_BEST_SPEED } };

export const ticketReadRoutes: Routes = async (app, { db, clock }) => {
  // These replies select their columns by the schemas, so checking each row again only costs time.
  app.setSerializerCompiler(() => JSON.stringify);

  app.get(
    '/tickets',
    {
      compress: QUICK_GZIP,
      schema: { querystring: ticketPageQuerySchema, response: { 200: ticketPageSchema } },
    },
    async ({ user, query }, reply) => {
      if (query.filter && !filtersFor(user).includes(query.filter)) {
        throw forbidden('Only managers and admins can list all open tickets.');
      }
      const page = await listTicketPage(db, user, query, clock.now());
      // Fastify sends a string as it is, though its types expect the schema's object.
      return reply.type('application/json').send(page as never);
    },
  );

  app.get(
    '/tickets/counts',
    { schema: { response: { 200: workloadSchema } } },
    async ({ user }) => ({
      items: await countOpenTickets(db, user, clock.now()),
    }),
  );

  app.get(
    '/tickets/:id',
    {
      schema: {
        params: idParams,
        querystring: ticketDetailQuerySchema,
        response: { 200: ticketDetailSchema },
      },
    },
    async ({ user, params, query }) => {
      const detail = await findDetail(db, params.id, query.since);
      assertVisible(user, detail);
      return detail;
    },
  );
};
