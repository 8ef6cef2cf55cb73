import { expect, test } from 'vitest';

import { createFamily } from '../../test/families.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';
import { markMissed } from '../doses/mark-missed.ts';

const NINE = '2027-03-01T09:00:00Z';
const IN_TIME = '2027-03-01T09:05:00Z';
const TOO_LATE = '2027-03-01T10:01:00Z';

async function pushesTo({ id }, server) {
  await server.settle();
  return server.pushSender.sent.filter(({ target }) => target === id);
}

async function familyWithTwoDoses() {
  const family = await familyWithDoseAt(NINE);
  await family.addMedication({ name: 'Enalapril' });
  return { ...family, doses: await family.dosesOn('2027-03-01') };
}

test('"Taken" goes quietly to the phone that the caregiver registered', async () => {
  const { server, clock, caregiver, relativePhone, dose } = await familyWithDoseAt(NINE);
  await caregiver.put('/push-registration', { token: 'ExponentPushToken[a]', language: 'en' });
  clock.set(IN_TIME);

  await relativePhone.confirm(dose, IN_TIME);

  expect(await pushesTo(caregiver, server)).toMatchObject([
    {
      tokens: ['ExponentPushToken[a]'],
      title: "Taken: Carmen's 09:00 dose",
      data: { type: 'dose_taken', doseId: dose.id },
      style: 'quiet',
    },
  ]);
});

test('two medicines missed at one time sound one alert, which names neither', async () => {
  const { server, clock, caregiver } = await familyWithTwoDoses();

  await clock.advanceTo(TOO_LATE);
  await clock.advanceTo('2027-03-01T11:00:00Z');

  const pushes = await pushesTo(caregiver, server);
  expect(pushes).toMatchObject([{ title: "Missed: Carmen's 09:00 dose", style: 'alert' }]);
  expect(JSON.stringify(pushes)).not.toMatch(/Metformin|Enalapril|850 mg/);
});

test('everyone in the circle is alerted', async () => {
  const { server, clock, addSibling } = await familyWithDoseAt(NINE);
  const sibling = await addSibling({ language: 'es' });

  await clock.advanceTo(TOO_LATE);

  expect(await pushesTo(sibling, server)).toMatchObject([
    { title: 'Sin confirmar: Carmen, toma de las 09:00' },
  ]);
});

test('"Taken" says so when another dose of that time is still unanswered', async () => {
  const { server, clock, caregiver, relativePhone, doses } = await familyWithTwoDoses();
  clock.set(IN_TIME);

  await relativePhone.confirm(doses[0], IN_TIME);

  expect(await pushesTo(caregiver, server)).toMatchObject([
    { body: 'Confirmed at 09:05. Another dose of that time is still unanswered.' },
  ]);
});

test('"Missed" stays while a dose of that time is unconfirmed', async () => {
  const { server, clock, caregiver, relativePhone, doses } = await familyWithTwoDoses();
  await clock.advanceTo(TOO_LATE);

  await relativePhone.confirm(doses[0], TOO_LATE);

  expect(await pushesTo(caregiver, server)).toMatchObject([{ data: { type: 'dose_missed' } }]);
});

test('"Missed" is replaced once every dose of that time is taken', async () => {
  const { server, clock, caregiver, relativePhone, doses } = await familyWithTwoDoses();
  await clock.advanceTo(TOO_LATE);

  await relativePhone.confirm(doses[0], TOO_LATE);
  await relativePhone.confirm(doses[1], TOO_LATE);

  const [missed, taken] = await pushesTo(caregiver, server);
  expect(taken).toMatchObject({ body: 'Confirmed at 10:01.', collapseKey: missed.collapseKey });
});

test('a caregiver gets no push for their own mark', async () => {
  const { server, clock, caregiver, dose } = await familyWithDoseAt(NINE);
  clock.set(IN_TIME);

  await caregiver.post(`/doses/${dose.id}/confirm`, { confirmedAt: IN_TIME });

  expect(await pushesTo(caregiver, server)).toEqual([]);
});

test('muting "Taken" silences it for that caregiver alone', async () => {
  const family = await familyWithDoseAt(NINE);
  const { server, caregiver } = family;
  const sibling = await family.addSibling();
  await sibling.put(`/relatives/${family.relative.id}/alerts`, { mutesTaken: true });
  family.clock.set(IN_TIME);

  await family.relativePhone.confirm(family.dose, IN_TIME);

  expect(await pushesTo(sibling, server)).toEqual([]);
  expect(await pushesTo(caregiver, server)).toHaveLength(1);
});

test('a caregiver who muted "Taken" still gets "Missed" and what replaces it', async () => {
  const { server, clock, caregiver, relativePhone, dose } = await familyWithDoseAt(NINE);
  await caregiver.put(`/relatives/${dose.relativeId}/alerts`, { mutesTaken: true });

  await clock.advanceTo(TOO_LATE);
  await relativePhone.confirm(dose, TOO_LATE);

  expect(await pushesTo(caregiver, server)).toMatchObject([{ style: 'alert' }, { style: 'quiet' }]);
});

test('a dose taken by the old plan sounds an alert', async () => {
  const { server, clock, caregiver, relativePhone, medication, dose } =
    await familyWithDoseAt(NINE);
  await caregiver.put(`/medications/${medication.id}`, { ...medication, paused: true });
  clock.set(IN_TIME);

  await relativePhone.confirm(dose, IN_TIME);

  expect(await pushesTo(caregiver, server)).toMatchObject([
    { title: 'Carmen followed the old plan', style: 'alert' },
  ]);
});

test('three days of outage end in one "Missed" push for a relative', async () => {
  const { server, clock, caregiver } = await familyWithTwoDoses();

  await clock.advanceTo('2027-03-04T08:00:00Z');

  const pushes = await pushesTo(caregiver, server);
  expect(pushes.filter(({ data }) => data.type === 'dose_missed')).toMatchObject([
    {
      title: "Missed: Carmen's 09:00 dose on 3 March",
      body: "The 09:00 dose on 3 March was not confirmed. Earlier doses were not confirmed either. Carmen's phone was last heard from at 06:00 on 1 March.",
    },
  ]);
});

/** The dose is missed while no job sends pushes. */
function missDoseUnpushed(server) {
  server.clock.set(TOO_LATE);
  return markMissed({ ...server.services, announcer: { notices: () => {} } });
}

test('"Missed" is not pushed for a dose that was taken meanwhile', async () => {
  const { server, caregiver, relativePhone, dose } = await familyWithDoseAt(NINE);
  await server.settle();
  await missDoseUnpushed(server);

  await relativePhone.confirm(dose, IN_TIME);

  expect(await pushesTo(caregiver, server)).toMatchObject([{ data: { type: 'dose_taken' } }]);
});

test('"Missed" goes ahead of notices that have waited longer', async () => {
  const { server } = await familyWithDoseAt(NINE);
  const { caregiver, relative } = await createFamily(server);
  await server.settle();
  const waiting = { relativeId: relative.id, caregiverId: caregiver.id, type: 'refill_due' };
  await server.db
    .insertInto('notices')
    .values({ ...waiting, createdAt: NINE, pushDueAt: NINE })
    .execute();
  await missDoseUnpushed(server);

  await server.runJob('sendPushes');

  const types = server.pushSender.sent.map(({ data }) => data.type);
  expect(types).toEqual(['dose_missed', 'refill_due']);
});
