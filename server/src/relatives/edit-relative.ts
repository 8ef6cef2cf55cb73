import type { MovedDoses, RelativeChanges, SavedRelative } from '@companion/core/relatives';

import type { Caregiver } from '../callers.ts';
import { changeTimeZone } from '../medications/change-time-zone.ts';
import { describeSaved, listMedications } from '../medications/select-medications.ts';
import { changePlan, type PlanChange } from '../plans/change-plan.ts';
import type { Services } from '../services.ts';
import { readRelative } from './select-relatives.ts';

export function editRelative(
  services: Services,
  caregiver: Caregiver,
  id: string,
  changes: RelativeChanges,
): Promise<SavedRelative> {
  return changePlan(services, caregiver, id, async (change) => {
    const { timeZone } = change.relative;
    const relative = await change.db
      .updateTable('relatives')
      .set({ timeZone, ...changes })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    const movedDoses =
      relative.timeZone === timeZone ? null : await moveDoses({ ...change, relative });
    return { ...(await readRelative(change.db, caregiver.id, id)), movedDoses };
  });
}

async function moveDoses(change: PlanChange): Promise<MovedDoses> {
  await changeTimeZone(change);
  const moved = [];
  for (const { id } of await listMedications(change.db, change.relative.id, change.now)) {
    moved.push(await describeSaved(change, id));
  }
  const [nextDoseAt = null] = moved.flatMap((medication) => medication.nextDoseAt ?? []).sort();
  const leftOut = new Set(moved.flatMap((medication) => medication.leftOutToday));
  return { nextDoseAt, leftOutToday: [...leftOut].sort() };
}
