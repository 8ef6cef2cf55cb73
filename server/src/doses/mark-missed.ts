import { sql } from 'kysely';

import { dosesIn, noticesToCaregivers } from '../notices/write-notices.ts';
import type { Services } from '../services.ts';
import { DOSES_A_CHUNK, updateAndNotice } from './update-and-notice.ts';

/**
 * A chunk takes all of a relative's overdue doses together, so that an outage ends in one push
 * about them. `offset 0` makes PostgreSQL find those by relative, not among everyone's.
 */
export function markMissed(services: Services): Promise<void> {
  const now = services.clock.now();
  const isOverdue = sql`status = 'pending' and deadline_at <= ${now}`;
  const chunk = sql`
    with oldest as (
      select relative_id, local_date from doses
      where ${isOverdue} order by deadline_at limit ${DOSES_A_CHUNK}
    )
    select id
    from (select relative_id, min(local_date) as since from oldest group by relative_id) as waiting,
      lateral (
        select id, status, deadline_at from doses
        where relative_id = waiting.relative_id and local_date >= since offset 0
      ) as theirs
    where ${isOverdue} limit ${DOSES_A_CHUNK}`;

  return updateAndNotice(services, {
    pick: sql`id = any(array(${chunk})) and status = 'pending'`,
    set: sql`status = 'missed'`,
    notices: noticesToCaregivers({ type: 'dose_missed', now, about: dosesIn('updated') }),
  });
}
