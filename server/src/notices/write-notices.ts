import type { NoticeType } from '@companion/core/notices';
import { type RawBuilder, sql } from 'kysely';

/** What `Announcer.notices` needs of a new notice. It must survive a trip through JSON. */
export interface WrittenNotice {
  id: number;
  /** The caregiver's id or, for a relative's phone, the relative's. */
  recipient: string;
}

interface Cause {
  type: NoticeType;
  now: string;
  /** A query whose rows have `relative_id`, `dose_id` and `medication_id`, the last two nullable. */
  about: RawBuilder<unknown>;
  /** The caregiver who did it. */
  by?: string | null;
}

/**
 * An INSERT of one notice for each caregiver concerned, to run in the statement of its cause. The
 * lock leaves out anyone who is leaving just then, where the foreign key would fail the statement.
 */
export function noticesToCaregivers({ type, now, about, by = null }: Cause) {
  return sql<WrittenNotice>`
    insert into notices
      (type, relative_id, caregiver_id, dose_id, medication_id, self_caused, created_at, push_due_at)
    select ${type}, relative_id, caregiver_id, dose_id::uuid, medication_id::uuid,
      caregiver_id is not distinct from ${by}::uuid, ${now}, ${now}
    from (${about}) as about join circle_members using (relative_id)
    for key share of circle_members
    on conflict do nothing
    returning id, caregiver_id as recipient, dose_id`;
}

/** The same for the relative's phone. */
export function noticesToPhones({ type, now, about }: Cause) {
  return sql<WrittenNotice>`
    insert into notices (type, relative_id, device_id, dose_id, created_at, push_due_at)
    select ${type}, relative_id, devices.id, dose_id, ${now}, ${now}
    from (${about}) as about join devices using (relative_id)
    where devices.revoked_at is null
    for key share of devices
    on conflict do nothing
    returning id, relative_id as recipient, dose_id`;
}

/** The `about` for the doses in a table expression. */
export function dosesIn(name: string): RawBuilder<unknown> {
  return sql`select relative_id, id as dose_id, null as medication_id from ${sql.table(name)}`;
}
