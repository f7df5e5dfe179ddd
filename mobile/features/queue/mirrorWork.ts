import { LIMITS } from '@rovedesk/core';
import { selectOnline } from '@/features/connection/connectionSlice';
import { takeIn } from '@/features/copy/takeIn';
import { selectAccount } from '@/features/session/sessionSlice';
import { fetchTimelines } from '@/features/sync/pullTimelines';
import type { AsyncThunk } from '@/store/types';
import { selectActions } from './queueSlice';
import { sendWork } from './sender';
import { decodeWork, isStillSignedIn, WORK_LOCK, workChanged, workPrefix } from './workStorage';

/** Takes in the rows of unsent work that another browser tab wrote. */
export const mirrorWork =
  (writtenKeys: string[]): AsyncThunk =>
  async (dispatch, getState, { services: { storage, tabs } }) => {
    const account = selectAccount(getState());
    const keys = writtenKeys.filter((key) => key.startsWith(workPrefix(account)));
    const readRow = async (key: string): Promise<[string, string | undefined]> => [
      key,
      (await storage.read(key)).get(key),
    ];

    const settled = await tabs.exclusive(WORK_LOCK, async () => {
      const { actions, ...rest } = decodeWork(await Promise.all(keys.map(readRow)), account);
      if (!isStillSignedIn(getState(), account)) return [];
      const queued = Object.entries(actions).filter(([, action]) => action !== null);
      dispatch(workChanged({ ...rest, actions: Object.fromEntries(queued) }));
      return selectActions(getState()).filter(({ id }) => actions[id] === null);
    });

    // What the other tab sent stays on screen until this tab has the result.
    if (settled.length > 0) {
      const ids = [...new Set(settled.map(({ ticketId }) => ticketId))].slice(0, LIMITS.pageSize);
      const online = selectOnline(getState());
      const reports = online ? await dispatch(fetchTimelines(ids)).catch(() => []) : [];
      dispatch(takeIn({ reports, settled }));
    }
    await dispatch(sendWork());
  };
