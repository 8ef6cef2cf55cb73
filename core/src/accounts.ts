import { z } from 'zod';

import { language, requiredText, sentId, sentInstant, storableString } from './fields.ts';

export const CONSENT_TEXT_VERSION = 1;
export const MAILED_CODE_MINUTES = 30;

export const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());
export const newPassword = storableString.min(8).max(200);
export const password = storableString.min(1).max(200);

export const registrationSchema = z.object({
  email,
  password: newPassword,
  displayName: requiredText(40),
  language: language.default('en'),
});

export const passwordCheckSchema = z.object({ password });

export const tokenSchema = z.object({ token: z.string() });

export const consentInputSchema = z.object({
  healthDataGranted: z.boolean(),
  textVersion: z.int().min(1).max(1000),
  password: password.optional(),
});

export const consentSchema = z.object({
  healthDataGranted: z.boolean(),
  grantedAt: sentInstant.nullable(),
  withdrawnAt: sentInstant.nullable(),
  textVersion: z.number(),
});

export const accountSchema = z.object({
  id: sentId,
  email: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  language,
  createdAt: sentInstant,
  /** Null until the caregiver has answered the consent screen. */
  consent: consentSchema.nullable(),
});
export type Account = z.output<typeof accountSchema>;
