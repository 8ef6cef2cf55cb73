import { z } from 'zod';

import { id, sentInstant } from './fields.ts';

export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;
export const LINK_CODE_MINUTES = 15;

const WELL_FORMED_CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export const oneTimeCode = z
  .string()
  .max(64)
  .overwrite((typed) => typed.toUpperCase().replace(/[\s-]/g, ''))
  .refine(
    (code) => WELL_FORMED_CODE.test(code),
    /* i18n */ 'A code has eight letters and digits, and never 0, O, 1 or I.',
  );

export const issuedCodeSchema = z.object({ code: z.string(), expiresAt: sentInstant });
export type IssuedCode = z.output<typeof issuedCodeSchema>;

export const redemptionSchema = z.object({ code: oneTimeCode, installId: id });

export const deviceTokenSchema = z.object({ deviceToken: z.string() });
