import type { NewTicket, TicketChanges } from '../api/ticketWrites';
import type { Ticket } from '../api/tickets';
import { checkAssignee, checkCommand } from './checkCommand';
import { UNNUMBERED, type Command, type CommandContext, type Outcome } from './commands';
import { correctCustomer, fileUnderCustomer, moveToCustomer } from './customers';
import { changesBetween } from './history';
import { defaultDueAt, timeAfter } from './lifecycle';
import { REFUSALS } from './refusals';

function created(
  input: NewTicket & { id: string },
  creatorId: string,
  context: CommandContext,
): Ticket {
  const { priority = 'normal', assigneeId = null, dueAt = null } = input;
  const { helpdeskId, findCustomer } = context;
  const known = { helpdeskId, ...findCustomer(input.customer.email) };
  const customer = fileUnderCustomer(input.customer, known);
  return {
    id: input.id,
    helpdeskId,
    number: UNNUMBERED,
    subject: input.subject,
    description: input.description,
    status: assigneeId ? 'open' : 'new',
    priority,
    typeId: input.typeId ?? null,
    categoryId: input.categoryId ?? null,
    groupId: input.groupId ?? null,
    assigneeId,
    customerId: customer.id,
    customer,
    creatorId,
    dueAt: dueAt ?? defaultDueAt(priority, context.now),
    dueSetByHand: dueAt !== null,
    resolvedAt: null,
    resolutionNote: null,
    createdAt: context.now,
    updatedAt: context.now,
    updatedById: creatorId,
    revision: 1,
  };
}

function withFields(ticket: Ticket, changes: TicketChanges): Ticket {
  const {
    subject = ticket.subject,
    priority = ticket.priority,
    typeId = ticket.typeId,
    categoryId = ticket.categoryId,
    groupId = ticket.groupId,
    assigneeId = ticket.assigneeId,
    dueAt = ticket.dueAt,
  } = changes;
  const dueSetByHand = ticket.dueSetByHand || dueAt !== ticket.dueAt;
  const dueFollowsPriority = !dueSetByHand && priority !== ticket.priority;
  return {
    ...ticket,
    subject,
    priority,
    typeId,
    categoryId,
    groupId,
    assigneeId,
    dueSetByHand,
    dueAt: dueFollowsPriority ? defaultDueAt(priority, ticket.createdAt) : dueAt,
  };
}

function withStatus(ticket: Ticket, changes: TicketChanges, context: CommandContext): Ticket {
  const { status = ticket.status } = changes;
  if (status === 'resolved') {
    return {
      ...ticket,
      status,
      resolvedAt: ticket.resolvedAt ?? context.now,
      resolutionNote: changes.resolutionNote ?? ticket.resolutionNote,
    };
  }
  const assigneeHasLeft =
    ticket.status === 'resolved' &&
    ticket.assigneeId !== null &&
    context.findUser(ticket.assigneeId)?.active === false;
  const assigneeId = assigneeHasLeft ? null : ticket.assigneeId;
  return {
    ...ticket,
    status: status === 'new' && assigneeId ? 'open' : status,
    assigneeId,
    resolvedAt: null,
    resolutionNote: null,
  };
}

function withCustomer(
  ticket: Ticket,
  changes: TicketChanges,
  { helpdeskId, findCustomer }: CommandContext,
): Ticket {
  if (!changes.customer) return ticket;
  const { email = ticket.customer.email } = changes.customer;
  const customer =
    email === ticket.customer.email
      ? correctCustomer(ticket.customer, changes.customer)
      : moveToCustomer({ ...changes.customer, email }, { helpdeskId, ...findCustomer(email) });
  return { ...ticket, customerId: customer.id, customer };
}

function updated(ticket: Ticket, changes: TicketChanges, context: CommandContext): Ticket {
  return withCustomer(withStatus(withFields(ticket, changes), changes, context), changes, context);
}

function effectOf(ticket: Ticket, command: Command, context: CommandContext): Ticket {
  switch (command.kind) {
    case 'update':
      return updated(ticket, command.payload, context);
    case 'take':
      return updated(ticket, { assigneeId: context.actor?.id }, context);
    case 'comment':
      return command.payload.isPrivate || ticket.status === 'pending'
        ? ticket
        : updated(ticket, { status: 'open' }, context);
    case 'release':
      return updated(ticket, { assigneeId: null, status: 'open' }, context);
    case 'close':
      return { ...ticket, status: 'closed' };
    default:
      return ticket;
  }
}

/**
 * The ticket rules. The server runs them on the locked row, and the phone runs them to show
 * pending work. Whether the actor may see the ticket is the caller's to check, with `canSee`.
 * An update or a take that changes nothing returns the very ticket that it was given.
 */
export function applyCommand(
  ticket: Ticket | undefined,
  command: Command,
  context: CommandContext,
): Outcome {
  if (!ticket) {
    if (command.kind !== 'create' || !context.actor) return { refusal: REFUSALS.missing };
    const refusal = checkAssignee(command.payload.assigneeId, context);
    if (refusal) return { refusal };
    const first = created(command.payload, context.actor.id, context);
    return { ticket: first, changes: changesBetween(undefined, first, context) };
  }

  const refusal = checkCommand(ticket, command, context);
  if (refusal) return { refusal };

  const next = effectOf(ticket, command, context);
  const changes = changesBetween(ticket, next, context);
  if (changes.length === 0 && (command.kind === 'update' || command.kind === 'take')) {
    return { ticket, changes };
  }
  // Timeline entries take this time, so it rises even within a millisecond or across clocks.
  const updatedAt = context.now > ticket.updatedAt ? context.now : timeAfter(ticket.updatedAt, 1);
  const updatedById = context.actor?.id ?? null;
  return { ticket: { ...next, updatedAt, updatedById, revision: ticket.revision + 1 }, changes };
}
