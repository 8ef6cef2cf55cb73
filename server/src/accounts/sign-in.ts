import type { Admission, Credentials } from '@companion/core/accounts';

import { limitGuess } from '../guessing/counters.ts';
import type { Counter } from '../guessing/limits.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { isRightPassword } from './passwords.ts';
import { openSession } from './sessions.ts';
import { hasSecondFactor } from './two-factor/authenticators.ts';
import { openChallenge } from './two-factor/challenges.ts';

function wrongCredentials(): Refusal {
  return new Refusal(400, 'wrong_credentials', /* i18n */ "The e-mail or password isn't right.");
}

export async function signIn(
  services: Services,
  credentials: Credentials,
  network: string,
): Promise<Admission> {
  const counters: Counter[] = [
    ['passwordByEmailAndNetwork', `${credentials.email} ${network}`],
    ['passwordByNetwork', network],
  ];
  const account = await limitGuess(services, counters, () =>
    findAccount(services, credentials, network),
  );
  if (!account) throw wrongCredentials();

  const now = services.clock.now();
  return services.db.transaction().execute(async (db) => {
    // A password that was changed while it was being checked must not open a session.
    await db
      .selectFrom('caregivers')
      .select('id')
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(wrongCredentials);
    if (await hasSecondFactor(db, account.id)) {
      return { challenge: await openChallenge(db, { caregiverId: account.id }, now) };
    }
    return { token: await openSession(db, account.id, now) };
  });
}

async function findAccount({ db }: Services, { email, password }: Credentials, network: string) {
  const account = await db
    .selectFrom('caregivers')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  return (await isRightPassword(network, password, account?.passwordHash)) ? account : undefined;
}
