import { createContext, use, type ComponentType, type ReactNode } from 'react';
import type { AppState } from './app-state';
import type { BackButton } from './back-button';
import type { BackgroundSync } from './background-sync';
import type { Calendar } from './calendar';
import type { Camera } from './camera';
import type { CardPhotos } from './card-photos';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CrashReports } from './crash-reports';
import type { DateTimePickerProps } from './date-time-picker';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Network } from './network';
import type { Push } from './push';
import type { Reminders } from './reminders';
import type { SecureStore } from './secure-store';
import type { Server } from './server';
import type { Sharing } from './sharing';
import type { Speech } from './speech';
import type { Splash } from './splash';
import type { Database } from './sql';

/** All that the app asks of the phone. Only types are imported here, so no native code loads. */
export interface Services {
  appState: AppState;
  backButton: BackButton;
  backgroundSync: BackgroundSync;
  calendar: Calendar;
  camera: Camera;
  cardPhotos: CardPhotos;
  clipboard: Clipboard;
  clock: Clock;
  crashReports: CrashReports;
  database: Database;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  links: Links;
  locale: Locale;
  network: Network;
  newId: () => string;
  push: Push;
  reminders: Reminders;
  secureStore: SecureStore;
  server: Server;
  sharing: Sharing;
  speech: Speech;
  splash: Splash;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider(props: { services: Services; children: ReactNode }) {
  return <ServicesContext value={props.services}>{props.children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it.');
  return services;
}
