import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createFamily, linkPhone, PASSWORD } from '../../test/families.ts';
import { familyAtNoon, GLUCOSE } from '../../test/readings.ts';

test('a reading that is sent twice at once is saved once', async () => {
  const { add, list } = await familyAtNoon();
  const reading = { id: randomUUID(), ...GLUCOSE };

  const [first, second] = await Promise.all([add(reading), add(reading)]);

  expect(second).toEqual(first);
  expect(await list()).toEqual([first]);
});

test("the id of another family's reading is refused", async () => {
  const { server, add } = await familyAtNoon();
  const { id } = await add(GLUCOSE);
  const { caregiver, relative } = await createFamily(server);

  expect(
    await caregiver.send('POST', '/readings', { id, relativeId: relative.id, ...GLUCOSE }),
  ).toMatchObject({ status: 409, body: { code: 'id_in_use' } });
});

test("a caregiver's reading in the future is refused", async () => {
  const { caregiver, relativeId } = await familyAtNoon();
  const reading = { relativeId, ...GLUCOSE, takenAt: '2027-03-01T12:06:00Z' };

  expect(await caregiver.send('POST', '/readings', reading)).toMatchObject({
    status: 400,
    body: { field: 'takenAt', message: 'A reading cannot be in the future.' },
  });
});

test("a caregiver's clock may be a little fast, and the reading is stored as now", async () => {
  const { add } = await familyAtNoon();

  const reading = await add({ ...GLUCOSE, takenAt: '2027-03-01T12:02:00Z' });

  expect(reading.takenAt).toBe('2027-03-01T12:00:00.000Z');
});

test("a reading from a relative's phone whose clock is days fast is stored as now", async () => {
  const { relativePhone, relativeId } = await familyAtNoon();
  const reading = { relativeId, ...GLUCOSE, takenAt: '2027-03-04T12:00:00Z' };

  expect(await relativePhone.post('/readings', reading)).toMatchObject({
    takenAt: '2027-03-01T12:00:00.000Z',
  });
});

test("a reading from the relative's phone is theirs, whatever it claims", async () => {
  const { relativePhone, relativeId } = await familyAtNoon();
  const reading = { relativeId, ...GLUCOSE, enteredBy: 'caregiver' };

  expect(await relativePhone.post('/readings', reading)).toMatchObject({
    enteredBy: 'relative',
    enteredById: null,
  });
});

test('a replaced phone hands in a reading from before it was replaced', async () => {
  const { server, caregiver, relative, relativePhone, relativeId, list } = await familyAtNoon();
  await linkPhone(server, caregiver, relative);

  await relativePhone.post('/readings', { relativeId, ...GLUCOSE });

  expect(await list()).toMatchObject([{ takenAt: '2027-03-01T09:00:00.000Z' }]);
});

test('a replaced phone cannot add a later reading', async () => {
  const { server, caregiver, relative, relativePhone, relativeId } = await familyAtNoon();
  await linkPhone(server, caregiver, relative);
  const reading = { relativeId, ...GLUCOSE, takenAt: '2027-03-01T12:01:00Z' };

  expect(await relativePhone.send('POST', '/readings', reading)).toMatchObject({
    status: 401,
    body: { code: 'device_revoked' },
  });
});

test("a phone's repeat does not undo a correction", async () => {
  const { caregiver, relativePhone, relativeId, list } = await familyAtNoon();
  const sent = { id: randomUUID(), relativeId, ...GLUCOSE };
  await relativePhone.post('/readings', sent);
  await caregiver.put(`/readings/${sent.id}`, { ...sent, glucoseMgDl: 121 });

  await relativePhone.post('/readings', sent);

  expect(await list()).toMatchObject([{ glucoseMgDl: 121 }]);
});

test("a phone's repeat does not bring back a deleted reading", async () => {
  const { caregiver, relativePhone, relativeId, list } = await familyAtNoon();
  const sent = { id: randomUUID(), relativeId, ...GLUCOSE };
  await relativePhone.post('/readings', sent);
  await caregiver.delete(`/readings/${sent.id}`);

  const { status } = await relativePhone.send('POST', '/readings', sent);

  expect(status).toBe(404);
  expect(await list()).toEqual([]);
});

test('an old outbox adds nothing after health data is deleted', async () => {
  const { caregiver, relativePhone, relativeId, list } = await familyAtNoon();
  await caregiver.delete('/health-data', { relativeId, password: PASSWORD });

  const { status } = await relativePhone.send('POST', '/readings', { relativeId, ...GLUCOSE });

  expect(status).toBe(404);
  expect(await list()).toEqual([]);
});

test("a phone's reading is not stored once consent is withdrawn", async () => {
  const { caregiver, relativePhone, relativeId } = await familyAtNoon();
  await caregiver.put('/consent', { healthDataGranted: false, textVersion: 1, password: PASSWORD });

  expect(await relativePhone.send('POST', '/readings', { relativeId, ...GLUCOSE })).toMatchObject({
    status: 403,
    body: { code: 'consent_required' },
  });
});

test('a day holds 1,500 readings of a type, and no more', async () => {
  const { caregiver, relativeId, add, fillDay } = await familyAtNoon();
  await fillDay(1499);
  await add(GLUCOSE);

  expect(await caregiver.send('POST', '/readings', { relativeId, ...GLUCOSE })).toMatchObject({
    status: 409,
    body: { code: 'too_many_readings' },
  });
});
