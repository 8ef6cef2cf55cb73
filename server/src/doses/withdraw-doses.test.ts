import { expect, test } from 'vitest';

import { editMedication, linesOn, takeAt } from '../../test/doses.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';
import { plannedDoses } from './planned-doses.ts';

const EIGHT = '2027-03-01T08:00:00Z';

const hold = ({ caregiver, relative }, held) =>
  caregiver.put('/hold', { relativeId: relative.id, held });

async function familyPausedAt(instant) {
  const family = await familyWithDoseAt(EIGHT);
  await family.clock.advanceTo(instant);
  await editMedication(family, { paused: true });
  return family;
}

test('pausing withdraws every pending dose, and no more come', async () => {
  const family = await familyPausedAt('2027-03-01T08:10:00Z');

  await family.clock.advanceTo('2027-03-05T08:00:00Z');

  expect(await linesOn(family, '2027-03-01', '2027-03-31')).toEqual([]);
});

test('pausing takes a missed dose off the phone and leaves it in the history', async () => {
  const family = await familyPausedAt('2027-03-01T10:00:00Z');

  expect(await plannedDoses(family.server.db, family.relative.id, family.clock.now())).toEqual([]);
  expect(await linesOn(family, '2027-03-01', '2027-03-31')).toEqual(['2027-03-01 08:00 missed']);
});

test.each([
  ['08:59', ['2027-03-01 08:00 pending']],
  ['09:00', []],
])('resuming at %s brings back only what is still in time', async (time, doses) => {
  const family = await familyPausedAt('2027-03-01T08:10:00Z');
  await family.clock.advanceTo(`2027-03-01T${time}:00Z`);

  await editMedication(family, { paused: false });

  expect(await linesOn(family, '2027-03-01')).toEqual(doses);
});

test('resuming makes no dose from before the medication was added', async () => {
  const family = await familyWithDoseAt('2027-03-01T11:10:00Z', { times: ['08:00'] });
  await editMedication(family, { paused: true });

  await editMedication(family, { paused: false });

  expect(await linesOn(family, '2027-03-01')).toEqual([]);
});

test('deleting a medication keeps its history', async () => {
  const family = await familyWithDoseAt(EIGHT);
  await takeAt(family, family.dose, EIGHT);

  await family.caregiver.delete(`/medications/${family.medication.id}`);

  expect(await linesOn(family, '2027-03-01', '2027-03-31')).toEqual(['2027-03-01 08:00 taken']);
});

test('a hold stops every medication, also one that is added during it', async () => {
  const family = await familyWithDoseAt(EIGHT);

  await hold(family, true);
  await family.addMedication({ name: 'Enalapril' });
  await family.clock.advanceTo('2027-03-04T12:00:00Z');

  expect(await linesOn(family, '2027-03-01', '2027-03-31')).toEqual([]);
});

test('ending a hold restarts only what was not paused on its own', async () => {
  const family = await familyPausedAt('2027-03-01T06:00:00Z');
  await family.addMedication({ name: 'Enalapril' });
  await hold(family, true);
  await family.clock.advanceTo('2027-03-04T06:00:00Z');

  await hold(family, false);

  expect(await family.dosesOn('2027-03-01', '2027-03-04')).toMatchObject([
    { name: 'Enalapril', localDate: '2027-03-04' },
  ]);
});
