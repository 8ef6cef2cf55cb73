import { z } from 'zod';

import { MINUTE, type Moment, shifted, timeBetween } from './durations.ts';
import {
  id,
  instant,
  optionalText,
  requiredText,
  sentId,
  sentInstant,
  typedNumber,
} from './fields.ts';

export const DURATION_MIN = { least: 5, usual: 30, most: 24 * 60 };

export const appointmentInputSchema = z.object({
  id: id.optional(),
  relativeId: id,
  title: requiredText(80),
  place: optionalText(200),
  startAt: instant,
  durationMin: typedNumber
    .pipe(z.int().min(DURATION_MIN.least).max(DURATION_MIN.most))
    .default(DURATION_MIN.usual),
  notes: optionalText(2000),
});
export type AppointmentInput = z.output<typeof appointmentInputSchema>;

export const appointmentSchema = z.object({
  id: sentId,
  relativeId: sentId,
  title: z.string(),
  place: z.string().nullable(),
  startAt: sentInstant,
  durationMin: z.number(),
  notes: z.string().nullable(),
});
export type Appointment = z.output<typeof appointmentSchema>;

type Timing = Pick<Appointment, 'startAt' | 'durationMin'>;

export function endOf({ startAt, durationMin }: Timing): string {
  return shifted(startAt, durationMin * MINUTE);
}

/** An appointment is past only once it has ended. */
export function isComing(appointment: Timing, now: Moment): boolean {
  return timeBetween(now, endOf(appointment)) > 0;
}
