import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';

import { createFamily, linkPhone, PASSWORD, signUp } from '../../test/families.ts';
import { familyWithDoseAt, newFamily, newServer } from '../../test/fixtures.ts';
import { listen, openSocket } from '../../test/live-client.ts';
import { markMissed } from '../doses/mark-missed.ts';

const NINE = '2027-03-01T09:00:00Z';
const PAST_DEADLINE = '2027-03-01T10:01:00Z';

afterEach(() => vi.useRealTimers());

test('a tap reaches a socket on another server process', async () => {
  const { server, clock, caregiver, relativePhone, dose } = await familyWithDoseAt(NINE);
  const live = await listen(await newServer({ beside: server }), caregiver);
  clock.set('2027-03-01T09:05:00Z');

  await relativePhone.confirm(dose, '2027-03-01T09:05:00Z');

  expect(await live.nextNotice()).toMatchObject({
    title: "Taken: Carmen's 09:00 dose",
    body: 'Confirmed at 09:05.',
    data: { type: 'dose_taken', doseId: dose.id },
  });
});

test('a socket that sent only its token gets notices and nothing else', async () => {
  const { server, clock, caregiver, addMedication } = await newFamily();
  const live = await openSocket(server);
  live.send(JSON.stringify({ token: caregiver.token }));

  await addMedication();
  await clock.advanceTo(PAST_DEADLINE);

  expect((await live.next()).title).toBe("Missed: Carmen's 09:00 dose");
});

test("a caregiver hears of their own relative's changes and nothing of another family's", async () => {
  const { server, clock, addMedication } = await newFamily();
  const neighbours = await createFamily(server);
  const live = await listen(server, neighbours.caregiver);

  await addMedication();
  await clock.advanceTo(PAST_DEADLINE);
  await neighbours.addMedication();

  expect(await live.next()).toEqual({ event: 'changed', relativeId: neighbours.relative.id });
});

test("the relative's phone is told to catch up when its plan changes", async () => {
  const { server, relativePhone, addMedication } = await newFamily();
  const live = await listen(server, relativePhone);

  await addMedication();

  expect(await live.next()).toEqual({ event: 'catch_up' });
});

test.each([
  ['an unknown token', '{"token":"cs_unknown"}', 4401],
  ['text that is not JSON', 'hello', 4400],
  ['no token', '{"changes":true}', 4400],
  ['too much', 'x'.repeat(2000), 1009],
])('a first message with %s closes the socket', async (_what, message, code) => {
  const live = await openSocket(await newServer());

  live.send(message);

  expect((await live.closed).code).toBe(code);
});

test('a socket that never sends a token is closed', async () => {
  const live = await openSocket(await newServer());

  expect(await live.closed).toEqual({ code: 4401, reason: 'no_token' });
});

test('a caregiver without consent is turned away', async () => {
  const server = await newServer();
  const { token } = await signUp(server, { consent: false });
  const live = await openSocket(server);

  live.send(JSON.stringify({ token }));

  expect(await live.closed).toEqual({ code: 4403, reason: 'consent_required' });
});

test('signing out closes the socket, on any process', async () => {
  const { server, caregiver } = await newFamily();
  const live = await listen(await newServer({ beside: server }), caregiver);

  await caregiver.post('/auth/logout');

  expect(await live.closed).toEqual({ code: 4401, reason: 'signed_out' });
});

test('withdrawing consent closes the socket', async () => {
  const { server, caregiver } = await newFamily();
  const live = await listen(server, caregiver);

  await caregiver.put('/consent', { healthDataGranted: false, textVersion: 1, password: PASSWORD });

  expect(await live.closed).toEqual({ code: 4403, reason: 'consent_required' });
});

test("linking another phone closes the first one's socket", async () => {
  const { server, caregiver, relative, relativePhone } = await newFamily();
  const live = await listen(server, relativePhone);

  await linkPhone(server, caregiver, relative);

  expect(await live.closed).toEqual({ code: 4401, reason: 'device_revoked' });
});

test('a caregiver removed from the circle is told to catch up, and hears no more of it', async () => {
  const { server, clock, caregiver, relative, addSibling } = await familyWithDoseAt(NINE);
  const sibling = await addSibling();
  const own = await sibling.post('/relatives', { displayName: 'Luis', timeZone: 'UTC' });
  const live = await listen(server, sibling);

  await caregiver.delete(`/relatives/${relative.id}/circle/${sibling.id}`);
  await clock.advanceTo(PAST_DEADLINE);
  await sibling.put('/hold', { relativeId: own.id, held: true });

  expect(await live.next()).toEqual({ event: 'catch_up' });
  expect(await live.next()).toEqual({ event: 'changed', relativeId: own.id });
});

/** As a process does that is killed between its commit and its announcement. */
function missDoseUnannounced(server) {
  server.clock.set(PAST_DEADLINE);
  return markMissed({ ...server.services, announcer: { notices: () => {} } });
}

test('a notice that nobody announced arrives with the next heartbeat, once', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { server, caregiver, addMedication } = await familyWithDoseAt(NINE);
  const live = await listen(server, caregiver);
  await missDoseUnannounced(server);

  vi.advanceTimersByTime(25_000);
  const first = [await live.next(), await live.next()];
  vi.advanceTimersByTime(25_000);
  await addMedication({ name: 'Enalapril' });
  const second = [await live.next(), await live.next()];

  expect(first).toMatchObject([{ event: 'heartbeat' }, { data: { type: 'dose_missed' } }]);
  expect(second).toMatchObject([{ event: 'heartbeat' }, { event: 'changed' }]);
});

test('when the database drops the connection that carries news, sockets catch up', async () => {
  const { server, caregiver } = await familyWithDoseAt(NINE);
  const live = await listen(server, caregiver);
  await missDoseUnannounced(server);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'select pg_notify%'
  `.execute(server.db);

  expect(await live.next()).toEqual({ event: 'catch_up' });
  expect((await live.next()).title).toBe("Missed: Carmen's 09:00 dose");
});
