import type { DoseRow } from '../medications/tables.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { nearestTo } from './schedule.ts';
import { unansweredDoses } from './withdraw-doses.ts';

/** A dose that was skipped ahead of time stays skipped after an edit, even if its time moved. */
export async function carrySkips(change: PlanChange, replaced: DoseRow[]): Promise<void> {
  const isNewTime = (dose: DoseRow) =>
    dose.scheduledAt > change.now && !replaced.some(({ id }) => id === dose.id);

  for (const skipped of replaced.filter(({ status }) => status === 'skipped')) {
    const doses = await unansweredDoses(change, skipped.medicationId);
    const thatDay = doses.filter(({ localDate }) => localDate === skipped.localDate);
    const heir =
      thatDay.find(({ id }) => id === skipped.id) ??
      nearestTo(skipped.scheduledAt, thatDay.filter(isNewTime));
    if (!heir) continue;

    await change.db
      .updateTable('doses')
      .set({ status: 'skipped', skipReason: skipped.skipReason, markedBy: skipped.markedBy })
      .where('id', '=', heir.id)
      .execute();
  }
}
