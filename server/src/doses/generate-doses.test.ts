import { expect, test } from 'vitest';

import { linesOn } from '../../test/doses.ts';
import { newFamily } from '../../test/fixtures.ts';

async function instantsInMadrid(now, fields, from, to) {
  const family = await newFamily({ now, timeZone: 'Europe/Madrid' });
  await family.addMedication(fields);
  await family.clock.advanceTo(`${from}T00:00:00Z`);
  return (await family.dosesOn(from, to)).map(({ scheduledAt }) => scheduledAt);
}

test('a new medication has doses for the next 48 hours, and none in the past', async () => {
  const family = await newFamily({ now: '2027-03-01T12:00:00Z' });

  await family.addMedication({ times: ['08:00', '20:00'] });

  expect(await linesOn(family, '2027-02-01', '2027-04-01')).toEqual([
    '2027-03-01 20:00 pending',
    '2027-03-02 08:00 pending',
    '2027-03-02 20:00 pending',
    '2027-03-03 08:00 pending',
  ]);
});

test('Monday is weekday 1, and the end date is included', async () => {
  const family = await newFamily();
  await family.addMedication({ weekdays: [1, 7], endDate: '2027-03-08' });

  await family.clock.advanceTo('2027-03-20T00:00:00Z');

  expect(await linesOn(family, '2027-03-01', '2027-03-31')).toEqual([
    '2027-03-01 09:00 missed',
    '2027-03-07 09:00 missed',
    '2027-03-08 09:00 missed',
  ]);
});

test("a dose belongs to the relative's date", async () => {
  const family = await newFamily({ now: '2027-03-01T12:00:00Z', timeZone: 'Pacific/Auckland' });

  await family.addMedication();

  expect(await family.dosesOn('2027-03-02')).toMatchObject([
    { scheduledAt: '2027-03-01T20:00:00.000Z' },
  ]);
});

test('08:00 stays 08:00 when summer time begins', async () => {
  expect(
    await instantsInMadrid('2027-03-26', { times: ['08:00'] }, '2027-03-27', '2027-03-28'),
  ).toEqual(['2027-03-27T07:00:00.000Z', '2027-03-28T06:00:00.000Z']);
});

test('a time that the clocks skip moves forward by the gap', async () => {
  expect(await instantsInMadrid('2027-03-27', { times: ['02:30'] }, '2027-03-28')).toEqual([
    '2027-03-28T01:30:00.000Z',
  ]);
});

test('a skipped time that lands on the next one makes one dose', async () => {
  expect(await instantsInMadrid('2027-03-27', { times: ['02:30', '03:30'] }, '2027-03-28')).toEqual(
    ['2027-03-28T01:30:00.000Z'],
  );
});

test('a time that the clocks repeat happens once, the first time', async () => {
  expect(await instantsInMadrid('2027-10-30', { times: ['02:30'] }, '2027-10-31')).toEqual([
    '2027-10-31T00:30:00.000Z',
  ]);
});

test('every two days keeps its wall time across a clock change', async () => {
  const patch = { times: ['08:00'], everyNDays: 2, startDate: '2027-03-27' };

  expect(await instantsInMadrid('2027-03-27', patch, '2027-03-28', '2027-03-30')).toEqual([
    '2027-03-29T06:00:00.000Z',
  ]);
});

test('a medication that starts next month gets its doses then', async () => {
  const family = await newFamily();
  const medication = await family.addMedication({ startDate: '2027-04-01' });

  await family.clock.advanceTo('2027-03-31T00:00:00Z');

  expect(medication.nextDoseAt).toBe('2027-04-01T09:00:00.000Z');
  expect(await linesOn(family, '2027-03-01', '2027-04-30')).toEqual(['2027-04-01 09:00 pending']);
});
