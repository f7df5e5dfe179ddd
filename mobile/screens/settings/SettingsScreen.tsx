import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@rovedesk/core';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { selectHelpdesk, selectMe } from '@/features/directory/selectors';
import { AlertsCard } from '@/features/settings/AlertsCard';
import { AppearanceCard } from '@/features/settings/AppearanceCard';
import { NeedsConnection } from '@/features/settings/NeedsConnection';
import { ProfileCard } from '@/features/settings/ProfileCard';
import { SessionCard } from '@/features/settings/SessionCard';
import { useAppSelector } from '@/store/hooks';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const helpdesk = useAppSelector(selectHelpdesk);
  const me = useAppSelector(selectMe);
  return (
    <Screen title={t('shell.tabs.Settings')} subtitle={helpdesk.name} banner={<NeedsConnection />}>
      <ProfileCard />
      {isAdmin(me) && (
        <Card flush>
          <ListRow
            chevron
            icon="people-outline"
            label={t('team.title')}
            detail={t('settings.teamHint')}
            onPress={() => navigation.navigate('Team')}
          />
          <ListRow
            chevron
            divided
            icon="list-outline"
            label={t('lists.title')}
            detail={t('settings.listsHint')}
            onPress={() => navigation.navigate('Lists')}
          />
        </Card>
      )}
      <AlertsCard />
      <AppearanceCard />
      <SessionCard />
      <Text variant="caption" color="textMuted" centered>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
