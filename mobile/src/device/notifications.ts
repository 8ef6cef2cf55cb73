import { CHANNELS } from '@companion/core/notices';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { toPermission, type Permission } from './permission';

/** What Android's settings call each kind of notification, in the user's language. */
export interface ChannelNames {
  reminders: string;
  alerts: string;
  updates: string;
}

/** What reminders and pushes share: the system has one permission for both. */
export interface NotificationAccess {
  /** Call at each start, before asking for permission or a token, or scheduling. */
  createChannels: (names: ChannelNames) => Promise<void>;
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
}

const { AndroidAudioUsage, AndroidImportance } = Notifications;

async function createChannels(names: ChannelNames) {
  if (Platform.OS !== 'android') return;
  await Promise.all([
    Notifications.setNotificationChannelAsync(CHANNELS.reminders, {
      name: names.reminders,
      importance: AndroidImportance.HIGH,
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
      enableVibrate: true,
      vibrationPattern: [0, 800, 400, 800, 400, 800],
    }),
    Notifications.setNotificationChannelAsync(CHANNELS.alerts, {
      name: names.alerts,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    }),
    Notifications.setNotificationChannelAsync(CHANNELS.updates, {
      name: names.updates,
      importance: AndroidImportance.LOW,
    }),
  ]);
}

/** Android lets a user switch off one channel while the app's permission still reads as granted. */
async function isSwitchedOff(channelId: string) {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  return channel?.importance === AndroidImportance.NONE;
}

export function accessTo(channelId: string): NotificationAccess {
  async function permission() {
    if (await isSwitchedOff(channelId)) return 'blocked';
    return toPermission(await Notifications.getPermissionsAsync());
  }

  async function requestPermission() {
    await Notifications.requestPermissionsAsync();
    return permission();
  }

  return { createChannels, permission, requestPermission };
}

// The trigger can't tell the two kinds apart: a push that Android drew by itself has none.
export const REMINDER_DATA = { isReminder: true };

export function isReminder({ request }: Notifications.Notification) {
  return request.content.data?.isReminder === true;
}

/** Hears taps on one kind of notification, starting with any that nobody has heard yet. */
export function listenForTaps(
  isOfKind: (notification: Notifications.Notification) => boolean,
  listener: (notification: Notifications.Notification) => void,
) {
  function hear(response: Notifications.NotificationResponse | null) {
    if (!response || !isOfKind(response.notification)) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  hear(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
