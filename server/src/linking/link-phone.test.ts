import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { newFamily } from '../../test/fixtures.ts';

async function familyWithCode() {
  const family = await newFamily();
  const issue = () => family.caregiver.post('/link-codes', { relativeId: family.relative.id });
  const installId = randomUUID();
  const redeem = (code, more = {}) =>
    family.server.client().send('POST', '/link-codes/redeem', { code, installId, ...more });
  const guessWrongly = (times, more = () => ({})) =>
    Promise.all(Array.from({ length: times }, () => redeem('AAAAAAAA', more())));
  return { ...family, ...(await issue()), issue, redeem, guessWrongly };
}

const statusesOf = (answers) => answers.map(({ status }) => status).sort();

test('a code has eight characters that are hard to mistake, and lasts 15 minutes', async () => {
  const { code, expiresAt } = await familyWithCode();

  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
  expect(expiresAt).toBe('2027-03-01T06:15:00.000Z');
});

test('a code in lower case and with spaces links the phone, in its last second too', async () => {
  const { clock, caregiver, code, redeem } = await familyWithCode();
  clock.set('2027-03-01T06:14:59Z');

  await redeem(` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase());

  expect(await caregiver.get('/relatives')).toMatchObject([
    { phoneLinkedAt: '2027-03-01T06:14:59.000Z' },
  ]);
});

test('after 15 minutes a code has expired', async () => {
  const { clock, code, redeem } = await familyWithCode();
  clock.set('2027-03-01T06:15:00Z');

  expect(await redeem(code)).toMatchObject({
    status: 400,
    body: { code: 'code_expired', message: 'Code expired' },
  });
});

test('a code works once, even on the same phone', async () => {
  const { code, redeem } = await familyWithCode();
  await redeem(code);

  expect(await redeem(code)).toMatchObject({ status: 400, body: { code: 'code_used' } });
});

test('of four phones that race for a code, one is linked', async () => {
  const { code, redeem } = await familyWithCode();

  const answers = await Promise.all(
    Array.from({ length: 4 }, () => redeem(code, { installId: randomUUID() })),
  );

  expect(statusesOf(answers)).toEqual([200, 400, 400, 400]);
});

test('a phone whose answer was lost gets the same token again, also past the expiry', async () => {
  const { clock, code, redeem } = await familyWithCode();
  const attempt = { attemptId: randomUUID() };
  const lost = await redeem(code, attempt);
  clock.set('2027-03-01T06:20:00Z');

  expect(await redeem(code, attempt)).toMatchObject({ status: 200, body: lost.body });
});

test("repeating its attempt doesn't bring a replaced phone back", async () => {
  const { code, issue, redeem } = await familyWithCode();
  const attempt = { attemptId: randomUUID() };
  await redeem(code, attempt);
  await redeem((await issue()).code, { installId: randomUUID() });

  expect((await redeem(code, attempt)).body.code).toBe('code_used');
});

test('a new code voids the old one', async () => {
  const { code, issue, redeem } = await familyWithCode();

  await issue();

  expect((await redeem(code)).body.code).toBe('wrong_code');
});

test('of three codes issued at once, one is good', async () => {
  const { issue, redeem } = await familyWithCode();

  const issued = await Promise.all([issue(), issue(), issue()]);

  expect(statusesOf(await Promise.all(issued.map(({ code }) => redeem(code))))).toEqual([
    200, 400, 400,
  ]);
});

test('linking another phone revokes the first', async () => {
  const { relativePhone, code, redeem } = await familyWithCode();

  await redeem(code);

  expect(await relativePhone.send('GET', '/phone/plan')).toMatchObject({
    status: 401,
    body: { code: 'device_revoked' },
  });
});

test('after five wrong tries a phone waits ten minutes, even with the right code', async () => {
  const { clock, code, redeem, guessWrongly } = await familyWithCode();
  await guessWrongly(5);

  expect(await redeem(code)).toMatchObject({ status: 429, headers: { 'retry-after': '600' } });
  clock.set('2027-03-01T06:10:00Z');
  expect((await redeem(code)).status).toBe(200);
});

test('a code that could never be right is a wrong try too, and the refusal says why', async () => {
  const { code, redeem, guessWrongly } = await familyWithCode();
  await guessWrongly(4);

  expect((await redeem('HELLO123')).body.message).toMatch('never 0, O, 1 or I');
  expect((await redeem(code)).status).toBe(429);
});

test("one phone's wrong tries don't hold up another", async () => {
  const { code, redeem, guessWrongly } = await familyWithCode();
  await guessWrongly(5);

  expect((await redeem(code, { installId: randomUUID() })).status).toBe(200);
});

test('one network gets fifty wrong tries, however many phones it claims to be', async () => {
  const { code, redeem, guessWrongly } = await familyWithCode();

  await guessWrongly(50, () => ({ installId: randomUUID() }));

  expect((await redeem(code)).status).toBe(429);
});

test.each(['/invitations', '/unlink-codes'])('a code from %s links no phone', async (path) => {
  const { caregiver, relative, redeem } = await familyWithCode();
  const { code } = await caregiver.post(path, { relativeId: relative.id });

  expect((await redeem(code)).body.code).toBe('wrong_code');
});

test.each([
  ['2027-03-08T06:00:00Z', 'code_expired'],
  ['2027-03-08T07:00:00Z', 'wrong_code'],
])('an expired code is cleared after a week: at %s it is %s', async (now, answer) => {
  const { server, clock, code, redeem } = await familyWithCode();
  clock.set(now);

  await server.runJob('clearOldCodes');

  expect((await redeem(code)).body.code).toBe(answer);
});

test('a replaced phone is forgotten after 90 days, and the linked one kept', async () => {
  const { server, clock, code, redeem } = await familyWithCode();
  await redeem(code);
  clock.set('2027-05-31T06:00:00Z');

  await server.runJob('clearOldCodes');

  expect(await server.db.selectFrom('devices').select('revokedAt').execute()).toEqual([
    { revokedAt: null },
  ]);
});
