import { deadlineOf } from '@companion/core/dose-windows';
import { type ShownDose, shownDoseSchema } from '@companion/core/doses';

import { heirsOf } from '../medications/lineage.ts';
import { lockMedication } from '../medications/medication-rows.ts';
import type { MedicationRow } from '../medications/tables.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { Refusal } from '../refusal.ts';
import { dropDouble } from './drop-double.ts';
import { type Mark, markTaken, type NoticedDose } from './mark-taken.ts';
import { replan } from './replan.ts';
import { lockDose } from './select-doses.ts';

type Tap = Mark & { shown: ShownDose };

/** Records what the relative's screen showed at a tap, though the plan may have changed since. */
export async function takeAsShown(change: PlanChange, tap: Tap): Promise<NoticedDose | undefined> {
  const medication = await lockMedication(change, tap.shown.medicationId, { evenDeleted: true });
  const [asPlanned] = await markTaken(change, [tap]);
  if (asPlanned) return asPlanned;

  const planned = await lockDose(change.db, tap.doseId);
  if (planned?.status === 'taken') return undefined;

  await restoreShownDose(change, medication, tap);
  const [taken] = await markTaken(change, [tap], { type: 'taken_off_plan' });
  if (!taken) {
    const message = /* i18n */ 'That is too long before or after the time of this dose.';
    throw new Refusal(400, 'outside_dose_window', message, { field: 'confirmedAt' });
  }

  for (const id of [medication.id, ...(await heirsOf(change.db, medication, taken.localDate))]) {
    const affected = await lockMedication(change, id, { evenDeleted: true });
    if (planned?.scheduledAt !== taken.scheduledAt) await dropDouble(change.db, affected, taken);
    await replan(change, affected);
  }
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
