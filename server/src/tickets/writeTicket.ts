import { REFUSALS } from '@rovedesk/core';
import { isDeadlock, isUniqueViolation, type Db } from '../db/database';
import { ApiError } from '../http/errors';
import type { Services } from '../http/routes';
import { decide } from './decide';
import { replay } from './idempotency';
import { lockTicket } from './lockTicket';
import { asSeenBy } from './readTicket';
import { saveDecision } from './saveDecision';
import type { TicketWrite, Written } from './ticketWrite';

/** The one way that a ticket changes: lock it, run the rules, save. A refusal is thrown. */
export async function writeTicketIn(trx: Db, write: TicketWrite, now: string): Promise<Written> {
  const { actor, idempotency, entryId = null } = write;
  const locked = await lockTicket(trx, write);
  if (actor && idempotency && locked.storedKey) {
    return replay(trx, actor, idempotency, locked.storedKey);
  }

  const decision = decide(write, locked, now);
  const { number, notifications } = await saveDecision(trx, write, locked, decision, now);
  const ticket = { ...decision.ticket, number };
  await write.alongside?.(trx, ticket);

  return {
    // Whoever sends a ticket out of their own sight sees it this once.
    ticket: actor && write.evenIfHidden ? asSeenBy(actor, ticket) : ticket,
    event: decision.event,
    comment: decision.comment,
    entryId,
    replayed: false,
    notifications,
  };
}

// A row that doesn't exist yet can't be locked. The loser of such a race finds it on a second go.
const RACED_ROWS = ['idempotency_keys_pkey', 'tickets_pkey', 'customers_email_key'];
const CHOSEN_IDS = ['comments_pkey', 'attachments_pkey'];
const MAX_TRIES = 5;

async function commit(services: Services, write: TicketWrite, tries = 1): Promise<Written> {
  const { db, clock } = services;
  try {
    return await db.transaction().execute((trx) => writeTicketIn(trx, write, clock.now()));
  } catch (error) {
    const constraint = (isUniqueViolation(error) && error.constraint) || '';
    if (CHOSEN_IDS.includes(constraint)) throw new ApiError(REFUSALS.exists);
    const lostARace = RACED_ROWS.includes(constraint) || isDeadlock(error);
    if (lostARace && tries < MAX_TRIES) return commit(services, write, tries + 1);
    throw error;
  }
}

/** Commits a write in a transaction of its own, then hands its notifications to the push sender. */
export async function writeTicket(services: Services, write: TicketWrite): Promise<Written> {
  const written = await commit(services, write);
  if (written.notifications.length > 0) {
    // The save neither waits for the push nor fails with it: a missed alert is fetched or e-mailed.
    services.pushSender.send(written.notifications).catch(() => {});
  }
  return written;
}
