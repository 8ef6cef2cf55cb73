import { isDeepStrictEqual } from 'node:util';

import { localDateOf } from '@companion/core/calendar';
import { type MedicationInput, prescriptionSchema } from '@companion/core/medications';

import { replan } from '../doses/replan.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { Refusal } from '../refusal.ts';
import { checkStepsApart, heirsOf } from './lineage.ts';
import { lockMedication, retimed, updateMedication } from './medication-rows.ts';
import { recordChange } from './record-change.ts';
import type { MedicationRow } from './tables.ts';

const timingSchema = prescriptionSchema.omit({ name: true, doseText: true });

/** Saves a form over a locked medication, unless someone else has changed it since it was read. */
export async function editMedication(
  change: PlanChange,
  medication: MedicationRow,
  input: MedicationInput,
): Promise<MedicationRow> {
  const { id, relativeId, version = medication.version, stockCount, ...fields } = input;
  const edits = stockCount === undefined ? fields : { ...fields, stockCount };

  const edited = { ...medication, ...edits };
  const isStale = version !== medication.version;
  // A count is news even if it matches the last one, unless this save is a repeat.
  const isRecount = stockCount !== undefined && !isStale;
  if (!isRecount && isDeepStrictEqual(edited, { ...medication })) return medication;
  if (isStale) throw changedMeanwhile();

  await checkStepsApart(change.db, edited);
  if (!isRecount) return changeMedication(change, medication, edits);

  await change.db.deleteFrom('notices').where('medicationId', '=', medication.id).execute();
  const recount = { stockCountedAt: change.now, refillNoticed: false };
  return changeMedication(change, medication, { ...edits, ...recount });
}

export async function changeMedication(
  change: PlanChange,
  was: MedicationRow,
  edits: Partial<MedicationRow>,
): Promise<MedicationRow> {
  const is = await updateMedication(change, was.id, {
    ...edits,
    ...(was.paused && { planVersion: change.relative.planVersion }),
    ...(differInTiming(was, { ...was, ...edits }) && retimed(change)),
    version: was.version + 1,
  });
  await recordChange(change, was, is);
  await replan(change, is);
  for (const id of await heirsOf(change.db, is, localDateOf(change.now, is.timeZone))) {
    await replan(change, await lockMedication(change, id, { evenDeleted: true }));
  }
  return is;
}

export function differInTiming(one: MedicationRow, other: MedicationRow): boolean {
  return !isDeepStrictEqual(timingSchema.parse(one), timingSchema.parse(other));
}

function changedMeanwhile(): Refusal {
  const message = /* i18n */ 'Someone else changed this medication while you were editing it.';
  return new Refusal(409, 'changed_meanwhile', message);
}
