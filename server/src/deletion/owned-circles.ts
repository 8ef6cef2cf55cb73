import type { OwnedCircle } from '@companion/core/deletion';
import { sql } from 'kysely';

import type { Database } from '../database/database.ts';

export function ownedCircles(db: Database, ownerId: string): Promise<OwnedCircle[]> {
  const otherCaregivers = sql<string[]>`array(
    select caregivers.display_name
    from circle_members join caregivers on caregivers.id = circle_members.caregiver_id
    where relative_id = relatives.id and caregivers.id <> ${ownerId}
    order by joined_at, caregivers.display_name
  )`;
  return db
    .selectFrom('relatives')
    .select(['id as relativeId', 'displayName', otherCaregivers.as('otherCaregivers')])
    .where('caregiverId', '=', ownerId)
    .orderBy('createdAt')
    .execute();
}
