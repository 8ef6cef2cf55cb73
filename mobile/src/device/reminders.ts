import type { NotificationAccess } from './notifications';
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
