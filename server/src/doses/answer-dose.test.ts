import { expect, test } from 'vitest';

import { editMedication, linesOn, noticeTypesOf, takeAt } from '../../test/doses.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';

const NINE = '2027-03-01T09:00:00Z';

const mark = ({ caregiver, dose }, confirmedAt) =>
  caregiver.post(`/doses/${dose.id}/confirm`, { confirmedAt });
const skip = ({ caregiver, dose }) =>
  caregiver.post(`/doses/${dose.id}/skip`, { reason: 'Blood test' });
const undo = ({ caregiver, dose }) => caregiver.post(`/doses/${dose.id}/undo`);

test('a caregiver marks a dose of last week, with its time and their name', async () => {
  const family = await familyWithDoseAt(NINE);
  await family.clock.advanceTo('2027-03-08T12:00:00Z');

  expect(await mark(family, '2027-03-01T09:30:00Z')).toMatchObject({
    status: 'taken',
    confirmedAt: '2027-03-01T09:30:00.000Z',
    source: 'caregiver',
    markedByName: 'Lucía',
  });
});

test("a caregiver can't mark a dose that is not due yet", async () => {
  const family = await familyWithDoseAt(NINE);

  await expect(mark(family, NINE)).rejects.toThrow('not_due_yet');
});

test("a caregiver's mark doesn't overwrite the relative's tap", async () => {
  const family = await familyWithDoseAt(NINE);
  await takeAt(family, family.dose, '2027-03-01T09:05:00Z');

  expect(await mark(family, NINE)).toMatchObject({
    source: 'relative',
    confirmedAt: '2027-03-01T09:05:00.000Z',
  });
});

test('an undo before the deadline makes the dose pending, and takes back "Taken"', async () => {
  const family = await familyWithDoseAt(NINE);
  await takeAt(family, family.dose, NINE);

  await undo(family);

  expect(await family.dosesOn('2027-03-01')).toMatchObject([
    { status: 'pending', confirmedAt: null },
  ]);
  expect(await noticeTypesOf(family)).toEqual([]);
});

test('an undo after the deadline makes the dose missed', async () => {
  const family = await familyWithDoseAt(NINE);
  await takeAt(family, family.dose, NINE);
  await family.clock.advanceTo('2027-03-01T11:00:00Z');

  await undo(family);

  expect(await linesOn(family, '2027-03-01')).toEqual(['2027-03-01 09:00 missed']);
  expect(await noticeTypesOf(family)).toEqual(['dose_missed']);
});

test('undoing a late "taken" alerts again those whose "Missed" it had replaced', async () => {
  const family = await familyWithDoseAt(NINE);
  const { server } = family;
  const sibling = await family.addSibling();
  await takeAt(family, family.dose, '2027-03-01T11:00:00Z');
  await server.settle();

  await undo(family);

  await server.settle();
  const pushes = server.pushSender.sent.filter(({ target }) => target === sibling.id);
  expect(pushes.map(({ data }) => data.type)).toEqual(['dose_missed', 'dose_taken', 'dose_missed']);
});

test('an undo that was meant for a skip leaves alone a tap that has arrived since', async () => {
  const family = await familyWithDoseAt(NINE);
  const skipped = await skip(family);
  await takeAt(family, family.dose, NINE);

  await expect(
    family.caregiver.post(`/doses/${skipped.id}/undo`, { confirmedAt: skipped.confirmedAt }),
  ).rejects.toThrow('changed_meanwhile');

  expect(await linesOn(family, '2027-03-01')).toEqual(['2027-03-01 09:00 taken']);
});

test("a replayed tap doesn't undo the undo", async () => {
  const family = await familyWithDoseAt(NINE);
  await takeAt(family, family.dose, '2027-03-01T08:30:00Z');
  await undo(family);

  const replayed = await family.relativePhone.confirm(family.dose, '2027-03-01T08:30:00Z');

  expect(replayed.status).toBe('pending');
});

test('a new tap after an undo counts', async () => {
  const family = await familyWithDoseAt(NINE);
  await takeAt(family, family.dose, NINE);
  await undo(family);

  expect(await takeAt(family, family.dose, '2027-03-01T09:20:00Z')).toMatchObject({
    status: 'taken',
  });
});

test("an undo doesn't offer a dose of a paused medication", async () => {
  const family = await familyWithDoseAt(NINE);
  await takeAt(family, family.dose, NINE);
  await editMedication(family, { paused: true });

  await undo(family);

  expect(await linesOn(family, '2027-03-01')).toEqual([]);
});

test('a skipped dose is never missed', async () => {
  const family = await familyWithDoseAt(NINE);
  await skip(family);

  await family.clock.advanceTo('2027-03-01T12:00:00Z');

  expect(await family.dosesOn('2027-03-01')).toMatchObject([
    { status: 'skipped', skipReason: 'Blood test', markedByName: 'Lucía' },
  ]);
  expect(await noticeTypesOf(family)).toEqual([]);
});

test("a taken dose can't be skipped", async () => {
  const family = await familyWithDoseAt(NINE);
  await takeAt(family, family.dose, NINE);

  await expect(skip(family)).rejects.toThrow('already_taken');
});

test('a skip can be undone', async () => {
  const family = await familyWithDoseAt(NINE);
  await skip(family);

  await undo(family);

  expect(await family.dosesOn('2027-03-01')).toMatchObject([
    { status: 'pending', skipReason: null },
  ]);
});

test.each([
  [{ name: 'Glucophage' }, '09:00'],
  [{ times: ['10:00'] }, '10:00'],
])('a skip outlasts the edit %o', async (edit, time) => {
  const family = await familyWithDoseAt(NINE);
  await skip(family);

  await editMedication(family, edit);

  expect(await family.dosesOn('2027-03-01')).toMatchObject([
    { localTime: time, status: 'skipped', skipReason: 'Blood test' },
  ]);
});
