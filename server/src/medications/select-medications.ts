import { localDateOf } from '@companion/core/calendar';
import { DAY, shifted } from '@companion/core/durations';
import type { Medication, SavedMedication } from '@companion/core/medications';
import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { slotsOn } from '../doses/schedule.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { daysLeftOf } from './stock.ts';

// A dose that was taken before the count is already out of it, however late its tap arrives.
const stockLeft = sql<number | null>`
  case when stock_count is not null then greatest(0, stock_count - (
    select coalesce(sum(units), 0) from doses
    where medication_id = medications.id and confirmed_at >= stock_counted_at
      and scheduled_at >= stock_counted_at - interval '1 day'
  )) end`;

const lastTakenAt = sql<string | null>`(
  select confirmed_at from doses where medication_id = medications.id and status = 'taken'
  order by scheduled_at desc limit 1
)`;

/** It may be due already: the relative is asked for it until its deadline. */
function firstPending(now: string) {
  return sql<string | null>`coalesce((
    select min(scheduled_at) filter (where status = 'pending') from doses
    where medication_id = medications.id and scheduled_at >= ${shifted(now, -DAY)}
  ), generate_from)`;
}

export function selectStocked(db: Database, now: string) {
  return db
    .selectFrom('medications')
    .selectAll()
    .select([stockLeft.as('stockLeft'), firstPending(now).as('nextDoseAt')]);
}

function selectDescribed(db: Database, now: string) {
  return selectStocked(db, now).select(lastTakenAt.as('lastTakenAt'));
}

export async function listMedications(
  db: Database,
  relativeId: string,
  now: string,
): Promise<Medication[]> {
  const medications = await selectDescribed(db, now)
    .where('relativeId', '=', relativeId)
    .where('deletedAt', 'is', null)
    .orderBy(sql`lower(name)`)
    .orderBy('startDate')
    .orderBy('createdAt')
    .execute();
  return medications.map((medication) => ({
    ...medication,
    daysLeft: daysLeftOf(medication, now),
  }));
}

/** A medication after a save, with when its next dose is and which times today goes without. */
export async function describeSaved({ db, now }: PlanChange, id: string): Promise<SavedMedication> {
  const medication = await selectDescribed(db, now).where('id', '=', id).executeTakeFirstOrThrow();
  const today = localDateOf(now, medication.timeZone);
  const doses = await db
    .selectFrom('doses')
    .select('localTime')
    .where('relativeId', '=', medication.relativeId)
    .where('localDate', '=', today)
    .where('medicationId', '=', id)
    .execute();

  const isStopped = medication.withdrawnFrom !== null;
  const times = isStopped ? [] : slotsOn(medication, today).map(({ localTime }) => localTime);
  return {
    ...medication,
    daysLeft: daysLeftOf(medication, now),
    leftOutToday: times.filter((time) => !doses.some(({ localTime }) => localTime === time)),
  };
}
