import { DAY, MINUTE, SECOND } from '@companion/core/durations';
import { CHANNELS } from '@companion/core/notices';
import type { ExpoPushMessage } from 'expo-server-sdk';

import type { Push, PushStyle } from './push-sender.ts';

type Delivery = Omit<ExpoPushMessage, 'to'>;

const sounding: Delivery = {
  priority: 'high',
  sound: 'default',
  interruptionLevel: 'time-sensitive',
};

const DELIVERIES: Record<PushStyle, Delivery> = {
  alert: { ...sounding, channelId: CHANNELS.alerts, ttl: (7 * DAY) / SECOND },
  // A reminder that arrives hours late would invite a dose at the wrong time.
  reminder: { ...sounding, channelId: CHANNELS.reminders, ttl: (15 * MINUTE) / SECOND },
  quiet: {
    priority: 'high',
    interruptionLevel: 'passive',
    channelId: CHANNELS.updates,
    ttl: (7 * DAY) / SECOND,
  },
  // Apple refuses a background push of high priority.
  silent: { priority: 'normal', contentAvailable: true, ttl: DAY / SECOND },
};

export function toExpoMessage(push: Push, token: string): ExpoPushMessage {
  const { title, body, data, style, collapseKey } = push;
  const message = { ...DELIVERIES[style], to: token, data, collapseId: collapseKey };
  // Android replaces a shown notification by its tag, and iOS by its collapse id.
  return style === 'silent' ? message : { ...message, title, body, tag: collapseKey };
}
