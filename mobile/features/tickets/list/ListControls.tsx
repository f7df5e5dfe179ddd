import { filtersFor } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { selectMe } from '@/features/directory/selectors';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { selectFilterCounts } from '../data/listSelectors';
import { appliedNarrowings, withFilter, type ListViewProps } from './listView';
import { ViewSheet } from './ViewSheet';

interface Props extends ListViewProps {
  search: string;
  onSearch: (text: string) => void;
}

/** A search looks through every ticket, so while there is one, no chip is on. */
export function ListControls({ view, onChange, search, onSearch }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const me = useAppSelector(selectMe);
  const counts = useAppSelector(selectFilterCounts, shallowEqual);
  const [adjusting, setAdjusting] = useState(false);
  const searching = search.trim() !== '';
  const adjusted = view.sort !== 'updated' || appliedNarrowings(view).length > 0;

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchBox
          label={t('ticketList.search')}
          placeholder={t('ticketList.searchPlaceholder')}
          value={search}
          onChangeText={onSearch}
          style={styles.search}
        />
        {!searching && (
          <IconButton
            icon="options-outline"
            variant={adjusted ? 'filled' : 'tinted'}
            label={t('ticketList.view.title')}
            onPress={() => setAdjusting(true)}
          />
        )}
      </View>
      <ChipRow
        wraps={isWide}
        label={t('ticketList.show')}
        options={filtersFor(me).map((filter) => ({
          value: filter,
          label: t(`ticketList.filter.${filter}`),
          count: filter === 'resolved' ? undefined : counts[filter],
        }))}
        value={searching ? undefined : view.filter}
        onChange={(filter) => {
          onSearch('');
          onChange(withFilter(view, filter));
        }}
      />
      {adjusting && (
        <ViewSheet view={view} onChange={onChange} onClose={() => setAdjusting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingTop: space.md, paddingBottom: space.xxs },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  search: { flex: 1 },
});
