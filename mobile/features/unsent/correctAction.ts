import { editDraftKey } from '@/features/drafts/draft';
import { discardDraft } from '@/features/drafts/editDraft';
import { discardAction, retryAction } from '@/features/queue/manageQueue';
import type { PendingAction, TicketAction } from '@/features/queue/pendingAction';
import { ignoreFailure } from '@/store/Failure';
import type { AsyncThunk } from '@/store/types';

/** The draft of an action's correction goes last, so that a failure in between loses nothing. */
const thenDropEdit =
  (actionId: string, first: AsyncThunk): AsyncThunk =>
  async (dispatch) => {
    await dispatch(first);
    await dispatch(discardDraft(editDraftKey(actionId))).catch(ignoreFailure);
  };

export const resendEdited = (actionId: string, edited: TicketAction): AsyncThunk =>
  thenDropEdit(actionId, retryAction(actionId, edited));

export const discardWithEdit = (action: PendingAction): AsyncThunk =>
  thenDropEdit(action.id, discardAction(action));
