import type { PasswordChange } from '@companion/core/accounts';

import type { Caregiver } from '../callers.ts';
import type { Database } from '../database/database.ts';
import type { Services } from '../services.ts';
import { checkPassword } from './check-password.ts';
import { lockAccount } from './lock-account.ts';
import { hashPassword } from './passwords.ts';

export async function changePassword(
  services: Services,
  caregiver: Caregiver,
  { password, newPassword }: PasswordChange,
): Promise<void> {
  await checkPassword(services, caregiver, password);
  const passwordHash = await hashPassword(caregiver.id, newPassword);
  await services.db.transaction().execute(async (db) => {
    await lockAccount(db, caregiver);
    await replacePassword(db, caregiver.id, passwordHash, caregiver.sessionId);
  });
  services.announcer.accessChanged([caregiver.id]);
}

/**
 * In a transaction, sets a password and shuts out whoever knew the old one: their sessions, their
 * pushes and any sign-in under way. Announce the change of access after the commit.
 */
export async function replacePassword(
  db: Database,
  caregiverId: string,
  passwordHash: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await db.updateTable('caregivers').set({ passwordHash }).where('id', '=', caregiverId).execute();
  await db.deleteFrom('challenges').where('caregiverId', '=', caregiverId).execute();
  await db
    .deleteFrom('mailedCodes')
    .where('caregiverId', '=', caregiverId)
    .where('purpose', '=', 'resetPassword')
    .execute();
  await db
    .deleteFrom('sessions')
    .where('caregiverId', '=', caregiverId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
  // A push token outlives its session, so this finds those just ended and those that expired.
  await db
    .deleteFrom('pushTokens')
    .where('caregiverId', '=', caregiverId)
    .where('sessionId', 'is', null)
    .execute();
}
