import { expect, test } from 'vitest';

import {
  atOnce,
  authenticatorCode,
  lastMailedCode,
  logIn,
  mailedResetCode,
  turnOnTwoFactor,
} from '../../test/accounts.ts';
import { signUp } from '../../test/families.ts';
import { newFamily, newServer } from '../../test/fixtures.ts';

const newPassword = 'nine blue kettles';
const ask = (server, email) => server.client().send('POST', '/auth/password-reset', { email });
const reset = (server, { email }, code) =>
  server.client().send('POST', '/auth/password-reset/confirm', { email, code, newPassword });

/** A family whose caregiver was mailed a reset code at 06:00. */
async function familyWithCode() {
  const family = await newFamily();
  const { server, caregiver } = family;
  await caregiver.post('/account/email/confirm', { code: await lastMailedCode(server) });
  return { ...family, code: await mailedResetCode(server, caregiver) };
}

test('a mailed code replaces the password and signs in', async () => {
  const { server, caregiver, code } = await familyWithCode();

  const { body } = await reset(server, caregiver, code);

  expect(await server.client(body.token).get('/account')).toMatchObject({ id: caregiver.id });
  expect((await logIn(server, caregiver)).status).toBe(400);
  expect((await logIn(server, { ...caregiver, password: newPassword })).status).toBe(200);
});

test("a reset ends the caregiver's sessions and leaves the relative's phone linked", async () => {
  const { server, caregiver, relativePhone, code } = await familyWithCode();

  await reset(server, caregiver, code);

  expect((await caregiver.send('GET', '/account')).status).toBe(401);
  expect((await relativePhone.send('GET', '/phone/plan')).status).toBe(200);
});

test('a code works once, even when it is sent three times at once', async () => {
  const { server, caregiver, code } = await familyWithCode();

  expect(await atOnce(3, () => reset(server, caregiver, code))).toEqual({ 200: 1, 400: 2 });
});

test('a code expires after 30 minutes', async () => {
  const { server, caregiver, code } = await familyWithCode();

  server.clock.set('2027-03-01T06:30:00Z');

  expect((await reset(server, caregiver, code)).body).toMatchObject({ code: 'wrong_code' });
});

test('a change of password voids a reset code', async () => {
  const { server, caregiver, code } = await familyWithCode();

  await caregiver.post('/account/password', { password: caregiver.password, newPassword });

  expect((await reset(server, caregiver, code)).status).toBe(400);
});

test('a code for confirming an address resets no password', async () => {
  const server = await newServer();
  const caregiver = await signUp(server);

  expect((await reset(server, caregiver, await lastMailedCode(server))).status).toBe(400);
});

test.each(['unconfirmed@example.org', 'unknown@example.org'])(
  '%s gets the usual answer and no reset mail',
  async (email) => {
    const server = await newServer();
    await signUp(server, { email: 'unconfirmed@example.org' });

    const answer = await ask(server, email);
    await server.settle();

    expect(answer).toMatchObject({ status: 204, body: '' });
    expect(server.mailer.sent).toMatchObject([{ subject: 'Confirm your e-mail address' }]);
  },
);

test('an address with no account meets the same limit on mails as one with', async () => {
  const { server, caregiver } = await familyWithCode();
  await ask(server, 'unknown@example.org');

  expect(await atOnce(3, () => ask(server, caregiver.email))).toEqual({ 204: 2, 429: 1 });
  expect(await atOnce(3, () => ask(server, 'unknown@example.org'))).toEqual({ 204: 2, 429: 1 });
});

test('an address with no account meets the same limit on wrong codes as one with', async () => {
  const { server, caregiver } = await familyWithCode();
  const unknown = { email: 'unknown@example.org' };

  expect(await atOnce(6, () => reset(server, caregiver, '00000000'))).toEqual({ 400: 5, 429: 1 });
  expect(await atOnce(6, () => reset(server, unknown, '00000000'))).toEqual({ 400: 5, 429: 1 });
});

test('with a second factor, the mailed code alone changes nothing', async () => {
  const { server, caregiver, code } = await familyWithCode();
  await turnOnTwoFactor(server, caregiver);

  const { body } = await reset(server, caregiver, code);

  expect(body).toEqual({ challenge: expect.any(String) });
  expect((await caregiver.send('GET', '/account')).status).toBe(200);
  expect((await logIn(server, { ...caregiver, password: newPassword })).status).toBe(400);
});

test('passing the second factor completes the reset', async () => {
  const { server, caregiver, code } = await familyWithCode();
  const { secret } = await turnOnTwoFactor(server, caregiver);
  const { challenge } = (await reset(server, caregiver, code)).body;

  await server.client().post('/auth/totp', { challenge, code: authenticatorCode(server, secret) });

  const { body } = await logIn(server, { ...caregiver, password: newPassword });
  expect(body).toEqual({ challenge: expect.any(String) });
  expect((await caregiver.send('GET', '/account')).status).toBe(401);
});
