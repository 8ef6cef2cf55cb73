import type { Registration } from '@companion/core/accounts';

import { spendTry } from '../guessing/counters.ts';
import type { Services } from '../services.ts';
import { claimEmail } from './claim-email.ts';
import { mailToUnconfirmed } from './confirm-email.ts';
import { queueCode } from './mailed-codes.ts';
import { hashPassword } from './passwords.ts';
import { openSession } from './sessions.ts';

/** Gives the new account's first session token, without waiting for any mail. */
export async function register(
  services: Services,
  registration: Registration,
  network: string,
): Promise<string> {
  const token = await claimEmail(services, { email: registration.email, network }, () =>
    createAccount(services, registration, network),
  );
  services.jobs.start('sendMail');
  return token;
}

async function createAccount(
  services: Services,
  { password, ...contact }: Registration,
  network: string,
) {
  const { clock } = services;
  await spendTry(services, mailToUnconfirmed(contact.email, network));
  const passwordHash = await hashPassword(network, password);
  return services.db.transaction().execute(async (db) => {
    const { id } = await db
      .insertInto('caregivers')
      .values({ ...contact, passwordHash, createdAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await queueCode({ db, clock }, 'confirmEmail', contact.email);
    return openSession(db, id, clock.now());
  });
}
