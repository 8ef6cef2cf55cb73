import type { GlucoseUnit } from '@companion/core/readings';
import type { Generated } from 'kysely';

export interface RelativeTables {
  relatives: {
    id: Generated<string>;
    /** The owner, who is also a member of the circle. */
    caregiverId: string;
    displayName: string;
    timeZone: string;
    phone: string | null;
    glucoseUnit: GlucoseUnit;
    speaksDoses: boolean;
    planVersion: Generated<number>;
    planChangedAt: string | null;
    createdAt: string;
  };
  circleMembers: {
    relativeId: string;
    caregiverId: string;
    mutesTaken: Generated<boolean>;
    joinedAt: string;
  };
  healthRecords: {
    relativeId: string;
    openedAt: string;
  };
  devices: {
    id: Generated<string>;
    relativeId: string;
    tokenHash: Buffer;
    linkedAt: string;
    /** Set when another phone replaces this one. A phone that is unlinked loses its row. */
    revokedAt: string | null;
    /** Set while a silent push is owed, to tell the phone of a changed plan. */
    wakeDueAt: string | null;
  };
  linkCodes: {
    codeHash: Buffer;
    relativeId: string;
    expiresAt: string;
    usedAt: string | null;
  };
}
