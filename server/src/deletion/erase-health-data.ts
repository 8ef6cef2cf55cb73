import { sql } from 'kysely';

import type { Caregiver } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { DOSES_A_CHUNK } from '../doses/update-and-notice.ts';
import { inChunks } from '../jobs/in-chunks.ts';
import { beginPlanChange, type PlanChange } from '../plans/change-plan.ts';
import type { Services } from '../services.ts';

/**
 * Deletes a relative's health record, and with it all that hangs from it. A write that races with
 * this finds its parent gone, and fails. Says whether there was a record.
 */
export async function eraseHealthData({ db, relative }: PlanChange): Promise<boolean> {
  await eraseDoses(db, relative.id);
  const { numDeletedRows } = await db
    .deleteFrom('healthRecords')
    .where('relativeId', '=', relative.id)
    .executeTakeFirstOrThrow();
  await erasePhoneWatch(db, relative.id);
  return numDeletedRows > 0;
}

/** Years of doses in one cascade would outlast the time-out on a statement. */
function eraseDoses(db: Database, relativeId: string): Promise<void> {
  const deleteChunk = sql`
    delete from doses where id = any(array(
      select id from doses where relative_id = ${relativeId} limit ${DOSES_A_CHUNK}
    ))`;
  return inChunks(async () => Number((await deleteChunk.execute(db)).numAffectedRows));
}

/** What the phone reported, and the notices of its silence, don't hang from the health record. */
async function erasePhoneWatch(db: Database, relativeId: string): Promise<void> {
  await sql`
    delete from phone_reports
    where device_id in (select id from devices where relative_id = ${relativeId})`.execute(db);
  await sql`
    delete from notices
    where (relative_id, caregiver_id) in (
      select relative_id, caregiver_id from circle_members where relative_id = ${relativeId}
    )`.execute(db);
}

/** Within a transaction, erases the health data of a caregiver's own relatives, and gives their ids. */
export async function eraseOwnedHealthData(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  owner: Caregiver,
): Promise<string[]> {
  const owned = await db
    .selectFrom('relatives')
    .select('id')
    .where('caregiverId', '=', owner.id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id } of owned)
    await eraseHealthData(await beginPlanChange({ db, clock }, owner, id));
  return owned.map(({ id }) => id);
}
