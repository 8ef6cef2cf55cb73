import { expect, test } from 'vitest';

import { addDays, instantOf, localDateOf, localTimeOf, weekdayOf } from './calendar.ts';

test('days are added across the end of February', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('Monday is 1 and Sunday is 7', () => {
  expect([weekdayOf('2027-03-01'), weekdayOf('2027-03-07')]).toEqual([1, 7]);
});

test("midnight is 00:00 on the zone's next date", () => {
  const instant = '2027-03-01T18:30:00Z';

  expect([localDateOf(instant, 'Asia/Kolkata'), localTimeOf(instant, 'Asia/Kolkata')]).toEqual([
    '2027-03-02',
    '00:00',
  ]);
});

test.each([
  ['an ordinary time', '2027-03-27', '08:00', '2027-03-27T07:00:00.000Z'],
  ['a time after the clocks change', '2027-03-28', '08:00', '2027-03-28T06:00:00.000Z'],
  ['a time that the clocks skip', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['a time that the clocks repeat', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('%s in Madrid, %s %s, means %s', (_, date, time, instant) => {
  expect(instantOf(date, time, 'Europe/Madrid')).toBe(instant);
});
