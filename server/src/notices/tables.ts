import type { NoticeType } from '@companion/core/notices';
import type { Generated } from 'kysely';

export interface NoticeTables {
  notices: {
    id: Generated<number>;
    type: NoticeType;
    relativeId: string;
    /** The recipient is either a caregiver or the relative's phone. */
    caregiverId: string | null;
    deviceId: string | null;
    doseId: string | null;
    medicationId: string | null;
    /** The recipient did this themselves, so it is no news to them. */
    selfCaused: Generated<boolean>;
    createdAt: string;
    acknowledgedAt: string | null;
    /** Null once it is pushed or given up. */
    pushDueAt: string | null;
    pushAttempts: Generated<number>;
  };
}
