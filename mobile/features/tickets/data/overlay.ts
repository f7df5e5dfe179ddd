import {
  applyCommand,
  type Command,
  type CommandContext,
  type FieldChange,
  type Ticket,
} from '@rovedesk/core';
import type { PendingAction } from '@/features/queue/pendingAction';

export interface Overlay {
  /** Undefined if the ticket isn't on the phone, or is about to be deleted. */
  ticket: Ticket | undefined;
  /** What each action is expected to change, by its id. */
  changes: ReadonlyMap<string, FieldChange[]>;
}

/** A refused action changes nothing, except that a refused create must stay in sight. */
function commandOf(
  action: PendingAction,
  context: Omit<CommandContext, 'now'>,
): Command | undefined {
  if (action.kind === 'create') {
    const { assigneeId } = action.payload;
    const assignable = !assigneeId || context.findUser(assigneeId)?.active;
    return assignable ? action : { ...action, payload: { ...action.payload, assigneeId: null } };
  }
  const givenUp =
    action.failure?.cause === 'refused' || (action.failure && action.kind === 'delete');
  return givenUp ? undefined : action;
}

/** A saved ticket as it will be once its queued actions have applied. */
export function overlay(
  saved: Ticket | undefined,
  actions: readonly PendingAction[],
  context: Omit<CommandContext, 'now'>,
): Overlay {
  let ticket = saved;
  const changes = new Map<string, FieldChange[]>();
  for (const action of actions) {
    const command = commandOf(action, context);
    const outcome = command && applyCommand(ticket, command, { ...context, now: action.createdAt });
    if (!outcome || outcome.refusal) continue;
    ticket = action.kind === 'delete' ? undefined : outcome.ticket;
    changes.set(action.id, outcome.changes);
  }
  return { ticket, changes };
}
