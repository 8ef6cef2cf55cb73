import { z } from 'zod';

import { appointmentSchema } from './appointments.ts';
import { addDays } from './calendar.ts';
import { sentDate, sentId, sentInstant } from './fields.ts';
import { prescriptionSchema } from './medications.ts';
import { statisticsSchema } from './reading-statistics.ts';
import { glucoseUnit, readingContext, readingSchema, readingType } from './readings.ts';

export const USUAL_SUMMARY_DAYS = 30;

export function daysEndingOn(to: string, days: number) {
  return { from: addDays(to, 1 - days), to };
}

/** Of scheduled doses. Pending ones are left out. */
const doseCountsSchema = z.object({ taken: z.number(), missed: z.number(), skipped: z.number() });

const summaryMedicationSchema = prescriptionSchema.extend({
  ...doseCountsSchema.shape,
  id: sentId,
  notes: z.string().nullable(),
  state: z.enum(['current', 'paused', 'upcoming', 'stopped']).describe('As of today.'),
  takenAsNeeded: z.number(),
});
export type SummaryMedication = z.output<typeof summaryMedicationSchema>;

const medicationChangeSchema = z.object({
  date: sentDate,
  kind: z
    .enum(['recorded', 'started', 'changed', 'paused', 'resumed', 'stopped'])
    .describe('"recorded" is a start that may only be the day on which the app was set up.'),
  before: prescriptionSchema.nullable().describe('Only where the kind is "changed".'),
  after: prescriptionSchema,
});
export type MedicationChange = z.output<typeof medicationChangeSchema>;

const dosesApartSchema = z.object({
  name: z.string(),
  doseText: z.string(),
  skipReason: z.string().nullable(),
  dates: z.array(sentDate).describe('One for each dose, in order.'),
});
export type DosesApart = z.output<typeof dosesApartSchema>;

const statisticsRowSchema = statisticsSchema.extend({
  type: readingType,
  measure: z.enum(['glucoseMgDl', 'systolic', 'diastolic', 'pulse']),
  context: z.enum(['all', ...readingContext.options, 'unstated']),
});
export type StatisticsRow = z.output<typeof statisticsRowSchema>;

export const summarySchema = z.object({
  displayName: z.string(),
  timeZone: z.string(),
  glucoseUnit,
  from: sentDate,
  to: sentDate,
  preparedAt: sentInstant,
  doses: doseCountsSchema,
  medications: z
    .array(summaryMedicationSchema)
    .describe("Today's, and stopped ones that had doses on these dates."),
  changes: z.array(medicationChangeSchema).describe('Latest first.'),
  holds: z.array(z.object({ startedAt: sentInstant, endedAt: sentInstant.nullable() })),
  skipped: z.array(dosesApartSchema),
  asNeeded: z.array(dosesApartSchema),
  statistics: z.array(statisticsRowSchema).describe('Over every reading. Glucose is in mg/dL.'),
  chartedReadings: z.array(readingSchema).describe('Thinned, with the extremes kept.'),
  appointments: z.array(appointmentSchema.omit({ notes: true })).describe('All that are coming.'),
});
export type Summary = z.output<typeof summarySchema>;
