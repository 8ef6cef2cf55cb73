import type { Language } from '@companion/core/fields';
import { type InferResult, sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { lastHeardAt } from '../phone-watch/phone-status.ts';

/** The doses that share a time with the notice's own, itself included. */
export const dosesOfThatTime = sql`
  select id, status from doses as others
  where others.relative_id = doses.relative_id and others.local_date = doses.local_date
    and others.scheduled_at = doses.scheduled_at`;

const othersAreOpen = sql<boolean>`(doses.status = 'taken' and exists (
  select from (${dosesOfThatTime}) as others where status in ('pending', 'missed')
)) is true`;

const isMuted = sql<boolean>`notices.type = 'dose_taken' and (
  select mutes_taken from circle_members
  where relative_id = notices.relative_id and caregiver_id = notices.caregiver_id
)`;

/** A relative's phone that hasn't said which language it speaks gets the owner's. */
const language = sql<Language>`coalesce(
  (select language from phone_reports where device_id = notices.device_id),
  (select language from caregivers where id = coalesce(notices.caregiver_id, relatives.caregiver_id))
)`;

const phoneHeardAt = sql<string | null>`(
  select ${lastHeardAt} from devices where relative_id = notices.relative_id and revoked_at is null
)`;

/** Notices with all that their text needs, as it stands now. No medicine is ever read. */
export function selectNoticeFacts(db: Database) {
  return db
    .selectFrom('notices')
    .innerJoin('relatives', 'relatives.id', 'notices.relativeId')
    .leftJoin('doses', 'doses.id', 'notices.doseId')
    .leftJoin('noticeFormats', 'noticeFormats.caregiverId', 'notices.caregiverId')
    .select([
      'notices.id',
      'notices.type',
      'notices.relativeId',
      'notices.caregiverId',
      'notices.doseId',
      'notices.selfCaused',
      'notices.createdAt',
      'relatives.displayName as name',
      'relatives.timeZone',
      'doses.localDate',
      'doses.scheduledAt',
      'doses.status',
      'doses.confirmedAt',
      'noticeFormats.timeZone as readerTimeZone',
      'noticeFormats.twelveHourClock',
      othersAreOpen.as('othersAreOpen'),
      isMuted.as('isMuted'),
      language.as('language'),
      phoneHeardAt.as('phoneHeardAt'),
    ]);
}

export type NoticeFacts = InferResult<ReturnType<typeof selectNoticeFacts>>[number];
