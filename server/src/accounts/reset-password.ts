import type { Admission, PasswordReset } from '@companion/core/accounts';

import { limitGuess, spendTry } from '../guessing/counters.ts';
import type { Services } from '../services.ts';
import { replacePassword } from './change-password.ts';
import { findMailedCode, queueCode, spendMailedCode, wrongMailedCode } from './mailed-codes.ts';
import { hashPassword } from './passwords.ts';
import { openSession } from './sessions.ts';
import { hasSecondFactor } from './two-factor/authenticators.ts';
import { openChallenge } from './two-factor/challenges.ts';

/** Runs the same statements and one commit, whether or not the address has an account. */
export async function requestReset(
  services: Services,
  email: string,
  network: string,
): Promise<void> {
  await services.db.transaction().execute(async (db) => {
    await spendTry({ ...services, db }, [
      ['resetMailByEmail', email],
      ['resetMailByNetwork', network],
    ]);
    await queueCode({ ...services, db }, 'resetPassword', email);
  });
  services.jobs.start('sendMail');
}

/** With a second factor, the mailed code alone changes nothing: it only earns a challenge. */
export async function resetPassword(
  services: Services,
  { email, code, newPassword }: PasswordReset,
): Promise<Admission> {
  const mailed = await limitGuess(services, [['resetCodeByEmail', email]], () =>
    findMailedCode(services, { purpose: 'resetPassword', email, code }),
  );
  if (!mailed) throw wrongMailedCode();

  const { caregiverId } = mailed;
  const newPasswordHash = await hashPassword(caregiverId, newPassword);
  const now = services.clock.now();
  const admission = await services.db.transaction().execute<Admission>(async (db) => {
    await spendMailedCode(db, mailed);
    if (await hasSecondFactor(db, caregiverId)) {
      return { challenge: await openChallenge(db, { caregiverId, newPasswordHash }, now) };
    }
    await replacePassword(db, caregiverId, newPasswordHash);
    return { token: await openSession(db, caregiverId, now) };
  });
  services.announcer.accessChanged([caregiverId]);
  return admission;
}
