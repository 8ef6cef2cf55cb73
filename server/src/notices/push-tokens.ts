import type { Caller } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { isAmong } from '../database/is-among.ts';

const MOST_PHONES_A_CAREGIVER = 10;

/** A token names one installation, so it passes to whoever uses that phone now. */
export async function savePushToken(db: Database, caller: Caller, token: string, now: string) {
  const holder =
    caller.kind === 'phone'
      ? { caregiverId: null, sessionId: null, deviceId: caller.id }
      : { caregiverId: caller.id, sessionId: caller.sessionId, deviceId: null };
  const row = { ...holder, token, registeredAt: now };
  await db
    .insertInto('pushTokens')
    .values(row)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
    .execute();
  await dropOlderTokens(db, caller, token);
}

function dropOlderTokens(db: Database, caller: Caller, token: string) {
  const others = db.deleteFrom('pushTokens').where('token', '<>', token);
  if (caller.kind === 'phone') return others.where('deviceId', '=', caller.id).execute();

  const beyondLimit = db
    .selectFrom('pushTokens')
    .select('token')
    .where('caregiverId', '=', caller.id)
    .where('token', '<>', token)
    .orderBy('registeredAt', 'desc')
    .offset(MOST_PHONES_A_CAREGIVER - 1);
  return others
    .where((eb) => eb('sessionId', '=', caller.sessionId).or('token', 'in', beyondLimit))
    .execute();
}

export async function forgetPushTokens(db: Database, tokens: string[]): Promise<void> {
  if (tokens.length > 0)
    await db.deleteFrom('pushTokens').where(isAmong('token', tokens)).execute();
}
