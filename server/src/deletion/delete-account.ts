import { lockAccount } from '../accounts/lock-account.ts';
import type { Caregiver } from '../callers.ts';
import { phonesToWake, wakeOneLastTime } from '../notices/last-wake-up.ts';
import type { Services } from '../services.ts';
import { announceLostAccess, endSharing } from './end-sharing.ts';
import { eraseOwnedHealthData } from './erase-health-data.ts';

/** What they recorded for someone else's relative stays in that relative's record, unsigned. */
export async function deleteAccount(services: Services, caregiver: Caregiver): Promise<void> {
  const { affected, phones } = await services.db.transaction().execute(async (db) => {
    await lockAccount(db, caregiver);
    // First, so that no health record is opened and no circle joined while the rest goes.
    await db.deleteFrom('consents').where('caregiverId', '=', caregiver.id).execute();
    const ownedIds = await eraseOwnedHealthData({ ...services, db }, caregiver);
    const phones = await phonesToWake(db, ownedIds);
    const affected = await endSharing(db, caregiver.id);
    await db.deleteFrom('caregivers').where('id', '=', caregiver.id).execute();
    return { affected, phones };
  });
  announceLostAccess(services.announcer, affected);
  wakeOneLastTime(services, phones);
}
