import { expect, test } from 'vitest';

import {
  instant,
  optionalText,
  phoneNumber,
  requiredText,
  timeZone,
  typedNumber,
  wallTime,
} from './fields.ts';

const problemWith = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test.each(['8:30', '08.30', ' 08:30 ', '8h30', '08:30:00'])('the time "%s" is 08:30', (typed) => {
  expect(wallTime.parse(typed)).toBe('08:30');
});

test.each(['1.5', '1,5', ' 1,50 ', '1½', '1 1/2', 1.5])('the number "%s" is 1.5', (typed) => {
  expect(typedNumber.parse(typed)).toBe(1.5);
});

test('"1,000" is refused, since it could be one or a thousand', () => {
  expect(problemWith(typedNumber, '1,000')).toMatch('thousands or decimals');
});

test.each(['', 'ten', '1e3', '0x10', '1,2,3'])('"%s" is not a number', (typed) => {
  expect(problemWith(typedNumber, typed)).toBe('Enter a number.');
});

test.each([
  '2027-03-01T09:05:00+01:00',
  '2027-03-01T09:05+01:00',
  '2027-03-01T09:05:00.000000+0100',
  '2027-03-01 03:05:00-05',
  ' 2027-03-01t08:05z ',
])('the instant "%s" is rewritten in UTC', (sent) => {
  expect(instant.parse(sent)).toBe('2027-03-01T08:05:00.000Z');
});

test.each(['2027-03-01T09:05:00', '2027-03-01', '2027-02-30T09:05:00Z'])(
  '"%s" is not an instant',
  (sent) => {
    expect(problemWith(instant, sent)).toMatch('with its offset');
  },
);

test("a time zone's case is mended", () => {
  expect(timeZone.parse(' europe/madrid')).toBe('Europe/Madrid');
});

test.each(['+01:00', 'Europe/Atlantis'])('"%s" is not a time zone', (typed) => {
  expect(problemWith(timeZone, typed)).toBe('Use a time zone like Europe/Madrid.');
});

test.each(['a\0b', 'a\ud800b'])('text that the database would alter is refused: %j', (text) => {
  expect(problemWith(requiredText(10), text)).toMatch('cannot be saved');
});

test('optional text that is blank is absent', () => {
  expect(optionalText(10).parse('  ')).toBeNull();
});

test('a phone number may hold spaces, brackets and dashes', () => {
  expect(phoneNumber.parse('+1 (555) 010-0199')).toBe('+1 (555) 010-0199');
});
