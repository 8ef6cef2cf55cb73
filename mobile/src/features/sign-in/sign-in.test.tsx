import {
  authenticatorCode,
  lastMailedCode,
  logIn,
  signInOn,
  signUpConfirmed,
  turnOnTwoFactor,
} from '../../../test/accounts';
import { openPhone, signUp, startServer } from '../../../test/kit';

const findHome = (phone) => phone.findByRole('tab', { name: 'Today', selected: true });

async function resetPasswordOn(phone, server, { email }) {
  await phone.press('I am the caregiver');
  await phone.type('E-mail', email);
  await phone.press('Forgot your password?');
  await phone.press('Send me a code');
  await phone.type('New password', 'nine blue kettles');
  await phone.type('Code from the e-mail', await lastMailedCode(server));
  await phone.press('Save and sign in');
}

test('signing up in Spanish leads to Consent, and the mail is in Spanish', async () => {
  const server = await startServer();
  const phone = await openPhone(server, { language: 'es' });

  await phone.press('Soy quien cuida');
  await phone.press('Crear una cuenta');
  await phone.type('Tu nombre', 'Lucía');
  await phone.type('Correo electrónico', 'Lucia@Example.org ');
  await phone.type('Elige una contraseña', 'siete faroles verdes');
  await phone.press('Crear mi cuenta');

  expect(await phone.findByRole('switch', { checked: false })).toBeOnTheScreen();
  await server.settle();
  expect(server.mailer.sent).toMatchObject([
    { to: 'lucia@example.org', subject: 'Confirma tu correo electrónico' },
  ]);
});

test('sign-up says what is wrong beside each field, and sends nothing', async () => {
  const phone = await openPhone(await startServer(), { path: '/sign-up' });

  await phone.type('E-mail', 'lucia@example');
  await phone.type('Choose a password', 'short');
  await phone.press('Create my account');

  expect(await phone.findByText('Fill this in.')).toBeOnTheScreen();
  expect(phone.getByText('Enter an e-mail address like name@example.com.')).toBeOnTheScreen();
  expect(phone.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(phone.requests()).toEqual([]);
});

test('a caregiver who signs in is still signed in after a restart', async () => {
  const server = await startServer();
  const phone = await openPhone(server);
  await signInOn(phone, await signUp(server));
  await findHome(phone);

  await phone.reopen();

  expect(await findHome(phone)).toBeOnTheScreen();
});

test('a wrong password is refused, and what was typed stays', async () => {
  const server = await startServer();
  const { email } = await signUp(server);
  const phone = await openPhone(server);

  await signInOn(phone, { email, password: 'not this one' });

  expect(await phone.findByText("The e-mail or password isn't right.")).toBeOnTheScreen();
  expect(phone.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('offline, sign-in says so, and works on trying again once connected', async () => {
  const server = await startServer();
  const phone = await openPhone(server);
  await phone.goOffline();

  await signInOn(phone, await signUp(server));
  expect(await phone.findByText("Can't reach sign-in, try again")).toBeOnTheScreen();

  await phone.goOnline();
  await phone.press('Sign in');
  expect(await findHome(phone)).toBeOnTheScreen();
});

test('after too many wrong passwords, sign-in says how long to wait', async () => {
  const server = await startServer();
  const wrong = { email: 'lucia@example.org', password: 'not this one' };
  await Promise.all(Array.from({ length: 5 }, () => logIn(server, wrong)));
  const phone = await openPhone(server);

  await signInOn(phone, wrong);

  expect(await phone.findByText('Too many tries. Try again in 15 minutes.')).toBeOnTheScreen();
});

test('a forgotten password is replaced with a mailed code', async () => {
  const server = await startServer();
  const caregiver = await signUpConfirmed(server, { email: 'lucia+care@example.org' });
  const phone = await openPhone(server);

  await resetPasswordOn(phone, server, caregiver);

  expect(await findHome(phone)).toBeOnTheScreen();
});

test('a reset asks for the second factor before it signs in', async () => {
  const server = await startServer();
  const caregiver = await signUpConfirmed(server);
  const { secret } = await turnOnTwoFactor(server, caregiver);
  const phone = await openPhone(server);

  await resetPasswordOn(phone, server, caregiver);
  await phone.type('Six-digit code', await authenticatorCode(server, secret));
  await phone.press('Continue');

  expect(await findHome(phone)).toBeOnTheScreen();
});
