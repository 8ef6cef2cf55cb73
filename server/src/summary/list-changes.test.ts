import { expect, test } from 'vitest';

import { editMedication } from '../../test/doses.ts';
import { newFamily } from '../../test/fixtures.ts';
import { summaryOf } from '../../test/visits.ts';

/** Each in a line such as '2027-03-05 changed 850 mg > 1000 mg'. */
async function changesOf(family, dates) {
  const { changes } = await summaryOf(family, dates);
  return changes.map(({ date, kind, before, after }) => {
    const doses = [before?.doseText, after.doseText].filter(Boolean).join(' > ');
    return `${date} ${kind} ${doses}`;
  });
}

test('a long-standing medication that was typed in today has not just started', async () => {
  const family = await newFamily();
  await family.addMedication({ startDate: '2019-05-01' });

  expect(await changesOf(family)).toEqual([]);
});

test('a start left as today is called a start only after the first week', async () => {
  const family = await newFamily();
  await family.addMedication({ startDate: '2027-03-01' });
  await family.clock.advanceTo('2027-03-08T06:00:00Z');
  await family.addMedication({ name: 'Enalapril', doseText: '10 mg', startDate: '2027-03-08' });

  expect(await changesOf(family)).toEqual([
    '2027-03-08 started 10 mg',
    '2027-03-01 recorded 850 mg',
  ]);
});

test('a start keeps the dose that it had then, and the latest change comes first', async () => {
  const family = await newFamily();
  await family.addMedication({ startDate: '2027-03-02' });
  await family.clock.advanceTo('2027-03-05T12:00:00Z');
  await editMedication(family, { doseText: '1000 mg' });

  expect(await changesOf(family)).toEqual([
    '2027-03-05 changed 850 mg > 1000 mg',
    '2027-03-02 started 850 mg',
  ]);
});

test('a change after the last date is left out', async () => {
  const family = await newFamily();
  await family.addMedication({ startDate: '2027-03-02' });
  await family.clock.advanceTo('2027-03-05T12:00:00Z');
  await editMedication(family, { doseText: '1000 mg' });

  expect(await changesOf(family, 'to=2027-03-04')).toEqual(['2027-03-02 started 850 mg']);
});

test('an edit before the first day is no change', async () => {
  const family = await newFamily();
  await family.addMedication({ startDate: '2027-03-03' });
  await editMedication(family, { doseText: '500 mg' });
  await family.clock.advanceTo('2027-03-05T12:00:00Z');

  expect(await changesOf(family)).toEqual(['2027-03-03 started 500 mg']);
});

test('a course stops on its last day, and setting that day is no change', async () => {
  const family = await newFamily();
  await family.addMedication();
  await editMedication(family, { endDate: '2027-03-03' });
  await family.clock.advanceTo('2027-03-05T12:00:00Z');

  expect(await changesOf(family)).toEqual(['2027-03-03 stopped 850 mg']);
});

async function courseThatEndedOnTheThird(today) {
  const family = await newFamily();
  await family.addMedication({ endDate: '2027-03-03' });
  await family.clock.advanceTo(`${today}T06:00:00Z`);
  return family;
}

test('a finished course that is taken up again shows its gap', async () => {
  const family = await courseThatEndedOnTheThird('2027-03-10');

  await editMedication(family, { endDate: '2027-03-17' });

  expect(await changesOf(family)).toEqual([
    '2027-03-10 resumed 850 mg',
    '2027-03-03 stopped 850 mg',
  ]);
});

test('a finished course that gets a new first day resumes on that day', async () => {
  const family = await courseThatEndedOnTheThird('2027-03-10');

  await editMedication(family, { startDate: '2027-03-12', endDate: null });
  await family.clock.advanceTo('2027-03-13T06:00:00Z');

  expect(await changesOf(family)).toEqual([
    '2027-03-12 resumed 850 mg',
    '2027-03-03 stopped 850 mg',
  ]);
});

test('a course that is lengthened on the day after its last has no gap', async () => {
  const family = await courseThatEndedOnTheThird('2027-03-04');

  await editMedication(family, { endDate: '2027-03-17' });

  expect(await changesOf(family)).toEqual([]);
});

test("correcting a finished course's last day only moves its stop", async () => {
  const family = await courseThatEndedOnTheThird('2027-03-10');

  await editMedication(family, { endDate: '2027-03-05' });

  expect(await changesOf(family)).toEqual(['2027-03-05 stopped 850 mg']);
});

test('pausing, resuming and deleting on one day keep their order', async () => {
  const family = await newFamily();
  const { id } = await family.addMedication();
  await family.clock.advanceTo('2027-03-02T12:00:00Z');
  await editMedication(family, { paused: true });
  await editMedication(family, { paused: false });
  await family.caregiver.delete(`/medications/${id}`);

  expect(await changesOf(family)).toEqual([
    '2027-03-02 stopped 850 mg',
    '2027-03-02 resumed 850 mg',
    '2027-03-02 paused 850 mg',
  ]);
});

test("a step of a taper is one change, even on the range's first day", async () => {
  const family = await newFamily();
  const { id, ...first } = await family.addMedication({ name: 'Prednisone', doseText: '20 mg' });
  const next = { ...first, doseText: '10 mg', startDate: '2027-03-04' };
  await family.caregiver.post(`/medications/${id}/continue`, next);
  await family.clock.advanceTo('2027-03-05T12:00:00Z');

  expect(await changesOf(family, 'from=2027-03-04')).toEqual(['2027-03-04 changed 20 mg > 10 mg']);
});

test('a medication that was added by mistake and deleted leaves no trace', async () => {
  const family = await newFamily();
  const { id } = await family.addMedication({ startDate: '2027-03-01' });
  await family.caregiver.delete(`/medications/${id}`);

  expect(await summaryOf(family)).toMatchObject({ medications: [], changes: [] });
});
