import { notificationSchema } from '@rovedesk/core';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import type { AlertPermission, SystemAlerts } from './PushService';

const CHANNEL_ID = 'tickets';

// Without a handler, an alert that is raised while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function permissionFrom(
  query: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<AlertPermission> {
  // Android asks only once a channel exists, and lets the user turn off the channel alone.
  const channel =
    Platform.OS === 'android'
      ? await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: t('notifications.channel'),
          importance: Notifications.AndroidImportance.HIGH,
        })
      : null;
  const { granted, canAskAgain, status } = await query();
  if (!granted) return canAskAgain ? 'askable' : 'denied';
  // Android can hold the permission and still have the app's notifications off.
  const silenced =
    status !== 'granted' || channel?.importance === Notifications.AndroidImportance.NONE;
  return silenced ? 'denied' : 'granted';
}

export const systemAlerts: SystemAlerts = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  permission: () => permissionFrom(Notifications.getPermissionsAsync),
  askPermission: () => permissionFrom(Notifications.requestPermissionsAsync),
  openSettings,

  async show(notification, title) {
    if ((await systemAlerts.permission()) !== 'granted') return false;
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: { title, body: notification.text, data: notification, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
    return true;
  },
  dismiss: Notifications.dismissNotificationAsync,
  dismissAll: Notifications.dismissAllNotificationsAsync,

  onOpen(handler) {
    function take(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { data } = notificationSchema.safeParse(response.notification.request.content.data);
      if (data) handler(data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
