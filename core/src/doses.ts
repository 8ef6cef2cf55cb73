import { z } from 'zod';

import { HOUR, timeBetween } from './durations.ts';
import {
  date,
  id,
  instant,
  requiredText,
  sentDate,
  sentId,
  sentInstant,
  wallTime,
} from './fields.ts';
import { doseText, medicationName, MISSED_AFTER_MIN } from './medications.ts';

export const doseStatus = z.enum(['pending', 'taken', 'missed', 'skipped']);
export type DoseStatus = z.output<typeof doseStatus>;

export const doseSchema = z.object({
  id: sentId,
  relativeId: sentId,
  medicationId: sentId,
  scheduledAt: sentInstant,
  localDate: sentDate,
  localTime: z.string(),
  name: z.string(),
  doseText: z.string(),
  missedAfterMin: z.number(),
  asNeeded: z.boolean(),
  status: doseStatus,
  confirmedAt: sentInstant.nullable(),
  source: z.enum(['relative', 'caregiver']).nullable(),
  markedBy: sentId.nullable().describe('The caregiver who marked it taken or skipped.'),
  markedByName: z.string().nullable(),
  skipReason: z.string().nullable(),
});
export type Dose = z.output<typeof doseSchema>;

/** A dose as the relative's phone holds it. */
export const plannedDoseSchema = doseSchema
  .pick({
    id: true,
    medicationId: true,
    scheduledAt: true,
    localDate: true,
    localTime: true,
    name: true,
    doseText: true,
    missedAfterMin: true,
    status: true,
    confirmedAt: true,
  })
  .extend({ notes: z.string().nullable() });
export type PlannedDose = z.output<typeof plannedDoseSchema>;

const FURTHEST_FROM_UTC = 14 * HOUR;

/** What the relative's screen showed at the tap, in case the plan has changed since. */
export const shownDoseSchema = z
  .object({
    medicationId: id,
    scheduledAt: instant,
    localDate: date,
    localTime: wallTime,
    name: medicationName,
    doseText,
    missedAfterMin: z.int().min(MISSED_AFTER_MIN.least).max(MISSED_AFTER_MIN.most),
  })
  .refine(
    ({ scheduledAt, localDate, localTime }) =>
      Math.abs(timeBetween(scheduledAt, `${localDate}T${localTime}Z`)) <= FURTHEST_FROM_UTC,
    { path: ['scheduledAt'], error: 'No time zone has that date and time at this instant.' },
  );
export type ShownDose = z.output<typeof shownDoseSchema>;

export const confirmationSchema = z.object({
  confirmedAt: instant,
  shown: shownDoseSchema.optional(),
});
export type Confirmation = z.output<typeof confirmationSchema>;

export const skipSchema = z.object({ reason: requiredText(120) });

export const undoSchema = z.object({
  confirmedAt: instant
    .nullish()
    .describe('As it was read, so null for a skip. If the dose now has another answer: 409.'),
});

export const asNeededDoseSchema = z.object({ id: id.optional(), confirmedAt: instant });
