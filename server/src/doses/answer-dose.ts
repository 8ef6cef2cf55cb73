import { opensAt } from '@companion/core/dose-windows';
import type { Dose } from '@companion/core/doses';
import { DAY, timeBetween } from '@companion/core/durations';
import { sql } from 'kysely';

import type { Caregiver } from '../callers.ts';
import { lockMedication, updateMedication } from '../medications/medication-rows.ts';
import type { DoseRow, MedicationRow } from '../medications/tables.ts';
import { noticesToCaregivers, type WrittenNotice } from '../notices/write-notices.ts';
import { changePlan, type PlanChange } from '../plans/change-plan.ts';
import { notFound, Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { markTaken } from './mark-taken.ts';
import { replan } from './replan.ts';
import { findDose, lockDose } from './select-doses.ts';

interface Answering extends PlanChange {
  caregiver: Caregiver;
  medication: MedicationRow;
  dose: DoseRow;
}

/** Runs a caregiver's mark, skip or undo. Gives the dose as it then is, if it is still there. */
export async function answerDose(
  services: Services,
  caregiver: Caregiver,
  id: string,
  answer: (answering: Answering) => Promise<WrittenNotice[]>,
): Promise<Dose | undefined> {
  const found = await findDose(services.db, caregiver, id);
  if (!found) throw notFound();

  const notices = await changePlan(services, caregiver, found.relativeId, async (change) => {
    const medication = await lockMedication(change, found.medicationId, { evenDeleted: true });
    const dose = await lockDose(change.db, id);
    if (!dose) throw notFound();
    return answer({ ...change, caregiver, medication, dose });
  });
  services.announcer.notices(notices);
  return findDose(services.db, caregiver, id);
}

export async function mark(answering: Answering, confirmedAt: string): Promise<WrittenNotice[]> {
  const { caregiver, dose, now } = answering;
  if (dose.status === 'taken') return [];
  if (opensAt(dose) > now) {
    throw new Refusal(409, 'not_due_yet', /* i18n */ 'This dose is not due yet.');
  }
  if (timeBetween(confirmedAt, dose.scheduledAt) > DAY) {
    const message = /* i18n */ 'That is more than a day before this dose.';
    throw new Refusal(400, 'outside_dose_window', message, { field: 'confirmedAt' });
  }
  const marks = [{ doseId: dose.id, relativeId: dose.relativeId, confirmedAt }];
  const [taken] = await markTaken(answering, marks, { by: caregiver.id });
  return taken?.notices ?? [];
}

export async function skip({ db, caregiver, dose }: Answering, reason: string) {
  if (dose.status === 'taken') {
    throw new Refusal(409, 'already_taken', /* i18n */ 'This dose has already been taken.');
  }
  await db
    .updateTable('doses')
    .set({ status: 'skipped', skipReason: reason, markedBy: caregiver.id })
    .where('id', '=', dose.id)
    .execute();
  await db.deleteFrom('notices').where('doseId', '=', dose.id).execute();
  return [];
}

/** Takes back a "taken" or a skip, unless it is not the one that the caregiver was looking at. */
export async function undo(
  answering: Answering,
  seenConfirmedAt = answering.dose.confirmedAt,
): Promise<WrittenNotice[]> {
  const { db, caregiver, dose, medication, relative, now } = answering;
  if (dose.status === 'pending' || dose.status === 'missed') return [];
  if (dose.confirmedAt !== seenConfirmedAt) {
    const message = /* i18n */ 'This dose has just changed. Check it again.';
    throw new Refusal(409, 'changed_meanwhile', message);
  }
  if (dose.asNeeded) {
    await db.deleteFrom('doses').where('id', '=', dose.id).execute();
    return [];
  }

  const status = dose.deadlineAt > now ? 'pending' : 'missed';
  await forgetAnswer(answering, status);
  const { planVersion } = relative;
  await replan(answering, await updateMedication(answering, medication.id, { planVersion }));
  if (status === 'pending') return [];

  const about = sql`
    select relative_id, id as dose_id, null as medication_id from doses where id = ${dose.id}`;
  const notices = noticesToCaregivers({ type: 'dose_missed', now, about, by: caregiver.id });
  return (await notices.execute(db)).rows;
}

async function forgetAnswer({ db, dose }: Answering, status: 'pending' | 'missed') {
  const { id: doseId, medicationId, tappedAt } = dose;
  if (tappedAt)
    await db.insertInto('undoneTaps').values({ medicationId, doseId, tappedAt }).execute();
  await db
    .updateTable('doses')
    .set({
      status,
      confirmedAt: null,
      tappedAt: null,
      source: null,
      markedBy: null,
      skipReason: null,
    })
    .where('id', '=', doseId)
    .execute();
  // An earlier "Missed" goes too: "Taken" has replaced it on the phones, so it must be sent anew.
  await db.deleteFrom('notices').where('doseId', '=', doseId).execute();
}
