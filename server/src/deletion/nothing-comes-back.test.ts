import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { PASSWORD as password } from '../../test/families.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';
import { tablesHolding } from '../../test/marked-family.ts';
import { GLUCOSE } from '../../test/readings.ts';
import { addAppointment, fillReadings } from '../../test/visits.ts';

const NINE = '2027-03-01T09:00:00Z';
const HEALTH_DATA = 'Metformin|Cardiology|glucose|dose_';

async function statementsWaiting({ db }) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}

/** Starts a withdrawal, and holds it just short of its commit until `finish` is called. */
async function withdrawalUnderWay({ server, caregiver }) {
  const obstacle = await server.db.startTransaction().execute();
  await sql`lock table phone_reports in exclusive mode`.execute(obstacle);
  const withdrawal = caregiver.put('/consent', {
    healthDataGranted: false,
    textVersion: 1,
    password,
  });
  await expect.poll(() => statementsWaiting(server), { timeout: 4000 }).toBe(1);
  return { finish: () => Promise.all([obstacle.commit().execute(), withdrawal]) };
}

test('writes and a minute job that race with a withdrawal leave nothing', async () => {
  const family = await familyWithDoseAt(NINE);
  const { server, relative, relativePhone, dose } = family;
  await server.settle();
  server.clock.set('2027-03-02T09:00:00Z');
  const { finish } = await withdrawalUnderWay(family);

  await server.runJob('minute');
  const writes = Promise.allSettled([
    family.addMedication(),
    addAppointment(family),
    relativePhone.post('/readings', { ...GLUCOSE, relativeId: relative.id }),
    relativePhone.confirm(dose, NINE),
  ]);
  await expect.poll(() => statementsWaiting(server), { timeout: 4000 }).toBe(5);
  await finish();

  const refusal = { reason: { message: expect.stringMatching(/gave 40[34]/) } };
  expect(await writes).toMatchObject([refusal, refusal, refusal, refusal]);
  expect(await tablesHolding(server, HEALTH_DATA)).toEqual([]);
});

test('a tap and a reading from an outbox older than the deletion are refused', async () => {
  const { server, caregiver, relative, relativePhone, dose } = await familyWithDoseAt(NINE);
  const relativeId = relative.id;
  server.clock.set('2027-03-01T09:30:00Z');

  await caregiver.delete('/health-data', { relativeId, password });

  await expect(relativePhone.confirm(dose, NINE)).rejects.toThrow('gave 404');
  await expect(relativePhone.post('/readings', { ...GLUCOSE, relativeId })).rejects.toThrow(
    'gave 404',
  );
  expect(await tablesHolding(server, HEALTH_DATA)).toEqual([]);
});

test('five years of twenty doses and six readings a day are deleted', async () => {
  const family = await familyWithDoseAt(NINE);
  const { server, caregiver, relative } = family;
  await fillDoses(family, 36_500);
  await fillReadings(family, { count: 5475, hoursApart: 8 });

  await caregiver.delete('/health-data', { relativeId: relative.id, password });

  expect(await tablesHolding(server, HEALTH_DATA)).toEqual([]);
});

async function fillDoses({ server, dose }, count) {
  const columns = sql`medication_id, relative_id, local_time, deadline_at, name, dose_text,
    missed_after_min, units`;
  for (let first = 0; first < count; first += 3650) {
    await sql`
      insert into doses (id, status, local_date, scheduled_at, ${columns})
      select gen_random_uuid(), 'missed', local_date - n / 20,
        scheduled_at - n * interval '72 minutes', ${columns}
      from doses, generate_series(${first + 1}::integer, ${first + 3650}::integer) as n
      where id = ${dose.id}`.execute(server.db);
  }
}
