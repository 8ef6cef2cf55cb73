import type { PushToken, ReceivedPush } from '../src/device/push';
import { createListeners } from './listeners';
import type { NotificationAccessStandIn } from './notifications';

const newToken = () => ({ token: `ExponentPushToken[${crypto.randomUUID()}]` });

export function createPush(access: NotificationAccessStandIn, network: { online: boolean }) {
  const tokenChanges = createListeners<undefined>();
  const arrivals = createListeners<ReceivedPush>();
  const taps = createListeners<ReceivedPush>();
  const tray = new Map<string, ReceivedPush>();
  const unheardTaps: ReceivedPush[] = [];
  let current: PushToken = newToken();

  return {
    ...access,
    token: async (): Promise<PushToken> => {
      if (!access.isGranted()) return { token: null, reason: 'refused' };
      return network.online ? current : { token: null, reason: 'unreachable' };
    },
    onTokenChange: tokenChanges.subscribe,
    onReceived: arrivals.subscribe,
    onTapped: (listener: (push: ReceivedPush) => void) => {
      for (const push of unheardTaps.splice(0)) listener(push);
      return taps.subscribe(listener);
    },
    displayed: async () => [...tray.values()],
    dismiss: async (id: string) => void tray.delete(id),
    dismissAll: async () => tray.clear(),

    receive: (data: unknown) => {
      const push = { id: crypto.randomUUID(), data };
      tray.set(push.id, push);
      arrivals.emit(push);
    },
    /** Before the app is mounted, this is the tap that launches it. */
    tap: (data: unknown) => {
      const push = { id: crypto.randomUUID(), data };
      if (taps.isEmpty()) unheardTaps.push(push);
      taps.emit(push);
    },
    replaceToken: () => {
      current = newToken();
      tokenChanges.emit(undefined);
    },
    withholdToken: (reason: 'unreachable' | 'unavailable') => {
      current = { token: null, reason };
    },
  };
}
