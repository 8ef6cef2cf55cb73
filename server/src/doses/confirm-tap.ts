import { opensAt } from '@companion/core/dose-windows';
import type { Confirmation, Dose } from '@companion/core/doses';

import { checkDoneWhileLinked, type Phone } from '../callers.ts';
import { batched } from '../database/batched.ts';
import type { Database } from '../database/database.ts';
import { changePlan } from '../plans/change-plan.ts';
import { notFound } from '../refusal.ts';
import type { Services } from '../services.ts';
import { doseIdOf } from './dose-id.ts';
import { type Mark, markTaken } from './mark-taken.ts';
import { findDose } from './select-doses.ts';
import { takeAsShown } from './take-as-shown.ts';

/** Takes in "I took it", however late it arrives. A repeat changes nothing and sends nothing. */
export function createTapConfirmer(services: Services) {
  const confirmUsualTap = batched((taps: readonly Mark[]) => confirmUsualTaps(services, taps));

  return async (phone: Phone, doseId: string, confirmation: Confirmation): Promise<Dose> => {
    checkDoneWhileLinked(phone, confirmation.confirmedAt);
    const tap = { ...confirmation, doseId, relativeId: phone.relativeId };

    // What a replaced phone hands in is a change of plan, since the new phone must hear of it.
    const asPlanned = phone.revokedAt ? undefined : await confirmUsualTap(tap);
    const taken = asPlanned ?? (await confirmUnusualTap(services, phone, tap));
    if (taken) services.announcer.notices(taken.notices);

    const dose = taken ?? (await findDose(services.db, phone, doseId));
    if (!dose) throw notFound();
    return dose;
  };
}

async function confirmUsualTaps({ preparedDb, clock }: Services, taps: readonly Mark[]) {
  const taken = await markTaken({ db: preparedDb, now: clock.now() }, taps);
  const firstTapOn = (dose: Dose) =>
    taps.find(({ doseId, relativeId }) => doseId === dose.id && relativeId === dose.relativeId);
  const byTap = new Map(taken.map((dose) => [firstTapOn(dose), dose]));
  return taps.map((tap) => byTap.get(tap));
}

async function confirmUnusualTap(services: Services, phone: Phone, tap: Mark) {
  const dose = await findDose(services.db, phone, tap.doseId);
  const shown = tap.shown ?? dose;
  if (!shown || doseIdOf(shown.medicationId, shown) !== tap.doseId) throw notFound();
  checkDoneWhileLinked(phone, opensAt(dose ?? shown));

  const isRepeat =
    dose?.status === 'taken' || (await wasUndone(services.db, shown.medicationId, tap));
  if (isRepeat) return undefined;
  return changePlan(services, phone, tap.relativeId, (change) =>
    takeAsShown(change, { ...tap, shown }),
  );
}

async function wasUndone(db: Database, medicationId: string, tap: Mark): Promise<boolean> {
  const undone = await db
    .selectFrom('undoneTaps')
    .select('doseId')
    .where('medicationId', '=', medicationId)
    .where('doseId', '=', tap.doseId)
    .where('tappedAt', '=', tap.confirmedAt)
    .executeTakeFirst();
  return undone !== undefined;
}
