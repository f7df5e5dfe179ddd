import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_HEADER, type NewTicket, type SyncPage, type Ticket } from '@rovedesk/core';
import type { ApiClient } from './server';

export const ticketInput = (fields: Partial<NewTicket> = {}) => ({
  customer: { email: 'casey@customer.example' },
  subject: 'The printer is jammed',
  description: 'Paper sticks in tray two.',
  ...fields,
});

export const withKey = (key: string = randomUUID()) => ({ [IDEMPOTENCY_HEADER]: key });

export async function createTicket(
  client: ApiClient,
  fields?: Partial<NewTicket>,
): Promise<Ticket> {
  const { status, body } = await client.post('/tickets', ticketInput(fields));
  if (status !== 201) throw new Error(`The create was refused: ${JSON.stringify(body)}`);
  const { event, ...ticket } = body;
  return ticket;
}

/** Follows `GET /sync` until it is caught up. */
export async function syncPages(client: ApiClient, cursor = '', pending: string[] = []) {
  const pages: SyncPage[] = [];
  const asked = pending.length > 0 ? `&pending=${pending.join()}` : '';
  do {
    const { status, body } = await client.get(`/sync?cursor=${cursor}${asked}`);
    if (status !== 200) throw new Error(`The sync was refused: ${JSON.stringify(body)}`);
    pages.push(body);
    cursor = body.cursor;
  } while (pages.at(-1)?.hasMore);
  return {
    pages,
    cursor,
    tickets: pages.flatMap((page) => page.tickets),
    removed: pages.flatMap((page) => page.removed),
  };
}
