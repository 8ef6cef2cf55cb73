import type { Language } from '../src/device/locale';

const HABITS = {
  en: { languageTag: 'en-US', region: 'US', decimalSeparator: '.' },
  es: { languageTag: 'es-ES', region: 'ES', decimalSeparator: ',' },
};

/** Assign a field to change the phone's settings. */
export function createLocale(language: Language, timeZone: string) {
  return { language, timeZone, uses24HourClock: true, ...HABITS[language] };
}
