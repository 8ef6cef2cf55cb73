import { checkOwner } from '../access.ts';
import type { Caregiver } from '../callers.ts';
import { phonesToWake, wakeOneLastTime } from '../notices/last-wake-up.ts';
import { changePlan } from '../plans/change-plan.ts';
import type { Services } from '../services.ts';
import { eraseHealthData } from './erase-health-data.ts';

export async function removeRelative(
  services: Services,
  owner: Caregiver,
  relativeId: string,
): Promise<void> {
  const { members, phones } = await changePlan(services, owner, relativeId, async (change) => {
    const { db, relative } = change;
    checkOwner(owner, relative);
    await eraseHealthData(change);
    const members = await db
      .deleteFrom('circleMembers')
      .where('relativeId', '=', relativeId)
      .returning('caregiverId')
      .execute();
    const phones = await phonesToWake(db, [relativeId]);
    await db.deleteFrom('relatives').where('id', '=', relativeId).execute();
    return { members, phones };
  });
  services.announcer.accessChanged(members.map((member) => member.caregiverId));
  wakeOneLastTime(services, phones);
}
