import { type Caregiver, signedOut } from '../callers.ts';
import { limitGuess } from '../guessing/counters.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { isRightPassword } from './passwords.ts';

/** Asks a signed-in caregiver for their password again. Call it before opening a transaction. */
export async function checkPassword(
  services: Services,
  caregiver: Caregiver,
  password: string | undefined,
): Promise<void> {
  const details = { field: 'password' };
  if (!password) {
    throw new Refusal(400, 'password_required', /* i18n */ 'Enter your password.', details);
  }

  const { passwordHash } = await services.db
    .selectFrom('caregivers')
    .select('passwordHash')
    .where('id', '=', caregiver.id)
    .executeTakeFirstOrThrow(signedOut);
  // By session, so that whoever finds a lost phone can't stop its owner changing the password.
  const isRight = await limitGuess(services, [['passwordBySession', caregiver.sessionId]], () =>
    isRightPassword(caregiver.id, password, passwordHash),
  );
  if (!isRight) {
    throw new Refusal(400, 'wrong_password', /* i18n */ "That password isn't right.", details);
  }
}
