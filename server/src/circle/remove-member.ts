import { checkOwner, reachRelative } from '../access.ts';
import type { Caregiver } from '../callers.ts';
import { voidCodes } from '../linking/one-time-codes.ts';
import { notFound, Refusal } from '../refusal.ts';
import { changeRelative } from '../relatives/change-relative.ts';
import type { Services } from '../services.ts';

/** The member's notices, their unsent pushes and the codes that they issued go with their row. */
export async function removeMember(
  services: Services,
  caregiver: Caregiver,
  relativeId: string,
  memberId: string,
): Promise<void> {
  await changeRelative(services, relativeId, async (db) => {
    const relative = await reachRelative(db, caregiver, relativeId);
    const isLeaving = memberId === caregiver.id;
    if (!isLeaving) checkOwner(caregiver, relative);
    if (memberId === relative.caregiverId) {
      const message =
        /* i18n */ 'To leave, make another caregiver the owner, or remove this relative.';
      throw new Refusal(409, 'owner_stays', message);
    }

    // Whoever is removed may hold a spare invitation.
    if (!isLeaving) await voidCodes(db, relativeId, 'invitation');
    await db
      .deleteFrom('circleMembers')
      .where('relativeId', '=', relativeId)
      .where('caregiverId', '=', memberId)
      .returning('caregiverId')
      .executeTakeFirstOrThrow(notFound);
  });
  services.announcer.accessChanged([memberId]);
}
