import { expect, test } from 'vitest';

import { createFamily, linkPhone, PASSWORD } from '../../test/families.ts';
import { newFamily } from '../../test/fixtures.ts';

const inMadrid = (now = '2027-03-01T06:00:00Z') => newFamily({ now, timeZone: 'Europe/Madrid' });
const planOf = ({ relativePhone }) => relativePhone.get('/phone/plan');

const addAppointment = ({ caregiver, relative }, fields) =>
  caregiver.post('/appointments', {
    relativeId: relative.id,
    title: 'Eye doctor',
    startAt: '2027-03-28T08:30:00Z',
    durationMin: 45,
    ...fields,
  });

const addPrompt = ({ server, relative }) =>
  server.db
    .insertInto('readingPrompts')
    .values({ relativeId: relative.id, type: 'glucose', localTime: '08:00' })
    .execute();

test('the plan names the relative and whom to call, and carries their settings', async () => {
  const family = await newFamily({ speaksDoses: true, glucoseUnit: 'mmol/L' });

  expect(await planOf(family)).toMatchObject({
    displayName: 'Carmen',
    caregiverName: 'Lucía',
    speaksDoses: true,
    glucoseUnit: 'mmol/L',
    clockChange: null,
  });
});

test('the plan holds 30 days of doses', async () => {
  const family = await inMadrid();
  await family.addMedication({ times: ['09:00'] });

  const { doses, until } = await planOf(family);

  expect(until).toBe('2027-03-31T06:00:00.000Z');
  expect(doses).toHaveLength(30);
  expect(doses.at(-1)).toMatchObject({
    scheduledAt: '2027-03-30T07:00:00.000Z',
    localDate: '2027-03-30',
    localTime: '09:00',
  });
});

test('the plan says when the clocks will change', async () => {
  expect(await planOf(await inMadrid())).toMatchObject({
    utcOffsetMin: 60,
    clockChange: { at: '2027-03-28T01:00:00.000Z', utcOffsetMin: 120 },
  });
});

test("an appointment comes with its reminder and without the caregiver's notes", async () => {
  const family = await inMadrid();
  const { id } = await addAppointment(family, { notes: 'Ask about her memory' });

  expect((await planOf(family)).appointments).toEqual([
    {
      id,
      title: 'Eye doctor',
      place: null,
      localDate: '2027-03-28',
      localTime: '10:30',
      remindAt: '2027-03-27T18:00:00.000Z',
      endAt: '2027-03-28T09:15:00.000Z',
    },
  ]);
});

test('appointments long past or beyond the plan are left out', async () => {
  const family = await inMadrid();
  await addAppointment(family, { startAt: '2027-02-20T09:00:00Z' });
  await addAppointment(family, { startAt: '2027-04-20T09:00:00Z' });

  expect((await planOf(family)).appointments).toEqual([]);
});

test('reading prompts start with the one still open, and follow a clock change', async () => {
  const family = await inMadrid('2027-03-27T07:30:00Z');
  await addPrompt(family);

  const { readingPrompts } = await planOf(family);

  expect(readingPrompts).toHaveLength(31);
  expect(readingPrompts.slice(0, 2)).toEqual([
    { type: 'glucose', at: '2027-03-27T07:00:00.000Z' },
    { type: 'glucose', at: '2027-03-28T06:00:00.000Z' },
  ]);
});

test('a plan that the phone holds already is not sent again', async () => {
  const family = await newFamily();
  const { version } = await planOf(family);

  const reply = await family.relativePhone.send('GET', `/phone/plan?heldVersion=${version}`);

  expect(reply).toMatchObject({ status: 204, body: '' });
});

test('a changed plan is sent again, compressed', async () => {
  const family = await newFamily();
  const { version } = await planOf(family);
  await family.addMedication();

  const reply = await family.relativePhone.send('GET', `/phone/plan?heldVersion=${version}`);

  expect(reply.body.doses).toHaveLength(30);
  expect(reply.headers['content-encoding']).toBe('gzip');
});

async function familyWithFullPlan() {
  const family = await newFamily();
  await family.addMedication();
  await addAppointment(family);
  await addPrompt(family);
  return family;
}

test("the plan holds nothing of another family's", async () => {
  const { server } = await familyWithFullPlan();

  const plan = await planOf(await createFamily(server));

  expect(plan).toMatchObject({ doses: [], appointments: [], readingPrompts: [] });
});

test('once health data is deleted, the phone gets an empty plan', async () => {
  const family = await familyWithFullPlan();
  const { version } = await planOf(family);
  const deletion = { relativeId: family.relative.id, password: PASSWORD };
  await family.caregiver.delete('/health-data', deletion);

  const plan = await family.relativePhone.get(`/phone/plan?heldVersion=${version}`);

  expect(plan).toMatchObject({ doses: [], appointments: [], readingPrompts: [] });
});

test('a phone that was replaced gets no plan', async () => {
  const { server, caregiver, relative, relativePhone } = await newFamily();
  await linkPhone(server, caregiver, relative);

  const reply = await relativePhone.send('GET', '/phone/plan');

  expect(reply).toMatchObject({ status: 401, body: { code: 'device_revoked' } });
});
