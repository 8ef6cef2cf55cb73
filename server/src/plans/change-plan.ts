import { mayTouch, type RelativeRow } from '../access.ts';
import type { Caller } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { notFound } from '../refusal.ts';
import type { Services } from '../services.ts';

export interface PlanChange {
  /** The transaction. */
  db: Database;
  relative: RelativeRow;
  now: string;
}

/**
 * Runs anything that alters what the relative's phone should show. It checks access, lets one change
 * for a relative run at a time, gives the plan a new version, and then tells the phones.
 */
export async function changePlan<Result>(
  services: Services,
  caller: Caller,
  relativeId: string,
  work: (change: PlanChange) => Promise<Result>,
): Promise<Result> {
  const result = await services.db.transaction().execute(async (db) => {
    return work(await beginPlanChange({ ...services, db }, caller, relativeId));
  });
  services.announcer.changed(relativeId);
  return result;
}

/** For a transaction that spans several relatives. Announce each after the commit. */
export async function beginPlanChange(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  caller: Caller,
  relativeId: string,
): Promise<PlanChange> {
  const relative = await db
    .updateTable('relatives')
    .set((eb) => ({ planVersion: eb('planVersion', '+', 1), planChangedAt: clock.now() }))
    .where('id', '=', relativeId)
    .where(mayTouch(caller, 'relatives.id'))
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  const now = clock.now();
  await db
    .updateTable('devices')
    .set({ wakeDueAt: now })
    .where('relativeId', '=', relativeId)
    .where('revokedAt', 'is', null)
    .execute();
  return { db, relative, now };
}
