import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { dosesOfThatTime, selectNoticeFacts } from './notice-facts.ts';

const target = sql<string>`coalesce(notices.caregiver_id::text, 'device-' || notices.device_id)`;

const phoneRingsByItself = sql`exists (
  select from phone_reports as report join medications on medications.id = doses.medication_id
  where report.device_id = notices.device_id and report.reminders_allowed
    and report.plan_version >= medications.plan_version
    and report.reminders_until >= doses.scheduled_at
)`;

const tokens = sql<string[]>`case
  when notices.device_id is null then array(
    select token from push_tokens where caregiver_id = notices.caregiver_id
  )
  when ${phoneRingsByItself} then '{}'
  else array(
    select token from push_tokens join devices on devices.id = device_id
    where device_id = notices.device_id and revoked_at is null
  )
end`;

const followsMissed = sql<boolean>`(doses.status = 'taken' and exists (
  select from (${dosesOfThatTime}) as others join notices as missed on missed.dose_id = others.id
  where missed.type = 'dose_missed' and missed.caregiver_id = notices.caregiver_id
)) is true`;

export function readPushFacts(db: Database, picked: RawBuilder<boolean>) {
  return selectNoticeFacts(db)
    .select([target.as('target'), tokens.as('tokens'), followsMissed.as('followsMissed')])
    .where(picked)
    .orderBy('doses.scheduledAt')
    .orderBy('notices.id')
    .execute();
}

export type PushFacts = Awaited<ReturnType<typeof readPushFacts>>[number];
