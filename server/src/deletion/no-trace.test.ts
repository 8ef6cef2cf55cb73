import { expect, test } from 'vitest';

import { PASSWORD as password } from '../../test/families.ts';
import { markedFamily, tablesHolding } from '../../test/marked-family.ts';

const A_WEEK_LATER = '2027-03-09T10:00:00Z';
const WITHDRAWAL = { healthDataGranted: false, textVersion: 1, password };

test('before any deletion, the search finds the relative in every table of theirs', async () => {
  const { server, relative } = await markedFamily();

  expect(await tablesHolding(server, `HEALTH|${relative.id}`)).toEqual(
    expect.arrayContaining([
      ...['appointments', 'deleted_readings', 'doses', 'holds', 'medication_changes'],
      ...['medications', 'notices', 'reading_prompts', 'readings'],
    ]),
  );
});

test("deleting health data leaves the relative's circle and phone, and an empty record", async () => {
  const { server, caregiver, relative } = await markedFamily();

  await caregiver.delete('/health-data', { relativeId: relative.id, password });
  await server.clock.advanceTo(A_WEEK_LATER);

  expect(await tablesHolding(server, `HEALTH|${relative.id}`)).toEqual([
    'circle_members',
    'devices',
    'health_records',
    'one_time_codes',
    'relatives',
  ]);
});

test('deleting health data also empties the tables that name no relative', async () => {
  const { server, caregiver, relative } = await markedFamily();

  await caregiver.delete('/health-data', { relativeId: relative.id, password });

  expect((await tablesHolding(server)).join()).not.toMatch(/phone_reports|undone_taps/);
});

test("an owner's withdrawal leaves no health data and no record to put any in", async () => {
  const { server, caregiver, relative } = await markedFamily();

  await caregiver.put('/consent', WITHDRAWAL);
  await server.clock.advanceTo(A_WEEK_LATER);

  expect(await tablesHolding(server, `HEALTH|${relative.id}`)).toEqual([
    'circle_members',
    'devices',
    'one_time_codes',
    'relatives',
  ]);
});

test('removing a relative leaves no trace of them', async () => {
  const { server, caregiver, relative } = await markedFamily();

  await caregiver.delete(`/relatives/${relative.id}`, { password });
  await server.clock.advanceTo(A_WEEK_LATER);

  expect(await tablesHolding(server, `HEALTH|RELATIVE|${relative.id}`)).toEqual([]);
});

test("deleting an owner's account leaves no trace of them or of their relative", async () => {
  const { server, caregiver, relative } = await markedFamily();
  const marks = `HEALTH|RELATIVE|OWNER|${relative.id}|${caregiver.id}|${caregiver.email}`;

  await caregiver.delete('/account', { password });
  await server.clock.advanceTo(A_WEEK_LATER);

  expect(await tablesHolding(server, marks)).toEqual([]);
});

test("deleting a member's account leaves what they recorded, with no trace of them", async () => {
  const { server, sibling, dosesOn } = await markedFamily();

  await sibling.delete('/account', { password });

  expect(await tablesHolding(server, `SIBLING|${sibling.id}|${sibling.email}`)).toEqual([]);
  expect(await dosesOn('2027-03-01')).toHaveLength(3);
});

test('once every account is deleted and the hourly job has run, only bookkeeping is left', async () => {
  const { server, caregiver, sibling } = await markedFamily();

  await caregiver.delete('/account', { password });
  await sibling.delete('/account', { password });
  await server.runJob('clearOldAccountRows');

  expect(await tablesHolding(server)).toEqual([
    'job_runs',
    'kysely_migration',
    'kysely_migration_lock',
    'migrations',
  ]);
});
