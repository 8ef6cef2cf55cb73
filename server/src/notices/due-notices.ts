import { type RawBuilder, sql } from 'kysely';

const NOTICES_A_BATCH = 1000;

export function dueMissedNotices(now: string): RawBuilder<boolean> {
  return sql`type = 'dose_missed' and push_due_at <= ${now}`;
}

export function dueOtherNotices(now: string): RawBuilder<boolean> {
  return sql`type <> 'dose_missed' and push_due_at <= ${now}`;
}

/**
 * Picks the oldest of the `due` notices, and all others that are due about the same relatives.
 * Those are sought without a type: with one, PostgreSQL reads everyone's for each relative, since
 * its statistics from before a rush say that next to none are waiting.
 */
export function isInNextBatch(due: RawBuilder<boolean>, now: string): RawBuilder<boolean> {
  return sql`notices.id = any(array(
    with oldest as (
      select relative_id from notices where ${due} order by push_due_at limit ${NOTICES_A_BATCH}
    )
    select unnest(array(
      select id from notices where relative_id = about.relative_id and push_due_at <= ${now}
    ))
    from (select distinct relative_id from oldest) as about
  ))`;
}
