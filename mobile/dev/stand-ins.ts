import type { Language } from '../src/device/locale';
import type { Server } from '../src/device/server';
import type { Services } from '../src/device/services';
import type { Database } from '../src/device/sql';
import { createAppState } from './app-state';
import { createBackButton } from './back-button';
import { createBackgroundSync } from './background-sync';
import { createCalendar } from './calendar';
import { createCamera } from './camera';
import { createCardPhotos } from './card-photos';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createCrashReports } from './crash-reports';
import { DateTimePicker } from './date-time-picker';
import { createHaptics } from './haptics';
import { createLinks } from './links';
import { createLocale } from './locale';
import { createNetwork } from './network';
import { createNotificationAccess } from './notifications';
import { createPush } from './push';
import { createReminders } from './reminders';
import { createSecureStore } from './secure-store';
import { createServer } from './server';
import { createSharing } from './sharing';
import { createSpeech } from './speech';
import { createSplash } from './splash';

export interface StandInOptions extends Pick<Server, 'fetch' | 'WebSocket'> {
  apiUrl: string;
  database: Database;
  /** The time that the phone's clock follows. By default, the real one. */
  clock?: { now: () => Date };
  language?: Language;
  timeZone?: string;
}

/** One phone. Each service also has controls and records for tests. */
export function createStandIns(options: StandInOptions) {
  const { apiUrl, fetch, WebSocket, language = 'en', timeZone = 'Europe/Madrid' } = options;
  const appState = createAppState();
  const clock = createClock(options.clock ?? { now: () => new Date() }, appState);
  const network = createNetwork();
  const notificationAccess = createNotificationAccess();

  return {
    appState,
    backButton: createBackButton(),
    backgroundSync: createBackgroundSync(),
    calendar: createCalendar(),
    camera: createCamera(),
    cardPhotos: createCardPhotos(),
    clipboard: createClipboard(),
    clock,
    crashReports: createCrashReports(),
    database: options.database,
    DateTimePicker,
    haptics: createHaptics(),
    links: createLinks(),
    locale: createLocale(language, timeZone),
    network,
    newId: (): string => crypto.randomUUID(),
    push: createPush(notificationAccess, network),
    reminders: createReminders(notificationAccess, clock),
    secureStore: createSecureStore(),
    server: createServer({ url: apiUrl, fetch, WebSocket }, network),
    sharing: createSharing(),
    speech: createSpeech(),
    splash: createSplash(),
  } satisfies Services;
}
