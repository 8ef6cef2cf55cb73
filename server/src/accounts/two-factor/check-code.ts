import { isAuthenticatorCode } from '@companion/core/two-factor';

import { limitGuess } from '../../guessing/counters.ts';
import type { Counter } from '../../guessing/limits.ts';
import type { Services } from '../../services.ts';
import { matchAuthenticatorCode } from './authenticators.ts';
import { matchRecoveryCode } from './recovery-codes.ts';
import { type RightCode, wrongCode } from './right-code.ts';

/** Takes an authenticator or a recovery code. Call it before opening a transaction. */
export async function checkCode(
  services: Services,
  caregiverId: string,
  code: string,
): Promise<RightCode> {
  const counters: Counter[] = [
    ['secondFactorByAccount', caregiverId],
    ['secondFactorByAccountDaily', caregiverId],
  ];
  const match = isAuthenticatorCode(code) ? matchAuthenticatorCode : matchRecoveryCode;
  const rightCode = await limitGuess(services, counters, () => match(services, caregiverId, code));
  if (!rightCode) throw wrongCode();
  return rightCode;
}
