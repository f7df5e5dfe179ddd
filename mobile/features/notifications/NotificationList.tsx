import { useFocusEffect, useIsFocused, useScrollToTop } from '@react-navigation/native';
import type { Notification } from '@rovedesk/core';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { selectOnline } from '@/features/connection/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AsyncThunk } from '@/store/types';
import { space } from '@/theme';
import { NotificationRow } from './NotificationRow';
import { loadOlderNotifications, syncNotifications } from './syncNotifications';

const renderRow: ListRenderItem<Notification> = ({ item }) => (
  <NotificationRow notification={item} />
);

export function NotificationList(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { items, unreadCount, nextCursor } = useAppSelector((state) => state.notifications);
  const hasOlder = useAppSelector(selectOnline) && Boolean(nextCursor);
  const focused = useIsFocused();
  const [failed, setFailed] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const list = useRef<FlatList<Notification>>(null);

  const load = useCallback(
    (page: AsyncThunk) => {
      setFailed(false);
      return dispatch(page).catch(() => setFailed(true));
    },
    [dispatch],
  );
  useScrollToTop(list);
  useFocusEffect(useCallback(() => void load(syncNotifications()), [load]));

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await load(syncNotifications());
    setRefreshing(false);
  }

  const failure = (page: AsyncThunk) => ({
    text: t('notifications.notLoaded'),
    action: { label: t('common.tryAgain'), onPress: () => load(page) },
  });
  const caughtUp = (
    <EmptyState
      icon="checkmark-done-outline"
      text={t('notifications.empty')}
      hint={t('notifications.emptyHint')}
    />
  );
  const awaitingFirst = failed ? (
    <EmptyState icon="cloud-offline-outline" {...failure(syncNotifications())} />
  ) : (
    <Spinner fill />
  );
  const awaitingOlder = failed ? (
    <Notice tone="warning" {...failure(loadOlderNotifications())} />
  ) : (
    <Spinner />
  );

  return (
    <FlatList
      ref={list}
      data={items}
      renderItem={renderRow}
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReached={focused && hasOlder ? () => load(loadOlderNotifications()) : undefined}
      ListEmptyComponent={unreadCount === null ? awaitingFirst : caughtUp}
      ListFooterComponent={hasOlder ? awaitingOlder : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: space.lg, paddingVertical: space.md },
});
