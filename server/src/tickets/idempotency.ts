import { IDEMPOTENCY_HEADER, type Viewer } from '@rovedesk/core';
import type { FastifyRequest } from 'fastify';
import { sha256 } from '../auth/sessions';
import { EVENT_COLUMNS } from '../db/columns';
import type { Db } from '../db/database';
import type { IdempotencyKeysTable } from '../db/tables';
import { conflict, invalidField } from '../http/errors';
import { asSeenBy, findTicket, removalsOfMissing } from './readTicket';
import type { Written } from './ticketWrite';

export type Idempotency = Pick<IdempotencyKeysTable, 'userId' | 'key' | 'fingerprint'>;
export type StoredKey = Omit<IdempotencyKeysTable, 'createdAt'>;

/** The request's key, if it has one, with a digest of what it asks for. */
export function idempotencyOf(
  request: FastifyRequest,
  content: unknown = request.body,
): Idempotency | undefined {
  const key = request.headers[IDEMPOTENCY_HEADER];
  if (key === undefined) return undefined;
  if (typeof key !== 'string' || !/^[ -~]{1,255}$/.test(key)) {
    throw invalidField(IDEMPOTENCY_HEADER, 'Use 1 to 255 ASCII characters for Idempotency-Key.');
  }
  const asked = JSON.stringify([request.method, request.routeOptions.url, request.params, content]);
  return { userId: request.user.id, key, fingerprint: sha256(asked).toString('base64url') };
}

/** Answers a write that has already been made, with its ticket as it is now. */
export async function replay(
  db: Db,
  viewer: Viewer,
  { fingerprint }: Idempotency,
  { ticketId, eventId, entryId, ...stored }: StoredKey,
): Promise<Written> {
  if (stored.fingerprint !== fingerprint) {
    throw conflict('key_reused', 'This Idempotency-Key was used for a different request.');
  }
  const current = await findTicket(db, ticketId);
  const [ticket] = current ? [asSeenBy(viewer, current)] : await removalsOfMissing(db, [ticketId]);
  const event = await db
    .selectFrom('ticket_events')
    .select(EVENT_COLUMNS)
    .where('id', '=', eventId)
    .executeTakeFirst();
  return { ticket: ticket!, event: event ?? null, entryId, replayed: true, notifications: [] };
}
