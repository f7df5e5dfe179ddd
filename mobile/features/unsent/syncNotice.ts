import { MINUTE_MS, timeAfter } from '@rovedesk/core';
import type { IconName } from '@/components/ui/Icon';
import { selectNow, selectOnline } from '@/features/connection/connectionSlice';
import { selectActions } from '@/features/queue/queueSlice';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/time';
import type { RootState } from '@/store/types';
import type { PairName } from '@/theme';
import { selectAttentionCount } from './unsentSelectors';

interface SyncNotice {
  tone: PairName;
  icon?: IconName;
  text: string;
  detail?: string;
}

function offlineDetail(state: RootState): string {
  const { syncedAt } = state.copy.meta;
  const count = selectActions(state).length;
  const synced = syncedAt
    ? t('unsent.banner.synced', { time: formatDateTime(syncedAt, selectNow(state)) })
    : t('unsent.banner.neverSynced');
  return count > 0 ? t('unsent.banner.unsent', { synced, count }) : synced;
}

/** Null during an ordinary save, so that nothing flashes or moves for it. */
export function selectSyncNotice(state: RootState): SyncNotice | null {
  if (!selectOnline(state)) {
    const text = t('unsent.banner.offline');
    return { tone: 'offline', icon: 'cloud-offline-outline', text, detail: offlineDetail(state) };
  }
  const count = selectAttentionCount(state);
  if (count > 0) return { tone: 'danger', text: t('unsent.banner.attention', { count }) };

  const actions = selectActions(state);
  const aMinuteAgo = timeAfter(selectNow(state), -MINUTE_MS);
  if (!actions.some(({ attempts, createdAt }) => attempts > 0 || createdAt < aMinuteAgo))
    return null;
  const text = t('unsent.banner.waiting', { count: actions.length });
  return { tone: 'warning', icon: 'cloud-upload-outline', text };
}
