import * as z from 'zod';
import { customerSchema } from './people';
import { id, time } from './protocol';

export const OPEN_STATUSES = ['new', 'open', 'pending'] as const;
export const DONE_STATUSES = ['resolved', 'closed'] as const;
export const STATUSES = [...OPEN_STATUSES, ...DONE_STATUSES] as const;
export const statusSchema = z.enum(STATUSES);
export type Status = z.infer<typeof statusSchema>;

/** From the least pressing to the most. */
export const PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export const prioritySchema = z.enum(PRIORITIES);
export type Priority = z.infer<typeof prioritySchema>;

export const ticketSchema = z.object({
  id,
  helpdeskId: id,
  number: z.number(),
  subject: z.string(),
  description: z.string(),
  status: statusSchema,
  priority: prioritySchema,
  typeId: id.nullable(),
  categoryId: id.nullable(),
  groupId: id.nullable(),
  assigneeId: id.nullable(),
  customerId: id,
  customer: customerSchema,
  creatorId: id,
  dueAt: time.nullable(),
  dueSetByHand: z.boolean(),
  resolvedAt: time.nullable(),
  resolutionNote: z.string().nullable(),
  createdAt: time,
  updatedAt: time,
  /** Null when the helpdesk itself made the last change, as in closing a resolved ticket. */
  updatedById: id.nullable(),
  /** Rises with every change to the ticket, its customer or its timeline. */
  revision: z.number(),
});
export type Ticket = z.infer<typeof ticketSchema>;

/** Stands in for a ticket that the user may no longer see. */
export const removalSchema = z.object({
  id,
  revision: z.number(),
  removed: z.enum(['hidden', 'deleted']),
});
export type Removal = z.infer<typeof removalSchema>;

export const isRemoval = (entry: Ticket | Removal): entry is Removal => 'removed' in entry;

export const commentSchema = z.object({
  id,
  ticketId: id,
  authorId: id,
  body: z.string(),
  isPrivate: z.boolean(),
  createdAt: time,
  /** When it was typed, if that was well before it reached the server. */
  writtenAt: time.nullable(),
  /** The state of the customer's mail. Null for a private note. */
  delivery: z.enum(['queued', 'sent', 'undelivered']).nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

export const attachmentSchema = z.object({
  id,
  ticketId: id,
  commentId: id.nullable(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  width: z.number(),
  height: z.number(),
  /** This path and the thumbnail's need the bearer token. */
  url: z.string(),
  thumbnailUrl: z.string(),
  createdAt: time,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const HISTORY_FIELDS = [
  'subject',
  'priority',
  'typeId',
  'categoryId',
  'groupId',
  'assigneeId',
  'dueAt',
  'status',
  'resolutionNote',
  'customerEmail',
  'customerName',
  'customerPhone',
] as const;

const fieldChangeSchema = z.object({
  field: z.enum(HISTORY_FIELDS),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** What one action changed. */
export const ticketEventSchema = z.object({
  id,
  ticketId: id,
  actorId: id.nullable(),
  changes: z.array(fieldChangeSchema),
  createdAt: time,
});
export type TicketEvent = z.infer<typeof ticketEventSchema>;

/** Each list is oldest first. */
export const timelineSchema = z.object({
  comments: z.array(commentSchema),
  attachments: z.array(attachmentSchema),
  events: z.array(ticketEventSchema),
});
export type Timeline = z.infer<typeof timelineSchema>;

export const ticketDetailSchema = ticketSchema.extend(timelineSchema.shape);
export type TicketDetail = z.infer<typeof ticketDetailSchema>;
