import { expect, test } from 'vitest';

import { newFamily } from '../../test/fixtures.ts';

test("a save that changes nothing doesn't stand in the next one's way", async () => {
  const { caregiver, addMedication } = await newFamily();
  const medication = await addMedication();
  await caregiver.put(`/medications/${medication.id}`, medication);

  expect(
    await caregiver.put(`/medications/${medication.id}`, { ...medication, doseText: '500 mg' }),
  ).toMatchObject({ doseText: '500 mg' });
});
