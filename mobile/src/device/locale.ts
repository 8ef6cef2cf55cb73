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
