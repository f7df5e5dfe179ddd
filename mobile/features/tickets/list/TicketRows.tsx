import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCell } from '@/components/layout/ListCell';
import { useSingleTap } from '@/hooks/useSingleTap';
import { openTicket, useOpenTicketId } from '@/navigation/openTicket';
import { space } from '@/theme';
import type { TicketList } from '../data/useTicketList';
import { useTake } from '../parts/useTake';
import { TicketRow } from './TicketRow';
import type { Selection } from './useSelection';

interface Props extends Pick<
  FlashListProps<string>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'refreshing' | 'onRefresh'
> {
  list: TicketList;
  /** The list returns to its top when this changes. */
  queryKey: string;
  selection: Selection;
}

const keyOf = (id: string): string => id;
// Left on, it would follow a changed ticket to its new place, and hide new ones above the top.
const NO_ANCHOR = { disabled: true };
// A phone's default. A browser's is twice this, and each chip or letter renders all those rows.
const DRAW_DISTANCE = 250;

export function TicketRows({
  list,
  queryKey,
  selection: { selected, toggle },
  ...slots
}: Props): ReactNode {
  const rows = useRef<FlashListRef<string>>(null);
  const openId = useOpenTicketId();
  const take = useSingleTap(useTake());

  useScrollToTop(rows);
  useLayoutEffect(() => rows.current?.scrollToTop({ animated: false }), [queryKey]);

  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item: id }) => (
      <TicketRow
        id={id}
        checked={selected?.has(id)}
        current={id === openId}
        onOpen={openTicket}
        onToggle={toggle}
        onTake={take}
      />
    ),
    [selected, openId, toggle, take],
  );

  return (
    <FlashList
      {...slots}
      ref={rows}
      testID="ticket-list"
      data={list.ids}
      keyExtractor={keyOf}
      CellRendererComponent={ListCell}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      onViewableItemsChanged={({ viewableItems }) => list.reach(viewableItems.at(-1)?.index ?? 0)}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.md } });
