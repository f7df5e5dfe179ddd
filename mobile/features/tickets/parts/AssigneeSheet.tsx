import { assignableUsers, openCountOf, searchUsers } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { OptionList } from '@/components/ui/OptionList';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { selectMe, selectUsers } from '@/features/directory/selectors';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { selectWorkload } from '../data/listSelectors';

interface Props {
  /** Given several groups, it offers the people who work in all of them. */
  groupId: string | null | readonly string[];
  /** Undefined for tickets whose assignees differ. */
  value: string | null | undefined;
  onPick: (assigneeId: string | null) => void;
  /** Also called after a pick. */
  onClose: () => void;
}

export function AssigneeSheet({ groupId, value, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useAppSelector(selectMe);
  const users = useAppSelector(selectUsers);
  const workload = useAppSelector(selectWorkload);
  const [typed, setTyped] = useState('');

  const groupIds = [groupId].flat();
  const people = groupIds.reduce(assignableUsers, assignableUsers(users, null));
  const options = searchUsers(people, typed).map(({ id, name }) => ({
    value: id,
    label: id === me.id ? t('tickets.assign.you', { name }) : name,
    detail: t('tickets.load.open', { count: openCountOf(workload, id) }),
    leading: <Avatar name={name} />,
  }));

  function pick(assigneeId: string | null): void {
    onClose();
    if (assigneeId !== value) onPick(assigneeId);
  }

  return (
    <Sheet
      title={t('tickets.assign.title')}
      onClose={onClose}
      pinned={
        <SearchBox label={t('tickets.assign.search')} value={typed} onChangeText={setTyped} />
      }
    >
      <View style={styles.shortcuts}>
        {value !== me.id && (
          <Button
            compact
            variant="tinted"
            icon="person-add-outline"
            label={t('tickets.assign.toMe')}
            onPress={() => pick(me.id)}
            style={styles.shortcut}
          />
        )}
        {value !== null && (
          <Button
            compact
            variant="tinted"
            icon="person-remove-outline"
            label={t('tickets.assign.nobody')}
            onPress={() => pick(null)}
            style={styles.shortcut}
          />
        )}
      </View>
      {groupIds.length > 1 && (
        <Notice tone="neutral" text={t('tickets.assign.severalGroups')} style={styles.notice} />
      )}
      {people.length > 0 && (
        <OptionList<string | null>
          label={t('tickets.field.assigneeId')}
          options={options}
          value={value}
          onChange={pick}
        />
      )}
      {people.length === 0 && groupIds.length === 1 && (
        <EmptyState icon="people-outline" text={t('tickets.assign.emptyGroup')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  shortcut: { flexGrow: 1 },
  notice: { marginHorizontal: space.lg, marginBottom: space.md },
});
