import { SECOND } from '@companion/core/durations';
import { createBrowserDatabase } from '@companion/mobile/dev/browser-database';
import { createBrowserSecureStore } from '@companion/mobile/dev/browser-secure-store';
import { browserSharing } from '@companion/mobile/dev/browser-sharing';
import { createStandIns } from '@companion/mobile/dev/stand-ins';

import { openStorage } from '@/storage/open-storage';
import { storeSession } from '@/storage/stored-session';

import type { PhoneSettings } from './phone-settings';

export async function createBrowserServices({ name, language, apiUrl }: PhoneSettings) {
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
    secureStore: createBrowserSecureStore(name),
    sharing: browserSharing,
  };

  setInterval(services.clock.tick, 5 * SECOND);
  addEventListener('offline', services.network.goOffline);
  addEventListener('online', services.network.goOnline);

  // `?token=` or `?deviceToken=` opens a phone that is already signed in or linked.
  const query = new URLSearchParams(location.search);
  const token = query.get('token');
  const deviceToken = query.get('deviceToken');
  await openStorage(services);
  if (token) await storeSession(services.secureStore, { kind: 'caregiver', token });
  if (deviceToken) await storeSession(services.secureStore, { kind: 'relative', deviceToken });

  return services;
}
