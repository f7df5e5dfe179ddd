import type { TicketChanges } from '../api/ticketWrites';
import type { Ticket } from '../api/tickets';
import { isAdmin } from './access';
import type { Command, CommandContext, Refusal } from './commands';
import { isDueToClose, isOpen } from './lifecycle';
import { alreadyTaken, inactiveAssignee, REFUSALS } from './refusals';

export function checkAssignee(
  assigneeId: string | null | undefined,
  context: CommandContext,
): Refusal | undefined {
  if (!assigneeId) return undefined;
  const assignee = context.findUser(assigneeId);
  if (!assignee) return REFUSALS.unknownAssignee;
  return assignee.active ? undefined : inactiveAssignee(assignee.name);
}

function checkStatusMove(ticket: Ticket, changes: TicketChanges): Refusal | undefined {
  const { status = ticket.status } = changes;
  if (changes.resolutionNote && status !== 'resolved') return REFUSALS.noteWithoutResolve;
  if (status === ticket.status) return undefined;
  if (status === 'closed') return REFUSALS.notClosable;
  // An undo restores the status that the ticket had, which no other move may.
  if (changes.onlyIf?.status) return undefined;
  if (status === 'new') return REFUSALS.notNewAgain;
  return ticket.status === 'resolved' && status === 'pending' ? REFUSALS.resolved : undefined;
}

function checkUpdate(
  ticket: Ticket,
  changes: TicketChanges,
  context: CommandContext,
): Refusal | undefined {
  const { assigneeId = ticket.assigneeId, status = ticket.status } = changes.onlyIf ?? {};
  if (assigneeId !== ticket.assigneeId || status !== ticket.status) return REFUSALS.changedSince;
  const newAssigneeId = changes.assigneeId === ticket.assigneeId ? null : changes.assigneeId;
  return checkStatusMove(ticket, changes) ?? checkAssignee(newAssigneeId, context);
}

/** Why a command may not run on a ticket that exists, if there is a reason. */
export function checkCommand(
  ticket: Ticket,
  command: Command,
  context: CommandContext,
): Refusal | undefined {
  const { actor, findUser, now } = context;
  if (command.kind === 'create') return REFUSALS.exists;
  if (command.kind === 'delete') return actor && isAdmin(actor) ? undefined : REFUSALS.adminOnly;
  if (ticket.status === 'closed') return REFUSALS.closed;
  switch (command.kind) {
    case 'update':
      return checkUpdate(ticket, command.payload, context);
    case 'take':
      return ticket.assigneeId && ticket.assigneeId !== actor?.id
        ? alreadyTaken(findUser(ticket.assigneeId)?.name ?? 'Someone else')
        : undefined;
    case 'close':
      return isDueToClose(ticket, now) ? undefined : REFUSALS.notClosable;
    case 'release':
      return isOpen(ticket) ? undefined : REFUSALS.resolved;
    default:
      return undefined;
  }
}
