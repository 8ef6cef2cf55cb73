import { authenticatorCode, signInOn, turnOnTwoFactor } from '../accounts';
import { newFamily, openPhone } from '../kit';

async function phoneAtSecondStep() {
  const { server, caregiver } = await newFamily();
  const secondFactor = await turnOnTwoFactor(server, caregiver);
  const phone = await openPhone(server);
  await signInOn(phone, caregiver);
  await phone.findByLabelText('Six-digit code');
  return { server, phone, ...secondFactor };
}

test('with 2FA on, a wrong code is refused and the right one opens Home', async () => {
  const { server, phone, secret } = await phoneAtSecondStep();
  const anHourOld = await authenticatorCode(server, secret, -3600);

  await phone.type('Six-digit code', anHourOld);
  await phone.press('Continue');
  expect(
    await phone.findByText("That code isn't right, or it was already used."),
  ).toBeOnTheScreen();

  await phone.type('Six-digit code', await authenticatorCode(server, secret));
  await phone.press('Continue');
  expect(await phone.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('a recovery code opens Home in place of the authenticator', async () => {
  const { phone, recoveryCodes } = await phoneAtSecondStep();

  await phone.press('Use a recovery code');
  await phone.type('Recovery code', recoveryCodes[0]);
  await phone.press('Continue');

  expect(await phone.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('taking too long over the code leads back to the password', async () => {
  const { server, phone, secret } = await phoneAtSecondStep();
  server.clock.set('2027-03-01T06:30:00Z');

  await phone.type('Six-digit code', await authenticatorCode(server, secret));
  await phone.press('Continue');

  expect(await phone.findByText('That took too long. Start again.')).toBeOnTheScreen();
  expect(await phone.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
