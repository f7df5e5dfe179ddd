import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { selectOnline } from '@/features/connection/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';

/** The banner of a screen whose changes aren't queued. */
export function NeedsConnection(): ReactNode {
  const { t } = useTranslation();
  if (useAppSelector(selectOnline)) return null;
  return (
    <Notice
      tone="offline"
      icon="cloud-offline-outline"
      text={t('settings.offline')}
      style={{ marginTop: space.md }}
    />
  );
}
