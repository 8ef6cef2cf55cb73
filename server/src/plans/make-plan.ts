import { shifted } from '@companion/core/durations';
import type { Plan } from '@companion/core/plans';

import { deviceRevoked } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { PLAN_AHEAD, plannedDoses } from '../doses/planned-doses.ts';
import { clocksOver } from './plan-span.ts';
import { plannedAppointments } from './planned-appointments.ts';
import { plannedPrompts } from './planned-prompts.ts';

/** Reads one snapshot, so that an edit made meanwhile can't put its version on the old doses. */
export function makePlan(database: Database, relativeId: string, now: string): Promise<Plan> {
  const snapshot = database.transaction().setIsolationLevel('repeatable read');

  return snapshot.execute(async (db) => {
    const { timeZone, ...settings } = await readSettings(db, relativeId);
    const covered = { relativeId, madeAt: now, until: shifted(now, PLAN_AHEAD) };
    const span = { ...covered, timeZone };
    return {
      ...settings,
      ...covered,
      ...clocksOver(span),
      doses: await plannedDoses(db, relativeId, now),
      appointments: await plannedAppointments(db, span),
      readingPrompts: await plannedPrompts(db, span),
    };
  });
}

export async function planVersionOf(db: Database, relativeId: string): Promise<number> {
  const { planVersion } = await db
    .selectFrom('relatives')
    .select('planVersion')
    .where('id', '=', relativeId)
    .executeTakeFirstOrThrow(deviceRevoked);
  return planVersion;
}

function readSettings(db: Database, relativeId: string) {
  return db
    .selectFrom('relatives')
    .innerJoin('caregivers', 'caregivers.id', 'relatives.caregiverId')
    .leftJoin('healthRecords', 'healthRecords.relativeId', 'relatives.id')
    .select([
      'relatives.planVersion as version',
      'relatives.displayName',
      'relatives.timeZone',
      'relatives.speaksDoses',
      'relatives.glucoseUnit',
      'caregivers.displayName as caregiverName',
      'healthRecords.openedAt as healthRecordOpenedAt',
    ])
    .where('relatives.id', '=', relativeId)
    .executeTakeFirstOrThrow(deviceRevoked);
}
