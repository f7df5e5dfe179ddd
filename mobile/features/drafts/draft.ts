import * as z from 'zod';
import { localPhotoSchema } from '@/features/queue/pendingAction';

/** A form as the user left it. */
export const draftSchema = z.object({
  values: z.record(z.string(), z.string().nullable()),
  photos: z.array(localPhotoSchema),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { values: {}, photos: [] };

export const NEW_TICKET_DRAFT = 'create';

/** A ticket's reply and its note are two drafts, so that neither can become the other. */
export const commentDraftKey = (ticketId: string, isPrivate: boolean): string =>
  `${isPrivate ? 'note' : 'reply'}/${ticketId}`;

/** One ticket's resolution note has its own draft, and every selection of several shares one. */
export const resolutionDraftKey = (ticketIds: readonly string[]): string =>
  ticketIds.length === 1 ? `resolution/${ticketIds[0]}` : 'resolution';

/** The correction of a refused action. */
export const editDraftKey = (actionId: string): string => `edit/${actionId}`;

const draftKindSchema = z.enum(['create', 'reply', 'note', 'resolution', 'edit']).catch('edit');
type DraftKind = z.infer<typeof draftKindSchema>;

/** `ownerId` is an action's id for an edit, and otherwise a ticket's. */
export function parseDraftKey(key: string): { kind: DraftKind; ownerId: string | undefined } {
  const [kind, ownerId] = key.split('/');
  return { kind: draftKindSchema.parse(kind), ownerId };
}

/** A draft with nothing in it is not kept. */
export function unlessBlank(draft: Draft): Draft | null {
  return draft.photos.length > 0 || Object.values(draft.values).some(Boolean) ? draft : null;
}
