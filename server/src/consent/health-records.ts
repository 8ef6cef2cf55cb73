import { sql } from 'kysely';

import type { Database } from '../database/database.ts';

/** Lets health data be stored for each relative that this caregiver owns, if the caregiver consents. */
export async function openHealthRecords(db: Database, ownerId: string, now: string): Promise<void> {
  // The lock makes this wait for a withdrawal that is under way, and then see it.
  await sql`
    insert into health_records (relative_id, opened_at)
    select relatives.id, ${now}
    from relatives join consents using (caregiver_id)
    where caregiver_id = ${ownerId} and health_data_granted
    for share of consents
    on conflict do nothing`.execute(db);
}
