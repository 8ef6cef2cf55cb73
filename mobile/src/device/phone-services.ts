import { randomUUID } from 'expo-crypto';
import { appState } from './app-state';
import { backButton } from './back-button';
import { backgroundSync } from './background-sync';
import { calendar } from './calendar';
import { camera } from './camera';
import { cardPhotos } from './card-photos';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { crashReports } from './crash-reports';
import { database } from './database';
import { DateTimePicker } from './date-time-picker';
import { haptics } from './haptics';
import { removeLeftovers } from './leftovers';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';
import { CARD_FOLDER, makeFolderOutOfBackups } from './private-files';
import { push } from './push';
import { reminders } from './reminders';
import { secureStore } from './secure-store';
import { serverAt } from './server';
import type { Services } from './services';
import { sharing } from './sharing';
import { speech } from './speech';
import { holdSplash } from './splash';

export function startPhoneServices(): Services {
  makeFolderOutOfBackups(CARD_FOLDER).catch(crashReports.reportError);
  removeLeftovers().catch(crashReports.reportError);

  return {
    appState,
    backButton,
    backgroundSync,
    calendar,
    camera,
    cardPhotos,
    clipboard,
    clock,
    crashReports,
    database,
    DateTimePicker,
    haptics,
    links,
    locale,
    network,
    newId: randomUUID,
    push,
    reminders,
    secureStore,
    server: serverAt(process.env.EXPO_PUBLIC_API_URL),
    sharing,
    speech,
    splash: holdSplash(),
  };
}
