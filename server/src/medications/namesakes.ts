import { doseDaysFrom, isDoseDay } from '@companion/core/dose-days';
import { HOUR, laterOf, timeBetween } from '@companion/core/durations';
import { fold } from '@companion/core/fold';

import type { Database } from '../database/database.ts';
import type { MedicationRow } from './tables.ts';

/** A caregiver may add the new entry first, and stop the old one straight after. */
const ONE_SITTING = HOUR;
const DOSE_DAYS_COMPARED = 30;

/** The relative's other scheduled entries of this name, deleted ones too. */
export async function namesakesOf(db: Database, { id, relativeId, name }: MedicationRow) {
  const others = await db
    .selectFrom('medications')
    .selectAll()
    .where('relativeId', '=', relativeId)
    .where('id', '!=', id)
    .where('asNeeded', '=', false)
    .execute();
  return others.filter((other) => fold(other.name) === fold(name));
}

/**
 * Whether the namesake's doses of that day now count as the heir's. Two entries that are meant to
 * run side by side, such as one for the morning and one for the evening, stay apart.
 */
export function takesOver(heir: MedicationRow, namesake: MedicationRow, date: string): boolean {
  return isDoseDay(heir, date) && (replaces(heir, namesake) || takeTurns(heir, namesake));
}

function replaces(heir: MedicationRow, old: MedicationRow): boolean {
  const stoppedAt = old.paused ? old.withdrawnFrom : old.deletedAt;
  return stoppedAt !== null && timeBetween(heir.createdAt, stoppedAt) < ONE_SITTING;
}

function takeTurns(one: MedicationRow, other: MedicationRow): boolean {
  return doseDaysFrom(one, laterOf(one.startDate, other.startDate))
    .take(DOSE_DAYS_COMPARED)
    .every((date) => !isDoseDay(other, date));
}
