import type {
  Command,
  Comment,
  NewComment,
  Notification,
  Removal,
  Ticket,
  TicketEvent,
  User,
} from '@rovedesk/core';
import type { Db } from '../db/database';
import type { Job } from '../db/jobs';
import type { Idempotency } from './idempotency';

/** A command, and all that must be committed with it. */
export interface TicketWrite {
  ticketId: string;
  /** Null when the helpdesk itself acts. */
  actor: User | null;
  command: Command;
  idempotency?: Idempotency;
  /** The comment that a `comment` command adds. */
  comment?: NewComment & Pick<Comment, 'id' | 'authorId'>;
  /** The comment or attachment that the write is about, which a replay answers with. */
  entryId?: string;
  jobs?: Job[];
  /** For a photo declared before its author lost sight of the ticket. */
  evenIfHidden?: boolean;
  /** Writes rows of the caller's own, given the new ticket, while it is locked. It may refuse. */
  alongside?: (trx: Db, ticket: Ticket) => Promise<void>;
}

export interface Written {
  ticket: Ticket | Removal;
  event: TicketEvent | null;
  entryId: string | null;
  /** The key was known, so nothing was written this time. */
  replayed: boolean;
  comment?: Comment;
  notifications: Notification[];
}
