import { replan } from '../doses/replan.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { lockAllMedications, retimed, updateMedication } from './medication-rows.ts';

/** Moves every medication to the relative's zone, which is an edit like any other. */
export async function changeTimeZone(change: PlanChange): Promise<void> {
  const { timeZone } = change.relative;
  const medications = await lockAllMedications(change);
  for (const { id } of medications.filter((medication) => medication.timeZone !== timeZone)) {
    await replan(change, await updateMedication(change, id, { timeZone, ...retimed(change) }));
  }
}
