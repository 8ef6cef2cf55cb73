import { DAY, shifted, timeBetween } from '@companion/core/durations';

import type { Caregiver } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { hashToken, newToken } from '../tokens.ts';

export const SESSION_IDLE_LIMIT = 90 * DAY;

export async function openSession(db: Database, caregiverId: string, now: string): Promise<string> {
  const token = newToken('session');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), caregiverId, lastUsedAt: now })
    .execute();
  return token;
}

export async function findSession(
  db: Database,
  token: string,
  now: string,
): Promise<Caregiver | undefined> {
  const session = await db
    .selectFrom('sessions')
    .leftJoin('consents', 'consents.caregiverId', 'sessions.caregiverId')
    .select(['id', 'sessions.caregiverId', 'lastUsedAt', 'healthDataGranted'])
    .where('tokenHash', '=', hashToken(token))
    .where('lastUsedAt', '>', shifted(now, -SESSION_IDLE_LIMIT))
    .executeTakeFirst();
  if (!session) return undefined;

  // Once a day is exact enough, and spares every other request a write.
  if (timeBetween(session.lastUsedAt, now) > DAY) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', session.id)
      .execute();
  }
  return {
    kind: 'caregiver',
    id: session.caregiverId,
    sessionId: session.id,
    consents: session.healthDataGranted === true,
  };
}
