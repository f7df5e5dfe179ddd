import {
  timelineSchema,
  type Directory,
  type Removal,
  type Ticket,
  type Workload,
} from '@rovedesk/core';
import * as z from 'zod';
import type { Table } from './table';

export const savedTimelineSchema = timelineSchema.extend({
  /** It holds everything up to this revision of its ticket, and maybe more. 0 if never fetched. */
  revision: z.number(),
});
export type SavedTimeline = z.infer<typeof savedTimelineSchema>;

export const copyMetaSchema = z.object({
  sessionId: z.string().nullable(),
  cursor: z.string().nullable(),
  /** When the phone last caught up. Null while the first copy is still arriving. */
  syncedAt: z.string().nullable(),
  /** Changes before this time are not marked as unseen. */
  firstSyncAt: z.string().nullable(),
  /** The user may see open tickets that the copy doesn't hold. */
  truncated: z.boolean(),
  clockOffsetMs: z.number(),
});

/** What the phone knows of the server. Unsent work is never in it, only drawn over it. */
export interface CopyState {
  tickets: Table<Ticket>;
  timelines: Table<SavedTimeline>;
  /** When the user last had each ticket open. */
  seen: Table<string>;
  directory: Directory | null;
  meta: z.infer<typeof copyMetaSchema>;

  // The rest is not stored.

  /** Rises whenever records are dropped wholesale. Replies asked for before that are stale. */
  generation: number;
  /** These keep a late reply from bringing a ticket back. */
  removals: Table<Removal>;
  /** The ticket that the user just sent out of their own sight, until they leave it. */
  lastLook: { ticket: Ticket; timeline: SavedTimeline } | null;
  /** The server's counts, fetched only for a truncated copy. */
  workload: Workload | null;
}

export const EMPTY_TIMELINE: SavedTimeline = {
  comments: [],
  attachments: [],
  events: [],
  revision: 0,
};

export const EMPTY_COPY: CopyState = {
  tickets: {},
  timelines: {},
  seen: {},
  directory: null,
  meta: {
    sessionId: null,
    cursor: null,
    syncedAt: null,
    firstSyncAt: null,
    truncated: false,
    clockOffsetMs: 0,
  },
  generation: 0,
  removals: {},
  lastLook: null,
  workload: null,
};
