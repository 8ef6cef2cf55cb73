import { openPhone, signUp, startServer } from '../../../test/kit';

const AGREE = 'I agree to this health data being stored';

async function firstRun(options = {}) {
  const server = await startServer();
  const caregiver = await signUp(server, { consent: false });
  const phone = await openPhone(server, { token: caregiver.token, ...options });
  return { phone, consent: async () => (await caregiver.get('/account')).consent };
}

test('the switch starts off, and Continue waits for it', async () => {
  const { phone } = await firstRun();

  expect(await phone.findByRole('switch', { name: AGREE })).not.toBeChecked();
  expect(phone.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('agreeing, in Spanish, records the consent and leads on to adding a relative', async () => {
  const { phone, consent } = await firstRun({ language: 'es' });
  await phone.findByRole('heading', { name: 'Qué se guarda' });

  await phone.press('Acepto que se guarden estos datos de salud');
  await phone.press('Continuar');

  expect(await phone.findByText('Su zona horaria')).toBeOnTheScreen();
  expect(await consent()).toMatchObject({ healthDataGranted: true, textVersion: 1 });
});

test('"Not now" locks the health screens, and agreeing later opens them', async () => {
  const { phone } = await firstRun();

  await phone.press('Not now');
  await phone.press('Review consent');
  await phone.press(AGREE);
  await phone.press('Continue');

  expect(await phone.findByText('Who do you look after?')).toBeOnTheScreen();
});

test('offline, agreeing says that it failed and leaves the switch on', async () => {
  const { phone } = await firstRun();
  await phone.press(AGREE);
  await phone.goOffline();

  await phone.press('Continue');

  expect(await phone.findByRole('alert', { name: /Can't reach the server/ })).toBeOnTheScreen();
  expect(phone.getByRole('switch', { name: AGREE })).toBeChecked();
});
