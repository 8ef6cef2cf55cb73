import { expect, test } from 'vitest';

import { atOnce, logIn, tableText } from '../../test/accounts.ts';
import { PASSWORD, signUp } from '../../test/families.ts';
import { newServer } from '../../test/fixtures.ts';

const lucia = { email: 'lucia@example.org', password: PASSWORD, displayName: 'Lucía' };
const register = (server, fields = {}) =>
  server.client().send('POST', '/auth/register', { ...lucia, ...fields });

test('a new account has an unconfirmed address, no second factor and no consent', async () => {
  const server = await newServer();

  const { body } = await register(server);

  const account = await server.client(body.token).get('/account');
  expect(account).toEqual({
    id: expect.any(String),
    authSubject: account.id,
    email: 'lucia@example.org',
    emailConfirmed: false,
    displayName: 'Lucía',
    phone: null,
    language: 'en',
    twoFactorEnabled: false,
    recoveryCodesLeft: 0,
    createdAt: '2027-03-01T06:00:00.000Z',
    consent: null,
  });
});

test('an address with capitals and a trailing space signs in to the same account', async () => {
  const server = await newServer();
  const { id } = await signUp(server, lucia);

  const { body } = await logIn(server, { ...lucia, email: 'Lucia@Example.org ' });

  expect(await server.client(body.token).get('/account')).toMatchObject({ id });
});

test('a password matches however the keyboard composes its accents', async () => {
  const server = await newServer();
  await register(server, { password: 'mi contrase\u00f1a' });

  const { status } = await logIn(server, { ...lucia, password: 'mi contrasen\u0303a' });

  expect(status).toBe(200);
});

test('an address that has an account is refused beside its field', async () => {
  const server = await newServer();
  await register(server);

  expect(await register(server, { email: 'LUCIA@example.org' })).toMatchObject({
    status: 409,
    body: { code: 'email_in_use', field: 'email' },
  });
});

test('sign-ups that race for one address make one account', async () => {
  const server = await newServer();

  expect(await atOnce(4, () => register(server))).toEqual({ 201: 1, 409: 3 });
});

test('a short password is refused', async () => {
  expect(await register(await newServer(), { password: 'seven77' })).toMatchObject({
    status: 400,
    body: { field: 'password' },
  });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const server = await newServer();
  await register(server);

  const wrongPassword = await logIn(server, { ...lucia, password: 'not this one' });
  const unknownAddress = await logIn(server, { ...lucia, email: 'nobody@example.org' });

  expect(wrongPassword).toMatchObject({ status: 400, body: { code: 'wrong_credentials' } });
  expect(unknownAddress).toMatchObject({ status: 400, body: wrongPassword.body });
});

test('passwords and session tokens are stored only as hashes', async () => {
  const server = await newServer();

  const { body } = await register(server);

  expect(await tableText(server, 'caregivers')).toContain('$argon2id$v=19$m=19456,t=2');
  expect(await tableText(server, 'caregivers')).not.toContain(PASSWORD);
  expect(await tableText(server, 'sessions')).not.toContain(body.token);
});
