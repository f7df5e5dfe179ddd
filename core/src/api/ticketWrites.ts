import * as z from 'zod';
import { LIMITS } from '../limits';
import { clearable, idField, line, paragraphs, timeField } from './fields';
import { customerInputSchema } from './people';
import { id } from './protocol';
import {
  attachmentSchema,
  commentSchema,
  prioritySchema,
  removalSchema,
  statusSchema,
  ticketEventSchema,
  ticketSchema,
} from './tickets';

const subjectField = line(LIMITS.subject).min(1, 'Enter a subject.');

export const TOO_MANY_PHOTOS = `You can attach up to ${LIMITS.photos} photos.`;

/** Photos that will be uploaded after their text. */
const attachmentIdsField = z
  .array(idField)
  .max(LIMITS.photos, TOO_MANY_PHOTOS)
  .overwrite((ids) => [...new Set(ids)])
  .optional();

const routingFields = {
  priority: prioritySchema.optional(),
  typeId: idField.nullish(),
  categoryId: idField.nullish(),
  groupId: idField.nullish(),
  assigneeId: idField.nullish(),
  dueAt: timeField.nullish(),
};

export const newTicketSchema = z.strictObject({
  id: idField.optional(),
  customer: customerInputSchema,
  subject: subjectField,
  description: paragraphs(LIMITS.body).min(1, 'Enter a description.'),
  ...routingFields,
  attachmentIds: attachmentIdsField,
});
export type NewTicket = z.infer<typeof newTicketSchema>;

export const ticketChangesSchema = z.strictObject({
  subject: subjectField.optional(),
  status: statusSchema.optional(),
  resolutionNote: clearable(paragraphs(LIMITS.body)),
  ...routingFields,
  /** Another `email` moves the ticket to that customer; `name` and `phone` correct the record. */
  customer: customerInputSchema.partial().optional(),
  /** Makes this an undo, which applies only while the ticket still has these values. */
  onlyIf: z
    .strictObject({ assigneeId: idField.nullish(), status: statusSchema.optional() })
    .optional(),
});
export type TicketChanges = z.infer<typeof ticketChangesSchema>;

export const newCommentSchema = z.strictObject({
  id: idField.optional(),
  body: paragraphs(LIMITS.body).min(1, 'Write something first.'),
  isPrivate: z.boolean('Say whether this is a private note: true or false.'),
  writtenAt: timeField.optional(),
  attachmentIds: attachmentIdsField,
});
export type NewComment = z.infer<typeof newCommentSchema>;

/** The multipart fields beside `file`. */
export const newAttachmentSchema = z.object({
  id: idField.optional(),
  commentId: idField.optional(),
});

// Where the ticket is now hidden or deleted, a replayed write answers with its removal alone.

const event = ticketEventSchema.nullable();
const withoutItsTicket = z.object({ id, ticket: removalSchema });

export const ticketReplySchema = z.union([ticketSchema.extend({ event }), removalSchema]);
export type TicketReply = z.infer<typeof ticketReplySchema>;

export const commentReplySchema = z.union([
  commentSchema.extend({ ticket: ticketSchema, event }),
  withoutItsTicket,
]);
export type CommentReply = z.infer<typeof commentReplySchema>;

export const attachmentReplySchema = z.union([
  attachmentSchema.extend({ ticket: z.union([ticketSchema, removalSchema]) }),
  withoutItsTicket,
]);
export type AttachmentReply = z.infer<typeof attachmentReplySchema>;
