import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from './push';
import { reminders } from './reminders';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');
jest.mock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isConnected: true }) }));

const reminder = {
  id: 'nine',
  at: new Date('2999-03-01T09:00:00Z'),
  title: 'Medicine',
  body: '09:00',
};

function launchByTapOn(data) {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'tapped', content: { data } } },
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
});

afterEach(() => jest.restoreAllMocks());

test('a reminder sounds like an alarm clock on Android and through a Focus on iOS', async () => {
  await reminders.schedule(reminder);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'nine',
    content: { sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', channelId: 'reminders-1', delivery: 'alarmClock' },
  });
});

test('a coming reminder that the system refuses is an error', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('too many alarms'));

  await expect(reminders.schedule(reminder)).rejects.toThrow('too many alarms');
});

test('a reminder refused because its time has passed is no error', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('negative interval'));

  await expect(reminders.schedule({ ...reminder, at: new Date(0) })).resolves.toBeUndefined();
});

test("switching off only Android's reminder channel counts as blocking reminders", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await reminders.permission()).toBe('blocked');
});

test('the push that launched the app is heard once', () => {
  launchByTapOn({ type: 'dose_missed' });
  const listener = jest.fn();

  push.onTapped(listener);
  push.onTapped(listener);

  expect(listener.mock.calls).toEqual([[{ id: 'tapped', data: { type: 'dose_missed' } }]]);
});

test('a tapped reminder is not taken for a push', () => {
  launchByTapOn({ isReminder: true });
  const listener = jest.fn();

  push.onTapped(listener);
  reminders.onTapped(listener);

  expect(listener.mock.calls).toEqual([['tapped']]);
});

test('the same token announced again is no change', () => {
  const listener = jest.fn();
  push.onTokenChange(listener);
  const [announce] = Notifications.addPushTokenListener.mock.lastCall;

  announce({ data: 'first' });
  announce({ data: 'first' });
  announce({ data: 'second' });

  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([
  ['ERR_NOTIFICATIONS_NETWORK_ERROR', 'unreachable'],
  ['ERR_NOTIFICATIONS_NO_EXPERIENCE_ID', 'unavailable'],
])('%s leaves the phone without a token, as %s', async (code, reason) => {
  Notifications.getExpoPushTokenAsync.mockRejectedValue(Object.assign(new Error(), { code }));

  expect(await push.token()).toEqual({ token: null, reason });
});
