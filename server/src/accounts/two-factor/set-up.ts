import type { Authenticator } from '@companion/core/two-factor';
import { TOTP } from 'otpauth';

import type { Caregiver } from '../../callers.ts';
import { Refusal } from '../../refusal.ts';
import type { Services } from '../../services.ts';
import { lockAccount } from '../lock-account.ts';
import { readAccount } from '../read-account.ts';
import { hasSecondFactor } from './authenticators.ts';
import { checkCode } from './check-code.ts';
import { encryptSecret } from './encryption.ts';
import { issueRecoveryCodes } from './recovery-codes.ts';

function alreadyOn(): Refusal {
  return new Refusal(409, 'two_factor_on', /* i18n */ 'Two-step verification is already on.');
}

/** Draws a secret, in place of any whose set-up was never finished. */
export async function beginSetUp(
  { db, config }: Services,
  caregiverId: string,
): Promise<Authenticator> {
  const { email } = await readAccount(db, caregiverId);
  const totp = new TOTP({ issuer: 'Care Companion', label: email });
  const secret = totp.secret.base32;
  const encryptedSecret = encryptSecret(config, caregiverId, secret);
  await db
    .insertInto('authenticators')
    .values({ caregiverId, encryptedSecret })
    .onConflict((conflict) =>
      conflict
        .column('caregiverId')
        .doUpdateSet({ encryptedSecret })
        .where('authenticators.confirmed', '=', false),
    )
    .returning('caregiverId')
    .executeTakeFirstOrThrow(alreadyOn);
  return { secret, uri: totp.toString() };
}

/** Turns the second factor on, and gives the recovery codes. */
export async function finishSetUp(
  services: Services,
  caregiverId: string,
  typedCode: string,
): Promise<string[]> {
  const code = await checkCode(services, caregiverId, typedCode);
  return services.db.transaction().execute(async (db) => {
    await code.spend(db);
    await db
      .updateTable('authenticators')
      .set({ confirmed: true })
      .where('caregiverId', '=', caregiverId)
      .where('confirmed', '=', false)
      .returning('caregiverId')
      .executeTakeFirstOrThrow(alreadyOn);
    return issueRecoveryCodes({ ...services, db }, caregiverId);
  });
}

export function renewRecoveryCodes(services: Services, caregiver: Caregiver): Promise<string[]> {
  return services.db.transaction().execute(async (db) => {
    await lockAccount(db, caregiver);
    if (!(await hasSecondFactor(db, caregiver.id))) {
      throw new Refusal(409, 'two_factor_off', /* i18n */ 'Two-step verification is off.');
    }
    return issueRecoveryCodes({ ...services, db }, caregiver.id);
  });
}
