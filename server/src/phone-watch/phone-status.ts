import { utcOffsetOf } from '@companion/core/calendar';
import { DAY, MINUTE, timeBetween } from '@companion/core/durations';
import { type PhoneConcern, phoneConcern, type PhoneStatus } from '@companion/core/phone-reports';
import { sql } from 'kysely';

import type { Database } from '../database/database.ts';

export const SILENT_AFTER = DAY;

/** Linking counts as the first contact. */
export const lastHeardAt = sql<string>`coalesce(devices.heard_at, devices.linked_at)`;

export async function phoneStatusOf(
  db: Database,
  relativeId: string,
  now: string,
): Promise<PhoneStatus> {
  const phone = await readPhone(db, relativeId);
  if (!phone) return { lastHeardAt: null, concerns: ['not_linked'] };

  // Judged as of the report, or the start of summer time would make every phone look wrong.
  const rightOffsetMin = utcOffsetOf(phone.lastHeardAt, phone.timeZone) / MINUTE;
  const holds: Record<PhoneConcern, boolean> = {
    not_linked: false,
    silent: timeBetween(phone.lastHeardAt, now) >= SILENT_AFTER,
    reminders_off: phone.remindersAllowed === false,
    old_plan: phone.planChangedAt !== null && (phone.heldVersion ?? 0) < phone.newestVersion,
    clock_off: phone.clockIsOff === true,
    reminders_late: phone.remindersAllowed === true && !phone.exactAlarmsAllowed,
    zone_off: phone.utcOffsetMin !== null && phone.utcOffsetMin !== rightOffsetMin,
  };
  return {
    lastHeardAt: phone.lastHeardAt,
    concerns: phoneConcern.options.filter((concern) => holds[concern]),
  };
}

function readPhone(db: Database, relativeId: string) {
  return db
    .selectFrom('devices')
    .innerJoin('relatives', 'relatives.id', 'devices.relativeId')
    .leftJoin('phoneReports', 'phoneReports.deviceId', 'devices.id')
    .select([
      lastHeardAt.as('lastHeardAt'),
      'timeZone',
      'planChangedAt',
      'relatives.planVersion as newestVersion',
      'phoneReports.planVersion as heldVersion',
      'remindersAllowed',
      'exactAlarmsAllowed',
      'clockIsOff',
      'utcOffsetMin',
    ])
    .where('relativeId', '=', relativeId)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}
