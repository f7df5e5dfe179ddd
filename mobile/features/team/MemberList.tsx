import type { User } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { selectListEntries, selectMe } from '@/features/directory/selectors';
import { useAppSelector } from '@/store/hooks';
import { describePosition } from './describePosition';

interface Props {
  title?: string;
  users: User[];
  onSelect: (user: User) => void;
}

export function MemberList({ title, users, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useAppSelector(selectMe);
  const groups = useAppSelector((state) => selectListEntries(state, 'groups'));
  if (users.length === 0) return null;
  return (
    <Card flush title={title}>
      {users.map((user, index) => (
        <ListRow
          key={user.id}
          chevron
          divided={index > 0 || title !== undefined}
          leading={<Avatar name={user.name} tone={user.active ? 'info' : 'neutral'} />}
          label={user.id === me.id ? t('team.you', { name: user.name }) : user.name}
          detail={[user.email, describePosition(user, groups)]}
          onPress={() => onSelect(user)}
        />
      ))}
    </Card>
  );
}
