import { searchUsers, type User } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/SearchBox';
import { selectUsers } from '@/features/directory/selectors';
import { NeedsConnection } from '@/features/settings/NeedsConnection';
import { ReactivateDialog } from '@/features/team/activationDialogs';
import { InviteSheet } from '@/features/team/InviteSheet';
import { MemberList } from '@/features/team/MemberList';
import { MemberSheet } from '@/features/team/MemberSheet';
import type { StackProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';

export function TeamScreen({ navigation }: StackProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const users = useAppSelector(selectUsers);
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const [selected, select] = useState<User | null>(null);
  const found = searchUsers(users, search);

  return (
    <Screen
      title={t('team.title')}
      subtitle={t('team.active', { count: users.filter(({ active }) => active).length })}
      onBack={navigation.goBack}
      banner={<NeedsConnection />}
      footer={
        <Button
          icon="person-add-outline"
          label={t('team.invite')}
          onPress={() => setInviting(true)}
        />
      }
    >
      {users.length > 1 && (
        <SearchBox label={t('team.search')} value={search} onChangeText={setSearch} />
      )}
      <MemberList users={found.filter(({ active }) => active)} onSelect={select} />
      <MemberList
        title={t('team.deactivatedHeading')}
        users={found.filter(({ active }) => !active)}
        onSelect={select}
      />
      {found.length === 0 && <EmptyState icon="search-outline" text={t('common.noMatches')} />}
      {users.length === 1 && (
        <EmptyState icon="people-outline" text={t('team.alone')} hint={t('team.aloneHint')} />
      )}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {selected?.active === true && <MemberSheet user={selected} onClose={() => select(null)} />}
      {selected?.active === false && (
        <ReactivateDialog user={selected} onClose={() => select(null)} />
      )}
    </Screen>
  );
}
