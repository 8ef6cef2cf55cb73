import type { Circle } from '@companion/core/circle';

import type { RelativeRow } from '../access.ts';
import type { Caregiver } from '../callers.ts';
import { linkedPhone } from '../linking/link-phone.ts';
import type { Services } from '../services.ts';

export async function readCircle(
  { db, clock }: Services,
  reader: Caregiver,
  relative: RelativeRow,
): Promise<Circle> {
  const members = await db
    .selectFrom('circleMembers')
    .innerJoin('caregivers', 'caregivers.id', 'circleMembers.caregiverId')
    .select(['id', 'displayName', 'email', 'joinedAt'])
    .where('relativeId', '=', relative.id)
    .orderBy('joinedAt')
    .orderBy('displayName')
    .execute();
  const invitations = await db
    .selectFrom('oneTimeCodes')
    .select('expiresAt')
    .where('relativeId', '=', relative.id)
    .where('kind', '=', 'invitation')
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', clock.now())
    .execute();
  const phone = await linkedPhone(db, relative.id);

  return {
    members: members.map((member) => ({
      ...member,
      isOwner: member.id === relative.caregiverId,
      isYou: member.id === reader.id,
      linkedThePhone: member.id === phone?.linkedBy,
    })),
    openInvitations: invitations.length,
  };
}
