import { isDeepStrictEqual } from 'node:util';

import { prescriptionSchema } from '@companion/core/medications';

import type { PlanChange } from '../plans/change-plan.ts';
import type { ChangeKind, MedicationRow } from './tables.ts';

/** Keeps what was started, changed or stopped, for the doctor's summary. */
export async function recordChange(
  { db, now }: PlanChange,
  was: MedicationRow | null,
  is: MedicationRow,
): Promise<void> {
  const before = was && prescriptionSchema.parse(was);
  const after = prescriptionSchema.parse(is);

  const kinds: ChangeKind[] = [];
  if (!isDeepStrictEqual(before, after)) kinds.push(was ? 'changed' : 'started');
  if (is.paused !== (was?.paused ?? false)) kinds.push(is.paused ? 'paused' : 'resumed');
  if (is.deletedAt) kinds.push('stopped');

  for (const kind of kinds) {
    const entry = { medicationId: is.id, changedAt: now, kind, before, after };
    await db.insertInto('medicationChanges').values(entry).execute();
  }
}
