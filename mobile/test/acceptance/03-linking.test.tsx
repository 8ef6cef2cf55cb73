import { openCaregiverPhone, openPhone } from '../kit';
import { familyWithLinkCode, familyWithoutPhone, keyIn, readCode } from '../linking';

async function phoneThatEnters(server, code) {
  const phone = await openPhone(server);
  await phone.press(/I received a code/);
  await keyIn(phone, code);
  await phone.press('Continue');
  return phone;
}

test('a code opens the Dose screen on a second phone, and the caregiver sees "Linked"', async () => {
  const family = await familyWithoutPhone();
  await family.addMedication({ times: ['06:30'] });
  const caregiverPhone = await openCaregiverPhone(family, { path: '/relative/link' });

  const relativePhone = await phoneThatEnters(family.server, await readCode(caregiverPhone));

  expect(await relativePhone.findByRole('button', { name: 'I took it' })).toBeOnTheScreen();
  expect(await caregiverPhone.findByText('Linked')).toBeOnTheScreen();
});

test('a code that was used is rejected', async () => {
  const { server, code } = await familyWithLinkCode();
  const firstPhone = await phoneThatEnters(server, code);
  await firstPhone.findByText('Carmen');

  const secondPhone = await phoneThatEnters(server, code);

  expect(await secondPhone.findByText('Code already used')).toBeOnTheScreen();
});
