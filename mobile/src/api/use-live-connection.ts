import type { LiveMessage } from '@companion/core/live';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/device/services';

import { keepConnected } from './live-connection';

/** Hears all that the server says, heartbeats aside. Without a token it stays disconnected. */
export function useLiveConnection(
  token: string | undefined,
  onMessage: (message: LiveMessage) => void,
): void {
  const services = useServices();
  const hear = useEffectEvent((message: LiveMessage) => {
    const isHeartbeat = 'event' in message && message.event === 'heartbeat';
    if (!isHeartbeat) onMessage(message);
  });

  useEffect(() => {
    if (token) return keepConnected(services, token, (message) => hear(message));
  }, [services, token]);
}
