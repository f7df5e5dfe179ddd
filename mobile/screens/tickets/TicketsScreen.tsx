import { oversees } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { selectMe } from '@/features/directory/selectors';
import { useTicketList } from '@/features/tickets/data/useTicketList';
import { AppliedNarrowings } from '@/features/tickets/list/AppliedNarrowings';
import { BulkActions } from '@/features/tickets/list/BulkActions';
import { EmptyList } from '@/features/tickets/list/EmptyList';
import { ListControls } from '@/features/tickets/list/ListControls';
import { PeopleStrip } from '@/features/tickets/list/PeopleStrip';
import { TicketRows } from '@/features/tickets/list/TicketRows';
import { useListView } from '@/features/tickets/list/useListView';
import { useSelection } from '@/features/tickets/list/useSelection';
import { BandButton } from '@/features/tickets/parts/BandButton';
import { ListEnd } from '@/features/tickets/parts/ListEnd';
import { SyncBanner } from '@/features/unsent/SyncBanner';
import { useAppSelector } from '@/store/hooks';

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useAppSelector(selectMe);
  const [view, onChange] = useListView();
  const [search, setSearch] = useState('');
  const [refreshingBy, setRefreshingBy] = useState<'pull' | 'button'>();
  const q = search.trim();
  const query = q ? { q } : view;
  const list = useTicketList(query);
  const selection = useSelection(list.ids);
  const { selected } = selection;
  const hasRows = list.ids.length > 0;
  const allSelected = hasRows && selected?.size === list.ids.length;
  const showsPeople = oversees(me) && (view.filter === 'all_open' || view.filter === 'overdue');

  async function refresh(by: typeof refreshingBy): Promise<void> {
    setRefreshingBy(by);
    await list.refresh();
    setRefreshingBy(undefined);
  }

  const actions = selected ? (
    <BandButton
      label={t(allSelected ? 'ticketList.selection.none' : 'ticketList.selection.all')}
      onPress={() => selection.select(allSelected ? [] : list.ids)}
    />
  ) : (
    <>
      <IconButton
        variant="band"
        icon="checkbox-outline"
        label={t('ticketList.selection.start')}
        disabled={!hasRows}
        onPress={() => selection.select([])}
      />
      <IconButton
        variant="band"
        icon="refresh-outline"
        label={t('ticketList.refresh')}
        busy={refreshingBy === 'button'}
        onPress={() => refresh('button')}
      />
    </>
  );

  return (
    <Screen
      body="plain"
      title={
        selected ? t('ticketList.selection.count', { count: selected.size }) : t('ticketList.title')
      }
      onClose={selected && selection.end}
      actions={actions}
      banner={<SyncBanner />}
      footer={selected && <BulkActions selected={selected} onDone={selection.end} />}
    >
      <ListControls view={view} onChange={onChange} search={search} onSearch={setSearch} />
      <TicketRows
        list={list}
        queryKey={JSON.stringify(query)}
        selection={selection}
        refreshing={refreshingBy === 'pull'}
        onRefresh={() => refresh('pull')}
        ListHeaderComponent={
          q ? null : (
            <>
              {showsPeople && <PeopleStrip view={view} onChange={onChange} />}
              <AppliedNarrowings view={view} onChange={onChange} />
            </>
          )
        }
        ListEmptyComponent={
          <EmptyList list={list} searching={q !== ''} view={view} onChange={onChange} />
        }
        ListFooterComponent={hasRows ? <ListEnd list={list} /> : null}
      />
    </Screen>
  );
}
