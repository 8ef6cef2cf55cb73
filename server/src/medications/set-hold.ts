import { replan } from '../doses/replan.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { isOnHold, lockAllMedications, updateMedication } from './medication-rows.ts';

/** A hold leaves each medication's own `paused` alone, so ending it restarts only the others. */
export async function setHold(change: PlanChange, held: boolean): Promise<void> {
  const { db, relative, now } = change;
  if (held === (await isOnHold(change))) return;

  if (held) {
    await db.insertInto('holds').values({ relativeId: relative.id, startedAt: now }).execute();
  } else {
    await db
      .updateTable('holds')
      .set({ endedAt: now })
      .where('relativeId', '=', relative.id)
      .where('endedAt', 'is', null)
      .execute();
  }

  const { planVersion } = relative;
  for (const { id } of await lockAllMedications(change)) {
    await replan(change, await updateMedication(change, id, { planVersion }));
  }
}
