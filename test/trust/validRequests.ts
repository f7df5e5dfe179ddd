import { randomUUID } from 'node:crypto';
import { LIST_KINDS } from '@rovedesk/core';
import { photoFile } from '../support/photos';
import type { TestServer } from '../support/server';
import { createTicket, ticketInput } from '../support/tickets';

interface RequestParts {
  /** For the `:id` in the path. */
  id?: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  form?: Record<string, unknown>;
}

/** Sets up a helpdesk, and gives for each route that takes input a request that uses its fields. */
export async function validRequests(server: TestServer) {
  const team = await server.createHelpdesk();
  const client = server.as(team.admin);
  const { id, customerId } = await createTicket(client);
  const note = { body: 'Seen.', isPrivate: true, writtenAt: '2027-01-04T09:00:00Z' };
  const commentId = (await client.post(`/tickets/${id}/comments`, note)).body.id;
  const savedReply = { title: 'Greeting', body: 'Hello.' };
  const { email, id: assigneeId } = team.admin;
  const groupId = (await team.addGroup('Field')).id;
  const typeId = (await team.addEntry('types', 'Fault')).id;
  const routing = { priority: 'high', groupId, typeId, assigneeId };
  const fields = {
    ...routing,
    subject: 'No heat',
    categoryId: (await team.addEntry('categories', 'Boilers')).id,
    dueAt: '2027-01-05T09:00:00+01:00',
    customer: { email: 'kim@customer.example', name: 'Kim', phone: '555 0100' },
  };
  const attachmentIds = [randomUUID()];
  const membership = { role: 'agent', groupIds: [groupId] };

  const requests: Record<string, RequestParts> = {
    'POST /auth/code': { body: { email } },
    'POST /auth/verify': { body: { email, code: '123456' } },
    'POST /setup': { body: { name: 'Harbour', timeZone: 'Europe/Berlin' } },
    'PATCH /me': { body: { name: 'Ada', signature: 'Regards', notifyNew: true } },
    'PUT /devices': { body: { pushToken: 'phone-1', platform: 'ios' } },
    'GET /tickets': {
      query: {
        ...routing,
        customerId,
        filter: 'all_open',
        q: 'heat',
        sort: 'due',
        status: 'open',
        cursor: '',
      },
    },
    'GET /tickets/:id': { id, query: { since: 1 } },
    'POST /tickets': { body: { ...ticketInput(), ...fields, id: undefined, attachmentIds } },
    'PATCH /tickets/:id': {
      id,
      body: { ...fields, status: 'resolved', resolutionNote: 'Bled it.', onlyIf: {} },
    },
    'POST /tickets/:id/take': { id },
    'POST /tickets/:id/comments': { id, body: { ...note, id: undefined, attachmentIds } },
    'POST /tickets/:id/attachments': {
      id,
      form: { id: undefined, commentId, file: await photoFile() },
    },
    'GET /customers': { query: { q: 'kim' } },
    'GET /sync': { query: { cursor: '', pending: randomUUID() } },
    'POST /sync/timelines': { body: { tickets: [{ id, since: 0 }] } },
    'GET /notifications': { query: { cursor: '' } },
    'POST /notifications/read': { body: { ids: [randomUUID()] } },
    'POST /notifications/shown': { body: { ids: [randomUUID()] } },
    'POST /users': { body: { ...membership, email: 'new@harbour.example', name: 'Nia' } },
    'PATCH /users/:id': { id: (await team.addUser()).id, body: { ...membership, active: true } },
    'POST /saved-replies': { body: savedReply },
    'PATCH /saved-replies/:id': {
      id: (await client.post('/saved-replies', savedReply)).body.id,
      body: savedReply,
    },
  };
  for (const kind of LIST_KINDS) {
    const entry = await team.addEntry(kind, 'North');
    requests[`POST /${kind}`] = { body: { name: 'South' } };
    requests[`PATCH /${kind}/:id`] = { id: entry.id, body: { name: 'East' } };
  }
  return { team, requests };
}
