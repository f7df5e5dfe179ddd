import type { TicketDetail } from '@rovedesk/core';
import type { AxiosRequestConfig } from 'axios';
import type * as z from 'zod';
import { callApi } from '@/features/connection/callApi';
import { selectMe } from '@/features/directory/selectors';
import { selectSignedIn } from '@/features/session/sessionSlice';
import { Failure } from '@/store/Failure';
import type { AsyncThunk, Thunk } from '@/store/types';
import { received, trimmed, type Intake } from './copySlice';
import type { Report } from './mergeRecords';

/** `callApi` for a reply that feeds the copy. It is stale if the copy was replaced meanwhile. */
export const callForCopy =
  <Reply>(request: AxiosRequestConfig, schema: z.ZodType<Reply>): AsyncThunk<Reply> =>
  async (dispatch, getState) => {
    if (!selectSignedIn(getState())) throw new Failure('stale');
    const { generation } = getState().copy;
    const reply = await dispatch(callApi(request, schema));
    if (generation !== getState().copy.generation) throw new Failure('stale');
    return reply;
  };

/** The one way in for what the server says: sync, lists, searches, details and write replies. */
export const takeIn =
  (intake: Intake): Thunk =>
  (dispatch, getState) => {
    const me = selectMe(getState());
    const viewer = intake.sync?.directory?.users.find(({ id }) => id === me.id) ?? me;
    dispatch(received({ ...intake, viewer }));
  };

export function detailReport(detail: TicketDetail, since: number): Report {
  const { comments, attachments, events, ...ticket } = detail;
  return { ticket, entries: { comments, attachments, events }, since };
}

/** Run only while no list is on screen, since it may take rows out of one. */
export const trimCopy = (): Thunk => (dispatch, getState) => {
  const state = getState();
  if (!selectSignedIn(state)) return;
  dispatch(trimmed({ userId: selectMe(state).id, inUse: Object.keys(state.queue.byTicket) }));
};
