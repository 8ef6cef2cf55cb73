import { authenticatorCode, turnOnTwoFactor } from '../../../../test/accounts';
import { openCaregiverPhone, signUp, startServer } from '../../../../test/kit';

const RECOVERY_CODE = /^\w{5}-\w{5}$/;

async function phoneAtSetUp() {
  const server = await startServer();
  const caregiver = await signUp(server);
  const phone = await openCaregiverPhone({ server, caregiver }, { path: '/two-factor' });
  await phone.press('Set it up');
  await phone.type('Your password', caregiver.password);
  await phone.press('Continue');
  await phone.findByRole('img', { name: 'QR code for your authenticator' });
  return { server, phone };
}

async function phoneWithItOn(language) {
  const server = await startServer();
  const caregiver = await signUp(server);
  await turnOnTwoFactor(server, caregiver);
  const phone = await openCaregiverPhone({ server, caregiver }, { path: '/two-factor', language });
  return { caregiver, phone };
}

test('a code from the copied key turns it on, and ten recovery codes show once', async () => {
  const { server, phone } = await phoneAtSetUp();

  await phone.press('Copy the key');
  const [secret] = phone.services.clipboard.copied;
  await phone.type('Six-digit code', await authenticatorCode(server, secret));
  await phone.press('Turn on');
  expect(await phone.findAllByText(RECOVERY_CODE)).toHaveLength(10);

  await phone.press('I have saved them');
  expect(await phone.findByText('10 recovery codes left')).toBeOnTheScreen();
  expect(phone.queryAllByText(RECOVERY_CODE)).toEqual([]);
});

test('a button hands the secret to an authenticator on this phone', async () => {
  const { phone } = await phoneAtSetUp();

  await phone.press('Open my authenticator app');

  expect(phone.services.links.opened).toEqual([expect.stringMatching(/^otpauth:.*secret=/)]);
});

test('a phone with no authenticator is told what to do', async () => {
  const { phone } = await phoneAtSetUp();
  phone.services.links.hasApp = false;

  await phone.press('Open my authenticator app');

  expect(await phone.findByText(/^This phone has no authenticator app/)).toBeOnTheScreen();
});

test('new recovery codes can be saved through the share sheet', async () => {
  const { caregiver, phone } = await phoneWithItOn('en');

  await phone.press(/^Get new codes/);
  await phone.type('Your password', caregiver.password);
  await phone.press('Replace my codes');
  await phone.press('Save or print');

  expect(phone.services.sharing.texts).toEqual([
    expect.stringMatching(/^Care Companion recovery codes(\n\w{5}-\w{5}){10}$/),
  ]);
});

test('turning it off takes the right password, in Spanish', async () => {
  const { caregiver, phone } = await phoneWithItOn('es');
  await phone.press('Desactivar');

  await phone.type('Tu contraseña', 'esta no es');
  await phone.press('Quitarlo');
  expect(await phone.findByText('Esa contraseña no es correcta.')).toBeOnTheScreen();

  await phone.type('Tu contraseña', caregiver.password);
  await phone.press('Quitarlo');
  expect(await phone.findByText('Añade un segundo paso')).toBeOnTheScreen();
});
