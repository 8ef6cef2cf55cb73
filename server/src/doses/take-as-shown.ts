import { addDays } from '@companion/core/calendar';
import { deadlineOf } from '@companion/core/dose-windows';
import { type ShownDose, shownDoseSchema } from '@companion/core/doses';

import { lockMedication } from '../medications/medication-rows.ts';
import type { MedicationRow } from '../medications/tables.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { Refusal } from '../refusal.ts';
import { followsTooSoon } from './edit-rules.ts';
import { type Mark, markTaken, type NoticedDose } from './mark-taken.ts';
import { replan } from './replan.ts';
import { nearestTo, slotsOn } from './schedule.ts';
import { findDose } from './select-doses.ts';

type Tap = Mark & { shown: ShownDose };

/** Records what the relative's screen showed at a tap, though the plan may have changed since. */
export async function takeAsShown(change: PlanChange, tap: Tap): Promise<NoticedDose | undefined> {
  const medication = await lockMedication(change, tap.shown.medicationId, { evenDeleted: true });
  const asPlanned = await markTaken(change, tap);
  if (asPlanned) return asPlanned;

  const planned = await findDose(change.db, tap.caller, tap.doseId);
  if (planned?.status === 'taken') return undefined;

  await restoreShownDose(change, medication, tap);
  const taken = await markTaken(change, tap, 'taken_off_plan');
  if (!taken) {
    const message = /* i18n */ 'That is too long before or after the time of this dose.';
    throw new Refusal(400, 'outside_dose_window', message, { field: 'confirmedAt' });
  }

  if (planned?.scheduledAt !== taken.scheduledAt) await dropItsDoubles(change, medication, taken);
  await replan(change, medication);
  return taken;
}

async function restoreShownDose({ db }: PlanChange, medication: MedicationRow, tap: Tap) {
  const shown = shownDoseSchema.parse(tap.shown);
  const dose = { ...shown, deadlineAt: deadlineOf(shown), status: 'pending' } as const;
  const { relativeId, unitsPerDose: units } = medication;
  await db
    .insertInto('doses')
    .values({ ...dose, id: tap.doseId, relativeId, units })
    .onConflict((row) => row.column('id').doUpdateSet(dose).where('doses.status', '!=', 'taken'))
    .execute();
}

/**
 * The edit rules, for doses that fell due before the tap arrived.
 *
 *   07:00  the caregiver moves 08:00 to 10:00 while the phone is offline
 *   08:05  the relative takes 08:00
 *   10:30  the tap arrives, and 10:00, which is the same dose, must go
 */
async function dropItsDoubles({ db }: PlanChange, medication: MedicationRow, taken: ShownDose) {
  if (medication.asNeeded) return;
  const doses = await db
    .selectFrom('doses')
    .selectAll()
    .where('medicationId', '=', medication.id)
    .where('scheduledAt', '>=', addDays(taken.localDate, -2))
    .orderBy('scheduledAt')
    .execute();
  const unanswered = doses.filter(({ status }) => status === 'pending' || status === 'missed');
  const isThatDay = ({ localDate }: ShownDose) => localDate === taken.localDate;

  const next = unanswered.find(({ scheduledAt }) => scheduledAt >= taken.scheduledAt);
  const isDayOverfull =
    doses.filter(isThatDay).length > slotsOn(medication, taken.localDate).length;
  const surplus = isDayOverfull
    ? nearestTo(taken.scheduledAt, unanswered.filter(isThatDay))
    : undefined;
  const double = next && followsTooSoon(medication, next, taken) ? next : surplus;
  if (!double) return;
  await db.deleteFrom('doses').where('id', '=', double.id).where('status', '!=', 'taken').execute();
}
