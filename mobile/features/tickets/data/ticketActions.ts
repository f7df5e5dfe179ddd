import type { NewComment, NewTicket, TicketChanges } from '@rovedesk/core';
import { serverTime } from '@/features/connection/connectionSlice';
import { commentDraftKey } from '@/features/drafts/draft';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { enqueue, type Intent } from '@/features/queue/enqueue';
import type { LocalPhoto } from '@/features/queue/pendingAction';
import type { AsyncThunk, RootState } from '@/store/types';

// Each of these resolves once the action is on the disk, and throws a `Failure` otherwise.

const uploads = (ticketId: string, commentId: string | null, photos: LocalPhoto[]): Intent[] =>
  photos.map((photo) => ({ kind: 'attach', ticketId, payload: { commentId, photo } }));

/** Sends the draft's photos with the ticket and clears the draft. Resolves to the ticket's id. */
export const createTicket =
  (input: NewTicket, draftKey: string): AsyncThunk<string> =>
  async (dispatch, _getState, { services }) => {
    const id = services.newId();
    const plan = (state: RootState): Intent[] => {
      const photos = selectDraft(state, draftKey).photos;
      const payload = { ...input, id, attachmentIds: photos.map((photo) => photo.id) };
      return [{ kind: 'create', ticketId: id, payload }, ...uploads(id, null, photos)];
    };
    await dispatch(enqueue(plan, draftKey));
    return id;
  };

/** Sends the matching draft's photos with the comment, clears the draft, then applies `then`. */
export const addComment =
  (
    ticketId: string,
    comment: Pick<NewComment, 'body' | 'isPrivate'>,
    then?: TicketChanges,
  ): AsyncThunk =>
  (dispatch, _getState, { services }) => {
    const id = services.newId();
    const writtenAt = dispatch(serverTime());
    const draftKey = commentDraftKey(ticketId, comment.isPrivate);
    const plan = (state: RootState): Intent[] => {
      const photos = selectDraft(state, draftKey).photos;
      const payload = { ...comment, id, writtenAt, attachmentIds: photos.map((photo) => photo.id) };
      const followUp: Intent[] = then ? [{ kind: 'update', ticketId, payload: then }] : [];
      return [
        { kind: 'comment', ticketId, payload },
        ...uploads(ticketId, id, photos),
        ...followUp,
      ];
    };
    return dispatch(enqueue(plan, draftKey));
  };

/** All of the tickets change, or none does. */
export const updateTickets = (ticketIds: readonly string[], changes: TicketChanges): AsyncThunk =>
  enqueue(() => ticketIds.map((ticketId) => ({ kind: 'update', ticketId, payload: changes })));

export const updateTicket = (ticketId: string, changes: TicketChanges): AsyncThunk =>
  updateTickets([ticketId], changes);

export const takeTicket = (ticketId: string): AsyncThunk =>
  enqueue(() => [{ kind: 'take', ticketId, payload: {} }]);

export const deleteTicket = (ticketId: string): AsyncThunk =>
  enqueue(() => [{ kind: 'delete', ticketId, payload: {} }]);

export const resendReply = (ticketId: string, commentId: string): AsyncThunk =>
  enqueue(() => [{ kind: 'resend', ticketId, payload: { commentId } }]);
