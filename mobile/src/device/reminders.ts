import { CHANNELS } from '@companion/core/notices';
import * as Notifications from 'expo-notifications';
import { clock } from './clock';
import {
  accessTo,
  isReminder,
  listenForTaps,
  REMINDER_DATA,
  type NotificationAccess,
} from './notifications';
import type { Subscribe } from './subscription';

export interface Reminder {
  id: string;
  at: Date;
  title: string;
  body: string;
}

export interface Reminders extends NotificationAccess {
  /** Without exact alarms Android may ring an hour late. Always true on iOS. */
  exactAlarmsAllowed: () => Promise<boolean>;
  /** Opens Android's "Alarms & reminders" page, and answers once the user is back. */
  requestExactAlarms: () => Promise<boolean>;
  /** Replaces the reminder with the same id. One whose time has passed is left out. */
  schedule: (reminder: Reminder) => Promise<void>;
  /** After a force stop this still lists reminders that will never ring. */
  scheduledIds: () => Promise<string[]>;
  cancel: (id: string) => Promise<void>;
  /** Everything of the app's in the notification tray, pushes included. */
  displayedIds: () => Promise<string[]>;
  dismiss: (id: string) => Promise<void>;
  /** Gives the reminder's id. */
  onTapped: Subscribe<string>;
}

async function schedule({ id, at, title, body }: Reminder) {
  try {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: REMINDER_DATA,
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNELS.reminders,
        delivery: 'alarmClock',
      },
    });
  } catch (error) {
    // Android drops a time that has just passed, but iOS rejects it.
    if (at > clock.now()) throw error;
  }
}

export const reminders: Reminders = {
  ...accessTo(CHANNELS.reminders),
  exactAlarmsAllowed: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,
  requestExactAlarms: async () => (await Notifications.requestExactAlarmPermissionsAsync()).granted,
  schedule,
  scheduledIds: async () => {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  displayedIds: async () => {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map(({ request }) => request.identifier);
  },
  dismiss: Notifications.dismissNotificationAsync,
  onTapped: (listener) => listenForTaps(isReminder, ({ request }) => listener(request.identifier)),
};
