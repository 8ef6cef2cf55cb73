import { checkOwner } from '../access.ts';
import type { Caregiver } from '../callers.ts';
import { changePlan } from '../plans/change-plan.ts';
import type { Services } from '../services.ts';
import { eraseHealthData } from './erase-health-data.ts';

/** The relative, their circle and their phone stay, with an empty record to start again in. */
export async function deleteHealthData(
  services: Services,
  owner: Caregiver,
  relativeId: string,
): Promise<void> {
  await changePlan(services, owner, relativeId, async (change) => {
    const { db, relative, now } = change;
    checkOwner(owner, relative);
    const hadRecord = await eraseHealthData(change);
    if (hadRecord) {
      await db.insertInto('healthRecords').values({ relativeId, openedAt: now }).execute();
    }
  });
}
