import { z } from 'zod';
import { createI18n } from '@/locales/i18n';
import { issueText, parseOptions } from './issue-text';

function complaint(schema, value, language = 'en') {
  const [issue] = schema.safeParse(value, parseOptions).error.issues;
  return issueText(issue, createI18n(language));
}

test.each([
  ['Fill this in.', z.string().trim().min(1), '  '],
  ['Fill this in.', z.email(), ''],
  ['Fill this in.', z.number(), undefined],
  ['Use at least 8 characters.', z.string().min(8), 'short'],
  ['Use at most 3 characters.', z.string().max(3), 'long'],
  ['Enter 20 or more.', z.number().min(20), 0],
  ['Enter more than 0.', z.number().positive(), 0],
  ['Enter 600 or less.', z.number().max(600), 601],
  ['Enter a whole number.', z.int(), 1.5],
  ['Enter an e-mail address like name@example.com.', z.email(), 'ana@'],
  ['Choose at most 1.', z.array(z.string()).max(1), ['08:00', '20:00']],
  ['Choose one of the options.', z.enum(['fasting']), null],
])('a stock issue reads "%s"', (text, schema, value) => {
  expect(complaint(schema, value)).toBe(text);
});

test("a limit is written in the language's habit", () => {
  expect(complaint(z.number().min(0.25), 0, 'es')).toBe('Escribe 0,25 o más.');
});

test("a schema's own sentence is translated, with its params", () => {
  const i18n = createI18n('es');
  i18n.load('es', { 'Up to {most}.': 'Hasta {most}.' });
  const schema = z.number().refine(() => false, { error: 'Up to {most}.', params: { most: 9 } });

  const [issue] = schema.safeParse(10, parseOptions).error.issues;

  expect(issueText(issue, i18n)).toBe('Hasta 9.');
});

test("a schema's own sentence wins over the stock one", () => {
  expect(complaint(z.string().regex(/\d/, 'Enter a number.'), 'x', 'es')).toBe(
    'Escribe un número.',
  );
});
