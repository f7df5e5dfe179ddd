import { LIMITS, timelinesReplySchema } from '@rovedesk/core';
import type { Report } from '@/features/copy/mergeRecords';
import { allRows, rowOf } from '@/features/copy/table';
import { callForCopy, detailReport, takeIn } from '@/features/copy/takeIn';
import { selectMe } from '@/features/directory/selectors';
import type { AsyncThunk } from '@/store/types';

/** Each ticket as it is now, with what its saved timeline lacks. */
export const fetchTimelines =
  (ids: string[]): AsyncThunk<Report[]> =>
  async (dispatch, getState) => {
    const { copy } = getState();
    const sinceOf = (id: string): number => rowOf(copy.timelines, id)?.revision ?? 0;
    const tickets = ids.map((id) => ({ id, since: sinceOf(id) }));
    const { items, removed } = await dispatch(
      callForCopy(
        { method: 'POST', url: '/sync/timelines', data: { tickets } },
        timelinesReplySchema,
      ),
    );
    return [
      ...items.map((detail) => detailReport(detail, sinceOf(detail.id))),
      // The server may not remember a deleted ticket's revision, but it is gone from what we held.
      ...removed.map((removal) => {
        const held = rowOf(copy.tickets, removal.id)?.revision ?? 0;
        return { ticket: { ...removal, revision: Math.max(removal.revision, held) } };
      }),
    ];
  };

export const pullTimelines =
  (ids: string[]): AsyncThunk =>
  async (dispatch) =>
    dispatch(takeIn({ reports: await dispatch(fetchTimelines(ids)) }));

/** Brings one batch of the user's own timelines up to date, and says whether more are behind. */
export const pullOwnTimelines = (): AsyncThunk<boolean> => async (dispatch, getState) => {
  const { copy } = getState();
  const me = selectMe(getState());
  const behind = allRows(copy.tickets)
    .filter(({ assigneeId }) => assigneeId === me.id)
    .filter(({ id, revision }) => (rowOf(copy.timelines, id)?.revision ?? 0) < revision)
    .map(({ id }) => id);
  if (behind.length > 0) await dispatch(pullTimelines(behind.slice(0, LIMITS.pageSize)));
  return behind.length > LIMITS.pageSize;
};
