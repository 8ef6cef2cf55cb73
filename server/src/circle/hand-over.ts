import { checkOwner, reachRelative } from '../access.ts';
import type { Caregiver } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { beginPlanChange } from '../plans/change-plan.ts';
import { notFound } from '../refusal.ts';
import { changeRelative } from '../relatives/change-relative.ts';
import type { Services } from '../services.ts';

/** The owner leaves, and the records stay under another member's consent. */
export async function handOverCircle(
  services: Services,
  owner: Caregiver,
  relativeId: string,
  heirId: string,
): Promise<void> {
  await changeRelative(services, relativeId, async (db) => {
    checkOwner(owner, await reachRelative(db, owner, relativeId));
    if (heirId === owner.id) throw notFound();
    await holdMembersConsent(db, relativeId, heirId);

    // The relative's phone names the owner as the one to call.
    await beginPlanChange({ ...services, db }, owner, relativeId);
    await db
      .updateTable('relatives')
      .set({ caregiverId: heirId })
      .where('id', '=', relativeId)
      .execute();
    await db
      .deleteFrom('circleMembers')
      .where('relativeId', '=', relativeId)
      .where('caregiverId', '=', owner.id)
      .execute();
  });
  services.announcer.accessChanged([owner.id]);
}

/** The lock makes this wait for a withdrawal that is under way, and then see it. */
async function holdMembersConsent(
  db: Database,
  relativeId: string,
  memberId: string,
): Promise<void> {
  await db
    .selectFrom('circleMembers')
    .innerJoin('consents', 'consents.caregiverId', 'circleMembers.caregiverId')
    .select('relativeId')
    .where('relativeId', '=', relativeId)
    .where('consents.caregiverId', '=', memberId)
    .where('healthDataGranted', '=', true)
    .forShare('consents')
    .executeTakeFirstOrThrow(notFound);
}
