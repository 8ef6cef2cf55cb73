import { expect, test } from 'vitest';

import { atOnce, authenticatorCode, logIn, turnOnTwoFactor } from '../../../test/accounts.ts';
import { PASSWORD as password, signUp } from '../../../test/families.ts';
import { newServer } from '../../../test/fixtures.ts';
import { encryptSecret } from './encryption.ts';

const WRONG_CODE = 'AAAAA-AAAAA';

/** It is 06:01 when this returns. */
async function protectedAccount() {
  const server = await newServer();
  const caregiver = await signUp(server);
  const { secret, recoveryCodes } = await turnOnTwoFactor(server, caregiver);
  const newChallenge = async () => (await logIn(server, caregiver)).body.challenge;
  const answer = (challenge, code) =>
    server.client().send('POST', '/auth/totp', { challenge, code });
  return {
    server,
    caregiver,
    recoveryCodes,
    newChallenge,
    answer,
    code: (secondsAhead = 0) => authenticatorCode(server, secret, secondsAhead),
    signInWith: async (code) => answer(await newChallenge(), code),
  };
}

test('a right code after a wrong one opens a session', async () => {
  const { server, caregiver, newChallenge, answer, code } = await protectedAccount();
  const challenge = await newChallenge();

  const refused = await answer(challenge, WRONG_CODE);
  const { body } = await answer(challenge, code());

  expect(refused).toMatchObject({ status: 400, body: { code: 'wrong_code', field: 'code' } });
  expect(await server.client(body.token).get('/account')).toMatchObject({ id: caregiver.id });
});

// RFC 6238, appendix B: the last six digits of each SHA-1 value.
test.each([
  ['1970-01-01T00:00:59Z', '287082'],
  ['2005-03-18T01:58:29Z', '081804'],
  ['2005-03-18T01:58:31Z', '050471'],
  ['2009-02-13T23:31:30Z', '005924'],
  ['2033-05-18T03:33:20Z', '279037'],
  ['2603-10-11T11:33:20Z', '353130'],
])("at %s, RFC 6238's secret signs in with %s", async (instant, code) => {
  const { server, caregiver, signInWith } = await protectedAccount();
  const secret = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
  const encryptedSecret = encryptSecret(server.services.config, caregiver.id, secret);
  await server.db.updateTable('authenticators').set({ encryptedSecret, lastUsedStep: 0 }).execute();

  server.clock.set(instant);

  expect((await signInWith(code)).status).toBe(200);
});

test.each([
  [-60, 400],
  [-30, 200],
  [30, 200],
  [60, 400],
])('a code from a clock %i seconds ahead gets %i', async (secondsAhead, status) => {
  const { server, signInWith, code } = await protectedAccount();
  server.clock.set('2027-03-01T07:00:00Z');

  expect((await signInWith(code(secondsAhead))).status).toBe(status);
});

test('the code that turned it on does not also sign in', async () => {
  const { server, signInWith, code } = await protectedAccount();
  server.clock.set('2027-03-01T06:00:10Z');

  expect((await signInWith(code())).status).toBe(400);
});

test('an authenticator code opens one session, even when four race with it', async () => {
  const { newChallenge, answer, code } = await protectedAccount();
  const challenges = await Promise.all(Array.from({ length: 4 }, newChallenge));

  const answers = await atOnce(4, (index) => answer(challenges[index], code()));

  expect(answers).toEqual({ 200: 1, 400: 3 });
});

test('a recovery code opens one session, even when four race with it', async () => {
  const { caregiver, newChallenge, answer, recoveryCodes } = await protectedAccount();
  const challenges = await Promise.all(Array.from({ length: 4 }, newChallenge));

  const answers = await atOnce(4, (index) => answer(challenges[index], recoveryCodes[0]));

  expect(answers).toEqual({ 200: 1, 400: 3 });
  expect(await caregiver.get('/account')).toMatchObject({ recoveryCodesLeft: 9 });
});

test('a recovery code works in lower case, with a space for its dash', async () => {
  const { signInWith, recoveryCodes } = await protectedAccount();

  expect((await signInWith(recoveryCodes[0].toLowerCase().replace('-', ' '))).status).toBe(200);
});

test('new recovery codes void the old ones', async () => {
  const { caregiver, signInWith, recoveryCodes } = await protectedAccount();

  const renewed = await caregiver.post('/account/totp/recovery-codes', { password });

  expect((await signInWith(recoveryCodes[0])).status).toBe(400);
  expect((await signInWith(renewed.recoveryCodes[0])).status).toBe(200);
});

test("another account's recovery code is refused", async () => {
  const { server, signInWith } = await protectedAccount();
  const { recoveryCodes } = await turnOnTwoFactor(server, await signUp(server));

  expect((await signInWith(recoveryCodes[0])).status).toBe(400);
});

test('a challenge expires after five minutes', async () => {
  const { server, newChallenge, answer, code } = await protectedAccount();
  const challenge = await newChallenge();

  server.clock.set('2027-03-01T06:06:00Z');

  expect((await answer(challenge, code())).body).toMatchObject({ code: 'challenge_expired' });
});

test('a challenge opens one session, and uses up one code', async () => {
  const { caregiver, newChallenge, answer, recoveryCodes } = await protectedAccount();
  const challenge = await newChallenge();

  const answers = await atOnce(3, (index) => answer(challenge, recoveryCodes[index]));

  expect(answers).toEqual({ 200: 1, 400: 2 });
  expect(await caregiver.get('/account')).toMatchObject({ recoveryCodesLeft: 9 });
});

test('a challenge is not a session token', async () => {
  const { server, newChallenge } = await protectedAccount();

  expect((await server.client(await newChallenge()).send('GET', '/account')).status).toBe(401);
});

test('a change of password voids a challenge that the old one earned', async () => {
  const { caregiver, newChallenge, answer, code } = await protectedAccount();
  const challenge = await newChallenge();

  await caregiver.post('/account/password', { password, newPassword: 'nine blue kettles' });

  expect((await answer(challenge, code())).body).toMatchObject({ code: 'challenge_expired' });
});

test('five wrong codes stop the account, whichever challenge brings the next', async () => {
  const { signInWith, code } = await protectedAccount();

  await atOnce(5, () => signInWith(WRONG_CODE));

  expect(await signInWith(code())).toMatchObject({
    status: 429,
    headers: { 'retry-after': '900' },
  });
});

test('twenty wrong codes in a day stop the account for a day', async () => {
  const { server, signInWith, code } = await protectedAccount();
  const guessFiveAt = (time) => {
    server.clock.set(`2027-03-01T${time}:00Z`);
    return atOnce(5, () => signInWith(WRONG_CODE));
  };

  await guessFiveAt('07:00');
  await guessFiveAt('08:00');
  await guessFiveAt('09:00');
  await guessFiveAt('10:00');

  expect((await signInWith(code())).headers).toMatchObject({ 'retry-after': '86400' });
});
