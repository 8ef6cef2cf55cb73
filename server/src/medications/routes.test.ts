import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { editMedication, linesOn, medicationsOf, noticeTypesOf } from '../../test/doses.ts';
import { createFamily } from '../../test/families.ts';
import { newFamily } from '../../test/fixtures.ts';

test('a create that is repeated with its id saves once', async () => {
  const family = await newFamily();
  const id = randomUUID();

  await Promise.all([family.addMedication({ id }), family.addMedication({ id })]);

  expect(await medicationsOf(family)).toMatchObject([{ id }]);
});

test("a create with another family's id is refused", async () => {
  const family = await newFamily();
  const { id } = await family.addMedication();
  const others = await createFamily(family.server);

  await expect(others.addMedication({ id })).rejects.toThrow('id_in_use');
});

test('times are tidied and sorted', async () => {
  const family = await newFamily();

  expect(await family.addMedication({ times: ['20.30', ' 8:00'] })).toMatchObject({
    times: ['08:00', '20:30'],
  });
});

test.each([
  [{ name: ' ' }, 'name'],
  [{ times: [] }, 'times'],
  [{ times: ['08:00', '8:00'] }, 'times'],
  [{ times: ['24:00'] }, 'times.0'],
  [{ weekdays: [] }, 'weekdays'],
  [{ weekdays: [1], everyNDays: 2 }, 'everyNDays'],
  [{ startDate: '2027-02-30' }, 'startDate'],
  [{ endDate: '2026-12-31' }, 'endDate'],
  [{ missedAfterMin: 14 }, 'missedAfterMin'],
])('%j is refused, naming %s', async (fields, field) => {
  const family = await newFamily();

  await expect(family.addMedication(fields)).rejects.toThrow(`"field":"${field}"`);
});

test('an edit of a medication that has changed since it was read is refused', async () => {
  const family = await newFamily();
  const asRead = await family.addMedication();
  await editMedication(family, { doseText: '500 mg' });

  const answer = await family.caregiver.send('PUT', `/medications/${asRead.id}`, {
    ...asRead,
    notes: 'With food',
  });

  expect(answer).toMatchObject({ status: 409, body: { code: 'changed_meanwhile' } });
  expect(await medicationsOf(family)).toMatchObject([{ doseText: '500 mg', notes: null }]);
});

test('an edit that is repeated is no conflict', async () => {
  const family = await newFamily();
  const edit = { ...(await family.addMedication()), doseText: '500 mg', stockCount: 30 };
  await family.caregiver.put(`/medications/${edit.id}`, edit);

  expect(await family.caregiver.put(`/medications/${edit.id}`, edit)).toMatchObject({
    doseText: '500 mg',
    version: 2,
  });
});

test('an as-needed medication has no doses to miss', async () => {
  const family = await newFamily();
  await family.addMedication({ asNeeded: true });

  await family.clock.advanceTo('2027-03-01T12:00:00Z');

  expect(await linesOn(family, '2027-03-01', '2027-03-09')).toEqual([]);
});

test('an as-needed dose is logged once, and shown as last taken', async () => {
  const family = await newFamily();
  const { id } = await family.addMedication({ asNeeded: true });
  const dose = { id: randomUUID(), confirmedAt: '2027-03-01T03:15:00Z' };

  await family.caregiver.post(`/medications/${id}/doses`, dose);
  await family.caregiver.post(`/medications/${id}/doses`, dose);

  expect(await linesOn(family, '2027-03-01')).toEqual(['2027-03-01 03:15 taken']);
  expect(await medicationsOf(family)).toMatchObject([{ lastTakenAt: '2027-03-01T03:15:00.000Z' }]);
});

test('undoing an as-needed dose removes it', async () => {
  const family = await newFamily();
  const { id } = await family.addMedication({ asNeeded: true });
  const dose = await family.caregiver.post(`/medications/${id}/doses`, {
    confirmedAt: '2027-03-01T03:15:00Z',
  });

  await family.caregiver.post(`/doses/${dose.id}/undo`);

  expect(await linesOn(family, '2027-03-01')).toEqual([]);
  expect(await noticeTypesOf(family)).toEqual([]);
});
