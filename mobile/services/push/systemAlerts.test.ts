import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { systemAlerts } from './systemAlerts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const system = jest.mocked(Notifications);
const { HIGH, NONE } = Notifications.AndroidImportance;
const [[foregroundHandler]] = system.setNotificationHandler.mock.calls;
const isAndroid = Platform.OS === 'android';

const notification = {
  id: 'n1',
  userId: 'u1',
  ticketId: 't1',
  kind: 'comment',
  text: 'Bo commented on #1',
  read: false,
  createdAt: '2027-01-07T09:00:00.000Z',
};
const tapOn = (data) => ({ notification: { request: { content: { data } } } });
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

beforeEach(() => {
  jest.clearAllMocks();
  system.getPermissionsAsync.mockResolvedValue(GRANTED);
  system.requestPermissionsAsync.mockResolvedValue(GRANTED);
  system.setNotificationChannelAsync.mockResolvedValue({ importance: HIGH });
  system.getLastNotificationResponse.mockReturnValue(null);
});

test('alerts show while the app is open too', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [GRANTED, 'granted'],
  [DENIED, 'denied'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the permission %j reads as %s', async (status, expected) => {
  system.getPermissionsAsync.mockResolvedValue(status);
  expect(await systemAlerts.permission()).toBe(expected);
});

test('Android gets its channel before the question, and iOS gets none', async () => {
  system.requestPermissionsAsync.mockImplementation(async () => {
    expect(system.setNotificationChannelAsync.mock.calls).toEqual(
      isAndroid ? [['tickets', { name: 'Tickets', importance: HIGH }]] : [],
    );
    return GRANTED;
  });
  expect(await systemAlerts.askPermission()).toBe('granted');
  expect(systemAlerts.platform).toBe(Platform.OS);
});

test('a channel that was turned off counts as denied, on Android alone', async () => {
  system.setNotificationChannelAsync.mockResolvedValue({ importance: NONE });
  expect(await systemAlerts.permission()).toBe(isAndroid ? 'denied' : 'granted');
});

test('an alert is raised at once, under the id of its notification', async () => {
  expect(await systemAlerts.show(notification, 'New comment')).toBe(true);
  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: { title: 'New comment', body: notification.text, data: notification, sound: true },
    trigger: { channelId: 'tickets' },
  });
});

test('without permission an alert is not reported as shown', async () => {
  system.getPermissionsAsync.mockResolvedValue(DENIED);
  expect(await systemAlerts.show(notification, 'New comment')).toBe(false);
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the tap that started the app is handed on, then cleared', () => {
  system.getLastNotificationResponse.mockReturnValue(tapOn(notification));
  const onOpen = jest.fn();
  systemAlerts.onOpen(onOpen);
  expect(onOpen.mock.calls).toEqual([[notification]]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test("later taps are handed on, unless the alert isn't one of ours", () => {
  const onOpen = jest.fn();
  systemAlerts.onOpen(onOpen);
  const [[listener]] = system.addNotificationResponseReceivedListener.mock.calls;
  listener(tapOn({ url: 'elsewhere' }));
  listener(tapOn(notification));
  expect(onOpen.mock.calls).toEqual([[notification]]);
});
