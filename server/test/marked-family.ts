import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';

import { logIn, turnOnTwoFactor } from './accounts.ts';
import { newFamily } from './fixtures.ts';
import { reportPhone } from './phone-reports.ts';
import { addAppointment } from './visits.ts';

/**
 * A family that has used every feature. Its health data holds the word HEALTH, and its people the
 * words OWNER, SIBLING and RELATIVE. It is 10:00 on 2 March, and the phone has been silent a day.
 */
export async function markedFamily() {
  const family = await newFamily({ displayName: 'RELATIVE' });
  const { server, caregiver, relative } = family;
  await runMigrations({ connectionString: server.database.url });
  const sibling = await family.addSibling({ displayName: 'SIBLING' });
  await caregiver.post('/invitations', { relativeId: relative.id });
  await caregiver.put('/account', { displayName: 'OWNER', email: caregiver.email });
  await turnOnTwoFactor(server, caregiver);
  await logIn(server, caregiver);
  await registerForPushes(caregiver, 'OWNER');
  await registerForPushes(sibling, 'SIBLING');

  const medications = await addMedications(family);
  await family.clock.advanceTo('2027-03-01T09:00:00Z');
  await answerDoses({ ...family, sibling }, medications);
  await addReadings({ ...family, sibling });
  await addAppointment(family, { title: 'HEALTH', place: 'HEALTH', notes: 'HEALTH' });
  await reportPhone(family, { pushToken: 'ExponentPushToken[RELATIVE]' });
  await family.clock.advanceTo('2027-03-02T10:00:00Z');
  await caregiver.put('/hold', { relativeId: relative.id, held: true });
  await caregiver.put('/hold', { relativeId: relative.id, held: false });
  await server.settle();
  return { ...family, sibling };
}

function registerForPushes(caregiver, mark) {
  return caregiver.put('/push-registration', {
    token: `ExponentPushToken[${mark}]`,
    language: 'en',
  });
}

async function addMedications({ addMedication }) {
  const marked = { doseText: 'HEALTH', notes: 'HEALTH' };
  return {
    daily: await addMedication({ ...marked, name: 'HEALTH 1', stockCount: 3 }),
    patch: await addMedication({
      ...marked,
      name: 'HEALTH 2',
      everyNDays: 3,
      startDate: '2027-03-01',
    }),
    asNeeded: await addMedication({ ...marked, name: 'HEALTH 3', asNeeded: true }),
  };
}

async function answerDoses({ clock, dosesOn, relativePhone, sibling }, { asNeeded }) {
  const confirmedAt = clock.now();
  const [taken, skipped] = await dosesOn('2027-03-01');
  await relativePhone.confirm(taken, confirmedAt);
  await sibling.post(`/doses/${taken.id}/undo`);
  await sibling.post(`/doses/${taken.id}/confirm`, { confirmedAt });
  await sibling.post(`/doses/${skipped.id}/skip`, { reason: 'HEALTH' });
  await sibling.post(`/medications/${asNeeded.id}/doses`, { confirmedAt });
}

async function addReadings({ clock, relative, relativePhone, sibling }) {
  const relativeId = relative.id;
  const reading = { relativeId, type: 'glucose', glucoseMgDl: 587, takenAt: clock.now() };
  await sibling.post('/readings', reading);
  const mistaken = await relativePhone.post('/readings', reading);
  await sibling.delete(`/readings/${mistaken.id}`);
  await sibling.put('/reading-prompts', { relativeId, glucose: ['08:00'], bloodPressure: [] });
}

/** The tables, in any schema, that have a row whose text matches. By default, any row. */
export async function tablesHolding({ db }, pattern = '') {
  const { rows: tables } = await sql`
    select schemaname || '.' || tablename as path, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by tablename collate "C"
  `.execute(db);
  const holding = [];
  for (const { path, name } of tables) {
    const search = sql`select from ${sql.table(path)} as found where found::text ~ ${pattern}`;
    if ((await search.execute(db)).rows.length > 0) holding.push(name);
  }
  return holding;
}
