import { answer, syncedPhone } from '../test/headless-phone';
import { at } from '../test/plans';

const answering = (ending, reply) => (path, pass) => (path.includes(ending) ? reply : pass());
const BROKEN = answer(500, { code: 'server_error', message: 'Broken.' });

test('the dose of a refused tap is not offered again', async () => {
  const { phone, clock } = await syncedPhone();
  phone.intercept(answering('/confirm', answer(400, { code: 'invalid_input', message: 'No.' })));
  await clock.advanceTo(at('09:05'));
  await phone.tapAndSync();

  await clock.advanceTo(at('11:00'));
  await phone.sync();

  expect((await phone.plan()).madeAt).toBe('2027-03-01T11:00:00.000Z');
  expect(await phone.offer()).toBeNull();
});

test('a sent tap outranks the old plan until a new one arrives', async () => {
  const { phone, clock } = await syncedPhone();
  phone.intercept(answering('/phone/plan', BROKEN));
  await clock.advanceTo(at('09:05'));

  await phone.tapAndSync();

  expect(await phone.outbox()).toMatchObject([{ state: 'sent' }]);
  expect(await phone.offer()).toBeNull();
});

test('a tap made while a plan is on its way outranks that plan', async () => {
  const { phone, clock, network } = await syncedPhone();
  await clock.advanceTo(at('09:05'));
  phone.intercept(async (_path, pass) => {
    const planFromBeforeTheTap = await pass();
    network.goOffline();
    await phone.tap();
    return planFromBeforeTheTap;
  });

  await phone.sync();

  expect((await phone.plan()).madeAt).toBe('2027-03-01T09:05:00.000Z');
  expect(await phone.offer()).toBeNull();
});

test('a dose moved while its tap was waiting offline is not offered at the new time', async () => {
  const { phone, clock, network, edit } = await syncedPhone();
  network.goOffline();
  await clock.advanceTo(at('08:30'));
  await phone.tapAndSync();
  await edit({ times: ['10:00'] });

  await clock.advanceTo(at('10:00'));
  network.goOnline();
  await phone.sync();

  expect(await phone.offer()).toBeNull();
});

test('a moved dose is not offered even if the new plan overtakes the tap', async () => {
  const { phone, clock, edit, dosesOn } = await syncedPhone();
  phone.intercept(answering('/confirm', BROKEN));
  await clock.advanceTo(at('08:30'));
  await phone.tapAndSync();
  await edit({ times: ['10:00'] });

  await clock.advanceTo(at('10:00'));
  await phone.sync();

  expect(await dosesOn('2027-03-01')).toMatchObject([{ localTime: '10:00', status: 'pending' }]);
  expect(await phone.offer()).toBeNull();
});

test('a dose that a caregiver marks as taken leaves the phone', async () => {
  const { phone, clock, caregiver } = await syncedPhone();
  await clock.advanceTo(at('09:05'));
  await phone.sync();
  const { dose } = await phone.offer();

  await caregiver.post(`/doses/${dose.id}/confirm`, { confirmedAt: at('09:05') });
  await phone.sync();

  expect(await phone.offer()).toBeNull();
});

test('only a caregiver undoing a wrong tap brings its dose back', async () => {
  const { phone, clock, caregiver } = await syncedPhone();
  await clock.advanceTo(at('09:05'));
  const { dose } = await phone.tap();
  await phone.sync();

  await caregiver.post(`/doses/${dose.id}/undo`);
  await phone.sync();

  expect(await phone.offer()).toMatchObject({ dose: { localTime: '09:00' }, isMissed: false });
});
