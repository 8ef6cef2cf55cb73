import { HOUR, shifted } from '@companion/core/durations';
import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { inChunks } from '../jobs/in-chunks.ts';
import type { MedicationRow } from '../medications/tables.ts';
import { doseIdOf } from './dose-id.ts';
import { slotsFrom } from './schedule.ts';

const ROWS_AHEAD = 48 * HOUR;
const MEDICATIONS_A_CHUNK = 500;
/** Keeps a chunk inside the database's time-out, however long the job has slept. */
const DOSES_A_MEDICATION_A_CHUNK = 32;

/** Up to when doses have rows. */
export function horizonAt(now: string): string {
  return shifted(now, ROWS_AHEAD);
}

/** The doses that have no row yet, up to an instant, and when the one after them is. */
export function dosesToCome(medication: MedicationRow, until: string, most = Infinity) {
  const doses = [];
  const slots = medication.generateFrom ? slotsFrom(medication, medication.generateFrom) : [];
  for (const slot of slots) {
    if (slot.scheduledAt > until || doses.length === most) return { doses, next: slot.scheduledAt };
    doses.push({ ...slot, id: doseIdOf(medication.id, slot), medicationId: medication.id });
  }
  return { doses, next: null };
}

/** Makes the rows of medications that this transaction has locked. */
export async function generateDoses(
  db: Database,
  medications: MedicationRow[],
  until: string,
  most?: number,
): Promise<void> {
  if (medications.length === 0) return;
  const coming = medications.map((one) => ({ id: one.id, ...dosesToCome(one, until, most) }));
  const doses = coming.flatMap((medication) => medication.doses);

  await sql`
    with advanced as (
      update medications set generate_from = coming.next
      from unnest(
        ${coming.map(({ id }) => id)}::uuid[], ${coming.map(({ next }) => next)}::timestamptz[]
      ) as coming (id, next)
      where medications.id = coming.id
      returning medications.*
    )
    insert into doses (
      id, medication_id, relative_id, local_date, local_time, scheduled_at, deadline_at,
      name, dose_text, missed_after_min, units
    )
    select dose.id, advanced.id, relative_id, "localDate", "localTime", "scheduledAt",
      "scheduledAt" + make_interval(mins => missed_after_min),
      name, dose_text, missed_after_min, units_per_dose
    from json_to_recordset(${JSON.stringify(doses)}) as dose (
      id uuid, "medicationId" uuid, "localDate" date, "localTime" text, "scheduledAt" timestamptz
    )
    join advanced on advanced.id = "medicationId"
    on conflict (id) do nothing`.execute(db);
}

/** Makes every row that is missing up to an instant. */
export function generateAllDoses(database: Database, until: string): Promise<void> {
  return inChunks(() =>
    database.transaction().execute(async (db) => {
      const medications = await db
        .selectFrom('medications')
        .selectAll()
        .where('generateFrom', '<=', until)
        .orderBy('generateFrom')
        .limit(MEDICATIONS_A_CHUNK)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      await generateDoses(db, medications, until, DOSES_A_MEDICATION_A_CHUNK);
      return medications.length;
    }),
  );
}
