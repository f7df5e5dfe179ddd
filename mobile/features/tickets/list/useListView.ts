import { createSelector } from '@reduxjs/toolkit';
import { filtersFor } from '@rovedesk/core';
import { useCallback } from 'react';
import { selectMe } from '@/features/directory/selectors';
import { preferencesChanged, type ListView } from '@/features/preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { withFilter } from './listView';

// A change of role can take the remembered chip away.
const selectListView = createSelector(
  [(state: RootState) => state.preferences.listView, selectMe],
  (view, me) => (filtersFor(me).includes(view.filter) ? view : withFilter(view, 'my_open')),
);

/** The chip, sort and narrowing, which outlast a restart. */
export function useListView(): [ListView, (view: ListView) => void] {
  const dispatch = useAppDispatch();
  const setView = useCallback(
    (listView: ListView) => void dispatch(preferencesChanged({ listView })),
    [dispatch],
  );
  return [useAppSelector(selectListView), setView];
}
