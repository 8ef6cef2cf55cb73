import type { Permission } from './permission';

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
