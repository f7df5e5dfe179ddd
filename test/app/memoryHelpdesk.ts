import { randomUUID } from 'node:crypto';
import {
  applyCommand,
  canSee,
  REFUSALS,
  type Command,
  type Directory,
  type Refusal,
  type Ticket,
  type Timeline,
  type User,
} from '@rovedesk/core';
import { userRecord } from '../support/records';

export class Refused extends Error {
  constructor(readonly refusal: Omit<Refusal, 'status'> & { status: number }) {
    super(refusal.message);
  }
}

/** A helpdesk's records in memory, changed by the same rules as the real one's. */
export function createMemoryHelpdesk() {
  const now = () => new Date().toISOString();
  const helpdeskId = randomUUID();
  const directory: Directory = {
    helpdesk: {
      id: helpdeskId,
      name: 'Northfield Service',
      timeZone: 'Europe/Berlin',
      nextTicketNumber: 1,
      createdAt: now(),
    },
    users: [],
    groups: [],
    types: [],
    categories: [],
    savedReplies: [],
  };
  const records = new Map<string, { ticket: Ticket; deleted: boolean } & Timeline>();

  function addUser(name: string, details: Partial<User> = {}) {
    const email = `${name.split(' ')[0]!.toLowerCase()}@example.com`;
    const user = userRecord(randomUUID(), { helpdeskId, email, name, ...details });
    directory.users.push(user);
    return user;
  }

  const tickets = () => [...records.values()].flatMap((each) => (each.deleted ? [] : each.ticket));

  /** The ticket with its timeline, or its removal if `user` may not see it. */
  function detailFor(user: User, id: string) {
    const { ticket, deleted, ...timeline } = records.get(id) ?? { deleted: true };
    if (ticket && !deleted && canSee(user, ticket)) return { ...ticket, ...timeline };
    return { id, revision: ticket?.revision ?? 0, removed: deleted ? 'deleted' : 'hidden' };
  }

  function run(actor: User, ticketId: string, command: Command) {
    const before = tickets().find(({ id }) => id === ticketId);
    if (before && !canSee(actor, before)) throw new Refused(REFUSALS.hidden);
    const outcome = applyCommand(before, command, {
      helpdeskId,
      actor,
      now: now(),
      findUser: (id) => directory.users.find((user) => user.id === id),
      findCustomer: (email) =>
        tickets().find(({ customer }) => customer.email === email)?.customer ?? {
          id: randomUUID(),
        },
    });
    if (outcome.refusal) throw new Refused(outcome.refusal);

    const number = outcome.ticket.number || directory.helpdesk.nextTicketNumber++;
    const ticket = { ...outcome.ticket, number };
    const timeline = records.get(ticketId) ?? { comments: [], attachments: [], events: [] };
    const record = { ...timeline, ticket, deleted: command.kind === 'delete' };
    records.set(ticketId, record);
    const { changes } = outcome;
    const entry = { id: randomUUID(), ticketId, createdAt: ticket.updatedAt };
    const event = changes.length > 0 ? { ...entry, actorId: actor.id, changes } : null;
    if (event) record.events.push(event);
    return { ...record, event, entry };
  }

  function addTicket(actor: User, details: object = {}) {
    const payload = {
      id: randomUUID(),
      customer: { email: 'customer@example.com' },
      subject: 'Boiler leaks',
      description: 'Water under the boiler.',
      ...details,
    };
    return run(actor, payload.id, { kind: 'create', payload }).ticket;
  }

  return { directory, records, addUser, addTicket, tickets, detailFor, run };
}
