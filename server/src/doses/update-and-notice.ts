import { type RawBuilder, sql } from 'kysely';

import { inChunks } from '../jobs/in-chunks.ts';
import type { WrittenNotice } from '../notices/write-notices.ts';
import type { Services } from '../services.ts';

/** Small enough to stay well inside the database's time-out. */
export const DOSES_A_CHUNK = 5000;

interface Sweep {
  /** What follows `where` in a query for the doses. It must not hold once they are updated. */
  pick: RawBuilder<unknown>;
  set: RawBuilder<unknown>;
  /** An INSERT that reads the doses from `updated`. */
  notices: RawBuilder<WrittenNotice>;
}

/** Updates doses and writes their notices in one statement, a chunk at a time. Two can run at once. */
export function updateAndNotice({ db, announcer }: Services, { pick, set, notices }: Sweep) {
  const statement = sql<{ count: number; notices: WrittenNotice[] }>`
    with updated as (
      update doses set ${set}
      where id = any(array(
        select id from doses where ${pick} limit ${DOSES_A_CHUNK} for no key update skip locked
      ))
      returning id, relative_id
    ), noticed as (${notices})
    select count(*), to_json(array(select noticed from noticed)) as notices from updated`;

  return inChunks(async () => {
    const [chunk] = (await statement.execute(db)).rows;
    if (chunk?.notices.length) announcer.notices(chunk.notices);
    return chunk?.count ?? 0;
  });
}
