import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { AlertPermission } from '@/services/push/PushService';
import { useServices } from '@/services/ServicesContext';
import { ignoreFailure } from '@/store/Failure';
import { space } from '@/theme';

export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { push, connectivity } = useServices();
  const [permission, setPermission] = useState<AlertPermission>('granted');

  useFocusEffect(
    useCallback(() => {
      const check = (): void => void push.permission().then(setPermission, ignoreFailure);
      check();
      // The user may be back from the system's settings.
      return connectivity.onForegroundChange(check);
    }, [push, connectivity]),
  );

  if (permission === 'granted') return null;
  const ask = (): Promise<void> => push.askPermission().then(setPermission, ignoreFailure);
  const action =
    permission === 'askable'
      ? { label: t('notifications.permission.turnOn'), onPress: ask }
      : push.openSettings && {
          label: t('notifications.permission.openSettings'),
          onPress: push.openSettings,
        };
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      text={t('notifications.permission.off')}
      detail={t(action ? 'notifications.permission.why' : 'notifications.permission.inBrowser')}
      action={action}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: space.md } });
