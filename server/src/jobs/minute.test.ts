import { expect, test } from 'vitest';

import { linesOn, noticeTypesOf } from '../../test/doses.ts';
import { familyWithDoseAt, newServer } from '../../test/fixtures.ts';

const NINE = '2027-03-01T09:00:00Z';

const missedNotices = async (family) =>
  (await noticeTypesOf(family)).filter((type) => type === 'dose_missed');

test.each([
  ['09:59', 'pending'],
  ['10:00', 'missed'],
])('at %s an unconfirmed 09:00 dose is %s', async (time, status) => {
  const family = await familyWithDoseAt(NINE);

  await family.clock.advanceTo(`2027-03-01T${time}:00Z`);

  expect(await family.dosesOn('2027-03-01')).toMatchObject([{ status }]);
});

test('after an outage the job makes and marks the doses that it slept through', async () => {
  const family = await familyWithDoseAt(NINE);

  await family.clock.advanceTo('2027-03-05T09:30:00Z');

  expect(await linesOn(family, '2027-03-03', '2027-03-31')).toEqual([
    '2027-03-03 09:00 missed',
    '2027-03-04 09:00 missed',
    '2027-03-05 09:00 pending',
    '2027-03-06 09:00 pending',
    '2027-03-07 09:00 pending',
  ]);
});

test('two processes that run the job at once write one notice for each missed dose', async () => {
  const family = await familyWithDoseAt(NINE);
  const second = await newServer({ beside: family.server });
  family.clock.set('2027-06-08T12:00:00Z');

  await Promise.all([family.server.runJob('minute'), second.runJob('minute')]);

  expect(await missedNotices(family)).toHaveLength(100);
});

test("a dose that an edit has locked doesn't hold up the others", async () => {
  const family = await familyWithDoseAt(NINE);
  await family.addMedication({ name: 'Enalapril' });

  await family.server.db.transaction().execute(async (edit) => {
    await edit
      .selectFrom('doses')
      .select('id')
      .where('id', '=', family.dose.id)
      .forUpdate()
      .execute();
    await family.clock.advanceTo('2027-03-01T10:00:00Z');
  });

  expect(await family.dosesOn('2027-03-01')).toMatchObject([
    { name: 'Enalapril', status: 'missed' },
    { name: 'Metformin', status: 'pending' },
  ]);
});

test.each([
  ['06:03', 200],
  ['06:04', 503],
])('with the job last run at 06:00, its health check at %s answers %i', async (time, status) => {
  const server = await newServer();
  await server.clock.advanceTo('2027-03-01T06:00:00Z');

  server.clock.set(`2027-03-01T${time}:00Z`);

  expect(await server.client().send('GET', '/health/minute-job')).toMatchObject({ status });
});
