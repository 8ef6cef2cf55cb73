import { SECOND } from '@companion/core/durations';
import {
  createBrowserDatabase,
  eraseBrowserDatabase,
} from '@companion/mobile/dev/browser-database';
import { createBrowserSecureStore } from '@companion/mobile/dev/browser-secure-store';
import { browserSharing } from '@companion/mobile/dev/browser-sharing';
import { createStandIns } from '@companion/mobile/dev/stand-ins';

import { openStorage } from '@/storage/open-storage';
import { storeSession, type Session } from '@/storage/stored-session';

import type { PhoneSettings } from './phone-settings';

export async function createBrowserServices({ name, language, apiUrl }: PhoneSettings) {
  const given = sessionInAddress();
  if (given) eraseBrowserDatabase(name);

  const standIns = createStandIns({
    apiUrl,
    database: createBrowserDatabase(name),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    language,
    fetch,
    WebSocket,
  });
  const services = {
    ...standIns,
    clipboard: { copy: (text: string) => navigator.clipboard.writeText(text) },
    links: { ...standIns.links, open: async (url: string) => window.open(url) !== null },
    secureStore: createBrowserSecureStore(name),
    sharing: browserSharing,
  };

  setInterval(services.clock.tick, 5 * SECOND);
  addEventListener('offline', services.network.goOffline);
  addEventListener('online', services.network.goOnline);

  const { session } = await openStorage(services);
  if (given) await storeSession(services.secureStore, given);
  // A real phone remembers that it allowed notifications, where the stand-in would ask each reload.
  if ((given ?? session).kind !== 'visitor') services.push.grant();

  return services;
}

/** `?token=` or `?deviceToken=` opens a new phone that is already signed in or linked. */
function sessionInAddress(): Session | undefined {
  const query = new URLSearchParams(location.search);
  const token = query.get('token');
  const deviceToken = query.get('deviceToken');
  if (token) return { kind: 'caregiver', token };
  return deviceToken ? { kind: 'relative', deviceToken } : undefined;
}
