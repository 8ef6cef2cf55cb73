import { expect, test } from 'vitest';

import { authenticatorCode, logIn, tableText, turnOnTwoFactor } from '../../../test/accounts.ts';
import { PASSWORD as password, signUp } from '../../../test/families.ts';
import { newServer } from '../../../test/fixtures.ts';

async function newCaregiver() {
  const server = await newServer();
  return { server, caregiver: await signUp(server, { email: 'lucia@example.org' }) };
}

test('set-up gives a 160-bit secret, and an address that an authenticator opens', async () => {
  const { caregiver } = await newCaregiver();

  const { secret, uri } = await caregiver.post('/account/totp', { password });

  expect(secret).toMatch(/^[A-Z2-7]{32}$/);
  expect(uri).toBe(
    `otpauth://totp/Care%20Companion:lucia%40example.org?issuer=Care%20Companion&secret=${secret}&algorithm=SHA1&digits=6&period=30`,
  );
});

test('a set-up that was never finished does not change signing in', async () => {
  const { server, caregiver } = await newCaregiver();

  await caregiver.post('/account/totp', { password });

  expect((await logIn(server, caregiver)).body).toEqual({ token: expect.any(String) });
});

test('beginning again voids the first secret', async () => {
  const { server, caregiver } = await newCaregiver();
  const { secret } = await caregiver.post('/account/totp', { password });
  await caregiver.post('/account/totp', { password });

  const code = authenticatorCode(server, secret);
  const answer = await caregiver.send('POST', '/account/totp/confirm', { code });

  expect(answer).toMatchObject({ status: 400, body: { field: 'code' } });
});

test('a first right code turns it on, and gives ten recovery codes', async () => {
  const { server, caregiver } = await newCaregiver();

  const { recoveryCodes } = await turnOnTwoFactor(server, caregiver);

  expect(new Set(recoveryCodes).size).toBe(10);
  expect(await caregiver.get('/account')).toMatchObject({
    twoFactorEnabled: true,
    recoveryCodesLeft: 10,
  });
});

test('neither the secret nor a recovery code is stored readable', async () => {
  const { server, caregiver } = await newCaregiver();

  const { secret, recoveryCodes } = await turnOnTwoFactor(server, caregiver);

  expect(await tableText(server, 'authenticators')).not.toContain(secret);
  expect(await tableText(server, 'recovery_codes')).not.toContain(recoveryCodes[0].slice(0, 5));
});

test('once it is on, a new set-up cannot replace the secret', async () => {
  const { server, caregiver } = await newCaregiver();
  await turnOnTwoFactor(server, caregiver);

  expect((await caregiver.send('POST', '/account/totp', { password })).status).toBe(409);
});

test('confirming a second time gives no recovery codes', async () => {
  const { server, caregiver } = await newCaregiver();
  const { secret } = await turnOnTwoFactor(server, caregiver);

  const code = authenticatorCode(server, secret);

  expect((await caregiver.send('POST', '/account/totp/confirm', { code })).status).toBe(409);
});

test.each([
  ['POST', '/account/totp'],
  ['POST', '/account/totp/recovery-codes'],
  ['DELETE', '/account/totp'],
])('%s %s asks for the password again', async (method, path) => {
  const { server, caregiver } = await newCaregiver();
  await turnOnTwoFactor(server, caregiver);

  const answer = await caregiver.send(method, path, { password: 'not this one' });

  expect(answer).toMatchObject({ status: 400, body: { code: 'wrong_password' } });
});

test('once it is turned off, the password alone signs in and no recovery code is left', async () => {
  const { server, caregiver } = await newCaregiver();
  await turnOnTwoFactor(server, caregiver);

  await caregiver.delete('/account/totp', { password });

  expect((await logIn(server, caregiver)).body).toEqual({ token: expect.any(String) });
  expect(await tableText(server, 'recovery_codes')).toBe('');
});

test('there are no recovery codes to renew while it is off', async () => {
  const { caregiver } = await newCaregiver();

  const answer = await caregiver.send('POST', '/account/totp/recovery-codes', { password });

  expect(answer).toMatchObject({ status: 409, body: { code: 'two_factor_off' } });
});
