import { leftToRight } from '../leftToRight';
import type { Refusal } from './commands';

const conflict = (code: string, message: string): Refusal => ({ status: 409, code, message });

const invalid = (field: string, message: string): Refusal => ({
  status: 400,
  code: 'invalid',
  message,
  fields: { [field]: message },
});

export const REFUSALS = {
  missing: { status: 404, code: 'ticket_not_found', message: 'This ticket no longer exists.' },
  hidden: { status: 403, code: 'ticket_hidden', message: "You don't have access to this ticket." },
  adminOnly: { status: 403, code: 'forbidden', message: 'Only an admin can do this.' },
  exists: conflict('id_in_use', 'This id is already in use.'),
  closed: conflict('closed', "This ticket is closed and can't be changed."),
  notClosable: conflict('status_move', 'A ticket closes by itself 7 days after it is resolved.'),
  notNewAgain: conflict('status_move', "A ticket can't go back to new."),
  resolved: conflict('status_move', 'This ticket is resolved. Reopen it first.'),
  changedSince: conflict('changed_since', "Someone has changed this since, so it wasn't undone."),
  unknownAssignee: invalid('assigneeId', 'There is no such user.'),
  noteWithoutResolve: invalid('resolutionNote', 'Only a resolved ticket has a resolution note.'),
} satisfies Record<string, Refusal>;

export const alreadyTaken = (name: string): Refusal =>
  conflict('already_taken', leftToRight(`${name} already has this ticket.`));

export const inactiveAssignee = (name: string): Refusal => ({
  ...invalid('assigneeId', leftToRight(`${name} is deactivated. Choose someone else.`)),
  status: 409,
  code: 'inactive_assignee',
});
