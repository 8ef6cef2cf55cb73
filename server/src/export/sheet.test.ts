import { expect, test } from 'vitest';

import { toCsv } from './sheet.ts';

const BOM = '\ufeff';

test('with a decimal point, commas separate the columns', () => {
  expect(toCsv([['José', 5.6, null, 7]], 'point')).toBe(`${BOM}José,5.6,,7\r\n`);
});

test('with a decimal comma, semicolons separate the columns', () => {
  expect(toCsv([['José', 5.6, null, 7]], 'comma')).toBe(`${BOM}José;"5,6";;7\r\n`);
});

test('text that looks like a formula stays text', () => {
  expect(toCsv([['=1+1', '+A1', '-A1', '@SUM(A1)']], 'point')).toBe(
    `${BOM}'=1+1,'+A1,'-A1,'@SUM(A1)\r\n`,
  );
});

test('a dose that looks like a date stays text, and a date stays a date', () => {
  expect(toCsv([['1/2', '1-1-1', '1/2 tablet', '2027-03-01']], 'point')).toBe(
    `${BOM}'1/2,'1-1-1,1/2 tablet,2027-03-01\r\n`,
  );
});

test('separators, quotes and line breaks stay inside their cell', () => {
  expect(toCsv([['a,=1', 'b;=2', 'say "no"', 'one\n=3']], 'comma')).toBe(
    `${BOM}"a,=1";"b;=2";"say ""no""";"one\n=3"\r\n`,
  );
});
