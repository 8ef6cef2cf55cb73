import type { Language } from '@companion/core/fields';
import type { Generated } from 'kysely';

export interface AccountTables {
  caregivers: {
    id: Generated<string>;
    email: string;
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
  consents: {
    caregiverId: string;
    healthDataGranted: boolean;
    grantedAt: string | null;
    withdrawnAt: string | null;
    textVersion: number;
  };
}
