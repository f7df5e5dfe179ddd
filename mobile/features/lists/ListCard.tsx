import type { ListEntry, ListKind } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { selectListEntries } from '@/features/directory/selectors';
import { RequestDialog } from '@/features/settings/RequestDialog';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { EntrySheet } from './EntrySheet';
import { deleteEntry } from './listRequests';

const ICONS: Record<ListKind, IconName> = {
  groups: 'people-outline',
  types: 'pricetag-outline',
  categories: 'folder-outline',
};

export function ListCard({ kind }: { kind: ListKind }): ReactNode {
  const { t } = useTranslation();
  const entries = useAppSelector((state) => selectListEntries(state, kind));
  const [editing, setEditing] = useState<{ entry?: ListEntry } | null>(null);
  const [deleting, setDeleting] = useState<ListEntry | null>(null);

  return (
    <Card
      flush
      icon={ICONS[kind]}
      title={t(`lists.${kind}.title`)}
      action={
        <Button
          variant="plain"
          compact
          icon="add"
          label={t('lists.add')}
          aria-label={t(`lists.${kind}.add`)}
          onPress={() => setEditing({})}
        />
      }
    >
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          divided
          label={entry.name}
          trailing={
            <View style={styles.buttons}>
              <IconButton
                icon="create-outline"
                label={t('lists.rename', { name: entry.name })}
                onPress={() => setEditing({ entry })}
              />
              <IconButton
                icon="trash-outline"
                label={t('lists.delete', { name: entry.name })}
                onPress={() => setDeleting(entry)}
              />
            </View>
          }
        />
      ))}
      {entries.length === 0 && (
        <Text variant="small" color="textMuted" style={styles.empty}>
          {t(`lists.${kind}.empty`)}
        </Text>
      )}
      {editing && <EntrySheet kind={kind} entry={editing.entry} onClose={() => setEditing(null)} />}
      {deleting && (
        <RequestDialog
          danger
          icon="trash-outline"
          title={t('lists.deleteTitle', { name: deleting.name })}
          message={t('lists.deleteMessage')}
          confirmLabel={t('common.delete')}
          request={deleteEntry(kind, deleting.id)}
          onDone={() => setDeleting(null)}
          onClose={() => setDeleting(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginEnd: -space.sm },
  empty: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
