import { LIMITS } from '@rovedesk/core';
import * as z from 'zod';
import { decodeRow, encodeRow } from '@/store/storedFormat';
import type { AsyncThunk } from '@/store/types';

const REMEMBERED = 4 * LIMITS.pageSize;

/** Those of `ids` that no run or tab of the app has yet passed for this deed. */
export const firstTime =
  (deed: 'raised' | 'tapped' | 'asked', ids: string[]): AsyncThunk<string[]> =>
  (_dispatch, _getState, { services: { storage, tabs } }) => {
    const key = `alerts/${deed}`;
    return tabs.exclusive(key, async () => {
      const done = decodeRow((await storage.read(key)).get(key), z.array(z.string())) ?? [];
      const fresh = ids.filter((id) => !done.includes(id));
      if (fresh.length > 0) {
        await storage.write({ [key]: encodeRow([...fresh, ...done].slice(0, REMEMBERED)) });
      }
      return fresh;
    });
  };
