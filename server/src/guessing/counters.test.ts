import { expect, test } from 'vitest';

import { atOnce, logIn, tableText } from '../../test/accounts.ts';
import { signUp } from '../../test/families.ts';
import { newServer } from '../../test/fixtures.ts';
import { limitGuess } from './counters.ts';

const from = (address) => ({ 'x-forwarded-for': address });
const HOME = from('192.0.2.1');
const ELSEWHERE = from('198.51.100.7');

async function behindProxy(settings = { TRUST_PROXY: '127.0.0.1' }) {
  const server = await newServer({ settings });
  const caregiver = await signUp(server);
  const guess = (headers) => logIn(server, { ...caregiver, password: 'a guess' }, headers);
  return { server, caregiver, guess };
}

test('after five wrong passwords even the right one waits 15 minutes from the last', async () => {
  const { server, caregiver, guess } = await behindProxy();
  await atOnce(4, () => guess());
  server.clock.set('2027-03-01T06:10:00Z');
  await guess();

  server.clock.set('2027-03-01T06:24:00Z');

  expect(await logIn(server, caregiver)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '60' },
    body: { code: 'too_many_tries' },
  });
});

test('trying during the wait does not lengthen it, and five more tries follow', async () => {
  const { server, guess } = await behindProxy();
  await atOnce(5, () => guess());
  server.clock.set('2027-03-01T06:14:00Z');
  await guess();

  server.clock.set('2027-03-01T06:15:00Z');

  expect(await atOnce(6, () => guess())).toEqual({ 400: 5, 429: 1 });
});

test('guesses sent at once to two server processes share five tries', async () => {
  const { server, caregiver } = await behindProxy();
  const processes = [server, await newServer({ beside: server })];
  const wrong = { ...caregiver, password: 'a guess' };

  const answers = await atOnce(20, (index) => logIn(processes[index % 2], wrong));

  expect(answers).toEqual({ 400: 5, 429: 15 });
});

test('a right guess is refused if the tries ran out while it was being checked', async () => {
  const { services } = await newServer();
  const guess = (lookUp) => limitGuess(services, [['linkCodeByInstall', 'a phone']], lookUp);

  const slowAndRight = guess(async () => {
    await Promise.all(Array.from({ length: 5 }, () => guess(async () => false)));
    return true;
  });

  await expect(slowAndRight).rejects.toMatchObject({ status: 429 });
});

test('a stranger elsewhere cannot lock a caregiver out', async () => {
  const { server, caregiver, guess } = await behindProxy();

  await atOnce(6, () => guess(ELSEWHERE));

  expect((await logIn(server, caregiver, HOME)).status).toBe(200);
});

test('one address gets fifty wrong passwords across all accounts', async () => {
  const server = await newServer();

  const answers = await atOnce(52, (index) =>
    logIn(server, { email: `${index}@example.org`, password: 'a guess' }),
  );

  expect(answers).toEqual({ 400: 50, 429: 2 });
});

test('right passwords never count, however many come at once from one address', async () => {
  const { server, caregiver } = await behindProxy();

  expect(await atOnce(55, () => logIn(server, caregiver))).toEqual({ 200: 55 });
});

test("a proxy's header is ignored unless the proxy is configured", async () => {
  const { guess } = await behindProxy({});

  const answers = await atOnce(6, (index) => guess(from(`198.51.100.${index}`)));

  expect(answers).toEqual({ 400: 5, 429: 1 });
});

test('wrong passwords on one signed-in phone stop that phone, and not the others', async () => {
  const { server, caregiver } = await behindProxy();
  const lostPhone = server.client((await logIn(server, caregiver)).body.token);
  const askAgain = (client, password) => client.send('POST', '/account/totp', { password });

  expect(await atOnce(6, () => askAgain(lostPhone, 'a guess'))).toEqual({ 400: 5, 429: 1 });
  expect((await askAgain(caregiver, caregiver.password)).status).toBe(200);
});

test('sign-up tells one network of fifty taken addresses at most', async () => {
  const { server, caregiver } = await behindProxy();

  const answers = await atOnce(52, () => server.client().send('POST', '/auth/register', caregiver));

  expect(answers).toEqual({ 409: 50, 429: 2 });
});

test('the counters hold no e-mail or network address', async () => {
  const { server, guess } = await behindProxy();

  await guess(HOME);

  expect(await tableText(server, 'try_counters')).toContain('2027-03-01T06:15');
  expect(await tableText(server, 'try_counters')).not.toMatch(/example\.org|192\.0\.2\.1/);
});
