import { formatter } from '@lingui/format-po';
import { readFileSync } from 'node:fs';

const file = new URL('../../../mobile/src/locales/es.po', import.meta.url);
const catalogue = Object.entries({
  ...formatter().parse(readFileSync(file, 'utf8')),
  // The app puts these together from parts.
  'Madrid, Spain': { translation: 'Madrid, España' },
  '1 reading': { translation: '1 medición' },
});

const withNames = (text) => text.replace('{name}', 'Carmen').replace('{memberName}', 'Pablo');

/** Matches an English text as it reads in `language`. What the family typed stays as it is. */
export function inLanguage(english: string, language: string): RegExp {
  const spanish = catalogue
    .filter(([id, { message = id }]) => withNames(message) === english)
    .map(([, { translation }]) => withNames(translation));
  const texts = language === 'es' && spanish.length > 0 ? spanish : [english];
  return new RegExp(`^(${texts.map(RegExp.escape).join('|')})$`);
}
