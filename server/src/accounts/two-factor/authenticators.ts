import { TOTP } from 'otpauth';

import type { Database } from '../../database/database.ts';
import type { Services } from '../../services.ts';
import { decryptSecret } from './encryption.ts';
import { type RightCode, wrongCode } from './right-code.ts';

/** One 30-second step either way allows for a slow typist and a phone's clock. */
const STEPS_OF_DRIFT = 1;

export async function hasSecondFactor(db: Database, caregiverId: string): Promise<boolean> {
  return (await findAuthenticator(db, caregiverId))?.confirmed ?? false;
}

export async function matchAuthenticatorCode(
  services: Services,
  caregiverId: string,
  code: string,
): Promise<RightCode | undefined> {
  const authenticator = await findAuthenticator(services.db, caregiverId);
  if (!authenticator) return undefined;

  const { encryptedSecret, lastUsedStep } = authenticator;
  const timestamp = Date.parse(services.clock.now());
  const drift = TOTP.validate({
    token: code,
    secret: decryptSecret(services.config, caregiverId, encryptedSecret),
    timestamp,
    window: STEPS_OF_DRIFT,
    afterCounter: lastUsedStep,
  });
  if (drift === null) return undefined;

  const step = TOTP.counter({ timestamp }) + drift;
  return {
    async spend(db) {
      const { numUpdatedRows } = await db
        .updateTable('authenticators')
        .set({ lastUsedStep: step })
        .where('caregiverId', '=', caregiverId)
        .where('encryptedSecret', '=', encryptedSecret)
        .where('lastUsedStep', '<', step)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) throw wrongCode();
    },
  };
}

function findAuthenticator(db: Database, caregiverId: string) {
  return db
    .selectFrom('authenticators')
    .selectAll()
    .where('caregiverId', '=', caregiverId)
    .executeTakeFirst();
}
