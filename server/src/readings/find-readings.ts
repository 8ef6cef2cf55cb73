import { addDays, instantOf } from '@companion/core/calendar';
import { type Reading, type ReadingType, readingType } from '@companion/core/readings';
import type { ExpressionBuilder } from 'kysely';

import type { RelativeRow } from '../access.ts';
import type { Database, Tables } from '../database/database.ts';
import { Refusal } from '../refusal.ts';

const MOST_READINGS_IN_A_LIST = 50_000;

export function enteredByName(eb: ExpressionBuilder<Tables, 'readings'>) {
  return eb
    .selectFrom('caregivers')
    .select('displayName')
    .whereRef('caregivers.id', '=', 'readings.enteredById')
    .as('enteredByName');
}

function readingsOf(db: Database, relativeId: string) {
  return db
    .selectFrom('readings')
    .leftJoin('caregivers', 'caregivers.id', 'readings.enteredById')
    .selectAll('readings')
    .select('caregivers.displayName as enteredByName')
    .where('readings.relativeId', '=', relativeId);
}

export function findReading(db: Database, relativeId: string, id: string) {
  return readingsOf(db, relativeId).where('readings.id', '=', id).executeTakeFirst();
}

/** Oldest first. The dates are the relative's, and both are included. */
export async function readingsBetween(
  db: Database,
  { id, timeZone }: Pick<RelativeRow, 'id' | 'timeZone'>,
  { from, to }: { from?: string; to?: string },
): Promise<Reading[]> {
  // Naming every type lets the index, where the type comes first, go straight to the dates.
  let query = readingsOf(db, id).where('type', 'in', readingType.options);
  if (from) query = query.where('takenAt', '>=', instantOf(from, '00:00', timeZone));
  if (to) query = query.where('takenAt', '<', instantOf(addDays(to, 1), '00:00', timeZone));

  const readings = await query
    .orderBy('takenAt')
    .orderBy('readings.id')
    .limit(MOST_READINGS_IN_A_LIST + 1)
    .execute();
  if (readings.length > MOST_READINGS_IN_A_LIST) {
    const message = /* i18n */ 'These dates hold over 50,000 readings. Choose fewer days.';
    throw new Refusal(400, 'too_many_readings', message, { field: 'from' });
  }
  return readings;
}

export function latestReadings(db: Database, relativeId: string): Promise<Reading[]> {
  const latest = (type: ReadingType) => {
    const newestFirst = readingsOf(db, relativeId)
      .where('type', '=', type)
      .orderBy('takenAt', 'desc')
      .orderBy('readings.id', 'desc');
    return db.selectFrom(newestFirst.limit(1).as('latest')).selectAll();
  };
  return latest('glucose').unionAll(latest('bloodPressure')).execute();
}
