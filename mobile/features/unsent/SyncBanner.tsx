import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { selectNow, selectOnline } from '@/features/connection/connectionSlice';
import { selectActions } from '@/features/queue/queueSlice';
import { formatDateTime } from '@/i18n/time';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { selectAttentionCount, selectIsDelayed } from './unsentSelectors';

/** Shows while offline, or while work is stuck. An ordinary save passes without it. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useAppSelector(selectOnline);
  const now = useAppSelector(selectNow);
  const syncedAt = useAppSelector((state) => (online ? null : state.copy.meta.syncedAt));
  const unsent = useAppSelector((state) => selectActions(state).length);
  const attention = useAppSelector(selectAttentionCount);
  const delayed = useAppSelector(selectIsDelayed);
  const action = {
    label: t(attention > 0 ? 'unsent.review' : 'unsent.view'),
    onPress: () => navigation.navigate('UnsentWork'),
  };

  if (!online) {
    const details = [
      syncedAt
        ? t('unsent.banner.synced', { time: formatDateTime(syncedAt, now) })
        : t('unsent.banner.neverSynced'),
      unsent > 0 && t('unsent.banner.unsent', { count: unsent }),
    ];
    return (
      <Notice
        tone="offline"
        icon="cloud-offline-outline"
        text={t('unsent.banner.offline')}
        detail={details.filter(Boolean).join(' · ')}
        action={unsent + attention > 0 ? action : undefined}
        style={styles.banner}
      />
    );
  }
  if (attention > 0) {
    const text = t('unsent.banner.attention', { count: attention });
    return <Notice tone="danger" text={text} action={action} style={styles.banner} />;
  }
  return (
    delayed && (
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        text={t('unsent.banner.waiting', { count: unsent })}
        action={action}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({ banner: { marginTop: space.md } });
