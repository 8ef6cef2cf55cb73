import { LATE_TAP_LIMIT } from '@companion/core/dose-windows';
import type { Confirmation, Dose } from '@companion/core/doses';
import { earlierOf, shifted } from '@companion/core/durations';
import { sql } from 'kysely';

import { mayTouch } from '../access.ts';
import type { Caller } from '../callers.ts';
import { dosesIn, noticesToCaregivers, type WrittenNotice } from '../notices/write-notices.ts';
import type { PlanChange } from '../plans/change-plan.ts';
import { DOSE_FIELDS } from './select-doses.ts';

/** A relative's tap, or a caregiver's mark. */
export interface Mark extends Confirmation {
  doseId: string;
  caller: Caller;
}

export type NoticedDose = Dose & { notices: WrittenNotice[] };

/**
 * The one place where a dose becomes taken: a single statement, which also writes the notices.
 * Gives nothing if the dose is absent or taken already, or if a tap doesn't fit it.
 */
export async function markTaken(
  { db, now }: Pick<PlanChange, 'db' | 'now'>,
  mark: Mark,
  type: 'dose_taken' | 'taken_off_plan' = 'dose_taken',
): Promise<NoticedDose | undefined> {
  const { caller, confirmedAt } = mark;
  const isTap = caller.kind === 'phone';
  const by = isTap ? null : caller.id;

  const { rows } = await sql<NoticedDose>`
    with taken as (
      update doses
      set status = 'taken', confirmed_at = ${earlierOf(confirmedAt, now)}, skip_reason = null,
        source = ${isTap ? 'relative' : 'caregiver'}, marked_by = ${by},
        tapped_at = ${isTap ? confirmedAt : null}
      where id = ${mark.doseId} and ${mayTouch(caller, 'doses.relativeId')}
        and status <> 'taken' and ${isTap ? tapFits(mark) : sql`true`}
      returning *
    ), noticed as (${noticesToCaregivers({ type, now, by, about: dosesIn('taken') })})
    select ${DOSE_FIELDS}, to_json(array(select noticed from noticed)) as notices
    from taken as doses`.execute(db);
  return rows[0];
}

/** A tap is judged by when it was made, and by what the screen showed. */
function tapFits({ confirmedAt, shown }: Mark) {
  const isAsShown = shown
    ? sql`(scheduled_at, name, dose_text) = (${shown.scheduledAt}, ${shown.name}, ${shown.doseText})`
    : sql`true`;
  return sql`
    status <> 'skipped' and ${isAsShown}
    and scheduled_at - make_interval(mins => missed_after_min) <= ${confirmedAt}
    and scheduled_at >= ${shifted(confirmedAt, -LATE_TAP_LIMIT)}
    and not exists (
      select from undone_taps
      where (medication_id, dose_id, tapped_at) = (doses.medication_id, doses.id, ${confirmedAt})
    )`;
}
