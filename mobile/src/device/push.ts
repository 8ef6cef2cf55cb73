import { CHANNELS } from '@companion/core/notices';
import * as Notifications from 'expo-notifications';
import { hasCode } from './error-code';
import { network } from './network';
import { accessTo, isReminder, listenForTaps, type NotificationAccess } from './notifications';
import type { Subscribe } from './subscription';

/** `unreachable` may pass by itself; `unavailable` is a build or a phone that has no push. */
export type PushToken =
  { token: string } | { token: null; reason: 'refused' | 'unreachable' | 'unavailable' };

export interface ReceivedPush {
  id: string;
  /** As it came from outside: parse it before use. */
  data: unknown;
}

export interface Push extends NotificationAccess {
  /** Never asks for permission, and never rejects. It needs the network, so don't wait on it. */
  token: () => Promise<PushToken>;
  /** The system replaced the token: call `token` again. */
  onTokenChange: Subscribe<void>;
  onReceived: Subscribe<ReceivedPush>;
  /** A tap made while nobody listened, such as the one that launched the app, arrives once. */
  onTapped: Subscribe<ReceivedPush>;
  displayed: () => Promise<ReceivedPush[]>;
  dismiss: (id: string) => Promise<void>;
  dismissAll: () => Promise<void>;
}

const EXPO_UNREACHABLE = ['ERR_NOTIFICATIONS_NETWORK_ERROR', 'ERR_NOTIFICATIONS_SERVER_ERROR'];

const isPush = (notification: Notifications.Notification) => !isReminder(notification);

function toPush({ request }: Notifications.Notification): ReceivedPush {
  return { id: request.identifier, data: request.content.data };
}

async function token(): Promise<PushToken> {
  try {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return { token: null, reason: 'refused' };
    // Offline, iOS neither gives a token nor fails.
    if (!(await network.isOnline())) return { token: null, reason: 'unreachable' };
    return { token: (await Notifications.getExpoPushTokenAsync()).data };
  } catch (error) {
    return {
      token: null,
      reason: hasCode(error, EXPO_UNREACHABLE) ? 'unreachable' : 'unavailable',
    };
  }
}

// Each request for the token announces it again, so a listener that asks for it would never stop.
function onTokenChange(listener: () => void) {
  let announced: unknown;
  const subscription = Notifications.addPushTokenListener(({ data }) => {
    if (data === announced) return;
    announced = data;
    listener();
  });
  return () => subscription.remove();
}

export const push: Push = {
  ...accessTo(CHANNELS.alerts),
  token,
  onTokenChange,
  onReceived: (listener) => {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      if (isPush(notification)) listener(toPush(notification));
    });
    return () => subscription.remove();
  },
  onTapped: (listener) => listenForTaps(isPush, (notification) => listener(toPush(notification))),
  displayed: async () => {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.filter(isPush).map(toPush);
  },
  dismiss: Notifications.dismissNotificationAsync,
  dismissAll: Notifications.dismissAllNotificationsAsync,
};
