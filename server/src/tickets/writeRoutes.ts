import { randomUUID } from 'node:crypto';
import {
  commentReplySchema,
  isRemoval,
  newCommentSchema,
  newTicketSchema,
  ticketChangesSchema,
  ticketReplySchema,
  type Command,
  type TicketReply,
} from '@rovedesk/core';
import type { FastifyRequest } from 'fastify';
import { idParams, noContent, type Routes } from '../http/routes';
import { commentReplyFor, commentWrite } from './comments';
import { idempotencyOf } from './idempotency';
import type { TicketWrite } from './ticketWrite';
import { writeTicket } from './writeTicket';

const sentBy = (request: FastifyRequest): Pick<TicketWrite, 'actor' | 'idempotency'> => ({
  actor: request.user,
  idempotency: idempotencyOf(request),
});

export const ticketWriteRoutes: Routes = async (app, services) => {
  async function run(
    request: FastifyRequest,
    ticketId: string,
    command: Command,
  ): Promise<TicketReply> {
    const { ticket, event } = await writeTicket(services, {
      ...sentBy(request),
      ticketId,
      command,
    });
    return isRemoval(ticket) ? ticket : { ...ticket, event };
  }
  const response = { 200: ticketReplySchema };

  app.post(
    '/tickets',
    { schema: { body: newTicketSchema, response: { 201: ticketReplySchema } } },
    async (request, reply) => {
      const { id = randomUUID() } = request.body;
      const ticket = await run(request, id, { kind: 'create', payload: { ...request.body, id } });
      return reply.status(201).send(ticket);
    },
  );

  app.patch(
    '/tickets/:id',
    { schema: { params: idParams, body: ticketChangesSchema, response } },
    (request) => run(request, request.params.id, { kind: 'update', payload: request.body }),
  );

  app.post('/tickets/:id/take', { schema: { params: idParams, response } }, (request) =>
    run(request, request.params.id, { kind: 'take' }),
  );

  app.delete(
    '/tickets/:id',
    { schema: { params: idParams, response: noContent } },
    async (request, reply) => {
      await run(request, request.params.id, { kind: 'delete' });
      return reply.status(204).send();
    },
  );

  app.post(
    '/tickets/:id/comments',
    { schema: { params: idParams, body: newCommentSchema, response: { 201: commentReplySchema } } },
    async (request, reply) => {
      const written = await writeTicket(services, {
        ...sentBy(request),
        ...commentWrite(request.user, request.body),
        ticketId: request.params.id,
      });
      return reply.status(201).send(await commentReplyFor(services.db, written));
    },
  );
};
