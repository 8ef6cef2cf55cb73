import { expect, test } from 'vitest';

import { signUp } from '../../test/families.ts';
import { familyWithDoseAt, newFamily } from '../../test/fixtures.ts';
import { reportPhone } from '../../test/phone-reports.ts';

const NINE = '2027-03-01T09:00:00Z';
const TOO_LATE = '2027-03-01T10:01:00Z';

async function familyWithMissedDose() {
  const family = await familyWithDoseAt(NINE);
  await family.clock.advanceTo(TOO_LATE);
  const [notice] = await family.caregiver.get('/notices');
  return { ...family, notice };
}

test('the alert says "not confirmed" and when the phone was last heard from', async () => {
  const family = await familyWithDoseAt(NINE);
  family.clock.set('2027-03-01T07:00:00Z');
  await reportPhone(family);

  await family.clock.advanceTo(TOO_LATE);

  const alert = {
    title: "Missed: Carmen's 09:00 dose",
    body: "The 09:00 dose was not confirmed. Carmen's phone was last heard from at 07:00.",
    data: { type: 'dose_missed', doseId: family.dose.id },
  };
  expect(await family.caregiver.get('/notices')).toMatchObject([alert]);
  expect(family.server.pushSender.sent).toMatchObject([alert]);
});

test("a notice is written in the language of the caregiver's phone", async () => {
  const { caregiver } = await familyWithMissedDose();

  await caregiver.put('/push-registration', { language: 'es' });

  expect((await caregiver.get('/notices'))[0].body).toBe(
    'La toma de las 09:00 no se confirmó. El teléfono de Carmen se conectó a las 06:00 por última vez.',
  );
});

test("times are the relative's, in the caregiver's habit, and labelled in another zone", async () => {
  const { clock, caregiver, addMedication } = await newFamily({ timeZone: 'Europe/Madrid' });
  const habits = { language: 'en', timeZone: 'America/New_York', twelveHourClock: true };
  await caregiver.put('/push-registration', habits);
  await addMedication({ times: ['20:00'] });

  await clock.advanceTo('2027-03-01T20:01:00Z');

  expect((await caregiver.get('/notices'))[0].body).toBe(
    "The 8:00 pm dose was not confirmed. Carmen's phone was last heard from at 7:00 am. Times are those of Madrid.",
  );
});

test('a refill notice names no medicine', async () => {
  const { clock, caregiver } = await familyWithDoseAt(NINE, { stockCount: 3 });

  await clock.advanceTo('2027-03-01T12:00:00Z');

  expect(await caregiver.get('/notices')).toContainEqual(
    expect.objectContaining({
      title: 'Carmen needs a refill soon',
      body: 'A medication runs out within about a week. See which in Medications.',
    }),
  );
});

test('reading a notice leaves it unacknowledged', async () => {
  const { caregiver, notice } = await familyWithMissedDose();

  expect(await caregiver.get('/notices')).toEqual([notice]);
});

test('an acknowledged notice is no longer listed', async () => {
  const { caregiver, notice } = await familyWithMissedDose();

  await caregiver.post('/notices/acknowledge', { ids: [notice.id] });

  expect(await caregiver.get('/notices')).toEqual([]);
});

test('a stranger neither sees a notice nor can acknowledge it', async () => {
  const { server, caregiver, notice } = await familyWithMissedDose();
  const stranger = await signUp(server);

  await stranger.post('/notices/acknowledge', { ids: [notice.id] });

  expect(await stranger.get('/notices')).toEqual([]);
  expect(await caregiver.get('/notices')).toEqual([notice]);
});

test('"Missed" is no news once the dose is taken', async () => {
  const { caregiver, relativePhone, dose } = await familyWithMissedDose();

  await relativePhone.confirm(dose, TOO_LATE);

  expect(await caregiver.get('/notices')).toMatchObject([
    { data: { type: 'dose_missed' }, isNews: false },
    { data: { type: 'dose_taken' }, isNews: true },
  ]);
});

test('notices are cleared away after 30 days', async () => {
  const { server, clock, caregiver, relativePhone, dose } = await familyWithMissedDose();
  clock.set('2027-03-01T12:00:00Z');
  await relativePhone.confirm(dose, TOO_LATE);
  clock.set('2027-03-31T11:00:00Z');

  await server.runJob('clearOldNotices');

  expect(await caregiver.get('/notices')).toMatchObject([{ data: { type: 'dose_taken' } }]);
});

test("a phone's new push token replaces its old one", async () => {
  const { server, clock, caregiver } = await familyWithDoseAt(NINE);
  await caregiver.put('/push-registration', { token: 'ExponentPushToken[a]', language: 'en' });
  await caregiver.put('/push-registration', { token: 'ExponentPushToken[b]', language: 'en' });

  await clock.advanceTo(TOO_LATE);

  expect(server.pushSender.sent).toMatchObject([{ tokens: ['ExponentPushToken[b]'] }]);
});

test("a phone that someone else signs in on stops getting the first caregiver's pushes", async () => {
  const { server, clock, caregiver } = await familyWithDoseAt(NINE);
  const registration = { token: 'ExponentPushToken[a]', language: 'en' };
  await caregiver.put('/push-registration', registration);
  await (await signUp(server)).put('/push-registration', registration);

  await clock.advanceTo(TOO_LATE);

  expect(server.pushSender.sent).toMatchObject([{ tokens: [] }]);
});

test("a time zone that the server doesn't know still registers the phone", async () => {
  const { caregiver } = await newFamily();
  const registration = { token: 'ExponentPushToken[a]', language: 'en', timeZone: 'GMT+02:00' };

  expect((await caregiver.send('PUT', '/push-registration', registration)).status).toBe(204);
});
