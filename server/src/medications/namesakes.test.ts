import { expect, test } from 'vitest';

import { editMedication, linesOn, takeAt } from '../../test/doses.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';

const MONDAY_AT_EIGHT = '2027-03-01T08:00:00Z';

const edit = ({ caregiver }, medication, changes) =>
  caregiver.put(`/medications/${medication.id}`, { ...medication, ...changes });

async function takeEightOClock(family) {
  await takeAt(family, family.dose, MONDAY_AT_EIGHT);
  await family.clock.advanceTo('2027-03-01T09:00:00Z');
}

test.each([{ paused: true }, { endDate: '2027-02-28' }, { weekdays: [2] }])(
  'after 08:00 is taken, the edit %o and a new entry of that name add no dose today',
  async (givingWay) => {
    const family = await familyWithDoseAt(MONDAY_AT_EIGHT, { name: 'Losartán' });
    await takeEightOClock(family);
    await editMedication(family, givingWay);

    const saved = await family.addMedication({
      name: 'losartan',
      times: ['10:00'],
      weekdays: [1],
      startDate: '2027-03-01',
    });

    expect(await linesOn(family, '2027-03-01')).toEqual(['2027-03-01 08:00 taken']);
    expect(saved.leftOutToday).toEqual(['10:00']);
  },
);

test('adding the new entry before deleting the old one adds no dose today', async () => {
  const family = await familyWithDoseAt(MONDAY_AT_EIGHT);
  await takeEightOClock(family);
  await family.addMedication({ times: ['10:00'] });

  await family.caregiver.delete(`/medications/${family.medication.id}`);

  expect(await linesOn(family, '2027-03-01', '2027-03-02')).toEqual([
    '2027-03-01 08:00 taken',
    '2027-03-02 10:00 pending',
  ]);
});

test("a tap on a day that has gone to another entry replaces that entry's dose", async () => {
  const family = await familyWithDoseAt(MONDAY_AT_EIGHT);
  await editMedication(family, { weekdays: [2] });
  await family.addMedication({ doseText: '500 mg', times: ['08:00'], weekdays: [1, 3] });
  await family.clock.advanceTo('2027-03-01T08:10:00Z');

  await family.relativePhone.confirm(family.dose, MONDAY_AT_EIGHT);

  expect(await family.dosesOn('2027-03-01')).toMatchObject([
    { doseText: '850 mg', status: 'taken' },
  ]);
});

test('deleting the morning entry leaves the evening entry its dose', async () => {
  const family = await familyWithDoseAt(MONDAY_AT_EIGHT);
  const evening = await family.addMedication({ times: ['20:00'] });
  await takeEightOClock(family);

  await family.caregiver.delete(`/medications/${family.medication.id}`);

  expect(await edit(family, evening, { doseText: '1000 mg' })).toMatchObject({
    nextDoseAt: '2027-03-01T20:00:00.000Z',
  });
});

test("Monday's entry doesn't hold back Tuesday's", async () => {
  const family = await familyWithDoseAt(MONDAY_AT_EIGHT, { weekdays: [1] });
  await takeEightOClock(family);

  expect(await family.addMedication({ times: ['08:00'], weekdays: [2] })).toMatchObject({
    nextDoseAt: '2027-03-02T08:00:00.000Z',
  });
});

test("a dose taken as needed doesn't use up a scheduled one of that name", async () => {
  const family = await familyWithDoseAt(MONDAY_AT_EIGHT);
  const { id } = await family.addMedication({ asNeeded: true });
  await family.caregiver.post(`/medications/${id}/doses`, { confirmedAt: family.clock.now() });

  expect(await edit(family, family.medication, { notes: 'With food' })).toMatchObject({
    nextDoseAt: '2027-03-01T08:00:00.000Z',
  });
});
