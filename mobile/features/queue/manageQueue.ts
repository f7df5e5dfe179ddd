import type { AsyncThunk } from '@/store/types';
import { checkedAction } from './enqueue';
import { dependentsOf } from './ordering';
import type { PendingAction, TicketAction } from './pendingAction';
import { actionRested, selectActionsOf } from './queueSlice';
import { eraseActions, sendWork } from './sender';
import { amendAction, changeWork } from './workStorage';

/** Sends it again at once, under the same key. `edited` replaces what a refused action says. */
export const retryAction =
  (id: string, edited?: TicketAction): AsyncThunk =>
  async (dispatch) => {
    await dispatch(
      amendAction(id, (action) => ({
        ...action,
        ...(edited && action.failure?.cause === 'refused' && checkedAction(edited)),
        attempts: 0,
        failure: null,
      })),
    );
    dispatch(actionRested(id));
    void dispatch(sendWork());
  };

/** Discards an action together with its `dependentsOf`. */
export const discardAction =
  (action: PendingAction): AsyncThunk =>
  (dispatch, getState) => {
    const dependents = dependentsOf(action, selectActionsOf(getState(), action.ticketId));
    return dispatch(eraseActions([action, ...dependents]));
  };

export const discardUnreadable = (name: string): AsyncThunk =>
  changeWork(() => ({ unreadable: { [name]: null } }));
