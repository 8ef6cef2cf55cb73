import { z } from 'zod';

import {
  date,
  id,
  optionalText,
  requiredText,
  sentDate,
  sentId,
  sentInstant,
  typedNumber,
  wallTimes,
} from './fields.ts';

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
export const MAX_TIMES_A_DAY = 8;
export const MISSED_AFTER_MIN = { least: 15, usual: 60, most: 240 };
export const MAX_DAYS_BETWEEN_DOSES = 365;
export const REFILL_WARNING_DAYS = 7;

export const medicationName = requiredText(80);
export const doseText = requiredText(60);

const weekdays = z
  .array(z.int().min(1).max(7))
  .max(EVERY_WEEKDAY.length)
  .transform((chosen) => EVERY_WEEKDAY.filter((weekday) => chosen.includes(weekday)));

export const medicationInputSchema = z
  .object({
    id: id.optional(),
    relativeId: id,
    name: medicationName,
    labelRef: optionalText(64),
    doseText,
    times: wallTimes(MAX_TIMES_A_DAY).default([]),
    weekdays: weekdays.default(EVERY_WEEKDAY),
    everyNDays: typedNumber
      .pipe(z.int().min(1).max(MAX_DAYS_BETWEEN_DOSES))
      .nullable()
      .default(null)
      .describe('Counted from startDate, in place of weekdays.'),
    asNeeded: z.boolean().default(false),
    startDate: date,
    endDate: date.nullable().default(null),
    missedAfterMin: typedNumber
      .pipe(z.int().min(MISSED_AFTER_MIN.least).max(MISSED_AFTER_MIN.most))
      .default(MISSED_AFTER_MIN.usual),
    paused: z.boolean().default(false),
    notes: optionalText(500),
    unitsPerDose: typedNumber.pipe(z.number().min(0.25).max(999)).default(1),
    stockCount: typedNumber
      .pipe(z.number().min(0).max(99_999))
      .nullish()
      .describe('A fresh count of what is left. Null stops counting; absent keeps the count.'),
    version: z
      .int()
      .optional()
      .describe('As it was read. An edit of a medication that has changed since gets 409.'),
  })
  .refine((input) => input.asNeeded || input.times.length > 0, {
    path: ['times'],
    error: /* i18n */ 'Add at least one time.',
  })
  .refine((input) => input.asNeeded || input.everyNDays !== null || input.weekdays.length > 0, {
    path: ['weekdays'],
    error: /* i18n */ 'Choose at least one day.',
  })
  .refine((input) => (input.everyNDays ?? 1) === 1 || !isSomeWeekdays(input.weekdays), {
    path: ['everyNDays'],
    error: /* i18n */ 'Choose either days of the week or every few days, not both.',
  })
  .refine((input) => input.endDate === null || input.startDate <= input.endDate, {
    path: ['endDate'],
    error: /* i18n */ 'The end is before the start.',
  })
  .overwrite((input) => {
    if (input.asNeeded) return { ...input, times: [], weekdays: EVERY_WEEKDAY, everyNDays: null };
    return input.weekdays.length > 0 ? input : { ...input, weekdays: EVERY_WEEKDAY };
  });
export type MedicationInput = z.output<typeof medicationInputSchema>;

export function isSomeWeekdays(chosen: number[]): boolean {
  return chosen.length > 0 && chosen.length < EVERY_WEEKDAY.length;
}

/** What is taken and when: the part of a medication whose changes a doctor wants to know of. */
export const prescriptionSchema = z.object({
  name: z.string(),
  doseText: z.string(),
  times: z.array(z.string()),
  weekdays: z.array(z.number()),
  everyNDays: z.number().nullable(),
  asNeeded: z.boolean(),
  startDate: sentDate,
  endDate: sentDate.nullable(),
});
export type Prescription = z.output<typeof prescriptionSchema>;

export const medicationSchema = prescriptionSchema.extend({
  id: sentId,
  relativeId: sentId,
  labelRef: z.string().nullable(),
  missedAfterMin: z.number(),
  paused: z.boolean(),
  notes: z.string().nullable(),
  unitsPerDose: z.number(),
  version: z.number(),
  continuesId: sentId.nullable().describe('The medication that this one takes over from.'),
  stockLeft: z.number().nullable(),
  daysLeft: z.number().nullable().describe('Null with no count, or if it lasts the whole course.'),
  lastTakenAt: sentInstant.nullable(),
  nextDoseAt: sentInstant.nullable(),
});
export type Medication = z.output<typeof medicationSchema>;

export const savedMedicationSchema = medicationSchema.extend({
  leftOutToday: z.array(z.string()).describe('The times of the schedule that get no dose today.'),
});
export type SavedMedication = z.output<typeof savedMedicationSchema>;

export const holdSchema = z.object({ relativeId: id, held: z.boolean() });

export const suggestionSchema = z.object({
  id: z.string(),
  brandName: z.string(),
  genericName: z.string(),
});
export type Suggestion = z.output<typeof suggestionSchema>;
