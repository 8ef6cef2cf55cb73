import { isDuplicate } from '../database/failures.ts';
import { limitGuess } from '../guessing/counters.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';

function emailInUse(): Refusal {
  const message = /* i18n */ 'This e-mail address already has an account.';
  return new Refusal(409, 'email_in_use', message, { field: 'email' });
}

/**
 * Runs `save`, which gives an account this address, unless another has it. The refusal shows who
 * has an account, so it is limited like a wrong guess.
 */
export async function claimEmail<Saved>(
  services: Services,
  { email, network }: { email: string; network: string },
  save: () => Promise<Saved>,
): Promise<Saved> {
  const holder = services.db.selectFrom('caregivers').select('id').where('email', '=', email);
  const isFree = await limitGuess(
    services,
    [['takenEmailByNetwork', network]],
    async () => (await holder.executeTakeFirst()) === undefined,
  );
  if (!isFree) throw emailInUse();

  return save().catch((error: unknown) => {
    throw isDuplicate(error) ? emailInUse() : error;
  });
}
