import { expect, test } from 'vitest';

import { linesOn, noticeTypesOf, takeAt } from '../../test/doses.ts';
import { createFamily, linkPhone } from '../../test/families.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';

const NINE = '2027-03-01T09:00:00Z';

function tap({ relativePhone, dose }, confirmedAt) {
  return relativePhone.send('POST', `/doses/${dose.id}/confirm`, { confirmedAt });
}

test('a tap takes the dose and tells the caregiver', async () => {
  const family = await familyWithDoseAt(NINE);

  const taken = await takeAt(family, family.dose, '2027-03-01T09:05:00Z');

  expect(taken).toMatchObject({ status: 'taken', source: 'relative', markedBy: null });
  expect(await noticeTypesOf(family)).toEqual(['dose_taken']);
});

test('a tap that syncs days later keeps the time it was made', async () => {
  const { clock, relativePhone, dose } = await familyWithDoseAt(NINE);
  await clock.advanceTo('2027-03-11T14:00:00Z');

  const taken = await relativePhone.confirm(dose, '2027-03-01T09:05:00Z');

  expect(taken).toMatchObject({ status: 'taken', confirmedAt: '2027-03-01T09:05:00.000Z' });
});

test.each([
  ['2027-03-01T07:59:59Z', 400],
  ['2027-03-01T08:00:00Z', 200],
  ['2027-03-01T21:00:00Z', 200],
  ['2027-03-01T21:00:01Z', 400],
])('a tap made at %s for a 09:00 dose is answered with %i', async (confirmedAt, status) => {
  const family = await familyWithDoseAt(NINE);
  await family.clock.advanceTo('2027-03-01T23:00:00Z');

  expect(await tap(family, confirmedAt)).toMatchObject({ status });
});

test('a tap from a fast clock is judged as sent and stored as now', async () => {
  const family = await familyWithDoseAt(NINE);

  const { body } = await tap(family, '2027-03-01T09:05:00Z');

  expect(body).toMatchObject({ status: 'taken', confirmedAt: '2027-03-01T06:00:00.000Z' });
});

test("Monday's 23:30, confirmed after midnight, leaves Tuesday's pending", async () => {
  const family = await familyWithDoseAt('2027-03-01T23:30:00Z');

  await takeAt(family, family.dose, '2027-03-02T00:10:00Z');

  expect(await linesOn(family, '2027-03-01', '2027-03-02')).toEqual([
    '2027-03-01 23:30 taken',
    '2027-03-02 23:30 pending',
  ]);
});

test('two confirmations at once and a later one make one record and one notice', async () => {
  const family = await familyWithDoseAt(NINE);
  await family.clock.advanceTo('2027-03-01T09:30:00Z');

  const answers = await Promise.all([tap(family, NINE), tap(family, NINE)]);
  answers.push(await tap(family, '2027-03-01T09:20:00Z'));

  const first = { status: 200, body: { confirmedAt: '2027-03-01T09:00:00.000Z' } };
  expect(answers).toMatchObject([first, first, first]);
  expect(await noticeTypesOf(family)).toEqual(['dose_taken']);
});

test('a replaced phone hands in a tap that it made before', async () => {
  const family = await familyWithDoseAt(NINE);
  await family.clock.advanceTo('2027-03-01T09:30:00Z');
  await linkPhone(family.server, family.caregiver, family.relative);

  const { body } = await tap(family, '2027-03-01T09:05:00Z');

  expect(body.status).toBe('taken');
  expect(await noticeTypesOf(family)).toEqual(['dose_taken']);
});

test('a replaced phone is refused a tap that it made afterwards', async () => {
  const family = await familyWithDoseAt(NINE);
  await family.clock.advanceTo('2027-03-01T09:01:00Z');
  await linkPhone(family.server, family.caregiver, family.relative);

  expect(await tap(family, '2027-03-01T09:05:00Z')).toMatchObject({
    status: 401,
    body: { code: 'device_revoked' },
  });
});

test('a replaced phone learns nothing of a later dose by backdating a tap', async () => {
  const family = await familyWithDoseAt(NINE);
  const newPhone = await linkPhone(family.server, family.caregiver, family.relative);
  await takeAt({ ...family, relativePhone: newPhone }, family.dose, NINE);

  expect(await tap(family, '2027-03-01T05:00:00Z')).toMatchObject({ status: 401 });
});

test("a tap can't pass off tomorrow's dose as due today", async () => {
  const { clock, relativePhone, dosesOn } = await familyWithDoseAt(NINE);
  await clock.advanceTo(NINE);
  const [tomorrows] = await dosesOn('2027-03-02');

  await expect(relativePhone.confirm({ ...tomorrows, scheduledAt: NINE }, NINE)).rejects.toThrow(
    'invalid_input',
  );
});

test("a stranger's tap that shares a statement with the real one learns nothing", async () => {
  const family = await familyWithDoseAt(NINE);
  const others = await createFamily(family.server);
  const tapFrom = ({ token }) =>
    family.server.app
      .inject()
      .post(`/doses/${family.dose.id}/confirm`)
      .headers({ authorization: `Bearer ${token}` })
      .body({ confirmedAt: NINE });

  const answers = await Promise.all([tapFrom(others.relativePhone), tapFrom(family.relativePhone)]);

  expect(answers.map(({ statusCode }) => statusCode)).toEqual([404, 200]);
});
