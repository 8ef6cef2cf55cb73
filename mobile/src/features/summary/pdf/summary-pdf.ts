import type { Language } from '@companion/core/fields';
import type { Summary } from '@companion/core/summary';

import type { Locale } from '@/device/locale';
import type { Pdf } from '@/device/sharing';
import { createI18n } from '@/locales/i18n';
import { createFormat } from '@/ui/format';

import { HEADINGS } from '../words/wording';
import { summaryDocument } from './document';

const LETTER_REGIONS = 'BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE'.split(' ');

export function summaryPdf(summary: Summary, language: Language, locale: Locale): Pdf {
  const i18n = createI18n(language);
  const format = createFormat({ locale, language, timeZone: summary.timeZone });
  return {
    html: summaryDocument(summary, { i18n, format }, language).toString(),
    fileName: `${i18n._(HEADINGS.summary)} - ${summary.displayName} - ${summary.to}.pdf`,
    paper: LETTER_REGIONS.includes(locale.region ?? '') ? 'letter' : 'a4',
  };
}
