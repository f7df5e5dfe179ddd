import { LIMITS, MINUTE_MS, syncPageSchema, workloadSchema, type SyncPage } from '@rovedesk/core';
import { resyncStarted, workloadReceived } from '@/features/copy/copySlice';
import { callForCopy, takeIn } from '@/features/copy/takeIn';
import { backoffsEnded, selectActions } from '@/features/queue/queueSlice';
import { eraseSettled, sendWork } from '@/features/queue/sender';
import { selectSignedIn } from '@/features/session/sessionSlice';
import type { AsyncThunk } from '@/store/types';
import { fetchTimelines, pullOwnTimelines } from './pullTimelines';

export const POLL_MS = 15_000;

/** Less than a minute is the reply's time on the way, not a wrong clock. */
function clockOffsetMs({ serverTime }: SyncPage, phoneTime: number): number {
  const offset = Date.parse(serverTime) - phoneTime;
  return Math.abs(offset) < MINUTE_MS ? 0 : offset;
}

const pullPage =
  (): AsyncThunk<SyncPage> =>
  async (dispatch, getState, { services }) => {
    const unsure = selectActions(getState()).slice(0, LIMITS.pageSize);
    const params = {
      cursor: getState().copy.meta.cursor,
      pending: unsure.map(({ id }) => id).join(',') || null,
    };
    const page = await dispatch(callForCopy({ url: '/sync', params }, syncPageSchema));
    const sync = { ...page, clockOffsetMs: clockOffsetMs(page, services.clock.now()) };
    if (page.reset) dispatch(resyncStarted(page));

    // A pending comment may give way only to the saved one, so its timeline is fetched first.
    const settled = unsure.filter(({ id }) => page.applied.includes(id));
    const ticketIds = new Set(settled.map(({ ticketId }) => ticketId));
    const details = settled.length > 0 ? await dispatch(fetchTimelines([...ticketIds])) : [];
    const others = [...page.tickets, ...page.removed]
      .filter(({ id }) => !ticketIds.has(id))
      .map((ticket) => ({ ticket }));

    dispatch(takeIn({ reports: [...others, ...details], settled, sync }));
    await dispatch(eraseSettled(settled));
    return page;
  };

/** One pass of the sync loop. */
export const pullChanges =
  (): AsyncThunk<number | void> =>
  async (dispatch, getState, { thumbnails }) => {
    if (!selectSignedIn(getState())) return;
    let page: SyncPage;
    do page = await dispatch(pullPage());
    while (page.hasMore);

    if (getState().copy.meta.truncated) {
      const { items } = await dispatch(callForCopy({ url: '/tickets/counts' }, workloadSchema));
      dispatch(workloadReceived(items));
    }
    const moreTimelines = await dispatch(pullOwnTimelines());
    void thumbnails.run();
    return moreTimelines ? 0 : POLL_MS;
  };

/** Pulls what changed. It never rejects: `selectOnline` tells how it went. */
export const syncNow =
  (): AsyncThunk =>
  (_dispatch, _getState, { sync }) =>
    sync.run();

/** Sends what is queued, pulls what changed, and stores the result. It never rejects. */
export const catchUp =
  (): AsyncThunk =>
  async (dispatch, _getState, { sync, flushCache }) => {
    dispatch(backoffsEnded());
    await Promise.all([dispatch(sendWork()), sync.run()]);
    await flushCache();
  };
