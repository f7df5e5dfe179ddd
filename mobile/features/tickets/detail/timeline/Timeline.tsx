import type { Ticket } from '@rovedesk/core';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCell } from '@/components/layout/ListCell';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { selectTimeline, type TimelineEntry } from '../../data/timelineSelectors';
import { CommentBox } from './CommentBox';
import { Entry } from './Entry';
import { JumpButton } from './JumpButton';
import { TimelineEnd } from './TimelineEnd';
import { useTimelineScroll } from './useTimelineScroll';

interface Props {
  ticket: Ticket;
  editable: boolean;
  /** Scrolls away above the conversation. */
  children: ReactNode;
}

const keyOf = ({ kind, id }: TimelineEntry): string => `${kind} ${id}`;
const kindOf = ({ kind }: TimelineEntry): string => kind;

export function Timeline({ ticket, editable, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { entries, photos } = useAppSelector((state) => selectTimeline(state, ticket.id));
  const { listProps, farEnd, jumpTo } = useTimelineScroll(entries);
  const renderEntry = useCallback<ListRenderItem<TimelineEntry>>(
    ({ item }) => <Entry entry={item} editable={editable} />,
    [editable],
  );

  const header = (
    <>
      {children}
      <View style={styles.heading}>
        <Icon name="chatbubbles-outline" color="brand" />
        <Text role="heading" aria-level={2} variant="heading" color="brand">
          {t('ticketDetail.timeline.title')}
        </Text>
      </View>
      <CommentBox
        kind="description"
        authorId={ticket.creatorId}
        createdAt={ticket.createdAt}
        body={ticket.description}
        photos={photos}
      />
    </>
  );

  return (
    <View style={styles.timeline}>
      <FlashList
        {...listProps}
        testID="timeline"
        data={entries}
        keyExtractor={keyOf}
        CellRendererComponent={ListCell}
        getItemType={kindOf}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        ListFooterComponent={<TimelineEnd ticketId={ticket.id} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {farEnd && <JumpButton to={farEnd} onPress={() => jumpTo(farEnd)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xxs,
    paddingHorizontal: space.xs,
  },
});
