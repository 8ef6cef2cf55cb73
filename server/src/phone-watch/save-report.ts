import { MINUTE, timeBetween } from '@companion/core/durations';
import type { PhoneReport } from '@companion/core/phone-reports';
import { sql } from 'kysely';

import type { Phone } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { savePushToken } from '../notices/push-tokens.ts';

const CLOCK_TOLERANCE = 5 * MINUTE;

export async function saveReport(db: Database, phone: Phone, report: PhoneReport, now: string) {
  const { clock, pushToken, ...facts } = report;
  const clockIsOff = Math.abs(timeBetween(now, clock)) > CLOCK_TOLERANCE;
  const row = { ...facts, clockIsOff, deviceId: phone.id };

  await sql`
    update devices set heard_at = ${now}, silence_noticed = false where id = ${phone.id}
  `.execute(db);
  await db
    .insertInto('phoneReports')
    .values(row)
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet(row))
    .execute();
  if (pushToken) await savePushToken(db, phone, pushToken, now);
}
