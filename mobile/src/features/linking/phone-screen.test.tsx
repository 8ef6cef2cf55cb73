import { fireEvent, waitFor } from '@testing-library/react-native';

import { moveClocks, newFamily, openCaregiverPhone, openRelativePhone } from '../../../test/kit';
import { keyIn, readCode } from '../../../test/linking';

const path = '/relative/phone';

async function phoneAtUnlinkPrompt(family) {
  const phone = await openRelativePhone(family);
  await phone.findByText('Carmen');
  await fireEvent(phone.getByText('Carmen'), 'longPress');
  await phone.findByRole('button', { name: 'Unlink' });
  return phone;
}

test("the caregiver's unlink code returns the relative's phone to Enter code", async () => {
  const family = await newFamily();
  const caregiverPhone = await openCaregiverPhone(family, { path });
  await caregiverPhone.press('Get an unlink code');
  const relativePhone = await phoneAtUnlinkPrompt(family);

  await keyIn(relativePhone, await readCode(caregiverPhone));
  await relativePhone.press('Unlink');

  expect(await relativePhone.findByText('Enter code')).toBeOnTheScreen();
  expect(await caregiverPhone.findByText('Not linked')).toBeOnTheScreen();
});

test('an unlink prompt that is left alone gives way to the dose', async () => {
  const family = await newFamily();
  await family.addMedication({ times: ['06:30'] });
  const phone = await phoneAtUnlinkPrompt(family);

  await moveClocks(family.server, '2027-03-01T06:01:00Z');

  expect(await phone.findByRole('button', { name: 'I took it' })).toBeOnTheScreen();
});

test('a caregiver unlinks the phone from afar, in Spanish', async () => {
  const phone = await openCaregiverPhone(await newFamily(), { path, language: 'es' });

  await phone.press('Desvincular ahora');
  await phone.press('Desvincular');

  expect(await phone.findByText('Sin vincular')).toBeOnTheScreen();
});

test("reading aloud is off until it is turned on, and then reaches the phone's plan", async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family, { path });
  expect(await phone.findByRole('switch', { name: 'Read doses aloud' })).not.toBeChecked();

  await phone.press('Read doses aloud');

  await waitFor(async () =>
    expect((await family.relativePhone.get('/phone/plan')).speaksDoses).toBe(true),
  );
});

test('a switch that could not be saved goes back, and says why', async () => {
  const phone = await openCaregiverPhone(await newFamily(), { path });
  await phone.findByText('Linked');
  await phone.goOffline();

  await phone.press('Read doses aloud');

  expect(await phone.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(phone.getByRole('switch', { name: 'Read doses aloud' })).not.toBeChecked();
});
