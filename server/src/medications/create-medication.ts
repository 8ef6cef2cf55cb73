import type { MedicationInput } from '@companion/core/medications';

import { replan } from '../doses/replan.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { idInUse, Refusal } from '../refusal.ts';
import { lastDeletedNamesake } from './lineage.ts';
import { recordChange } from './record-change.ts';
import type { MedicationRow } from './tables.ts';

const MAX_MEDICATIONS = 200;

/** A repeat, known by its id, gives the medication that it made the first time. */
export async function createMedication(
  change: PlanChange,
  input: MedicationInput,
  continuesId?: string,
): Promise<MedicationRow> {
  const { db, relative, now } = change;
  const existing = await db
    .selectFrom('medications')
    .selectAll()
    .where('relativeId', '=', relative.id)
    .where('deletedAt', 'is', null)
    .execute();
  const repeated = existing.find(({ id }) => id === input.id);
  if (repeated) return repeated;
  if (existing.length >= MAX_MEDICATIONS) {
    const message = /* i18n */ 'A relative can have 200 medications. Delete one that has ended.';
    throw new Refusal(409, 'too_many_medications', message);
  }

  const { version, stockCount = null, ...fields } = input;
  const medication = await db
    .insertInto('medications')
    .values({
      ...fields,
      relativeId: relative.id,
      timeZone: relative.timeZone,
      continuesId: continuesId ?? lastDeletedNamesake(db, relative.id, input.name),
      stockCount,
      stockCountedAt: now,
      planVersion: relative.planVersion,
      createdAt: now,
    })
    .onConflict((row) => row.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(idInUse);
  await recordChange(change, null, medication);
  await replan(change, medication);
  return medication;
}
