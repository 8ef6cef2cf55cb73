import { randomUUID } from 'node:crypto';

import type { IssuedCode, Redemption } from '@companion/core/link-codes';

import { reachRelative } from '../access.ts';
import type { Caregiver } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { changeRelative } from '../relatives/change-relative.ts';
import type { Services } from '../services.ts';
import { hashToken, keyedHash, newToken } from '../tokens.ts';
import { findCode, issueCode, spendCode, voidCodes } from './one-time-codes.ts';

export function issueLinkCode(
  services: Services,
  caregiver: Caregiver,
  relativeId: string,
): Promise<IssuedCode> {
  return changeRelative(services, relativeId, async (db) => {
    await reachRelative(db, caregiver, relativeId);
    await voidCodes(db, relativeId, 'link');
    return issueCode({ ...services, db }, { kind: 'link', relativeId, issuedBy: caregiver.id });
  });
}

/** Makes the phone that brings the code the relative's one phone, and gives its token. */
export async function linkPhone(
  services: Services,
  { code, installId, attemptId = randomUUID() }: Redemption,
  network: string,
): Promise<string> {
  const found = await findCode(services, { kind: 'link', code }, [
    ['linkCodeByInstall', installId],
    ['linkCodeByNetwork', network],
  ]);
  const { relativeId, issuedBy } = found;
  // The token follows from the attempt's random id. So a phone whose answer was lost can be given
  // it again, though only its hash is stored.
  const secret = keyedHash(services.config, `device ${code} ${installId} ${attemptId}`);
  const deviceToken = newToken('device', secret);
  const tokenHash = hashToken(deviceToken);

  await changeRelative(services, relativeId, async (db) => {
    const present = await linkedPhone(db, relativeId);
    if (present?.tokenHash.equals(tokenHash)) return;

    const now = services.clock.now();
    await spendCode(db, found, now);
    if (present) {
      await db
        .updateTable('devices')
        .set({ revokedAt: now, wakeDueAt: now })
        .where('id', '=', present.id)
        .execute();
    }
    await db
      .insertInto('devices')
      .values({ relativeId, tokenHash, linkedAt: now, linkedBy: issuedBy })
      .execute();
  });
  return deviceToken;
}

export function linkedPhone(db: Database, relativeId: string) {
  return db
    .selectFrom('devices')
    .select(['id', 'tokenHash', 'linkedBy'])
    .where('relativeId', '=', relativeId)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}
