import { z } from 'zod';

import { typedCode } from './accounts.ts';

export const RECOVERY_CODE_LENGTH = 10;

export function isAuthenticatorCode(code: string): boolean {
  return /^\d{6}$/.test(code);
}

export const authenticatorSchema = z.object({ secret: z.string(), uri: z.string() });
export type Authenticator = z.output<typeof authenticatorSchema>;

export const authenticatorCodeSchema = z.object({
  code: typedCode.refine(
    isAuthenticatorCode,
    /* i18n */ 'Enter the six digits from your authenticator app.',
  ),
});

export const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

export const challengeAnswerSchema = z.object({
  challenge: z.string().min(1).max(200),
  code: typedCode.refine(
    (code) => isAuthenticatorCode(code) || code.length === RECOVERY_CODE_LENGTH,
    /* i18n */ 'An authenticator code has six digits, and a recovery code has ten characters.',
  ),
});
export type ChallengeAnswer = z.output<typeof challengeAnswerSchema>;
