import type { CodeKind } from '@companion/core/link-codes';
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
    /** The caregiver who issued its link code. */
    linkedBy: string | null;
    /** Set when another phone replaces this one. A phone that is unlinked loses its row. */
    revokedAt: string | null;
    /** Set while a silent push is owed, to tell the phone of a changed plan. */
    wakeDueAt: string | null;
  };
  oneTimeCodes: {
    codeHash: Buffer;
    kind: CodeKind;
    relativeId: string;
    issuedBy: string;
    /** For an unlink code, the one phone that may use it. */
    deviceId: string | null;
    /** For an invitation, the record that it opens. */
    healthRecordId: string | null;
    expiresAt: string;
    usedAt: string | null;
  };
}
