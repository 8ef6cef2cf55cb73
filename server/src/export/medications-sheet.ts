import { localDateOf } from '@companion/core/calendar';
import { isSomeWeekdays } from '@companion/core/medications';
import { sql } from 'kysely';

import { selectStocked } from '../medications/select-medications.ts';
import type { MedicationRow } from '../medications/tables.ts';
import { type Sheet, sheetOf, type SheetSource } from './sheet.ts';
import type { Words } from './words.ts';

/** Deleted medications are listed too, since the server keeps them for their doses' sake. */
export async function medicationsSheet({ db, relative, words, now }: SheetSource): Promise<Sheet> {
  const today = localDateOf(now, relative.timeZone);
  const medications = await selectStocked(db, now)
    .where('relativeId', '=', relative.id)
    .orderBy(sql`lower(name)`)
    .orderBy('startDate')
    .execute();

  return sheetOf(medications, [
    [words.medication, (medication) => medication.name],
    [words.dose, (medication) => medication.doseText],
    [words.days, (medication) => daysOf(medication, words)],
    [words.times, (medication) => medication.times.join(', ')],
    [words.start, (medication) => medication.startDate],
    [words.end, (medication) => medication.endDate],
    [words.status, (medication) => words.medicationStatus[statusOf(medication, today)]],
    [words.missedAfter, (medication) => (medication.asNeeded ? null : medication.missedAfterMin)],
    [words.stockLeft, (medication) => medication.stockLeft],
    [words.notes, (medication) => medication.notes],
  ]);
}

function daysOf({ asNeeded, everyNDays, weekdays }: MedicationRow, words: Words): string {
  if (asNeeded) return words.asNeeded;
  if (everyNDays !== null && everyNDays > 1) return words.everyNDays(everyNDays);
  if (!isSomeWeekdays(weekdays)) return words.everyDay;
  return weekdays.map((weekday) => words.weekdays[weekday - 1]).join(', ');
}

function statusOf(medication: MedicationRow, today: string): keyof Words['medicationStatus'] {
  if (medication.deletedAt) return 'deleted';
  if (medication.endDate && medication.endDate < today) return 'ended';
  if (medication.paused) return 'paused';
  if (medication.withdrawnFrom) return 'held';
  return medication.startDate > today ? 'coming' : 'active';
}
