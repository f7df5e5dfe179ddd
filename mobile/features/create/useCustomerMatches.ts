import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  compareText,
  customerSchema,
  customerSearchText,
  holdsEveryWord,
  LIMITS,
  pageOf,
  parseCustomerSearch,
  type Customer,
} from '@rovedesk/core';
import { useEffect, useMemo, useState } from 'react';
import { callApi } from '@/features/connection/callApi';
import { selectOnline } from '@/features/connection/connectionSlice';
import { LATEST_ONLY, selectAllTickets } from '@/features/tickets/data/ticketSelectors';
import { TYPING_PAUSE_MS } from '@/features/tickets/data/useTicketList';
import { ignoreFailure } from '@/store/Failure';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const SHORTEST_SEARCH = 2;
const NOBODY: readonly Customer[] = [];

const customerPageSchema = pageOf(customerSchema);
const searchTextOf = weakMapMemoize(customerSearchText);

function firstOfEachAddress(customers: readonly Customer[]): Customer[] {
  const seen = new Set<string>();
  return customers.filter(({ email }) => !seen.has(email) && seen.add(email));
}

/** The customers of the tickets on this phone, the most recently active first. */
const selectSavedCustomers = createSelector(
  [selectAllTickets],
  (tickets) =>
    firstOfEachAddress(
      [...tickets]
        .sort((a, b) => compareText(b.updatedAt, a.updatedAt))
        .map(({ customer }) => customer),
    ),
  LATEST_ONLY,
);

/** Customers by any part of their address, name or phone: the phone's at once, then the server's. */
export function useCustomerMatches(typed: string): Customer[] {
  const dispatch = useAppDispatch();
  const q = typed.trim();
  const searches = q.length >= SHORTEST_SEARCH && q.length <= LIMITS.search;
  const saved = useAppSelector((state) => (searches ? selectSavedCustomers(state) : NOBODY));
  const asksServer = useAppSelector(selectOnline) && searches;
  const [fetched, setFetched] = useState(NOBODY);

  useEffect(() => {
    if (!asksServer) return undefined;
    let current = true;
    async function fetchMatches(): Promise<void> {
      const request = callApi({ url: '/customers', params: { q } }, customerPageSchema);
      const page = await dispatch(request).catch(ignoreFailure);
      if (current && page) setFetched(page.items);
    }
    const timer = setTimeout(fetchMatches, TYPING_PAUSE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [dispatch, asksServer, q]);

  return useMemo(() => {
    if (!searches) return [];
    const words = parseCustomerSearch(q);
    return firstOfEachAddress(
      [...saved, ...fetched].filter((customer) => holdsEveryWord(searchTextOf(customer), words)),
    );
  }, [searches, q, saved, fetched]);
}
