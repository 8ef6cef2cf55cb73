import { MINUTE, shifted } from '@companion/core/durations';
import type { ChallengeAnswer } from '@companion/core/two-factor';

import type { Database } from '../../database/database.ts';
import { Refusal } from '../../refusal.ts';
import type { Services } from '../../services.ts';
import { hashToken, newToken } from '../../tokens.ts';
import { replacePassword } from '../change-password.ts';
import { openSession } from '../sessions.ts';
import { checkCode } from './check-code.ts';

const CHALLENGE_LIFE = 5 * MINUTE;

function challengeExpired(): Refusal {
  return new Refusal(400, 'challenge_expired', /* i18n */ 'That took too long. Start again.');
}

export async function openChallenge(
  db: Database,
  fields: { caregiverId: string; newPasswordHash?: string },
  now: string,
): Promise<string> {
  const challenge = newToken('challenge');
  await db
    .insertInto('challenges')
    .values({ ...fields, tokenHash: hashToken(challenge), expiresAt: shifted(now, CHALLENGE_LIFE) })
    .execute();
  return challenge;
}

/** Trades a challenge and a right code for a session token. A wrong code leaves it open. */
export async function answerChallenge(
  services: Services,
  answer: ChallengeAnswer,
): Promise<string> {
  const now = services.clock.now();
  const tokenHash = hashToken(answer.challenge);
  const { caregiverId, newPasswordHash } = await services.db
    .selectFrom('challenges')
    .select(['caregiverId', 'newPasswordHash'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(challengeExpired);
  const code = await checkCode(services, caregiverId, answer.code);

  const token = await services.db.transaction().execute(async (db) => {
    await spendChallenge(db, tokenHash);
    await code.spend(db);
    if (newPasswordHash) await replacePassword(db, caregiverId, newPasswordHash);
    return openSession(db, caregiverId, now);
  });
  if (newPasswordHash) services.announcer.accessChanged([caregiverId]);
  return token;
}

async function spendChallenge(db: Database, tokenHash: Buffer): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('challenges')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw challengeExpired();
}
