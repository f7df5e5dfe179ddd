import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { selectOnline } from '@/features/connection/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { selectTimelineState } from '../../data/timelineSelectors';

/** Keeps a timeline that the phone holds only in part from passing for the whole. */
export function TimelineEnd({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const saved = useAppSelector((state) => selectTimelineState(state, ticketId));
  if (saved === 'current') return null;
  if (online) return saved === 'missing' && <Spinner />;
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      text={t(`ticketDetail.timeline.${saved}`)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginTop: space.xs } });
