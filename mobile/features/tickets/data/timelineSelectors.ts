import { createSelector } from '@reduxjs/toolkit';
import { compareText, type Attachment, type Comment, type TicketEvent } from '@rovedesk/core';
import { EMPTY_TIMELINE, type SavedTimeline } from '@/features/copy/copyState';
import { rowOf } from '@/features/copy/table';
import { selectMe } from '@/features/directory/selectors';
import type { LocalPhoto, PendingAction } from '@/features/queue/pendingAction';
import { selectActionsOf } from '@/features/queue/queueSlice';
import type { RootState } from '@/store/types';
import type { Overlay } from './overlay';
import { selectOverlay } from './ticketSelectors';

/** A photo on the server, in the queue (it has an `action`), or in a draft. */
export type Photo = (Attachment | LocalPhoto) & { action?: PendingAction };

/** An entry with an `action` is still unsent. */
export type TimelineEntry =
  | ({ kind: 'comment'; photos: readonly Photo[]; action?: PendingAction } & Comment)
  | ({ kind: 'event'; action?: PendingAction } & TicketEvent)
  /** An unsent action with no effect to show, such as one that was refused. */
  | { kind: 'action'; id: string; createdAt: string; action: PendingAction };

interface TimelineView {
  /** Oldest first, with unsent work last. */
  entries: TimelineEntry[];
  /** The photos that belong to the description. */
  photos: readonly Photo[];
}

const NO_PHOTOS: readonly Photo[] = [];

function photosByComment(
  attachments: readonly Attachment[],
  actions: readonly PendingAction[],
): (commentId: string | null) => readonly Photo[] {
  const photos = new Map<string | null, Photo[]>();
  function add(commentId: string | null, photo: Photo): void {
    const others = photos.get(commentId) ?? [];
    if (!others.some(({ id }) => id === photo.id)) photos.set(commentId, [...others, photo]);
  }
  for (const attachment of attachments) add(attachment.commentId, attachment);
  for (const action of actions) {
    if (action.kind === 'attach')
      add(action.payload.commentId, { ...action.payload.photo, action });
  }
  return (commentId) => photos.get(commentId) ?? NO_PHOTOS;
}

function buildTimeline(
  saved: SavedTimeline,
  actions: readonly PendingAction[],
  { changes }: Overlay,
  myId: string,
): TimelineView {
  const photosOf = photosByComment(saved.attachments, actions);
  const savedIds = new Set(saved.comments.map(({ id }) => id));

  function unsentEntries(action: PendingAction): TimelineEntry[] {
    const { id, ticketId, createdAt } = action;
    if (action.kind === 'create' || action.kind === 'attach') return [];
    const changed = changes.get(id) ?? [];
    const event = {
      kind: 'event',
      id,
      ticketId,
      createdAt,
      actorId: myId,
      changes: changed,
    } as const;
    if (action.kind !== 'comment') {
      return [
        changed.length > 0 ? { ...event, action } : { kind: 'action', id, createdAt, action },
      ];
    }
    const { id: commentId, body, isPrivate } = action.payload;
    if (savedIds.has(commentId)) return [];
    const comment = { id: commentId, ticketId, authorId: myId, body, isPrivate, createdAt };
    return [
      {
        kind: 'comment',
        ...comment,
        writtenAt: null,
        delivery: null,
        photos: photosOf(commentId),
        action,
      },
      ...(changed.length > 0 ? [event] : []),
    ];
  }

  // The sort is stable, so a reply stays before the status change that it caused.
  const entries = [
    ...saved.comments.map((comment): TimelineEntry => ({
      kind: 'comment',
      ...comment,
      photos: photosOf(comment.id),
    })),
    ...saved.events.map((event): TimelineEntry => ({ kind: 'event', ...event })),
  ].sort((a, b) => compareText(a.createdAt, b.createdAt));
  return { entries: [...entries, ...actions.flatMap(unsentEntries)], photos: photosOf(null) };
}

export function selectSavedTimeline({ copy }: RootState, id: string): SavedTimeline {
  if (copy.lastLook?.ticket.id === id) return copy.lastLook.timeline;
  return rowOf(copy.timelines, id) ?? EMPTY_TIMELINE;
}

export const selectTimeline = createSelector(
  [selectSavedTimeline, selectActionsOf, selectOverlay, (state: RootState) => selectMe(state).id],
  buildTimeline,
);

/** `missing`: the timeline was never saved. `behind`: the ticket has changed since it was. */
export function selectTimelineState(
  state: RootState,
  id: string,
): 'current' | 'behind' | 'missing' {
  const { revision } = selectSavedTimeline(state, id);
  // A ticket's first revision has no comments or photos yet.
  if ((rowOf(state.copy.tickets, id)?.revision ?? 0) <= Math.max(revision, 1)) return 'current';
  return revision === 0 ? 'missing' : 'behind';
}
