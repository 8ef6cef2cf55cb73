import { sql } from 'kysely';

import { newFamily } from './fixtures.ts';

const takenAt = '2027-03-01T09:00:00Z';
export const GLUCOSE = { type: 'glucose', glucoseMgDl: 112, takenAt };
export const PRESSURE = { type: 'bloodPressure', systolic: 130, diastolic: 85, takenAt };

/** A family that signed up at 06:00 UTC on 1 March 2027, six hours later. */
export async function familyAtNoon(relativeFields) {
  const family = await newFamily(relativeFields);
  const relativeId = family.relative.id;
  family.clock.set('2027-03-01T12:00:00Z');
  return {
    ...family,
    relativeId,
    add: (reading) => family.caregiver.post('/readings', { relativeId, ...reading }),
    list: (dates = '') => family.caregiver.get(`/readings?relativeId=${relativeId}${dates}`),
    fillDay: (count) =>
      family.server.db.transaction().execute(async (db) => {
        await sql`set local statement_timeout = 0`.execute(db);
        await sql`
          insert into readings (relative_id, type, glucose_mg_dl, taken_at, entered_by)
          select ${relativeId}, 'glucose', 100, ${takenAt}, 'relative'
          from generate_series(1, ${count})`.execute(db);
      }),
  };
}
