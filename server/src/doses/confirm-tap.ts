import { opensAt } from '@companion/core/dose-windows';
import type { Dose } from '@companion/core/doses';

import { checkDoneWhileLinked, type Phone } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { changePlan } from '../plans/change-plan.ts';
import { notFound } from '../refusal.ts';
import type { Services } from '../services.ts';
import { doseIdOf } from './dose-id.ts';
import { type Mark, markTaken, type NoticedDose } from './mark-taken.ts';
import { findDose } from './select-doses.ts';
import { takeAsShown } from './take-as-shown.ts';

type Tap = Mark & { caller: Phone };

/** "I took it", however late it arrives. A repeat changes nothing and sends nothing. */
export async function confirmTap(services: Services, tap: Tap): Promise<Dose> {
  const { db, clock, announcer } = services;
  checkDoneWhileLinked(tap.caller, tap.confirmedAt);

  // What a replaced phone hands in is a change of plan, since the new phone must hear of it.
  const asPlanned = tap.caller.revokedAt
    ? undefined
    : await markTaken({ db, now: clock.now() }, tap);
  const taken = asPlanned ?? (await confirmUnusualTap(services, tap));
  if (taken) announcer.notices(taken.notices);

  const dose = taken ?? (await findDose(db, tap.caller, tap.doseId));
  if (!dose) throw notFound();
  return dose;
}

async function confirmUnusualTap(services: Services, tap: Tap): Promise<NoticedDose | undefined> {
  const dose = await findDose(services.db, tap.caller, tap.doseId);
  const shown = tap.shown ?? dose;
  if (!shown || doseIdOf(shown.medicationId, shown) !== tap.doseId) throw notFound();
  checkDoneWhileLinked(tap.caller, opensAt(dose ?? shown));

  const isRepeat = dose?.status === 'taken' || (await wasUndone(services.db, shown, tap));
  if (isRepeat) return undefined;
  return changePlan(services, tap.caller, tap.caller.relativeId, (change) =>
    takeAsShown(change, { ...tap, shown }),
  );
}

async function wasUndone(db: Database, { medicationId }: { medicationId: string }, tap: Tap) {
  const undone = await db
    .selectFrom('undoneTaps')
    .select('doseId')
    .where('medicationId', '=', medicationId)
    .where('doseId', '=', tap.doseId)
    .where('tappedAt', '=', tap.confirmedAt)
    .executeTakeFirst();
  return undone !== undefined;
}
