import * as z from 'zod';
import { LIMITS } from '../limits';
import { helpdeskSchema } from './auth';
import { idField } from './fields';
import { listEntrySchema, savedReplySchema } from './lists';
import { userSchema } from './people';
import { cursorField, id, time } from './protocol';
import { revisionField } from './ticketQueries';
import { removalSchema, ticketDetailSchema, ticketSchema } from './tickets';

/** All that the pickers need. Inactive users and deleted entries are in it, for their names. */
export const directorySchema = z.object({
  helpdesk: helpdeskSchema,
  users: z.array(userSchema),
  groups: z.array(listEntrySchema),
  types: z.array(listEntrySchema),
  categories: z.array(listEntrySchema),
  savedReplies: z.array(savedReplySchema),
});
export type Directory = z.infer<typeof directorySchema>;

export const syncQuerySchema = z.object({
  cursor: cursorField,
  /** The idempotency keys of writes that got no answer, separated by commas. */
  pending: z
    .string()
    .transform((keys) => keys.split(','))
    .pipe(z.array(idField).max(LIMITS.pageSize))
    .optional(),
});

export const syncPageSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** This is the first page of a new copy: drop what is saved before taking it in. */
  reset: z.boolean(),
  /** On a reset: the user may see more open tickets than a copy holds. Otherwise false. */
  truncated: z.boolean(),
  tickets: z.array(ticketSchema),
  removed: z.array(removalSchema),
  /** Null when nothing in it changed. */
  directory: directorySchema.nullable(),
  /** On the last page: those of `pending` whose effect the copy now contains. */
  applied: z.array(id),
  serverTime: time,
});
export type SyncPage = z.infer<typeof syncPageSchema>;

/** `POST /sync/timelines`: several `GET /tickets/:id?since=` in one round trip. */
export const timelinesRequestSchema = z.object({
  tickets: z.array(z.object({ id: idField, since: revisionField })).max(LIMITS.pageSize),
});
export type TimelinesRequest = z.infer<typeof timelinesRequestSchema>;

export const timelinesReplySchema = z.object({
  items: z.array(ticketDetailSchema),
  removed: z.array(removalSchema),
});
