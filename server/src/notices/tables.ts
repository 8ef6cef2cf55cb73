import type { Language } from '@companion/core/fields';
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
  /** How a caregiver's phone writes times, so that their notices do the same. */
  noticeFormats: { caregiverId: string; timeZone: string | null; twelveHourClock: boolean };
  pushTokens: {
    token: string;
    /** The holder is either a caregiver or the relative's phone. */
    caregiverId: string | null;
    /** Null once the session has expired, which must not silence the alerts. */
    sessionId: string | null;
    deviceId: string | null;
    registeredAt: string;
  };
  /** Pushes that the service accepted, kept until their receipts are read. */
  pushTickets: { id: string; token: string; sentAt: string };
  phoneReports: {
    deviceId: string;
    planVersion: number;
    remindersAllowed: boolean;
    exactAlarmsAllowed: boolean;
    remindersUntil: string | null;
    clockIsOff: boolean;
    utcOffsetMin: number;
    language: Language;
  };
}
