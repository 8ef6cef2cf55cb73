import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createFamily, PASSWORD as password } from '../../test/families.ts';
import { familyWithDoseAt } from '../../test/fixtures.ts';
import { statementsWaiting } from '../../test/locks.ts';
import { tablesHolding } from '../../test/marked-family.ts';
import { GLUCOSE } from '../../test/readings.ts';
import { addAppointment, fillReadings } from '../../test/visits.ts';

const NINE = '2027-03-01T09:00:00Z';
const HEALTH_DATA = 'Metformin|Cardiology|glucose|dose_';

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

test("a reading that is on its way in doesn't land in the record that follows a deletion", async () => {
  const { server, caregiver, relative, relativePhone } = await familyWithDoseAt(NINE);
  const reading = { ...GLUCOSE, id: randomUUID(), relativeId: relative.id };
  const others = await createFamily(server);
  server.clock.set('2027-03-01T09:30:00Z');
  // An uncommitted row with its id holds the reading up after its checks.
  const obstacle = await server.db.startTransaction().execute();
  const namesake = { ...reading, relativeId: others.relative.id, enteredBy: 'relative' };
  await obstacle.insertInto('readings').values(namesake).execute();
  const sending = relativePhone.send('POST', '/readings', reading);
  await expect.poll(() => statementsWaiting(server), { timeout: 4000 }).toBe(1);

  const deletion = caregiver.delete('/health-data', { relativeId: relative.id, password });
  await Promise.race([deletion, sleep(1000)]);
  await Promise.all([obstacle.rollback().execute(), sending, deletion]);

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
