import { LIMITS } from '@rovedesk/core';
import * as z from 'zod';
import { placeSchema } from '../tickets/findTickets';

const copyProgressSchema = z.object({
  stage: z.int32().min(0),
  after: placeSchema.optional(),
  sent: z.int32().min(0).lt(LIMITS.savedTickets),
});
export type CopyProgress = z.infer<typeof copyProgressSchema>;

export const syncCursorSchema = z.object({
  /** The last change-log row that the phone has, and that row's random stamp. */
  position: z.int().min(0),
  stamp: z.guid(),
  accessStamp: z.guid(),
  directoryStamp: z.guid(),
  /** Present while the first copy is being sent. */
  copy: copyProgressSchema.optional(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export type LogPoint = Pick<SyncCursor, 'position' | 'stamp'>;
