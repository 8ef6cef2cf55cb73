import { fireEvent } from '@testing-library/react-native';

import { moveClocks, newFamily, openCaregiverPhone } from '../../../test/kit';

test("last night's missed dose says when the phone was last online", async () => {
  const family = await newFamily({ now: '2027-03-01T19:40:00Z' });
  await family.addMedication({ times: ['22:00'] });
  await moveClocks(family.server, '2027-03-02T07:00:00Z');

  const phone = await openCaregiverPhone(family);

  expect(await phone.findByText("Yesterday's 22:00 dose not confirmed")).toBeOnTheScreen();
  expect(
    await phone.findByText("Metformin. Carmen's phone was last online yesterday at 19:40."),
  ).toBeOnTheScreen();
});

test('"Call" dials the relative', async () => {
  const family = await newFamily({ phone: '+34 600 123 456' });
  await family.addMedication();
  await moveClocks(family.server, '2027-03-01T10:30:00Z');
  const phone = await openCaregiverPhone(family);
  await phone.findByText('09:00 dose not confirmed');

  await fireEvent.press(phone.getAllByRole('button', { name: 'Call Carmen' })[0]);

  expect(phone.services.links.opened).toEqual(['tel:+34600123456']);
});

test('"Mark as taken" marks the chosen doses of that time, and no others', async () => {
  const family = await newFamily();
  await family.addMedication({ name: 'Aspirin' });
  await family.addMedication({ name: 'Enalapril' });
  await family.addMedication({ name: 'Metformin' });
  await moveClocks(family.server, '2027-03-01T10:30:00Z');
  const phone = await openCaregiverPhone(family);

  await phone.press('Mark as taken');
  await phone.press('Enalapril', 'switch');
  await phone.press('Just now');
  await phone.press('Save as taken');

  expect(await phone.findByText('2 of 3 taken')).toBeOnTheScreen();
  expect(await family.dosesOn('2027-03-01')).toMatchObject([
    { name: 'Aspirin', confirmedAt: '2027-03-01T10:30:00.000Z' },
    { name: 'Enalapril', status: 'missed' },
    { name: 'Metformin', confirmedAt: '2027-03-01T10:30:00.000Z' },
  ]);
});
