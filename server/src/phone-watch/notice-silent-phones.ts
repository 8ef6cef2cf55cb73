import { shifted } from '@companion/core/durations';
import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { inChunks } from '../jobs/in-chunks.ts';
import { noticesToCaregivers } from '../notices/write-notices.ts';
import type { Services } from '../services.ts';
import { lastHeardAt, SILENT_AFTER } from './phone-status.ts';

const PHONES_A_CHUNK = 5000;

/** One notice for each spell of silence: a phone's next report lets it cause another. */
export function noticeSilentPhones({ db, clock, announcer }: Services): Promise<void> {
  return inChunks(async () => {
    const chunk = await db.transaction().execute((trx) => noticeChunk(trx, clock.now()));
    announcer.notices(chunk.notices);
    return chunk.phones;
  });
}

async function noticeChunk(db: Database, now: string) {
  const { rows: phones } = await sql<{ relativeId: string }>`
    update devices set silence_noticed = true
    where id = any(array(
      select id from devices
      where revoked_at is null and not silence_noticed
        and ${lastHeardAt} <= ${shifted(now, -SILENT_AFTER)}
      order by ${lastHeardAt} limit ${PHONES_A_CHUNK} for no key update skip locked
    ))
    returning relative_id
  `.execute(db);
  if (phones.length === 0) return { phones: 0, notices: [] };

  const about = sql`
    select relative_id, null as dose_id, null as medication_id from health_records
    where relative_id = any(${phones.map(({ relativeId }) => relativeId)}) for key share`;
  const { rows } = await noticesToCaregivers({ type: 'phone_silent', now, about }).execute(db);
  return { phones: phones.length, notices: rows };
}
