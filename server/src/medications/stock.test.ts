import { expect, test } from 'vitest';

import { editMedication, medicationsOf, noticeTypesOf, takeAt } from '../../test/doses.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';

const NINE = '2027-03-01T09:00:00Z';

const refillNotices = async (family) =>
  (await noticeTypesOf(family)).filter((type) => type === 'refill_due');

test.each(['.5', '0,5', '0.5', '½'])(
  'a dose that uses "%s" of 10 leaves 9.5',
  async (unitsPerDose) => {
    const family = await familyWithDoseAt(NINE, { stockCount: 10, unitsPerDose });

    await takeAt(family, family.dose, NINE);

    expect(await medicationsOf(family)).toMatchObject([{ stockLeft: 9.5 }]);
  },
);

test('an undone dose goes back into the stock', async () => {
  const family = await familyWithDoseAt(NINE, { stockCount: 10 });
  await takeAt(family, family.dose, NINE);

  await family.caregiver.post(`/doses/${family.dose.id}/undo`);

  expect(await medicationsOf(family)).toMatchObject([{ stockLeft: 10 }]);
});

test('an edit without a new count keeps what is left', async () => {
  const family = await familyWithDoseAt(NINE, { stockCount: 10 });
  await takeAt(family, family.dose, NINE);
  await family.clock.advanceTo('2027-03-01T12:00:00Z');

  expect(await editMedication(family, { notes: 'With food' })).toMatchObject({ stockLeft: 9 });
});

test('a tap from before the count takes nothing from it', async () => {
  const family = await familyWithDoseAt(NINE);
  await family.clock.advanceTo('2027-03-01T12:00:00Z');
  await editMedication(family, { stockCount: 10 });

  await family.relativePhone.confirm(family.dose, NINE);

  expect(await medicationsOf(family)).toMatchObject([{ stockLeft: 10 }]);
});

test.each([
  [{ stockCount: 12, times: ['09:00', '21:00'] }, 6],
  [{ stockCount: 2, weekdays: [1] }, 14],
  [{ stockCount: 0 }, 0],
  [{ stockCount: 7, endDate: '2027-03-07' }, null],
  [{ stockCount: 6, endDate: '2027-03-07' }, 6],
])('%j has %s days left', async (fields, daysLeft) => {
  const { medication } = await familyWithDoseAt(NINE, fields);

  expect(medication.daysLeft).toBe(daysLeft);
});

test('no notice comes while more than a week is left', async () => {
  const family = await familyWithDoseAt(NINE, { stockCount: 9 });

  await takeAt(family, family.dose, NINE);
  await family.clock.advanceTo('2027-03-01T23:00:00Z');

  expect(await refillNotices(family)).toHaveLength(0);
});

test('one notice comes when a week is left', async () => {
  const family = await familyWithDoseAt(NINE, { stockCount: 8 });

  await takeAt(family, family.dose, NINE);
  await family.clock.advanceTo('2027-03-01T09:01:00Z');
  await editMedication(family, { notes: 'With food' });
  await family.clock.advanceTo('2027-03-02T12:00:00Z');

  expect(await refillNotices(family)).toHaveLength(1);
});

test('a refill clears the notice', async () => {
  const family = await familyWithDoseAt(NINE, { stockCount: 2 });
  await family.clock.advanceTo('2027-03-01T07:00:00Z');

  await editMedication(family, { stockCount: 30 });
  await family.clock.advanceTo('2027-03-01T08:00:00Z');

  expect(await refillNotices(family)).toHaveLength(0);
});

test('a refill gets a notice of its own when it runs low', async () => {
  const family = await familyWithDoseAt(NINE, { stockCount: 2 });
  await family.clock.advanceTo('2027-03-01T07:00:00Z');
  await editMedication(family, { stockCount: 8 });

  await takeAt(family, family.dose, '2027-03-01T09:05:00Z');

  expect(await refillNotices(family)).toHaveLength(1);
});
