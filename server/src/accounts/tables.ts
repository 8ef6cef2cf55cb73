import type { Language } from '@companion/core/fields';
import type { Generated } from 'kysely';

export type CodePurpose = 'confirmEmail' | 'resetPassword';

export interface AccountTables {
  caregivers: {
    id: Generated<string>;
    email: string;
    emailConfirmed: Generated<boolean>;
    passwordHash: string;
    displayName: string;
    phone: string | null;
    language: Language;
    createdAt: string;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: Buffer;
    caregiverId: string;
    lastUsedAt: string;
  };
  authenticators: {
    caregiverId: string;
    encryptedSecret: Buffer;
    /** Sign-in asks for a code only once the caregiver has shown that they can make one. */
    confirmed: Generated<boolean>;
    /** The 30-second step of the last code accepted. Only a later one is good. */
    lastUsedStep: Generated<number>;
  };
  recoveryCodes: {
    caregiverId: string;
    codeHash: Buffer;
  };
  challenges: {
    tokenHash: Buffer;
    caregiverId: string;
    /** A reset's password, which takes effect only when the challenge is passed. */
    newPasswordHash: string | null;
    expiresAt: string;
  };
  mailedCodes: {
    id: Generated<number>;
    caregiverId: string;
    purpose: CodePurpose;
    email: string;
    requestedAt: string;
    /** Null once it is sent or given up. */
    sendAt: string | null;
    /** The code is drawn as the mail leaves, so these are null until then. */
    codeHash: Buffer | null;
    expiresAt: string | null;
  };
  tryCounters: {
    /** A keyed hash of the limit's name and of whose tries it counts. */
    key: Buffer;
    triesLeft: number;
    resetsAt: string;
  };
  consents: {
    caregiverId: string;
    healthDataGranted: boolean;
    grantedAt: string | null;
    withdrawnAt: string | null;
    textVersion: number;
  };
}
