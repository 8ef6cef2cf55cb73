import { expect, test } from 'vitest';

import { createFamily } from '../../test/families.ts';
import { familyAtNoon, GLUCOSE, PRESSURE } from '../../test/readings.ts';

test('a reading is saved from just its own fields, and names who entered it', async () => {
  const { caregiver, relativeId } = await familyAtNoon();

  const { status, body } = await caregiver.send('POST', '/readings', { relativeId, ...PRESSURE });

  expect(status).toBe(201);
  expect(body).toEqual({
    id: expect.any(String),
    relativeId,
    type: 'bloodPressure',
    glucoseMgDl: null,
    systolic: 130,
    diastolic: 85,
    pulse: null,
    context: null,
    takenAt: '2027-03-01T09:00:00.000Z',
    enteredBy: 'caregiver',
    enteredById: caregiver.id,
    enteredByName: 'Lucía',
  });
});

test('80/90 is refused with a message that names the field', async () => {
  const { caregiver, relativeId } = await familyAtNoon();
  const upsideDown = { relativeId, ...PRESSURE, systolic: 80, diastolic: 90 };

  expect(await caregiver.send('POST', '/readings', upsideDown)).toMatchObject({
    status: 400,
    body: { field: 'systolic', message: 'systolic: Systolic must be higher than diastolic.' },
  });
});

test("a list covers the relative's days, both ends included, oldest first", async () => {
  const { add, list } = await familyAtNoon({ timeZone: 'Europe/Madrid' });
  await add({ ...GLUCOSE, takenAt: '2027-02-12T00:00:00+01:00' });
  await add({ ...GLUCOSE, takenAt: '2027-02-11T23:59:59+01:00' });
  await add({ ...PRESSURE, takenAt: '2027-02-10T00:00:00+01:00' });
  await add({ ...GLUCOSE, takenAt: '2027-02-09T23:59:59+01:00' });

  expect(await list('&from=2027-02-10&to=2027-02-11')).toMatchObject([
    { takenAt: '2027-02-09T23:00:00.000Z' },
    { takenAt: '2027-02-11T22:59:59.000Z' },
  ]);
});

test('the latest of each type is found, however old and whenever it was entered', async () => {
  const { caregiver, relativeId, add } = await familyAtNoon();
  await add({ ...GLUCOSE, glucoseMgDl: 101, takenAt: '2021-05-02T08:00:00Z' });
  await add({ ...GLUCOSE, glucoseMgDl: 99, takenAt: '2021-05-01T08:00:00Z' });
  await add(PRESSURE);

  expect(await caregiver.get(`/readings/latest?relativeId=${relativeId}`)).toMatchObject([
    { glucoseMgDl: 101 },
    { systolic: 130 },
  ]);
});

test('a correction takes the record as it was read, and keeps who entered it', async () => {
  const { caregiver, relativePhone, relativeId, list } = await familyAtNoon();
  const reading = await relativePhone.post('/readings', { relativeId, ...PRESSURE, pulse: 70 });

  await caregiver.put(`/readings/${reading.id}`, { ...reading, systolic: 138, pulse: null });

  expect(await list()).toMatchObject([{ systolic: 138, pulse: null, enteredBy: 'relative' }]);
});

test('a correction cannot move a reading into the future', async () => {
  const { caregiver, add } = await familyAtNoon();
  const reading = await add(GLUCOSE);
  const tomorrow = { ...reading, takenAt: '2027-03-02T09:00:00Z' };

  expect(await caregiver.send('PUT', `/readings/${reading.id}`, tomorrow)).toMatchObject({
    status: 400,
    body: { code: 'in_the_future' },
  });
});

test('deleting a reading leaves the others', async () => {
  const { caregiver, add, list } = await familyAtNoon();
  const kept = await add(PRESSURE);
  const mistake = await add(GLUCOSE);

  const { status } = await caregiver.send('DELETE', `/readings/${mistake.id}`);

  expect(status).toBe(204);
  expect(await list()).toEqual([kept]);
});

test('another family can neither see nor change a reading', async () => {
  const { server, relativeId, add, list } = await familyAtNoon();
  const reading = await add(GLUCOSE);
  const { caregiver: stranger, relative: theirs } = await createFamily(server);

  const answers = await Promise.all([
    stranger.send('GET', `/readings?relativeId=${relativeId}`),
    stranger.send('GET', `/readings/latest?relativeId=${relativeId}`),
    stranger.send('POST', '/readings', { relativeId, ...PRESSURE }),
    stranger.send('PUT', `/readings/${reading.id}`, { ...reading, glucoseMgDl: 300 }),
    stranger.send('PUT', `/readings/${reading.id}`, { ...reading, relativeId: theirs.id }),
    stranger.send('DELETE', `/readings/${reading.id}`),
  ]);

  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404]);
  expect(await list()).toEqual([reading]);
});

test('a list of over 50,000 readings is refused, never cut short', async () => {
  const { caregiver, relativeId, fillDay } = await familyAtNoon();
  await fillDay(50_001);

  expect(await caregiver.send('GET', `/readings?relativeId=${relativeId}`)).toMatchObject({
    status: 400,
    body: { code: 'too_many_readings' },
  });
});
