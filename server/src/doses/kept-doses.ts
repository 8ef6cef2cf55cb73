import { MINUTE, shifted } from '@companion/core/durations';
import { MAX_TIMES_A_DAY, MISSED_AFTER_MIN } from '@companion/core/medications';

import { predecessorsOf } from '../medications/lineage.ts';
import { namesakesOf, takesOver } from '../medications/namesakes.ts';
import type { MedicationRow } from '../medications/tables.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { byTime, lastSlotOf, type Slot } from './schedule.ts';

/** The doses that a changed schedule must not double, in order, whichever entry they belong to. */
export async function keptDoses(change: PlanChange, medication: MedicationRow): Promise<Slot[]> {
  const lineage = [medication, ...(await predecessorsOf(change.db, medication))];
  const ids = lineage.map(({ id }) => id);
  const kept = await latestDoses(change, ids);

  const namesakes = await namesakesOf(change.db, medication);
  for (const namesake of namesakes.filter(({ id }) => !ids.includes(id))) {
    const theirs = await latestDoses(change, [namesake.id]);
    kept.push(...theirs.filter(({ localDate }) => takesOver(medication, namesake, localDate)));
  }

  const lastStep = lineage.find(({ id, deletedAt }) => id === medication.continuesId && !deletedAt);
  return kept.concat((lastStep && lastSlotOf(lastStep)) ?? []).sort(byTime);
}

function latestDoses({ db, now }: PlanChange, medicationIds: string[]): Promise<Slot[]> {
  // A phone with a wrong date may have confirmed next week's, which mustn't cancel this week's.
  const lastThatCanBeTaken = shifted(now, MISSED_AFTER_MIN.most * MINUTE);
  return db
    .selectFrom('doses')
    .select(['localDate', 'localTime', 'scheduledAt'])
    .where('medicationId', 'in', medicationIds)
    .where((eb) => eb('scheduledAt', '<=', now).or('status', '=', 'taken'))
    .where('scheduledAt', '<=', lastThatCanBeTaken)
    .orderBy('scheduledAt', 'desc')
    .limit(2 * MAX_TIMES_A_DAY)
    .execute();
}
