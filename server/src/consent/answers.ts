import { lockAccount } from '../accounts/lock-account.ts';
import type { Caregiver } from '../callers.ts';
import { announceLostAccess, endSharing } from '../deletion/end-sharing.ts';
import { eraseOwnedHealthData } from '../deletion/erase-health-data.ts';
import type { Services } from '../services.ts';
import { openHealthRecords } from './health-records.ts';

/** Agreeing again to the same text keeps the time of the first agreement. */
export async function grantConsent(
  services: Services,
  caregiver: Caregiver,
  textVersion: number,
): Promise<void> {
  const now = services.clock.now();
  const granted = { healthDataGranted: true, textVersion, grantedAt: now, withdrawnAt: null };
  await services.db.transaction().execute(async (db) => {
    // Or a relative who is being added just now would be left without a health record.
    await lockAccount(db, caregiver);
    await db
      .insertInto('consents')
      .values({ caregiverId: caregiver.id, ...granted })
      .onConflict((conflict) =>
        conflict
          .column('caregiverId')
          .doUpdateSet(granted)
          .where((eb) =>
            eb('consents.healthDataGranted', '=', false).or(
              'consents.textVersion',
              '<',
              textVersion,
            ),
          ),
      )
      .execute();
    await openHealthRecords(db, caregiver.id, now);
  });
}

/** Records a first "no". It never overwrites a "yes": that takes a withdrawal. */
export async function declineConsent(
  { db }: Services,
  caregiver: Caregiver,
  textVersion: number,
): Promise<void> {
  await db
    .insertInto('consents')
    .values({ caregiverId: caregiver.id, healthDataGranted: false, textVersion })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Their own relatives stay, with the phones linked and nothing to show. */
export async function withdrawConsent(services: Services, caregiver: Caregiver): Promise<void> {
  const affected = await services.db.transaction().execute(async (db) => {
    // First, so that no health record is opened and no circle joined while the rest goes.
    await db
      .updateTable('consents')
      .set({ healthDataGranted: false, withdrawnAt: services.clock.now() })
      .where('caregiverId', '=', caregiver.id)
      .execute();
    await eraseOwnedHealthData({ ...services, db }, caregiver);
    return endSharing(db, caregiver.id);
  });
  announceLostAccess(services.announcer, affected);
}
