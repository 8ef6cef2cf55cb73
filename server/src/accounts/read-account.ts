import type { Account } from '@companion/core/accounts';

import { signedOut } from '../callers.ts';
import type { Database } from '../database/database.ts';

export async function readAccount(db: Database, id: string): Promise<Account> {
  const row = await db
    .selectFrom('caregivers')
    .leftJoin('consents', 'consents.caregiverId', 'caregivers.id')
    .leftJoin('authenticators', 'authenticators.caregiverId', 'caregivers.id')
    .select(['id', 'email', 'emailConfirmed', 'displayName', 'phone', 'language', 'createdAt'])
    .select(['healthDataGranted', 'grantedAt', 'withdrawnAt', 'textVersion'])
    .select((eb) => [
      'authenticators.confirmed as twoFactorEnabled',
      eb
        .selectFrom('recoveryCodes')
        .select(eb.fn.countAll<number>().as('count'))
        .where('recoveryCodes.caregiverId', '=', id)
        .as('recoveryCodesLeft'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(signedOut);

  const { healthDataGranted, grantedAt, withdrawnAt, textVersion, ...account } = row;
  const hasAnswered = healthDataGranted !== null && textVersion !== null;
  return {
    ...account,
    authSubject: id,
    twoFactorEnabled: account.twoFactorEnabled ?? false,
    recoveryCodesLeft: account.recoveryCodesLeft ?? 0,
    consent: hasAnswered ? { healthDataGranted, grantedAt, withdrawnAt, textVersion } : null,
  };
}
