import type { Updateable } from 'kysely';

import type { Tables } from '../database/database.ts';
import { generateDoses } from '../doses/generate-doses.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { notFound } from '../refusal.ts';
import type { MedicationRow } from './tables.ts';

export async function lockMedication(change: PlanChange, id: string, { evenDeleted = false } = {}) {
  const medication = await locking(change).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  if (medication.deletedAt && !evenDeleted) throw notFound();
  await catchUp(change, [medication]);
  return medication;
}

export async function lockAllMedications(change: PlanChange): Promise<MedicationRow[]> {
  const medications = await locking(change).where('deletedAt', 'is', null).execute();
  await catchUp(change, medications);
  return medications;
}

function locking({ db, relative }: PlanChange) {
  return db
    .selectFrom('medications')
    .selectAll()
    .where('relativeId', '=', relative.id)
    .forNoKeyUpdate();
}

/** Doses that the minute job slept through belong to the schedule as it was before this change. */
function catchUp({ db, now }: PlanChange, medications: MedicationRow[]): Promise<void> {
  const behind = medications.filter(({ generateFrom }) => generateFrom && generateFrom <= now);
  return generateDoses(db, behind, now);
}

export function updateMedication(
  { db }: Pick<PlanChange, 'db'>,
  id: string,
  fields: Updateable<Tables['medications']>,
): Promise<MedicationRow> {
  return db
    .updateTable('medications')
    .set(fields)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function isOnHold({ db, relative }: PlanChange): Promise<boolean> {
  const hold = await db
    .selectFrom('holds')
    .select('id')
    .where('relativeId', '=', relative.id)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  return hold !== undefined;
}

/** What to store with a change of when doses fall. */
export function retimed({ relative, now }: PlanChange) {
  // Whatever was withdrawn belonged to the old times, so resuming has nothing to bring back.
  return { planVersion: relative.planVersion, withdrawnFrom: now };
}
