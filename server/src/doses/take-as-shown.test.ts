import { expect, test } from 'vitest';

import { editMedication, linesOn, noticeTypesOf } from '../../test/doses.ts';
import { createFamily } from '../../test/families.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';

const EIGHT = '2027-03-01T08:00:00Z';
const TAPPED = '2027-03-01T08:05:00Z';

test.each([
  ['before', '2027-03-01T08:10:00Z'],
  ['while', '2027-03-01T10:30:00Z'],
  ['after', '2027-03-01T12:00:00Z'],
])('a tap on the old time, arriving %s the new one is due, replaces it', async (_, arrival) => {
  const family = await familyWithDoseAt(EIGHT);
  await editMedication(family, { times: ['10:00'] });
  await family.clock.advanceTo(arrival);

  await family.relativePhone.confirm(family.dose, TAPPED);

  expect(await linesOn(family, '2027-03-01', '2027-03-02')).toEqual([
    '2027-03-01 08:00 taken',
    '2027-03-02 10:00 pending',
  ]);
});

test("a tap on the old time uses up the day's dose, however far that moved", async () => {
  const family = await familyWithDoseAt(EIGHT);
  await editMedication(family, { times: ['22:00'] });
  await family.clock.advanceTo('2027-03-01T22:10:00Z');

  await family.relativePhone.confirm(family.dose, TAPPED);

  expect(await linesOn(family, '2027-03-01')).toEqual(['2027-03-01 08:00 taken']);
});

test('a late tap on the old time leaves alone a dose that was truly missed', async () => {
  const family = await familyWithDoseAt(EIGHT, { times: ['08:00', '20:00'] });
  const [, evening] = await family.dosesOn('2027-03-01');
  await editMedication(family, { times: ['08:00', '19:00'] });
  await family.clock.advanceTo('2027-03-01T20:30:00Z');

  await family.relativePhone.confirm(evening, '2027-03-01T20:05:00Z');

  expect(await linesOn(family, '2027-03-01')).toEqual([
    '2027-03-01 08:00 missed',
    '2027-03-01 20:00 taken',
  ]);
});

test('a tap on the old dose text records that text, and tells the caregiver', async () => {
  const family = await familyWithDoseAt(EIGHT);
  await editMedication(family, { doseText: '500 mg' });
  await family.clock.advanceTo(TAPPED);

  const taken = await family.relativePhone.confirm(family.dose, TAPPED);

  expect(taken).toMatchObject({ status: 'taken', doseText: '850 mg' });
  expect(await noticeTypesOf(family)).toEqual(['taken_off_plan']);
});

test('a tap on a deleted medication is recorded and restarts nothing', async () => {
  const family = await familyWithDoseAt(EIGHT);
  await family.caregiver.delete(`/medications/${family.medication.id}`);
  await family.clock.advanceTo(TAPPED);

  await family.relativePhone.confirm(family.dose, TAPPED);

  expect(await linesOn(family, '2027-03-01', '2027-03-09')).toEqual(['2027-03-01 08:00 taken']);
});

test('a tap on a dose that was skipped meanwhile is recorded, and the caregiver told', async () => {
  const family = await familyWithDoseAt(EIGHT);
  await family.caregiver.post(`/doses/${family.dose.id}/skip`, { reason: 'Blood test' });
  await family.clock.advanceTo(TAPPED);

  const taken = await family.relativePhone.confirm(family.dose, TAPPED);

  expect(taken).toMatchObject({ status: 'taken', skipReason: null });
  expect(await noticeTypesOf(family)).toEqual(['taken_off_plan']);
});

test('a tap outside the window of what was shown changes nothing', async () => {
  const family = await familyWithDoseAt(EIGHT);
  await editMedication(family, { times: ['10:00'] });

  await expect(family.relativePhone.confirm(family.dose, '2027-03-01T05:00:00Z')).rejects.toThrow(
    'outside_dose_window',
  );

  expect(await linesOn(family, '2027-03-01')).toEqual(['2027-03-01 10:00 pending']);
});

test("a phone can't record a dose of another family's medication", async () => {
  const family = await familyWithDoseAt(EIGHT);
  const { relativePhone } = await createFamily(family.server);

  await expect(relativePhone.confirm(family.dose, TAPPED)).rejects.toThrow('not_found');
});

test("a tap on a taper's old step replaces the new step's dose of that day", async () => {
  const family = await familyWithDoseAt(EIGHT);
  const { id, ...medication } = family.medication;
  const [tomorrows] = await family.dosesOn('2027-03-02');
  await family.caregiver.post(`/medications/${id}/continue`, {
    ...medication,
    doseText: '500 mg',
    startDate: '2027-03-02',
  });
  await family.clock.advanceTo('2027-03-02T08:30:00Z');

  await family.relativePhone.confirm(tomorrows, '2027-03-02T08:05:00Z');

  expect(await family.dosesOn('2027-03-02', '2027-03-03')).toMatchObject([
    { localDate: '2027-03-02', doseText: '850 mg', status: 'taken' },
    { localDate: '2027-03-03', doseText: '500 mg', status: 'pending' },
  ]);
});

test('a tap on a medication that was deleted and added again replaces the new dose', async () => {
  const family = await familyWithDoseAt(EIGHT);
  await family.caregiver.delete(`/medications/${family.medication.id}`);
  await family.addMedication({ times: ['08:00'] });
  await family.clock.advanceTo(TAPPED);

  await family.relativePhone.confirm(family.dose, TAPPED);

  expect(await linesOn(family, '2027-03-01')).toEqual(['2027-03-01 08:00 taken']);
});

test('a tap on the old time replaces an earlier new one on a day that began late', async () => {
  const family = await familyWithDoseAt('2027-03-01T20:00:00Z', { times: ['08:00', '20:00'] });
  await editMedication(family, { times: ['08:00', '19:30'] });
  await family.clock.advanceTo('2027-03-01T20:05:00Z');

  await family.relativePhone.confirm(family.dose, '2027-03-01T20:00:00Z');

  expect(await linesOn(family, '2027-03-01')).toEqual(['2027-03-01 20:00 taken']);
});
