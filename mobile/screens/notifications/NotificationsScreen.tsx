import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('shell.tabs.Notifications')} />;
}
