import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { restoreSession } from '@/features/session/restoreSession';
import { useAppDispatch } from '@/store/hooks';

export function StorageUnavailableScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="lock-closed-outline"
        text={t('shell.storageUnavailable')}
        hint={t('shell.storageUnavailableHint')}
        action={{ label: t('common.tryAgain'), onPress: () => void dispatch(restoreSession()) }}
      />
    </Screen>
  );
}
