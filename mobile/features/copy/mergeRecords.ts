import {
  canSee,
  compareText,
  isRemoval,
  type Removal,
  type Ticket,
  type Timeline,
  type Viewer,
} from '@rovedesk/core';
import { EMPTY_TIMELINE, type CopyState, type SavedTimeline } from './copyState';
import { dropRow, putRow, rowOf } from './table';

/** What the server said about one ticket. */
export interface Report {
  ticket: Ticket | Removal;
  /** The timeline entries that came with it. */
  entries?: Partial<Timeline>;
  /** Given when `entries` is all that changed after this revision. */
  since?: number;
  /** It answers one of the user's own writes. */
  ownWrite?: boolean;
}

function mergeEntries<Entry extends { id: string; createdAt: string }>(
  older: Entry[] = [],
  newer: Entry[] = [],
): Entry[] {
  if (newer.length === 0 || older.length === 0) return newer.length === 0 ? older : newer;
  const byId = new Map([...older, ...newer].map((entry) => [entry.id, entry]));
  return [...byId.values()].sort((a, b) => compareText(a.createdAt, b.createdAt));
}

function mergeTimeline(saved: SavedTimeline, { ticket, entries, since }: Report): SavedTimeline {
  if (!entries || ticket.revision <= saved.revision) return saved;
  // Each write adds exactly one revision.
  const leavesNoGap = (since ?? ticket.revision - 1) <= saved.revision;
  const addsEntry = (['comments', 'attachments', 'events'] as const).some((kind) =>
    entries[kind]?.some(({ id }) => !saved[kind].some((entry) => entry.id === id)),
  );
  const isCurrent = leavesNoGap && (since !== undefined || addsEntry);
  return {
    comments: mergeEntries(saved.comments, entries.comments),
    attachments: mergeEntries(saved.attachments, entries.attachments),
    events: mergeEntries(saved.events, entries.events),
    revision: isCurrent ? ticket.revision : saved.revision,
  };
}

export function forgetTicket(copy: CopyState, id: string): void {
  dropRow(copy.tickets, id);
  dropRow(copy.timelines, id);
  dropRow(copy.seen, id);
}

/**
 * Takes a report into the draft `copy`, unless something later is known.
 * Records are read from `before`, the same state undrafted, which costs far less.
 */
export function mergeReport(
  copy: CopyState,
  before: CopyState,
  report: Report,
  viewer: Viewer,
): void {
  const { ticket } = report;
  const { id, revision } = ticket;
  const savedRevision = rowOf(before.tickets, id)?.revision ?? -1;
  const removedAt = rowOf(before.removals, id)?.revision ?? -1;
  const lastLook = before.lastLook?.ticket.id === id ? before.lastLook : undefined;
  const savedTimeline = rowOf(before.timelines, id) ?? lastLook?.timeline ?? EMPTY_TIMELINE;
  const timeline = mergeTimeline(savedTimeline, report);

  if (!isRemoval(ticket) && canSee(viewer, ticket)) {
    if (revision <= removedAt) return;
    if (revision > savedRevision) putRow(copy.tickets, id, ticket);
    if (timeline !== savedTimeline) putRow(copy.timelines, id, timeline);
    if (lastLook) copy.lastLook = null;
    return;
  }

  if (revision < savedRevision || revision < removedAt) return;
  if (!isRemoval(ticket) && report.ownWrite) copy.lastLook = { ticket, timeline };
  putRow(copy.removals, id, isRemoval(ticket) ? ticket : { id, revision, removed: 'hidden' });
  forgetTicket(copy, id);
}
