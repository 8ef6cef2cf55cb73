import { LATE_TAP_LIMIT } from '@companion/core/dose-windows';
import { shifted } from '@companion/core/durations';

import type { DoseRow } from '../medications/tables.ts';
import type { PlanChange } from '../plans/change-plan.ts';

/** A medication's doses that the relative could still be asked about, or will be. */
export function unansweredDoses({ db, now }: PlanChange, medicationId: string): Promise<DoseRow[]> {
  return db
    .selectFrom('doses')
    .selectAll()
    .where('medicationId', '=', medicationId)
    .where('scheduledAt', '>=', shifted(now, -LATE_TAP_LIMIT))
    .where('status', 'in', ['pending', 'missed'])
    .where('offPhone', '=', false)
    .orderBy('scheduledAt')
    .forUpdate()
    .execute();
}

/** Those still in time are deleted. Those past their deadline stay as history, off the phone. */
export async function withdrawDoses({ db, now }: PlanChange, doses: DoseRow[]): Promise<void> {
  if (doses.length === 0) return;
  const ids = doses.map(({ id }) => id);
  await db.deleteFrom('doses').where('id', 'in', ids).where('deadlineAt', '>', now).execute();
  await db.updateTable('doses').set({ offPhone: true }).where('id', 'in', ids).execute();
}
