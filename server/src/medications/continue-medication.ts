import { addDays, localDateOf } from '@companion/core/calendar';
import { earlierOf } from '@companion/core/durations';
import type { MedicationInput } from '@companion/core/medications';

import type { PlanChange } from '../plans/change-plan.ts';
import { idInUse, Refusal } from '../refusal.ts';
import { createMedication } from './create-medication.ts';
import { changeMedication } from './edit-medication.ts';
import type { MedicationRow } from './tables.ts';

/** One step of a taper: ends a locked medication, and starts another on the day after. */
export async function continueMedication(
  change: PlanChange,
  old: MedicationRow,
  input: MedicationInput,
): Promise<MedicationRow> {
  const continuation = await continuationOf(change, old);
  if (continuation && continuation.id === input.id) return continuation;
  if (continuation) {
    const message =
      /* i18n */ 'This medication already continues with another dose. Open that one.';
    throw new Refusal(409, 'already_continued', message);
  }
  if (input.startDate <= localDateOf(change.now, old.timeZone)) {
    throw startsTooEarly(/* i18n */ 'The new dose can start tomorrow at the earliest.');
  }
  if (input.startDate <= old.startDate) {
    throw startsTooEarly(/* i18n */ 'The new dose must start after the present one does.');
  }

  const dayBefore = addDays(input.startDate, -1);
  await changeMedication(change, old, { endDate: earlierOf(old.endDate ?? dayBefore, dayBefore) });
  const created = await createMedication(change, input, old.id);
  if (created.continuesId !== old.id) throw idInUse();
  return created;
}

function continuationOf({ db, relative }: PlanChange, old: MedicationRow) {
  return db
    .selectFrom('medications')
    .selectAll()
    .where('relativeId', '=', relative.id)
    .where('continuesId', '=', old.id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

function startsTooEarly(message: string): Refusal {
  return new Refusal(400, 'starts_too_early', message, { field: 'startDate' });
}
