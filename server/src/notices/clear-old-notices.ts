import { DAY, shifted } from '@companion/core/durations';
import { sql } from 'kysely';

import { inChunks } from '../jobs/in-chunks.ts';
import type { Services } from '../services.ts';

const KEPT_FOR = 30 * DAY;
const NOTICES_A_CHUNK = 5000;

export function clearOldNotices({ db, clock }: Services): Promise<void> {
  // Ids rise with time, so the oldest are found without an index of their own.
  return inChunks(async () => {
    const { numAffectedRows } = await sql`
      delete from notices
      where id = any(array(select id from notices order by id limit ${NOTICES_A_CHUNK}))
        and created_at < ${shifted(clock.now(), -KEPT_FOR)}
    `.execute(db);
    return Number(numAffectedRows);
  });
}
