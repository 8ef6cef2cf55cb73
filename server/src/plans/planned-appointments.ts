import { endOf } from '@companion/core/appointments';
import { addDays, localDateOf, localTimeOf } from '@companion/core/calendar';
import { DAY, shifted } from '@companion/core/durations';
import type { PlannedAppointment } from '@companion/core/plans';

import type { Database } from '../database/database.ts';
import { zonedInstant } from '../doses/zoned-instant.ts';
import type { PlanSpan } from './plan-span.ts';

const EVENING = '19:00';

export async function plannedAppointments(
  db: Database,
  { relativeId, timeZone, madeAt, until }: PlanSpan,
): Promise<PlannedAppointment[]> {
  const appointments = await db
    .selectFrom('appointments')
    .select(['id', 'title', 'place', 'startAt', 'durationMin'])
    .where('relativeId', '=', relativeId)
    .where('startAt', '>=', shifted(madeAt, -DAY))
    .where('startAt', '<', until)
    .orderBy('startAt')
    .execute();

  return appointments.map(({ startAt, durationMin, ...appointment }) => {
    const localDate = localDateOf(startAt, timeZone);
    return {
      ...appointment,
      localDate,
      localTime: localTimeOf(startAt, timeZone),
      remindAt: zonedInstant(addDays(localDate, -1), EVENING, timeZone),
      endAt: endOf({ startAt, durationMin }),
    };
  });
}
