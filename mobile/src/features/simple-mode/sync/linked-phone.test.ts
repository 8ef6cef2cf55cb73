import { answer, syncedPhone } from '../test/headless-phone';
import { at } from '../test/plans';
import { queue } from './outbox';

const families = () => globalThis.outsideJest.importFromServer('test/families.ts');

async function linkAnotherPhone({ server, caregiver, relative }) {
  await (await families()).linkPhone(server, caregiver, relative);
}

/** The 09:00 dose was confirmed offline at 09:05. It is now 09:30, and the network is back. */
async function tapWaiting() {
  const family = await syncedPhone();
  family.network.goOffline();
  await family.clock.advanceTo(at('09:05'));
  await family.phone.tapAndSync();
  await family.clock.advanceTo(at('09:30'));
  family.network.goOnline();
  return family;
}

test('syncs take turns, and each sends the outbox, fetches the plan and then reports', async () => {
  const { phone } = await tapWaiting();
  const asked = [];
  const started = Promise.withResolvers();
  phone.intercept((path, pass) => {
    asked.push(/confirm|plan|report/.exec(path)[0]);
    started.resolve();
    return pass();
  });

  await Promise.all([
    phone.sync(),
    started.promise.then(phone.sync),
    started.promise.then(phone.sync),
  ]);

  expect(asked).toEqual(['confirm', 'plan', 'report', 'plan', 'report']);
});

test('an unchanged plan is renewed, so that it never runs out', async () => {
  const { phone, clock } = await syncedPhone();

  await clock.advanceTo(at('06:00', 11));
  await phone.sync();

  expect((await phone.plan()).until).toBe('2027-04-10T06:00:00.000Z');
});

test('the caregiver learns that reminders are off and the clock is wrong', async () => {
  const { phone, reminders, caregiver, relative } = await syncedPhone();
  reminders.refuse();
  phone.services.clock.advance({ minutes: 90 });

  await phone.sync();

  const { concerns } = await caregiver.get(`/phone-status?relativeId=${relative.id}`);
  expect(concerns).toEqual(['reminders_off', 'clock_off']);
});

test('a replaced phone hands in its last tap', async () => {
  const family = await tapWaiting();
  await linkAnotherPhone(family);

  await family.phone.sync();

  expect(await family.dosesOn('2027-03-01')).toMatchObject([{ confirmedAt: at('09:05') }]);
});

test('a replaced phone wipes its data, reminders and token', async () => {
  const family = await tapWaiting();
  const { phone } = family;
  await phone.services.backgroundSync.register();
  await linkAnotherPhone(family);

  await phone.sync();

  expect(await phone.plan()).toBeNull();
  expect(await phone.outbox()).toEqual([]);
  expect(family.reminders.scheduled).toEqual([]);
  expect(phone.services.secureStore.values.size).toBe(0);
  expect(phone.services.backgroundSync.isRegistered).toBe(false);
});

test.each([
  { status: 401, body: '<html>Sign in to this network</html>' },
  { status: 401, body: { code: 'signed_out', message: 'Sign in to continue.' } },
  { status: 500, body: { code: 'server_error', message: 'Broken.' } },
])('$status $body wipes nothing', async ({ status, body }) => {
  const { phone, reminders } = await tapWaiting();
  phone.intercept(() => answer(status, body));

  await phone.sync();

  expect(await phone.outbox()).toMatchObject([{ state: 'queued' }]);
  expect(reminders.scheduled[0].at.toISOString()).toBe('2027-03-02T09:00:00.000Z');
  expect(phone.services.secureStore.values.size).toBe(1);
});

test('a locked keychain only delays the sync', async () => {
  const { phone, dosesOn } = await tapWaiting();
  phone.services.secureStore.lock();
  await expect(phone.sync()).rejects.toThrow('The keychain is locked.');

  phone.services.secureStore.unlock();
  await phone.sync();

  expect(await dosesOn('2027-03-01')).toMatchObject([{ status: 'taken' }]);
});

test('once health data is deleted, the phone drops its copies and stays linked', async () => {
  const { phone, reminders, caregiver, relative } = await tapWaiting();
  const { PASSWORD } = await families();
  await caregiver.delete('/health-data', { relativeId: relative.id, password: PASSWORD });

  await phone.sync();

  expect(await phone.plan()).toMatchObject({ displayName: 'Carmen', doses: [] });
  expect(await phone.outbox()).toEqual([]);
  expect(reminders.scheduled).toEqual([]);
  expect(phone.services.secureStore.values.size).toBe(1);
});

test("a reading left waiting when consent is withdrawn doesn't keep the old plan ringing", async () => {
  const { phone, reminders, caregiver, relative } = await syncedPhone();
  const { PASSWORD: password } = await families();
  const takenAt = at('06:00');
  const reading = { relativeId: relative.id, type: 'glucose', glucoseMgDl: 112, takenAt };
  await queue(phone.services.database, { kind: 'reading', promptId: 'glucose', reading }, takenAt);
  await caregiver.put('/consent', { healthDataGranted: false, textVersion: 1, password });

  await phone.sync();

  expect(reminders.scheduled).toHaveLength(0);
  expect(await phone.outbox()).toEqual([]);
});
