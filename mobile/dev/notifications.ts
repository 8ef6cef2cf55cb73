import type { ChannelNames } from '../src/device/notifications';
import { createPermission } from './permission';

export function createNotificationAccess() {
  const channels: Partial<ChannelNames> = {};
  return {
    ...createPermission(),
    channels,
    createChannels: async (names: ChannelNames) => void Object.assign(channels, names),
  };
}

export type NotificationAccessStandIn = ReturnType<typeof createNotificationAccess>;
