import { expect, test } from 'vitest';

import { editMedication, linesOn, takeAt } from '../../test/doses.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';

const EIGHT = '2027-03-01T08:00:00Z';

async function familyWhoTookEightOClock(fields) {
  const family = await familyWithDoseAt(EIGHT, fields);
  await takeAt(family, family.dose, EIGHT);
  await family.clock.advanceTo('2027-03-01T09:00:00Z');
  return family;
}

test.each([{ times: ['10:00'] }, { times: ['21:00'] }, { name: 'Glucophage' }])(
  'after 08:00 is taken, the edit %o adds no dose today',
  async (edit) => {
    const family = await familyWhoTookEightOClock();

    await editMedication(family, edit);
    await family.clock.advanceTo('2027-03-01T09:01:00Z');

    expect(await linesOn(family, '2027-03-01')).toEqual(['2027-03-01 08:00 taken']);
  },
);

test('the caregiver is told when the next dose is, and which one today lost', async () => {
  const family = await familyWhoTookEightOClock();

  expect(await editMedication(family, { times: ['21:00'] })).toMatchObject({
    nextDoseAt: '2027-03-02T21:00:00.000Z',
    leftOutToday: ['21:00'],
  });
});

test('a second time of day starts today', async () => {
  const family = await familyWhoTookEightOClock();

  await editMedication(family, { times: ['08:00', '20:00'] });

  expect(await linesOn(family, '2027-03-01')).toEqual([
    '2027-03-01 08:00 taken',
    '2027-03-01 20:00 pending',
  ]);
});

test('moving a taken 23:30 to 00:30 adds nothing tonight', async () => {
  const family = await familyWithDoseAt('2027-03-01T23:30:00Z');
  await takeAt(family, family.dose, '2027-03-01T23:35:00Z');

  await editMedication(family, { times: ['00:30'] });

  expect(await linesOn(family, '2027-03-02', '2027-03-03')).toEqual(['2027-03-03 00:30 pending']);
});

test('moving a weekly dose to the next day waits for next week', async () => {
  const family = await familyWhoTookEightOClock({ weekdays: [1] });

  expect(await editMedication(family, { weekdays: [2] })).toMatchObject({
    nextDoseAt: '2027-03-09T08:00:00.000Z',
  });
});

test('a dose that was taken early survives an edit', async () => {
  const family = await familyWithDoseAt(EIGHT);
  await takeAt(family, family.dose, '2027-03-01T07:30:00Z');

  await editMedication(family, { times: ['07:45'] });

  expect(await linesOn(family, '2027-03-01')).toEqual(['2027-03-01 08:00 taken']);
});

test('ten days taken at 10 mg still say so after a change to 20 mg', async () => {
  const family = await familyWithDoseAt(EIGHT, { doseText: '10 mg' });
  await family.clock.advanceTo('2027-03-10T12:00:00Z');
  const tenDays = await family.dosesOn('2027-03-01', '2027-03-10');
  await Promise.all(tenDays.map((dose) => family.relativePhone.confirm(dose, dose.scheduledAt)));

  await editMedication(family, { doseText: '20 mg' });

  expect(await family.dosesOn('2027-03-01', '2027-03-11')).toMatchObject([
    ...Array(10).fill({ doseText: '10 mg', status: 'taken' }),
    { doseText: '20 mg', status: 'pending' },
  ]);
});

test.each([
  ['08:30', '500 mg'],
  ['19:59', '500 mg'],
  ['20:00', '850 mg'],
])('new dose text at %s leaves an unanswered 08:00 saying %s', async (time, doseText) => {
  const family = await familyWithDoseAt(EIGHT);
  await family.clock.advanceTo(`2027-03-01T${time}:00Z`);

  await editMedication(family, { doseText: '500 mg' });

  expect(await family.dosesOn('2027-03-01')).toMatchObject([{ doseText }]);
});

test('ending a course yesterday withdraws the dose that is due now', async () => {
  const family = await familyWithDoseAt(EIGHT);
  await family.clock.advanceTo('2027-03-01T08:10:00Z');

  await editMedication(family, { endDate: '2027-02-28' });

  expect(await linesOn(family, '2027-03-01', '2027-03-03')).toEqual([]);
});

test('an edit straight after an outage leaves the days slept through as they were', async () => {
  const family = await familyWithDoseAt(EIGHT);
  family.clock.set('2027-03-06T07:00:00Z');

  await editMedication(family, { doseText: '500 mg' });

  expect(await family.dosesOn('2027-03-05', '2027-03-06')).toMatchObject([
    { doseText: '850 mg' },
    { doseText: '500 mg' },
  ]);
});

test('flying west after 08:00 is taken adds no second 08:00', async () => {
  const { caregiver, relative, dosesOn } = await familyWhoTookEightOClock();

  await caregiver.put(`/relatives/${relative.id}`, { ...relative, timeZone: 'America/New_York' });

  expect(await dosesOn('2027-03-01', '2027-03-02')).toMatchObject([
    { scheduledAt: '2027-03-01T08:00:00.000Z', status: 'taken' },
    { scheduledAt: '2027-03-02T13:00:00.000Z', status: 'pending' },
  ]);
});

test('deleting a medication and adding it again adds no dose today', async () => {
  const family = await familyWhoTookEightOClock();
  await family.caregiver.delete(`/medications/${family.medication.id}`);

  await family.addMedication({ name: 'metformin', times: ['10:00'] });

  expect(await linesOn(family, '2027-03-01', '2027-03-02')).toEqual([
    '2027-03-01 08:00 taken',
    '2027-03-02 10:00 pending',
  ]);
});

test('a dose that is still being asked for is the next one that the caregiver is told of', async () => {
  const family = await familyWithDoseAt(EIGHT);
  await family.clock.advanceTo('2027-03-01T08:10:00Z');

  expect(await editMedication(family, { times: ['21:00'] })).toMatchObject({
    nextDoseAt: '2027-03-01T08:00:00.000Z',
    leftOutToday: ['21:00'],
  });
});
