import { DAY, MINUTE, shifted } from '@companion/core/durations';
import { REFILL_WARNING_DAYS } from '@companion/core/medications';
import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { inChunks } from '../jobs/in-chunks.ts';
import { noticesToCaregivers, type WrittenNotice } from '../notices/write-notices.ts';
import type { Services } from '../services.ts';
import { selectStocked } from './select-medications.ts';
import { runsOutAt, type Stocked } from './stock.ts';

const MEDICATIONS_A_CHUNK = 200;

/**
 * Sends one notice for each count, a week before it runs out. A stock is looked at only when it
 * would be low if every dose had been taken, so confirming a dose costs nothing extra.
 */
export function noticeRefills({ db, clock, announcer }: Services): Promise<void> {
  const now = clock.now();
  return inChunks(async () => {
    const { count, notices } = await db.transaction().execute((chunk) => checkStocks(chunk, now));
    if (notices.length > 0) announcer.notices(notices);
    return count;
  });
}

async function checkStocks(db: Database, now: string) {
  const medications = await selectStocked(db, now)
    .where('refillCheckAt', '<=', now)
    .orderBy('refillCheckAt')
    .limit(MEDICATIONS_A_CHUNK)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (medications.length === 0) return { count: 0, notices: [] };

  const about = sql`
    select relative_id, null as dose_id, id as medication_id from checked where refill_noticed`;
  const { rows } = await sql<WrittenNotice>`
    with checked as (
      update medications
      set refill_noticed = coalesce(low_at <= ${now}, false),
        refill_check_at = case when low_at > ${now} then low_at end
      from unnest(
        ${medications.map(({ id }) => id)}::uuid[], ${medications.map(runsLowAt)}::timestamptz[]
      ) as stocks (medication_id, low_at)
      where id = medication_id
      returning id, relative_id, refill_noticed
    ) ${noticesToCaregivers({ type: 'refill_due', now, about })}`.execute(db);
  return { count: medications.length, notices: rows };
}

/** The first minute at which the whole days that are left come to a week. */
function runsLowAt(medication: Stocked): string | null {
  const end = runsOutAt(medication);
  return end && shifted(end, MINUTE - (REFILL_WARNING_DAYS + 1) * DAY);
}
