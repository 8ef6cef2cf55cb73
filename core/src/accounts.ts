import { z } from 'zod';

import {
  language,
  phoneNumber,
  requiredText,
  sentId,
  sentInstant,
  storableString,
} from './fields.ts';

export const CONSENT_TEXT_VERSION = 1;
export const MAILED_CODE_MINUTES = 30;
export const MAILED_CODE_DIGITS = 8;
export const SHORTEST_PASSWORD = 8;

export const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());
export const newPassword = storableString.min(SHORTEST_PASSWORD).max(200);
export const password = storableString.min(1).max(200);

/** A code as people type or paste it: in either case, and grouped by spaces or dashes. */
export const typedCode = z
  .string()
  .max(64)
  .overwrite((typed) => typed.toUpperCase().replace(/[\s\u2010-\u2015-]/g, ''));

const mailedCode = typedCode.refine(
  (code) => code.length === MAILED_CODE_DIGITS && /^\d+$/.test(code),
  /* i18n */ 'Enter the eight digits from the e-mail.',
);

export const registrationSchema = z.object({
  email,
  password: newPassword,
  displayName: requiredText(40),
  language: language.default('en'),
});
export type Registration = z.output<typeof registrationSchema>;

export const credentialsSchema = z.object({ email, password });
export type Credentials = z.output<typeof credentialsSchema>;

export const passwordCheckSchema = z.object({ password });

export const passwordChangeSchema = z.object({ password, newPassword });
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const resetRequestSchema = z.object({ email });

export const passwordResetSchema = z.object({ email, code: mailedCode, newPassword });
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const emailConfirmationSchema = z.object({ code: mailedCode });

export const contactSchema = z.object({
  displayName: requiredText(40),
  email,
  phone: phoneNumber,
  /** Needed to change the e-mail address. */
  password: storableString.max(200).optional(),
});
export type Contact = z.output<typeof contactSchema>;

export const tokenSchema = z.object({ token: z.string() });

/** A session, or a challenge that the second factor turns into one. */
export const admissionSchema = z.union([tokenSchema, z.object({ challenge: z.string() })]);
export type Admission = z.output<typeof admissionSchema>;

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
  /** Who signs in. The server keeps its own accounts, so this is the account's id. */
  authSubject: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  displayName: z.string(),
  phone: z.string().nullable(),
  language,
  twoFactorEnabled: z.boolean(),
  recoveryCodesLeft: z.number(),
  createdAt: sentInstant,
  /** Null until the caregiver has answered the consent screen. */
  consent: consentSchema.nullable(),
});
export type Account = z.output<typeof accountSchema>;
