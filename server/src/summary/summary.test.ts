import { expect, test } from 'vitest';

import { newFamily } from '../../test/fixtures.ts';
import { addAppointment, fillReadings, summaryOf, takeTenAndMissTwo } from '../../test/visits.ts';

function addGlucose({ caregiver, relative }, glucoseMgDl, fields = {}) {
  const reading = { type: 'glucose', glucoseMgDl, takenAt: '2027-03-01T05:00:00Z', ...fields };
  return caregiver.post('/readings', { relativeId: relative.id, ...reading });
}

test("by default it covers the 30 days that end on the relative's today", async () => {
  const family = await newFamily({ now: '2027-03-01T23:30:00Z', timeZone: 'Europe/Madrid' });

  expect(await summaryOf(family)).toMatchObject({ from: '2027-02-01', to: '2027-03-02' });
});

test('pending doses are not counted', async () => {
  const family = await newFamily();
  await takeTenAndMissTwo(family);

  const { doses, medications } = await summaryOf(family);

  expect(doses).toEqual({ taken: 10, missed: 2, skipped: 0 });
  expect(medications).toMatchObject([{ name: 'Metformin', taken: 10, missed: 2 }]);
});

test('doses outside the dates are not counted', async () => {
  const family = await newFamily();
  await takeTenAndMissTwo(family);

  const { doses } = await summaryOf(family, 'from=2027-03-09&to=2027-03-11');

  expect(doses).toEqual({ taken: 2, missed: 1, skipped: 0 });
});

test('a skipped dose is listed apart from 10 taken and 2 missed', async () => {
  const family = await newFamily();
  const pending = await takeTenAndMissTwo(family);
  await family.caregiver.post(`/doses/${pending.id}/skip`, { reason: 'Blood test' });

  const { doses, skipped } = await summaryOf(family);

  expect(doses).toEqual({ taken: 10, missed: 2, skipped: 1 });
  expect(skipped).toEqual([
    { name: 'Metformin', doseText: '850 mg', skipReason: 'Blood test', dates: ['2027-03-13'] },
  ]);
});

test('doses taken as needed are listed, outside adherence', async () => {
  const family = await newFamily();
  const { id } = await family.addMedication({ name: 'Paracetamol', asNeeded: true });
  await family.caregiver.post(`/medications/${id}/doses`, { confirmedAt: '2027-03-01T05:00:00Z' });

  expect(await summaryOf(family)).toMatchObject({
    doses: { taken: 0, missed: 0 },
    medications: [{ takenAsNeeded: 1 }],
    asNeeded: [{ name: 'Paracetamol', dates: ['2027-03-01'] }],
  });
});

test('a hold is listed, and its days count as nothing missed', async () => {
  const family = await newFamily();
  await family.addMedication();
  await family.caregiver.put('/hold', { relativeId: family.relative.id, held: true });
  await family.clock.advanceTo('2027-03-05T06:00:00Z');
  await family.caregiver.put('/hold', { relativeId: family.relative.id, held: false });

  expect(await summaryOf(family)).toMatchObject({
    doses: { missed: 0 },
    holds: [{ startedAt: '2027-03-01T06:00:00.000Z', endedAt: '2027-03-05T06:00:00.000Z' }],
  });
});

test('a deleted medication keeps its doses, and is no longer current', async () => {
  const family = await newFamily();
  const { medicationId } = await takeTenAndMissTwo(family);
  await family.caregiver.delete(`/medications/${medicationId}`);

  const { medications } = await summaryOf(family);

  expect(medications).toMatchObject([{ state: 'stopped', taken: 10, missed: 2 }]);
});

test("a reading at 07:30 today is included, by the relative's day", async () => {
  const family = await newFamily({ now: '2027-03-01T23:00:00Z', timeZone: 'Asia/Tokyo' });
  await addGlucose(family, 112, { takenAt: '2027-03-02T07:30:00+09:00' });
  await addGlucose(family, 300, { takenAt: '2027-01-31T23:59:00+09:00' });

  const { statistics } = await summaryOf(family);

  expect(statistics).toMatchObject([{ count: 1, max: 112 }]);
});

test('glucose is given overall and by context', async () => {
  const family = await newFamily();
  await addGlucose(family, 90, { context: 'fasting' });
  await addGlucose(family, 101, { context: 'fasting' });
  await addGlucose(family, 180, { context: 'afterMeal' });
  await addGlucose(family, 129);

  expect((await summaryOf(family)).statistics).toMatchObject([
    { context: 'all', count: 4, min: 90, average: 125, max: 180 },
    { context: 'fasting', count: 2, min: 90, average: 95.5, max: 101 },
    { context: 'afterMeal', count: 1, min: 180, average: 180, max: 180 },
    { context: 'unstated', count: 1, min: 129, average: 129, max: 129 },
  ]);
});

test('8,640 readings are thinned for the charts, and the figures use them all', async () => {
  const family = await newFamily();
  await fillReadings(family, { count: 4320, hoursApart: 2 });

  const summary = await summaryOf(family, 'from=2026-03-02&to=2027-03-01');

  expect(summary.statistics[0]).toMatchObject({ count: 4320, min: 90, average: 119.5, max: 149 });
  expect(summary.chartedReadings.length).toBeLessThanOrEqual(480);
});

test('only coming appointments are listed, and without their notes', async () => {
  const family = await newFamily();
  await addAppointment(family, { title: 'Dentist', startAt: '2027-02-20T09:00:00Z' });
  await addAppointment(family, { notes: 'Ask about her memory' });

  const summary = await summaryOf(family);

  expect(summary.appointments).toMatchObject([{ title: 'Cardiology' }]);
  expect(JSON.stringify(summary)).not.toContain('memory');
});
