import { type Caregiver, signedOut } from '../callers.ts';
import type { Database } from '../database/database.ts';

/**
 * In a transaction, lets one change to an account run at a time, and refuses a caregiver whose
 * session was ended by the change before.
 */
export async function lockAccount(db: Database, caregiver: Caregiver) {
  const account = await db
    .selectFrom('caregivers')
    .select(['email', 'displayName', 'phone'])
    .where('id', '=', caregiver.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', caregiver.sessionId)
    .executeTakeFirstOrThrow(signedOut);
  return account;
}
