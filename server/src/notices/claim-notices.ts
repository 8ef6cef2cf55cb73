import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { nextTryAt } from './hand-over.ts';

const NOTICES_A_BATCH = 1000;

export function dueMissedNotices(now: string): RawBuilder<boolean> {
  return sql`type = 'dose_missed' and push_due_at <= ${now}`;
}

export function dueOtherNotices(now: string): RawBuilder<boolean> {
  return sql`type <> 'dose_missed' and push_due_at <= ${now}`;
}

/** Counts a try for the oldest of the `due` notices, with all others about the same relatives. */
export async function claimNotices(
  db: Database,
  due: RawBuilder<boolean>,
  now: string,
): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    with oldest as (
      select relative_id from notices where ${due} order by push_due_at limit ${NOTICES_A_BATCH}
    )
    update notices set
      push_due_at = ${nextTryAt('pushAttempts', now)},
      push_attempts = push_attempts + 1
    where id = any(array(
      select claimed.id from (select distinct relative_id from oldest) as about, lateral (
        select id from notices where relative_id = about.relative_id and ${due}
        for no key update skip locked
      ) as claimed
    ))
    returning id
  `.execute(db);
  return rows.map(({ id }) => id);
}
