import type { Database } from '../database/database.ts';
import type { Announcer } from '../notices/announcer.ts';

/** Whom to tell, once the transaction has committed. */
export interface Affected {
  caregiverIds: string[];
  relativeIds: string[];
}

/** Takes a caregiver out of the circles that they joined, and everyone else out of their own. */
export async function endSharing(db: Database, caregiverId: string): Promise<Affected> {
  const owned = db.selectFrom('relatives').select('id').where('caregiverId', '=', caregiverId);
  const removed = await db
    .deleteFrom('circleMembers')
    .where('relativeId', 'in', owned)
    .where('caregiverId', '<>', caregiverId)
    .returning('caregiverId')
    .execute();
  const left = await db
    .deleteFrom('circleMembers')
    .where('caregiverId', '=', caregiverId)
    .where('relativeId', 'not in', owned)
    .returning('relativeId as id')
    .execute();

  return {
    caregiverIds: [caregiverId, ...removed.map((member) => member.caregiverId)],
    relativeIds: [...(await owned.execute()), ...left].map(({ id }) => id),
  };
}

export function announceLostAccess(announcer: Announcer, affected: Affected): void {
  announcer.accessChanged(affected.caregiverIds);
  for (const relativeId of affected.relativeIds) announcer.changed(relativeId);
}
