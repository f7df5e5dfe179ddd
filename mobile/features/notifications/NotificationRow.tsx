import type { Notification, NotificationKind } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { selectNow } from '@/features/connection/connectionSlice';
import { formatAgo } from '@/i18n/time';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { radius, space, themedStyles, type PairName } from '@/theme';
import { followAlert } from './followAlert';
import { markRead } from './syncNotifications';

const MARKS: Record<NotificationKind, { icon: IconName; tone: PairName }> = {
  new_ticket: { icon: 'ticket-outline', tone: 'new' },
  comment: { icon: 'chatbubble-outline', tone: 'open' },
  assigned: { icon: 'person-add-outline', tone: 'pending' },
};

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { id, kind, text, read, createdAt } = notification;
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const when = formatAgo(createdAt, useAppSelector(selectNow));
  const title = t(`notifications.kind.${kind}`);

  return (
    <View style={styles.card}>
      <Touchable
        role="button"
        aria-label={[...(read ? [] : [t('notifications.unread')]), title, text, when].join(', ')}
        onPress={() => dispatch(followAlert(notification))}
        style={styles.face}
      >
        {!read && <View style={styles.stripe} />}
        <Avatar {...MARKS[kind]} />
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text strong={!read} style={styles.title}>
              {title}
            </Text>
            {!read && <View style={styles.dot} />}
          </View>
          <Text variant="small" color="textSecondary" numberOfLines={3}>
            {text}
          </Text>
          <Text variant="caption" color="textMuted">
            {when}
          </Text>
        </View>
      </Touchable>
      {!read && (
        <IconButton
          icon="checkmark-outline"
          label={t('notifications.markRead', { text })}
          onPress={() => dispatch(markRead({ ids: [id] }))}
          style={styles.markRead}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadows.card },
  face: {
    flexDirection: 'row',
    gap: space.md,
    padding: 14,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: space.xs,
    backgroundColor: colors.primary,
  },
  words: { flex: 1, gap: space.xxs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingEnd: space.xxl },
  title: { flexShrink: 1 },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  markRead: { position: 'absolute', top: space.xxs, end: space.xxs },
}));
