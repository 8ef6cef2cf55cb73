import { lastMailedCode, logIn, signUpConfirmed } from '../../../test/accounts';
import { openCaregiverPhone, signUp, startServer } from '../../../test/kit';

async function openAccount() {
  const server = await startServer();
  const caregiver = await signUpConfirmed(server);
  const phone = await openCaregiverPhone({ server, caregiver }, { path: '/account' });
  return { server, caregiver, phone };
}

test('a new name and phone number show on the account once saved', async () => {
  const { phone } = await openAccount();

  await phone.press('Edit contact details');
  await phone.type('Your name', 'Lu');
  await phone.type('Your phone number (optional)', '+34 600 123 456');
  await phone.press('Save');

  expect(await phone.findByRole('heading', { name: 'Lu' })).toBeOnTheScreen();
  expect(phone.getByText('+34 600 123 456')).toBeOnTheScreen();
});

test('a new address takes the password, and then the code mailed to it', async () => {
  const { server, caregiver, phone } = await openAccount();

  await phone.press('Edit contact details');
  await phone.type('E-mail', 'new@example.org');
  await phone.type('Your password', caregiver.password);
  await phone.press('Save');
  await phone.findByText(/we sent to new@example.org/);
  await phone.type('Code from the e-mail', await lastMailedCode(server));
  await phone.press('Confirm');

  expect(await phone.findByText('E-mail confirmed')).toBeOnTheScreen();
  expect(phone.getByText('new@example.org')).toBeOnTheScreen();
});

test('an address is confirmed the next day with a new code, in Spanish', async () => {
  const server = await startServer();
  const caregiver = await signUp(server);
  await server.settle();
  server.clock.set('2027-03-02T06:00:00Z');
  const phone = await openCaregiverPhone(
    { server, caregiver },
    { path: '/account', language: 'es' },
  );

  await phone.press('Confirmar correo');
  await phone.press('Enviar otro código');
  await phone.findByText('Busca el código nuevo en tu correo');
  await phone.type('Código del correo', await lastMailedCode(server));
  await phone.press('Confirmar');

  expect(await phone.findByText('Correo confirmado')).toBeOnTheScreen();
});

test('a changed password signs in', async () => {
  const { server, caregiver, phone } = await openAccount();

  await phone.press('Change password');
  await phone.type('Current password', caregiver.password);
  await phone.type('New password', 'nine blue kettles');
  await phone.press('Save');

  expect(await phone.findByText('Password changed')).toBeOnTheScreen();
  expect((await logIn(server, { ...caregiver, password: 'nine blue kettles' })).status).toBe(200);
});
