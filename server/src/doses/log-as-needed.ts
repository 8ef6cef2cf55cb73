import { randomUUID } from 'node:crypto';

import { localDateOf, localTimeOf } from '@companion/core/calendar';
import { earlierOf } from '@companion/core/durations';

import type { Caregiver } from '../callers.ts';
import type { MedicationRow } from '../medications/tables.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { idInUse, notFound, Refusal } from '../refusal.ts';
import { markTaken, type NoticedDose } from './mark-taken.ts';
import { findDose } from './select-doses.ts';

export async function logAsNeeded(
  change: PlanChange,
  caregiver: Caregiver,
  medication: MedicationRow,
  { id = randomUUID(), confirmedAt }: { id?: string; confirmedAt: string },
): Promise<NoticedDose> {
  if (!medication.asNeeded) {
    const message = /* i18n */ 'This medication has set times. Mark one of its doses instead.';
    throw new Refusal(409, 'not_as_needed', message);
  }
  const logged = await findDose(change.db, caregiver, id);
  if (logged?.medicationId === medication.id) return { ...logged, notices: [] };

  const takenAt = earlierOf(confirmedAt, change.now);
  await change.db
    .insertInto('doses')
    .values({
      id,
      medicationId: medication.id,
      relativeId: medication.relativeId,
      localDate: localDateOf(takenAt, medication.timeZone),
      localTime: localTimeOf(takenAt, medication.timeZone),
      scheduledAt: takenAt,
      deadlineAt: takenAt,
      name: medication.name,
      doseText: medication.doseText,
      missedAfterMin: medication.missedAfterMin,
      units: medication.unitsPerDose,
      asNeeded: true,
    })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idInUse);

  const marks = [{ doseId: id, relativeId: medication.relativeId, confirmedAt }];
  const [taken] = await markTaken(change, marks, { by: caregiver.id });
  if (!taken) throw notFound();
  return taken;
}
