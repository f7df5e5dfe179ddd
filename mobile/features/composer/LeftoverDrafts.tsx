import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { parseDraftKey } from '@/features/drafts/draft';
import { selectSyncState } from '@/features/queue/queueSlice';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';

/** For a ticket that takes no more writing: the way to what the user had written for it. */
export function LeftoverDrafts({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLeftovers = useAppSelector(
    (state) =>
      selectSyncState(state, ticketId) === 'failed' ||
      Object.keys(state.drafts).some((key) => parseDraftKey(key).ownerId === ticketId),
  );
  if (!hasLeftovers) return null;
  return (
    <Notice
      tone="warning"
      icon="create-outline"
      text={t('composer.leftovers')}
      action={{ label: t('unsent.review'), onPress: () => navigation.navigate('UnsentWork') }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { margin: space.md, marginBottom: 0 } });
