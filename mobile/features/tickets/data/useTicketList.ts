import { ticketPageSchema, type TicketQuery } from '@rovedesk/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { selectOnline } from '@/features/connection/connectionSlice';
import { callForCopy, takeIn } from '@/features/copy/takeIn';
import { syncNow } from '@/features/sync/pullChanges';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { createListSelector } from './listSelectors';

export const TYPING_PAUSE_MS = 250;
/** The next page is fetched this many rows before it is needed. */
const LOOKAHEAD = 20;

export interface TicketList {
  /** Saved matches at once. The server's join them as they arrive. */
  ids: string[];
  /** The server may have matches that are not here yet. */
  loading: boolean;
  failed: boolean;
  /** Tell the list the index of the last row in view. */
  reach: (index: number) => void;
  refresh: () => Promise<void>;
}

interface Paging {
  key: string;
  /** Undefined before the first page, and null after the last. */
  cursor: string | null | undefined;
  rows: number;
  wantsMore: boolean;
  failed: boolean;
}

const firstPage = (key: string): Paging => ({
  key,
  cursor: undefined,
  rows: 0,
  wantsMore: true,
  failed: false,
});

const sameIds = (a: string[], b: string[]): boolean =>
  a === b || (a.length === b.length && a.every((id, index) => id === b[index]));

function copyHasEveryMatch({ copy: { meta } }: RootState, { filter }: TicketQuery): boolean {
  return filter !== undefined && filter !== 'resolved' && meta.syncedAt !== null && !meta.truncated;
}

/** Tickets that match a query, from the phone's copy, which the server's pages fill in. */
export function useTicketList(given: TicketQuery): TicketList {
  const dispatch = useAppDispatch();
  const queryText = JSON.stringify(given);
  const query = useMemo(() => JSON.parse(queryText) as TicketQuery, [queryText]);

  const selectIds = useMemo(() => createListSelector(query), [query]);
  const ids = useAppSelector(selectIds, sameIds);

  const asksServer = useAppSelector(
    (state) => selectOnline(state) && !copyHasEveryMatch(state, query),
  );
  const key = `${useAppSelector((state) => state.copy.generation)} ${asksServer} ${queryText}`;
  const [paging, setPaging] = useState(() => firstPage(key));
  if (paging.key !== key) setPaging(firstPage(key));

  const { cursor, failed } = paging;
  const loading = asksServer && paging.wantsMore && cursor !== null && !failed;

  useEffect(() => {
    if (!loading) return undefined;
    let current = true;
    async function fetchPage(): Promise<void> {
      try {
        const request = { url: '/tickets', params: { ...query, cursor } };
        const { items, nextCursor } = await dispatch(callForCopy(request, ticketPageSchema));
        dispatch(takeIn({ reports: items.map((ticket) => ({ ticket })) }));
        if (!current) return;
        setPaging((was) => ({
          ...was,
          cursor: nextCursor,
          rows: was.rows + items.length,
          wantsMore: false,
        }));
      } catch {
        if (current) setPaging((was) => ({ ...was, failed: true }));
      }
    }
    const timer = setTimeout(fetchPage, query.q && !cursor ? TYPING_PAUSE_MS : 0);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [dispatch, loading, key, query, cursor]);

  const reach = useCallback(
    (index: number) => {
      // Rows that were fetched may have left the list since, as when they were resolved.
      const nearsEnd = ({ rows }: Paging): boolean =>
        index + LOOKAHEAD >= Math.min(rows, ids.length);
      setPaging((was) => (!was.wantsMore && nearsEnd(was) ? { ...was, wantsMore: true } : was));
    },
    [ids.length],
  );

  const refresh = useCallback(async () => {
    await dispatch(syncNow());
    setPaging((was) => (was.failed ? { ...was, failed: false } : was));
  }, [dispatch]);

  return { ids, loading, failed, reach, refresh };
}
