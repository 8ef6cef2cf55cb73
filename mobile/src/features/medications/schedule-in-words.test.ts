import { createI18n } from '@/locales/i18n';
import { createFormat } from '@/ui/format';

import { createLocale } from '../../../dev/locale';
import { scheduleInWords } from './schedule-in-words';

const daily = {
  times: ['08:00'],
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  everyNDays: null,
  asNeeded: false,
};

function inWords(language, schedule) {
  const format = createFormat({ locale: createLocale(language, 'UTC') });
  return scheduleInWords({ ...daily, ...schedule }, createI18n(language), format);
}

test.each([
  ['Every day at 08:00', 'en', {}],
  ['Every day at 08:00', 'en', { everyNDays: 1 }],
  ['Every day at 08:00, 14:00 and 20:00', 'en', { times: ['08:00', '14:00', '20:00'] }],
  ['Mon, Wed, Fri at 08:00', 'en', { weekdays: [1, 3, 5] }],
  ['Every 3 days at 08:00', 'en', { everyNDays: 3 }],
  ['As needed', 'en', { asNeeded: true, times: [] }],
  ['Todos los días a las 08:00 y 20:00', 'es', { times: ['08:00', '20:00'] }],
  ['Cada 3 días a las 08:00', 'es', { everyNDays: 3 }],
])('a schedule reads "%s" in %s for %j', (words, language, schedule) => {
  expect(inWords(language, schedule)).toBe(words);
});
