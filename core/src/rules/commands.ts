import type { Customer, User } from '../api/people';
import type { NewComment, NewTicket, TicketChanges } from '../api/ticketWrites';
import type { FieldChange, Ticket } from '../api/tickets';
import type { Viewer } from './access';

export type Command =
  | { kind: 'create'; payload: NewTicket & { id: string } }
  | { kind: 'update'; payload: TicketChanges }
  | { kind: 'comment'; payload: Pick<NewComment, 'isPrivate'> }
  | { kind: 'take' | 'attach' | 'resend' | 'delete' }
  // The helpdesk's own: closing a resolved ticket, and freeing a deactivated user's.
  | { kind: 'close' | 'release' };

export interface CommandContext {
  helpdeskId: string;
  /** Null when the helpdesk itself acts. */
  actor: Viewer | null;
  now: string;
  /** Must know the ticket's assignee and any that the command names. */
  findUser: (id: string) => Pick<User, 'name' | 'active'> | undefined;
  /** The record with this address, or the id that a new one would get. */
  findCustomer: (email: string) => Customer | Pick<Customer, 'id'>;
}

export interface Refusal {
  status: 400 | 403 | 404 | 409;
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** An accepted `delete` returns the ticket's last revision, which its removal carries. */
export type Outcome =
  { refusal: Refusal } | { refusal?: undefined; ticket: Ticket; changes: FieldChange[] };

/** The number of a ticket that the server has yet to number. */
export const UNNUMBERED = 0;
