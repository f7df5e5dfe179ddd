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

/** A draft with nothing in it is not kept. */
export function unlessBlank(draft: Draft): Draft | null {
  return draft.photos.length > 0 || Object.values(draft.values).some(Boolean) ? draft : null;
}
