import type {
  Attachment,
  Comment,
  Customer,
  DeviceInput,
  FieldChange,
  Helpdesk,
  ListEntry,
  ListKind,
  Notification,
  SavedReply,
  Ticket,
  TicketEvent,
  User,
} from '@rovedesk/core';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

// Columns have the API's names, and times are read as ISO 8601 text, so a row needs no mapping.

type WithDefaults<Row, Column extends keyof Row> = Omit<Row, Column> & {
  [Name in Column]: Generated<Row[Name]>;
};

type NotifyToggle = Extract<keyof User, `notify${string}`>;

interface UsersTable extends WithDefaults<User, 'id' | 'groupIds' | 'active' | NotifyToggle> {
  /** A trigger renews it when role or groups change, which makes the user's phones resync. */
  accessStamp: GeneratedAlways<string>;
}

interface SignInCodesTable {
  id: GeneratedAlways<number>;
  email: string;
  codeHash: Buffer;
  wrongTries: Generated<number>;
  used: Generated<boolean>;
  createdAt: string;
}

interface SessionsTable {
  id: Generated<string>;
  tokenHash: Buffer;
  email: string;
  /** Null for a token that opens only first-run set-up. */
  userId: string | null;
  /** Ended by a deactivation. The row stays so that the phone can be told why. */
  revoked: Generated<boolean>;
  lastUsedAt: string;
}

interface DevicesTable extends DeviceInput {
  id: Generated<string>;
  userId: string;
  sessionId: string;
  updatedAt: string;
}

interface DeclaresPhotos {
  /** The photos that its author said would follow. */
  declaredAttachmentIds: Generated<string[]>;
}

interface TimelineEntry {
  /** The ticket's revision when this row was last written. */
  revision: number;
}

interface AttachmentsTable extends Omit<Attachment, 'url' | 'thumbnailUrl'>, TimelineEntry {
  uploaderId: string;
  /** It has gone to the customer. */
  mailed: Generated<boolean>;
  bytes: Buffer;
  thumbnail: Buffer;
}

interface TicketEventsTable extends Omit<TicketEvent, 'changes'>, TimelineEntry {
  changes: JSONColumnType<FieldChange[]>;
}

interface NotificationsTable extends WithDefaults<Notification, 'id' | 'read'> {
  position: GeneratedAlways<number>;
  /** A phone has raised it as an alert. */
  shown: Generated<boolean>;
  emailed: Generated<boolean>;
}

export interface IdempotencyKeysTable {
  userId: string;
  key: string;
  fingerprint: string;
  ticketId: string;
  eventId: string | null;
  /** The comment or attachment that the write made. */
  entryId: string | null;
  createdAt: string;
}

/** Written by a trigger at commit. Pruning takes the oldest rows and always leaves the newest. */
interface TicketChangesTable {
  position: number;
  /** Random, so that a cursor from before a restored backup matches no row. */
  stamp: string;
  /** Null only in the row that starts the log. */
  ticketId: string | null;
  /** Whether the ticket existed before this change, and its group and assignee then. */
  existed: boolean;
  groupId: string | null;
  assigneeId: string | null;
  createdAt: string;
}

export interface Tables {
  helpdesks: WithDefaults<Helpdesk, 'id' | 'nextTicketNumber'>;
  users: UsersTable;
  sign_in_codes: SignInCodesTable;
  sessions: SessionsTable;
  devices: DevicesTable;
  list_entries: WithDefaults<ListEntry, 'id' | 'deleted'> & { kind: ListKind };
  saved_replies: WithDefaults<SavedReply, 'id'>;
  customers: Customer & { searchText: string };
  tickets: Omit<Ticket, 'customer'> & DeclaresPhotos & { searchText: string };
  comments: Comment & DeclaresPhotos & TimelineEntry;
  attachments: AttachmentsTable;
  ticket_events: TicketEventsTable;
  notifications: NotificationsTable;
  idempotency_keys: IdempotencyKeysTable;
  deleted_tickets: Pick<Ticket, 'id' | 'revision'>;
  ticket_changes: TicketChangesTable;
  sync_state: { position: number; directoryStamp: string };
}
