import { expect, test } from 'vitest';

import { logIn, tableText, turnOnTwoFactor } from '../../test/accounts.ts';
import { PASSWORD, signUp } from '../../test/families.ts';
import { newServer } from '../../test/fixtures.ts';

/** One caregiver, signed in on a phone and a tablet that both get pushes. */
async function twoSessions() {
  const server = await newServer();
  const phone = await signUp(server);
  const tablet = server.client((await logIn(server, phone)).body.token);
  await phone.put('/push-registration', { token: 'ExponentPushToken[phone]', language: 'en' });
  await tablet.put('/push-registration', { token: 'ExponentPushToken[tablet]', language: 'en' });
  const pushTokens = () => server.db.selectFrom('pushTokens').select('token').execute();
  return { server, phone, tablet, pushTokens };
}

const statusOf = async (client) => (await client.send('GET', '/account')).status;
const change = { password: PASSWORD, newPassword: 'nine blue kettles' };

test('signing out ends that session and its pushes, and no other', async () => {
  const { phone, tablet, pushTokens } = await twoSessions();

  await tablet.post('/auth/logout');

  expect([await statusOf(phone), await statusOf(tablet)]).toEqual([200, 401]);
  expect(await pushTokens()).toEqual([{ token: 'ExponentPushToken[phone]' }]);
});

test('a session expires after 90 days unused, and one in use does not', async () => {
  const { server, phone, tablet } = await twoSessions();
  server.clock.set('2027-05-30T05:59:00Z');
  await phone.get('/account');

  server.clock.set('2027-05-30T06:00:00Z');

  expect([await statusOf(phone), await statusOf(tablet)]).toEqual([200, 401]);
});

test('clearing expired sessions leaves their pushes on', async () => {
  const { server, pushTokens } = await twoSessions();
  server.clock.set('2027-06-01T06:00:00Z');

  await server.runJob('clearOldAccountRows');

  expect(await tableText(server, 'sessions')).toBe('');
  expect(await pushTokens()).toHaveLength(2);
});

test('a change of password ends the other sessions and their pushes', async () => {
  const { phone, tablet, pushTokens } = await twoSessions();

  await phone.post('/account/password', change);

  expect([await statusOf(phone), await statusOf(tablet)]).toEqual([200, 401]);
  expect(await pushTokens()).toEqual([{ token: 'ExponentPushToken[phone]' }]);
});

test('after a change of password only the new one signs in', async () => {
  const { server, phone } = await twoSessions();

  await phone.post('/account/password', change);

  expect((await logIn(server, phone)).status).toBe(400);
  expect((await logIn(server, { ...phone, password: 'nine blue kettles' })).status).toBe(200);
});

test('a change of password needs the current one', async () => {
  const { phone } = await twoSessions();

  const answer = await phone.send('POST', '/account/password', { ...change, password: 'wrong' });

  expect(answer).toMatchObject({
    status: 400,
    body: { code: 'wrong_password', field: 'password' },
  });
});

test.each(['challenges', 'mailed_codes', 'try_counters'])(
  'rows of %s are cleared once they have lapsed, and not before',
  async (table) => {
    const { server, phone } = await twoSessions();
    await turnOnTwoFactor(server, phone);
    await logIn(server, phone);
    await logIn(server, { ...phone, password: 'wrong' });

    await server.runJob('clearOldAccountRows');
    expect(await tableText(server, table)).not.toBe('');

    server.clock.set('2027-03-02T07:00:00Z');
    await server.runJob('clearOldAccountRows');
    expect(await tableText(server, table)).toBe('');
  },
);
