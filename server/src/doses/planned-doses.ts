import { addDays } from '@companion/core/calendar';
import type { PlannedDose } from '@companion/core/doses';
import { DAY, shifted } from '@companion/core/durations';

import type { Database } from '../database/database.ts';
import type { MedicationRow } from '../medications/tables.ts';
import { dosesToCome } from './generate-doses.ts';
import { byTime } from './schedule.ts';

const PLAN_BEHIND = DAY;
export const PLAN_AHEAD = 30 * DAY;

/** The doses for the relative's phone, in order: those that have rows, and those still to come. */
export async function plannedDoses(
  db: Database,
  relativeId: string,
  now: string,
): Promise<PlannedDose[]> {
  // In this order, a dose that gets its row between the two queries is seen twice, never not at all.
  const medications = await db
    .selectFrom('medications')
    .selectAll()
    .where('relativeId', '=', relativeId)
    .where('generateFrom', 'is not', null)
    .execute();
  const stored = await storedDoses(db, relativeId, shifted(now, -PLAN_BEHIND));

  const toCome = medications.flatMap((one) => unstoredDoses(one, shifted(now, PLAN_AHEAD)));
  const byId = new Map([...toCome, ...stored].map((dose) => [dose.id, dose]));
  return [...byId.values()].sort(
    (one, other) => byTime(one, other) || (one.name + one.id).localeCompare(other.name + other.id),
  );
}

function storedDoses(db: Database, relativeId: string, since: string): Promise<PlannedDose[]> {
  return db
    .selectFrom('doses')
    .innerJoin('medications', 'medications.id', 'doses.medicationId')
    .select(['doses.id', 'medicationId', 'scheduledAt', 'localDate', 'localTime', 'status'])
    .select(['doses.name', 'doses.doseText', 'doses.missedAfterMin', 'confirmedAt', 'notes'])
    .where('doses.relativeId', '=', relativeId)
    .where('localDate', '>=', addDays(since, -1))
    .where('scheduledAt', '>=', since)
    .where('doses.asNeeded', '=', false)
    .where((eb) => eb('offPhone', '=', false).or('status', '=', 'taken'))
    .execute();
}

function unstoredDoses(medication: MedicationRow, until: string): PlannedDose[] {
  const { name, doseText, notes, missedAfterMin } = medication;
  const shared = { name, doseText, notes, missedAfterMin, confirmedAt: null };
  return dosesToCome(medication, until).doses.map((dose) => ({
    ...dose,
    ...shared,
    status: 'pending',
  }));
}
