// Hermes has neither Intl.Locale nor Intl.PluralRules, and Lingui's plurals need both.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';

import type { Language } from '@companion/core/fields';
import { setupI18n, type I18n } from '@lingui/core';

import { messages as en } from './en.po';
import { messages as es } from './es.po';

/** Works outside React too, as for a summary in another language or a background task. */
export function createI18n(language: Language): I18n {
  return setupI18n({ locale: language, messages: { en, es } });
}
