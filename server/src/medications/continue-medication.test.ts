import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { editMedication, linesOn, medicationsOf } from '../../test/doses.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';

const NINE = '2027-03-01T09:00:00Z';

function continueWith({ caregiver, medication }, fields) {
  const next = {
    ...medication,
    id: randomUUID(),
    doseText: '500 mg',
    startDate: '2027-03-02',
    endDate: null,
  };
  return caregiver.post(`/medications/${medication.id}/continue`, { ...next, ...fields });
}

test('a continuation takes over on its first day', async () => {
  const family = await familyWithDoseAt(NINE);

  await continueWith(family);

  expect(await family.dosesOn('2027-03-01', '2027-03-02')).toMatchObject([
    { localDate: '2027-03-01', doseText: '850 mg' },
    { localDate: '2027-03-02', doseText: '500 mg' },
  ]);
});

test("a continuation can't start today", async () => {
  const family = await familyWithDoseAt(NINE);

  await expect(continueWith(family, { startDate: '2027-03-01' })).rejects.toThrow(
    'tomorrow at the earliest',
  );
});

test('a continuation that fails leaves the old medication running', async () => {
  const family = await familyWithDoseAt(NINE);

  await expect(continueWith(family, { id: family.medication.id })).rejects.toThrow('id_in_use');

  expect(await medicationsOf(family)).toMatchObject([{ endDate: null }]);
});

test('a continuation that is repeated saves once', async () => {
  const family = await familyWithDoseAt(NINE);
  const { id } = await continueWith(family);

  await continueWith(family, { id });

  expect(await medicationsOf(family)).toMatchObject([{ endDate: '2027-03-01' }, { id }]);
});

test("two caregivers can't both continue one medication", async () => {
  const family = await familyWithDoseAt(NINE);
  await continueWith(family);

  await expect(continueWith(family, { doseText: '250 mg' })).rejects.toThrow('already_continued');
});

test('a continuation never lengthens the old course', async () => {
  const family = await familyWithDoseAt(NINE, { endDate: '2027-03-03' });

  await continueWith(family, { startDate: '2027-03-10' });

  expect(await medicationsOf(family)).toMatchObject([{ endDate: '2027-03-03' }, { endDate: null }]);
});

test("a continuation's first dose keeps its distance from the old one's last", async () => {
  const family = await familyWithDoseAt('2027-03-01T23:30:00Z');

  expect(await continueWith(family, { times: ['00:30'] })).toMatchObject({
    nextDoseAt: '2027-03-03T00:30:00.000Z',
  });
});

test("moving the old step's last dose keeps the next step at its distance", async () => {
  const family = await familyWithDoseAt(NINE);
  await continueWith(family, { times: ['06:00'] });

  await editMedication(family, { times: ['23:30'] });

  expect(await linesOn(family, '2027-03-01', '2027-03-02')).toEqual(['2027-03-01 23:30 pending']);
});

test.each(['2027-03-02', null])(
  "a step can't end on %s, after the next starts",
  async (endDate) => {
    const family = await familyWithDoseAt(NINE);
    await continueWith(family);

    await expect(editMedication(family, { endDate })).rejects.toThrow(/steps_overlap.*endDate/);
  },
);

test("a step can't start before the last one has ended", async () => {
  const family = await familyWithDoseAt(NINE);
  const next = await continueWith(family, { startDate: '2027-03-05' });

  await expect(
    family.caregiver.put(`/medications/${next.id}`, { ...next, startDate: '2027-03-04' }),
  ).rejects.toThrow(/steps_overlap.*startDate/);
});

test('a step can run on once the next is deleted', async () => {
  const family = await familyWithDoseAt(NINE);
  await family.caregiver.delete(`/medications/${(await continueWith(family)).id}`);

  await editMedication(family, { endDate: null });

  expect(await family.dosesOn('2027-03-02')).toMatchObject([{ doseText: '850 mg' }]);
});
