import { z } from 'zod';

import { typedCode } from './accounts.ts';
import { DAY, MINUTE } from './durations.ts';
import { id, sentInstant } from './fields.ts';

export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;

/** How long each kind of one-time code is good for. */
export const CODE_LIFETIMES = { link: 15 * MINUTE, unlink: 15 * MINUTE, invitation: DAY };
export type CodeKind = keyof typeof CODE_LIFETIMES;

const WELL_FORMED_CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export const oneTimeCode = typedCode.refine(
  (code) => WELL_FORMED_CODE.test(code),
  /* i18n */ 'A code has eight letters and digits, and never 0, O, 1 or I.',
);

/** In two halves, which are easier to read out. */
export function spacedCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

export const issuedCodeSchema = z.object({ code: z.string(), expiresAt: sentInstant });
export type IssuedCode = z.output<typeof issuedCodeSchema>;

export const enteredCodeSchema = z.object({ code: oneTimeCode });

export const redemptionSchema = z.object({
  // Of any shape, since one that could never be right counts as a wrong try too.
  code: typedCode,
  installId: id,
  attemptId: id
    .optional()
    .describe('A random secret. A repeat that brings the same one gets the same answer.'),
});
export type Redemption = z.output<typeof redemptionSchema>;

export const deviceTokenSchema = z.object({ deviceToken: z.string() });
