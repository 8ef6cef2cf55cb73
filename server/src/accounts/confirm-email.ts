import { limitGuess, spendTry } from '../guessing/counters.ts';
import type { Counter } from '../guessing/limits.ts';
import type { Services } from '../services.ts';
import { findMailedCode, queueCode, spendMailedCode, wrongMailedCode } from './mailed-codes.ts';

interface Addressee {
  id: string;
  email: string;
}

/** An address that is not confirmed may be a stranger's, and anyone can make another account. */
export function mailToUnconfirmed(email: string, network: string): Counter[] {
  return [
    ['confirmationMailByEmail', email],
    ['confirmationMailByNetwork', network],
  ];
}

/** Start `sendMail` after the commit. */
export async function queueConfirmation(
  services: Services,
  { id, email }: Addressee,
  network: string,
): Promise<void> {
  await spendTry(services, [
    ['confirmationMailByAccount', id],
    ...mailToUnconfirmed(email, network),
  ]);
  await queueCode(services, 'confirmEmail', email);
}

export async function confirmEmail(
  services: Services,
  { id, email }: Addressee,
  code: string,
): Promise<void> {
  const mailed = await limitGuess(services, [['confirmationCodeByAccount', id]], () =>
    findMailedCode(services, { purpose: 'confirmEmail', email, code }),
  );
  if (!mailed) throw wrongMailedCode();

  await services.db.transaction().execute(async (db) => {
    await spendMailedCode(db, mailed);
    await db
      .updateTable('caregivers')
      .set({ emailConfirmed: true })
      .where('id', '=', mailed.caregiverId)
      .execute();
  });
}
