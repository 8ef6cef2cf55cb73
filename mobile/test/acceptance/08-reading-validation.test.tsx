import { drawnLines, familyWithReadings } from '@/features/readings/test/readings';

import { openCaregiverPhone } from '../kit';

async function enterPressure(family, systolic, diastolic) {
  const phone = await openCaregiverPhone(family, { path: '/readings' });
  await phone.press('Add a reading');
  await phone.type('Systolic', systolic);
  await phone.type('Diastolic', diastolic);
  await phone.press('Save');
  return phone;
}

test('80/90 is rejected with a message', async () => {
  const family = await familyWithReadings([]);

  const phone = await enterPressure(family, '80', '90');

  expect(await phone.findByText('Systolic must be higher than diastolic.')).toBeOnTheScreen();
  expect(phone.getByLabelText('Systolic')).toHaveDisplayValue('80');
  expect(await family.savedReadings()).toEqual([]);
});

test('130/85 is saved and appears on the chart', async () => {
  const family = await familyWithReadings([]);

  const phone = await enterPressure(family, '130', '85');

  const lines = await drawnLines(phone, /Systolic starts at 130.*Diastolic starts at 85/);
  expect(lines).toEqual([[[295, 36]], [[295, 117]]]);
  expect(await family.savedReadings()).toMatchObject([
    { systolic: 130, diastolic: 85, takenAt: '2027-03-30T12:00:00.000Z' },
  ]);
});
