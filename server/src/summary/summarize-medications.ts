import { addDays } from '@companion/core/calendar';
import type { SummaryMedication } from '@companion/core/summary';
import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import type { MedicationRow } from '../medications/tables.ts';
import { listChanges } from './list-changes.ts';
import type { Scope } from './scope.ts';
import { doseCounts } from './select-doses.ts';

export async function summarizeMedications(db: Database, scope: Scope) {
  const [rows, edits] = await Promise.all([selectMedications(db, scope), selectEdits(db, scope)]);
  rows.sort((a, b) => a.name.localeCompare(b.name) || a.startDate.localeCompare(b.startDate));
  const medications = rows.map((row) => ({
    ...row,
    state: stateOf(row, scope.today),
    hadDoses: row.taken + row.missed + row.skipped + row.takenAsNeeded > 0,
  }));
  const total = (status: 'taken' | 'missed' | 'skipped') =>
    medications.reduce((sum, medication) => sum + medication[status], 0);

  return {
    doses: { taken: total('taken'), missed: total('missed'), skipped: total('skipped') },
    medications: medications.filter(({ state, hadDoses }) => state !== 'stopped' || hadDoses),
    changes: listChanges(medications, edits, scope),
  };
}

function stateOf(medication: MedicationRow, today: string): SummaryMedication['state'] {
  if (medication.deletedAt || (medication.endDate ?? today) < today) return 'stopped';
  if (medication.paused) return 'paused';
  return medication.startDate > today ? 'upcoming' : 'current';
}

function selectMedications(db: Database, scope: Scope) {
  // One that ended on the eve of the range may continue with another dose on its first day.
  const eve = addDays(scope.from < scope.today ? scope.from : scope.today, -1);
  return db
    .selectFrom('medications')
    .leftJoin(doseCounts(db, scope).as('counts'), 'counts.medicationId', 'medications.id')
    .where('relativeId', '=', scope.relativeId)
    .where((eb) =>
      eb.or([
        eb('counts.medicationId', 'is not', null),
        eb.and([
          eb('endDate', 'is', null).or('endDate', '>=', eve),
          eb('deletedAt', 'is', null).or('deletedAt', '>=', scope.startsAt),
        ]),
      ]),
    )
    .selectAll('medications')
    .select([
      sql<number>`coalesce(taken, 0)`.as('taken'),
      sql<number>`coalesce(missed, 0)`.as('missed'),
      sql<number>`coalesce(skipped, 0)`.as('skipped'),
      sql<number>`coalesce(taken_as_needed, 0)`.as('takenAsNeeded'),
    ])
    .execute();
}

/** Later edits count too: each one tells how its medication stood before. */
function selectEdits(db: Database, { relativeId, startsAt }: Scope) {
  return db
    .selectFrom('medicationChanges')
    .innerJoin('medications', 'medications.id', 'medicationChanges.medicationId')
    .where('relativeId', '=', relativeId)
    .where('changedAt', '>=', startsAt)
    .selectAll('medicationChanges')
    .orderBy('medicationChanges.id')
    .execute();
}
