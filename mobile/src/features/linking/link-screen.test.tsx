import { waitFor } from '@testing-library/react-native';

import { moveClocks, newFamily, openCaregiverPhone, openPhone } from '../../../test/kit';
import { familyWithoutPhone, readCode } from '../../../test/linking';

const path = '/relative/link';

test("the countdown is right even when the caregiver's clock is an hour fast", async () => {
  const family = await familyWithoutPhone();
  const phone = await openCaregiverPhone(family, {
    path,
    prepare: ({ clock }) => clock.advance({ minutes: 60 }),
  });
  await phone.findByText('Expires in 15:00');

  await moveClocks(family.server, '2027-03-01T06:10:55Z');

  expect(await phone.findByText('Expires in 4:05')).toBeOnTheScreen();
});

test('an expired code is replaced by a new one, in Spanish', async () => {
  const family = await familyWithoutPhone();
  const phone = await openCaregiverPhone(family, { path, language: 'es' });
  const first = await readCode(phone);
  await moveClocks(family.server, '2027-03-01T06:20:00Z');
  await phone.findByText('Código caducado');

  await phone.press('Crear otro código');

  expect(await phone.findByText('Caduca en 15:00')).toBeOnTheScreen();
  expect(await readCode(phone)).not.toBe(first);
});

test('offline, no new code can be asked for', async () => {
  const phone = await openCaregiverPhone(await familyWithoutPhone(), { path });
  await readCode(phone);

  await phone.goOffline();

  expect(phone.getByText("You're offline. A new code needs a connection.")).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: 'Get a new code' })).toBeDisabled();
});

test("reconnecting doesn't void the code that is being read out", async () => {
  const phone = await openCaregiverPhone(await familyWithoutPhone(), { path });
  const code = await readCode(phone);

  await phone.goOffline();
  await phone.goOnline();

  expect(await readCode(phone)).toBe(code);
  expect(phone.requests().filter((request) => request === 'POST /link-codes')).toHaveLength(1);
});

test('the code is shared as a link', async () => {
  const family = await familyWithoutPhone();
  const phone = await openCaregiverPhone(family, { path });
  const code = await readCode(phone);

  await phone.press('Share a link');

  await waitFor(() =>
    expect(phone.services.sharing.texts[0]).toContain(`${family.server.url}/enter-code/${code}`),
  );
});

test('with a phone to replace, "Linked" waits for the new one', async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family, { path });
  const newPhone = await openPhone(family.server, {
    path: `/enter-code?code=${await readCode(phone)}`,
  });
  expect(phone.getByText(/Carmen already has a linked phone/)).toBeOnTheScreen();

  await newPhone.press('Continue');

  expect(await phone.findByText('Linked')).toBeOnTheScreen();
});
