import { getCalendars, getLocales } from 'expo-localization';

export type Language = 'en' | 'es';

/** Each field is read afresh, because a phone can change zone while the app runs. */
export interface Locale {
  readonly language: Language;
  /** For `Intl`, such as `es-ES`. Always a form of `language`. */
  readonly languageTag: string;
  readonly region: string | null;
  readonly timeZone: string;
  readonly uses24HourClock: boolean;
  readonly decimalSeparator: string;
}

function firstSupportedLocale() {
  return getLocales().find(({ languageCode }) => languageCode === 'en' || languageCode === 'es');
}

export const locale: Locale = {
  get language() {
    return firstSupportedLocale()?.languageCode === 'es' ? 'es' : 'en';
  },
  get languageTag() {
    return firstSupportedLocale()?.languageTag ?? 'en';
  },
  get region() {
    return getLocales()[0].regionCode;
  },
  get timeZone() {
    return getCalendars()[0].timeZone ?? 'UTC';
  },
  get uses24HourClock() {
    return getCalendars()[0].uses24hourClock ?? true;
  },
  get decimalSeparator() {
    return getLocales()[0].decimalSeparator ?? '.';
  },
};
