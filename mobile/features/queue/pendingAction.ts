import {
  compareText,
  newCommentSchema,
  newTicketSchema,
  ticketChangesSchema,
} from '@rovedesk/core';
import * as z from 'zod';

/** A photo that only this phone has. Its bytes are in the photo store, under its id. */
export const localPhotoSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  width: z.number(),
  height: z.number(),
});
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

const id = z.string();
const nothing = z.object({});

export const ticketActionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('create'), payload: newTicketSchema.extend({ id }) }),
  z.object({ kind: z.literal('update'), payload: ticketChangesSchema }),
  z.object({ kind: z.literal('comment'), payload: newCommentSchema.extend({ id }) }),
  z.object({
    kind: z.literal('attach'),
    payload: z.object({ commentId: id.nullable(), photo: localPhotoSchema }),
  }),
  z.object({ kind: z.literal('resend'), payload: z.object({ commentId: id }) }),
  z.object({ kind: z.literal('take'), payload: nothing }),
  z.object({ kind: z.literal('delete'), payload: nothing }),
]);
export type TicketAction = z.infer<typeof ticketActionSchema>;

const failureSchema = z.discriminatedUnion('cause', [
  // Only a refused action is known not to have applied, so only it may be edited.
  z.object({
    cause: z.literal('refused'),
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
  z.object({ cause: z.literal('attempts') }),
  z.object({ cause: z.literal('photoMissing') }),
]);

export const pendingActionSchema = ticketActionSchema.and(
  z.object({
    /** Travels as the idempotency key. */
    id,
    ticketId: id,
    /** Names the ticket even after it has left the phone. */
    about: z.object({ number: z.number(), subject: z.string() }),
    /** Orders the queue, as a phone's clock could not. */
    sequence: z.number(),
    createdAt: z.string(),
    attempts: z.number(),
    /** Once set, the action waits for Retry or Discard. */
    failure: failureSchema.nullable(),
  }),
);
export type PendingAction = z.infer<typeof pendingActionSchema>;

export const MAX_ATTEMPTS = 5;

export const inQueueOrder = (a: PendingAction, b: PendingAction): number =>
  a.sequence - b.sequence || compareText(a.createdAt, b.createdAt);

export const photosOf = (actions: readonly PendingAction[]): LocalPhoto[] =>
  actions.flatMap((action) => (action.kind === 'attach' ? [action.payload.photo] : []));
