import { LATE_TAP_LIMIT } from '@companion/core/dose-windows';
import type { Confirmation, Dose } from '@companion/core/doses';
import { SECOND } from '@companion/core/durations';
import { sql } from 'kysely';

import { dosesIn, noticesToCaregivers, type WrittenNotice } from '../notices/write-notices.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { DOSE_FIELDS } from './select-doses.ts';

/** A tap or a caregiver's mark, by someone who may touch that relative. */
export interface Mark extends Confirmation {
  doseId: string;
  relativeId: string;
}

interface Cause {
  /** The caregiver who marks. Without one, these are taps. */
  by?: string;
  type?: 'dose_taken' | 'taken_off_plan';
}

export type NoticedDose = Dose & { notices: WrittenNotice[] };

/** A tap is judged by when it was made, and by what the screen showed. */
const tapFits = sql`
  status <> 'skipped'
  and "confirmedAt" between scheduled_at - make_interval(mins => missed_after_min)
    and scheduled_at + make_interval(secs => ${LATE_TAP_LIMIT / SECOND})
  and (shown is null or (scheduled_at, name, dose_text)
    = ((shown->>'scheduledAt')::timestamptz, shown->>'name', shown->>'doseText'))
  and not exists (
    select from undone_taps
    where (medication_id, dose_id, tapped_at) = (doses.medication_id, doses.id, "confirmedAt")
  )`;

/**
 * The one place where doses become taken: a single statement, which also writes the notices. It
 * leaves out a dose that is absent or taken already, or whose tap doesn't fit it.
 */
export async function markTaken(
  { db, now }: Pick<PlanChange, 'db' | 'now'>,
  marks: readonly Mark[],
  { by, type = 'dose_taken' }: Cause = {},
): Promise<NoticedDose[]> {
  const { rows } = await sql<NoticedDose>`
    with taken as (
      update doses
      set status = 'taken', confirmed_at = least("confirmedAt", ${now}), skip_reason = null,
        source = ${by ? 'caregiver' : 'relative'}, marked_by = ${by ?? null},
        tapped_at = ${by ? null : sql`"confirmedAt"`}
      from json_to_recordset(${JSON.stringify(marks)})
        as marks ("doseId" uuid, "relativeId" uuid, "confirmedAt" timestamptz, shown json)
      where id = any(${marks.map(({ doseId }) => doseId)})
        and (id, relative_id) = ("doseId", "relativeId")
        and status <> 'taken' and ${by ? sql`true` : tapFits}
      returning doses.*
    ), noticed as (${noticesToCaregivers({ type, now, by, about: dosesIn('taken') })})
    select ${DOSE_FIELDS},
      to_json(array(select noticed from noticed where dose_id = doses.id)) as notices
    from taken as doses`.execute(db);
  return rows;
}
