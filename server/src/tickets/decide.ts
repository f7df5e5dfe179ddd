import { randomUUID } from 'node:crypto';
import {
  alertsFor,
  applyCommand,
  notableWrittenAt,
  REFUSALS,
  type Alert,
  type Comment,
  type Ticket,
  type TicketEvent,
} from '@rovedesk/core';
import { ApiError, invalidField } from '../http/errors';
import { LIST_FIELDS, type Locked } from './lockTicket';
import { assertVisible } from './readTicket';
import type { TicketWrite } from './ticketWrite';

export interface Decision {
  ticket: Ticket;
  event: TicketEvent | null;
  comment: Comment | undefined;
  alerts: Alert[];
}

function assertListEntriesExist({ ticket: before, entries }: Locked, ticket: Ticket): void {
  for (const { field, kind, noun } of LIST_FIELDS) {
    const id = ticket[field];
    if (id === null || id === before?.[field]) continue;
    if (!entries.some((entry) => entry.id === id && entry.kind === kind)) {
      throw invalidField(field, `This ${noun} no longer exists. Choose another.`);
    }
  }
}

function commentOn(ticket: Ticket, input: NonNullable<TicketWrite['comment']>): Comment {
  return {
    id: input.id,
    ticketId: ticket.id,
    authorId: input.authorId,
    body: input.body,
    isPrivate: input.isPrivate,
    createdAt: ticket.updatedAt,
    writtenAt: notableWrittenAt(input.writtenAt, ticket.updatedAt),
    delivery: input.isPrivate ? null : 'queued',
  };
}

/** Runs core's rules on what was locked. Throws the refusal, if there is one. */
export function decide(write: TicketWrite, locked: Locked, now: string): Decision {
  const { actor, command } = write;
  const { ticket: before, people } = locked;
  if (command.kind === 'create') {
    if (locked.wasDeleted) throw new ApiError(REFUSALS.exists);
  } else if (actor && !write.evenIfHidden) {
    assertVisible(actor, before);
  }
  const helpdeskId = (actor ?? before)?.helpdeskId;
  if (!helpdeskId) throw new ApiError(REFUSALS.missing);

  const outcome = applyCommand(before, command, {
    helpdeskId,
    actor,
    now,
    findUser: (id) => people.find((person) => person.id === id),
    findCustomer: () => locked.customer ?? { id: randomUUID() },
  });
  if (outcome.refusal) throw new ApiError(outcome.refusal);

  const { ticket, changes } = outcome;
  assertListEntriesExist(locked, ticket);

  const actorId = actor?.id ?? null;
  const earlierCommenterIds = write.comment && locked.commenterIds;
  return {
    ticket,
    event:
      changes.length > 0
        ? { id: randomUUID(), ticketId: ticket.id, actorId, changes, createdAt: ticket.updatedAt }
        : null,
    comment: write.comment && commentOn(ticket, write.comment),
    alerts: alertsFor({ actorId, before, after: ticket, earlierCommenterIds }, people),
  };
}
