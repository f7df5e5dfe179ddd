import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { NotificationList } from '@/features/notifications/NotificationList';
import { selectUnreadCount } from '@/features/notifications/notificationsSlice';
import { PermissionBanner } from '@/features/notifications/PermissionBanner';
import { markRead } from '@/features/notifications/syncNotifications';
import { BandButton } from '@/features/tickets/parts/BandButton';
import { SyncBanner } from '@/features/unsent/SyncBanner';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnread = useAppSelector(selectUnreadCount) > 0;
  return (
    <Screen
      body="plain"
      title={t('shell.tabs.Notifications')}
      actions={
        hasUnread && (
          <BandButton
            label={t('notifications.markAllRead')}
            onPress={() => dispatch(markRead({ all: true }))}
          />
        )
      }
      banner={
        <>
          <SyncBanner />
          <PermissionBanner />
        </>
      }
    >
      <NotificationList />
    </Screen>
  );
}
