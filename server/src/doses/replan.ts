import { isInCourse } from '@companion/core/dose-days';
import { askedUntil } from '@companion/core/dose-windows';
import { earlierOf, laterOf, MINUTE, shifted } from '@companion/core/durations';

import { isOnHold, updateMedication } from '../medications/medication-rows.ts';
import type { DoseRow, MedicationRow } from '../medications/tables.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { carrySkips } from './carry-skips.ts';
import { firstSafeSlot } from './edit-rules.ts';
import { generateDoses, horizonAt } from './generate-doses.ts';
import { keptDoses } from './kept-doses.ts';
import type { Slot } from './schedule.ts';
import { unansweredDoses, withdrawDoses } from './withdraw-doses.ts';

/** Brings a locked medication's doses into line with it, after a change of any kind. */
export async function replan(change: PlanChange, medication: MedicationRow): Promise<void> {
  const isStopped = medication.paused || medication.deletedAt !== null || (await isOnHold(change));
  await (isStopped ? stopDoses(change, medication) : replaceDoses(change, medication));
}

async function stopDoses(change: PlanChange, medication: MedicationRow): Promise<void> {
  const unanswered = await unansweredDoses(change, medication.id);
  await withdrawDoses(change, unanswered);

  const first = unanswered.find(({ deadlineAt }) => deadlineAt > change.now);
  await updateMedication(change, medication.id, {
    generateFrom: null,
    withdrawnFrom:
      medication.withdrawnFrom ?? earlierOf(first?.scheduledAt ?? change.now, change.now),
  });
}

async function replaceDoses(change: PlanChange, medication: MedicationRow): Promise<void> {
  const replaced = await deleteFutureDoses(change, medication);
  const due = await unansweredDoses(change, medication.id);
  const outsideCourse = due.filter(({ localDate }) => !isInCourse(medication, localDate));
  await withdrawDoses(change, outsideCourse);

  const kept = await keptDoses(change, medication);
  const first = firstSafeSlot(medication, kept, earliestNewDose(change, medication));
  const known = first ? [...kept, first] : kept;
  const onOffer = due.filter((dose) => isOnOffer(dose, known, change.now));
  await relabel(change, medication, onOffer);

  const planned = await updateMedication(change, medication.id, {
    generateFrom: first?.scheduledAt ?? null,
    withdrawnFrom: null,
    refillCheckAt: medication.stockCount === null || medication.refillNoticed ? null : change.now,
  });
  await generateDoses(change.db, [planned], horizonAt(change.now));
  await carrySkips(change, replaced);
}

function deleteFutureDoses({ db, now }: PlanChange, medication: MedicationRow) {
  return db
    .deleteFrom('doses')
    .where('medicationId', '=', medication.id)
    .where('scheduledAt', '>', now)
    .where('status', '!=', 'taken')
    .returningAll()
    .execute();
}

/** Now, except that resuming brings back the withdrawn doses whose deadline is still ahead. */
function earliestNewDose({ now }: PlanChange, { withdrawnFrom, missedAfterMin }: MedicationRow) {
  return withdrawnFrom ? laterOf(withdrawnFrom, shifted(now, 1 - missedAfterMin * MINUTE)) : now;
}

function isOnOffer(dose: DoseRow, known: Slot[], now: string): boolean {
  const next = known.find(({ scheduledAt }) => scheduledAt > dose.scheduledAt);
  return now < laterOf(dose.deadlineAt, askedUntil(dose, next?.scheduledAt ?? null));
}

async function relabel({ db }: PlanChange, medication: MedicationRow, doses: DoseRow[]) {
  if (doses.length === 0) return;
  const ids = doses.map(({ id }) => id);
  await db
    .updateTable('doses')
    .set({ name: medication.name, doseText: medication.doseText, units: medication.unitsPerDose })
    .where('id', 'in', ids)
    .where('offPhone', '=', false)
    .execute();
}
