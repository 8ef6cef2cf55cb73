import { CODE_ALPHABET } from '@companion/core/link-codes';
import { RECOVERY_CODE_LENGTH } from '@companion/core/two-factor';

import type { Services } from '../../services.ts';
import { keyedHash, randomCode } from '../../tokens.ts';
import { type RightCode, wrongCode } from './right-code.ts';

const RECOVERY_CODE_COUNT = 10;

/** In a transaction, voids the old codes and gives new ones. Only their hashes are kept. */
export async function issueRecoveryCodes(
  { db, config }: Services,
  caregiverId: string,
): Promise<string[]> {
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    randomCode(CODE_ALPHABET, RECOVERY_CODE_LENGTH),
  );
  await db.deleteFrom('recoveryCodes').where('caregiverId', '=', caregiverId).execute();
  await db
    .insertInto('recoveryCodes')
    .values(codes.map((code) => ({ caregiverId, codeHash: keyedHash(config, code) })))
    .execute();
  return codes.map(inHalves);
}

function inHalves(code: string): string {
  return `${code.slice(0, code.length / 2)}-${code.slice(code.length / 2)}`;
}

export async function matchRecoveryCode(
  services: Services,
  caregiverId: string,
  code: string,
): Promise<RightCode | undefined> {
  const row = { caregiverId, codeHash: keyedHash(services.config, code) };
  const found = await services.db
    .selectFrom('recoveryCodes')
    .select('caregiverId')
    .where((eb) => eb.and(row))
    .executeTakeFirst();
  if (!found) return undefined;

  return {
    async spend(db) {
      const { numDeletedRows } = await db
        .deleteFrom('recoveryCodes')
        .where((eb) => eb.and(row))
        .executeTakeFirst();
      if (numDeletedRows === 0n) throw wrongCode();
    },
  };
}
