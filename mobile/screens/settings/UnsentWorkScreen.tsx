import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { selectOnline } from '@/features/connection/connectionSlice';
import { UnsentItem } from '@/features/unsent/UnsentItem';
import { useUnsentRows } from '@/features/unsent/useUnsentRows';
import type { StackProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';

export function UnsentWorkScreen({ navigation }: StackProps<'UnsentWork'>): ReactNode {
  const { t } = useTranslation();
  const rows = useUnsentRows();
  const online = useAppSelector(selectOnline);
  const waitsForSignal = !online && rows.some(({ key }) => key === 'waiting');

  return (
    <Screen
      body="plain"
      title={t('unsent.title')}
      onBack={navigation.goBack}
      banner={
        waitsForSignal && (
          <Notice
            tone="offline"
            icon="cloud-offline-outline"
            text={t('unsent.offline')}
            style={styles.banner}
          />
        )
      }
    >
      {rows.length === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          text={t('unsent.empty')}
          hint={t('unsent.emptyHint')}
        />
      ) : (
        // Rows hold open dialogs, so they must not be recycled.
        <FlatList
          data={rows}
          renderItem={({ item }) => <UnsentItem row={item} />}
          keyExtractor={({ key }) => key}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: space.md },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
