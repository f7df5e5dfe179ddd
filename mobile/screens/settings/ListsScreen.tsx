import { LIST_KINDS } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ListCard } from '@/features/lists/ListCard';
import { NeedsConnection } from '@/features/settings/NeedsConnection';
import type { StackProps } from '@/navigation/routes';

export function ListsScreen({ navigation }: StackProps<'Lists'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('lists.title')} onBack={navigation.goBack} banner={<NeedsConnection />}>
      {LIST_KINDS.map((kind) => (
        <ListCard key={kind} kind={kind} />
      ))}
    </Screen>
  );
}
