import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { createFamily } from '../../test/families.ts';
import { newServer } from '../../test/fixtures.ts';
import { startLocalExpo } from '../../test/local-expo.ts';
import { createLog } from '../log.ts';

// Expo's library reads its address once, as it is imported.
const expo = await startLocalExpo();
vi.stubEnv('EXPO_BASE_URL', expo.url);
const { createExpoPushSender } = await import('./expo-push-sender.ts');

beforeEach(() => void Object.assign(expo, { accepted: [], faults: [] }));
afterAll(() => expo.stop());

function newSender(timing = {}) {
  const logs = [];
  const log = createLog({ LOG_LEVEL: 'info' }, { write: (line) => logs.push(line) });
  return { ...createExpoPushSender({}, log, timing), logs };
}

const pushTo = (phone, style = 'alert') => ({
  target: 'someone',
  tokens: [`ExponentPushToken[${phone}]`],
  title: 'Title',
  body: 'Body',
  data: { type: 'dose_missed' },
  style,
  collapseKey: 'nine',
});

test('an alert sounds, passes Focus, and collapses on both platforms', async () => {
  await newSender().send([pushTo('a')]);

  expect(expo.accepted.flat()).toEqual([
    {
      to: 'ExponentPushToken[a]',
      title: 'Title',
      body: 'Body',
      data: { type: 'dose_missed' },
      priority: 'high',
      sound: 'default',
      interruptionLevel: 'time-sensitive',
      channelId: 'alerts-1',
      ttl: 604_800,
      collapseId: 'nine',
      tag: 'nine',
    },
  ]);
});

test('a quiet push has no sound', async () => {
  await newSender().send([pushTo('a', 'quiet')]);

  expect(expo.accepted[0][0]).toMatchObject({ channelId: 'updates-1' });
  expect(expo.accepted[0][0]).not.toHaveProperty('sound');
});

test('a silent push has nothing to show', async () => {
  await newSender().send([pushTo('a', 'silent')]);

  expect(expo.accepted[0][0]).toMatchObject({ contentAvailable: true, priority: 'normal' });
  expect(expo.accepted[0][0]).not.toHaveProperty('title');
});

test('650 pushes go 100 to a request, spread to 600 a second', async () => {
  const waits = [];
  const sender = newSender({ wait: async (milliseconds) => waits.push(milliseconds) });

  await sender.send(Array.from({ length: 650 }, (_, phone) => pushTo(phone)));

  expect(expo.accepted).toHaveLength(7);
  expect(waits).toEqual([167, 167, 167, 167, 167, 167, 84]);
});

test('a 429 is waited out', async () => {
  expo.faults.push(429);

  const { failed } = await newSender().send([pushTo('a')]);

  expect(failed).toEqual([]);
  expect(expo.accepted).toHaveLength(1);
});

test('a 5xx fails only the pushes of that request', async () => {
  expo.faults.push(502);

  const result = await newSender().send(Array.from({ length: 200 }, (_, phone) => pushTo(phone)));

  expect([result.failed.length, result.tickets.length]).toEqual([100, 100]);
});

test('a service that hangs is given up on', async () => {
  expo.faults.push('hang');

  const { failed } = await newSender({ timeout: 200 }).send([pushTo('a')]);

  expect(failed).toEqual([pushTo('a')]);
});

test("another app's token doesn't hold back anyone else's push", async () => {
  const { failed } = await newSender().send([pushTo('a'), pushTo('foreign')]);

  expect(failed).toEqual([]);
});

test('a refusal is logged by its reason, without the token', async () => {
  const sender = newSender();

  await sender.send([pushTo('dead')]);

  expect(sender.logs.join()).toContain('DeviceNotRegistered');
  expect(sender.logs.join()).not.toContain('ExponentPushToken');
});

/** The real sender has pushed "Missed" for 09:00 to this phone. Another dose is due at 15:00. */
async function familyAlertedOn(phone) {
  const family = await createFamily(await newServer({ pushSender: newSender() }));
  const token = `ExponentPushToken[${phone}]`;
  await family.caregiver.put('/push-registration', { token, language: 'en' });
  await family.addMedication({ times: ['09:00', '15:00'] });
  await family.clock.advanceTo('2027-03-01T10:01:00Z');
  return family;
}

test.each([
  ['a token that its ticket calls dead', 1, 'dead'],
  ['a token that its receipt calls dead', 1, 'uninstalled'],
  ['a good token', 2, 'good'],
])('%s is tried for %i of two missed doses', async (_what, tries, phone) => {
  const { server, clock } = await familyAlertedOn(phone);
  clock.set('2027-03-01T10:16:00Z');
  await server.runJob('checkReceipts');

  await clock.advanceTo('2027-03-01T16:01:00Z');

  expect(expo.accepted).toHaveLength(tries);
});

test('receipts that could not be fetched are read on the next run', async () => {
  const { server, clock } = await familyAlertedOn('uninstalled');
  clock.set('2027-03-01T10:16:00Z');
  expo.faults.push(503);
  await expect(server.runJob('checkReceipts')).rejects.toThrow('Try later.');

  await server.runJob('checkReceipts');

  expect(await server.db.selectFrom('pushTokens').selectAll().execute()).toEqual([]);
});
