import { z } from 'zod';

import { MINUTE, type Moment, timeBetween } from './durations.ts';
import { id, instant, sentId, sentInstant, typedNumber } from './fields.ts';
import { mmolToMgDl } from './glucose.ts';

export const readingType = z.enum(['glucose', 'bloodPressure']);
export type ReadingType = z.output<typeof readingType>;

export const glucoseUnit = z.enum(['mg/dL', 'mmol/L']);
export type GlucoseUnit = z.output<typeof glucoseUnit>;

export const readingContext = z.enum(['fasting', 'afterMeal', 'other']);
export type ReadingContext = z.output<typeof readingContext>;

function wholeNumber(least: number, most: number, message: string) {
  // A number that is out of range is not compared with another, which would blame both.
  const refusal = { error: message, abort: true };
  return typedNumber.pipe(z.int(refusal).min(least, refusal).max(most, refusal));
}

/** The numbers that a reading can hold. Each takes a number, or text as it was typed. */
export const measures = {
  glucoseMgDl: wholeNumber(20, 600, /* i18n */ 'Enter a whole number from 20 to 600 mg/dL.'),
  systolic: wholeNumber(60, 260, /* i18n */ 'Enter a whole number from 60 to 260.'),
  diastolic: wholeNumber(30, 160, /* i18n */ 'Enter a whole number from 30 to 160.'),
  pulse: wholeNumber(30, 220, /* i18n */ 'Enter a whole number from 30 to 220.'),
};
export type Measure = keyof typeof measures;

const OUTSIDE_MMOL_RANGE = /* i18n */ 'Enter a number from 1.1 to 33.3 mmol/L.';

/** Glucose as it is typed in each unit. Both give the mg/dL that is stored. */
export const typedGlucose = {
  'mg/dL': measures.glucoseMgDl,
  'mmol/L': typedNumber
    .pipe(z.number().min(1.1, OUTSIDE_MMOL_RANGE).max(33.3, OUTSIDE_MMOL_RANGE))
    .transform(mmolToMgDl),
};

export const systolicAboveDiastolic = z.refine<{ systolic: number; diastolic: number }>(
  ({ systolic, diastolic }) => systolic > diastolic,
  { path: ['systolic'], error: /* i18n */ 'Systolic must be higher than diastolic.' },
);

const sharedFields = z.object({
  id: id.optional(),
  relativeId: id,
  context: readingContext.nullable().default(null),
  takenAt: instant,
});
const ofTheOtherType = z.null('This belongs to the other type of reading.').default(null);

export const readingInputSchema = z.discriminatedUnion('type', [
  sharedFields.extend({
    type: z.literal('glucose'),
    glucoseMgDl: measures.glucoseMgDl,
    systolic: ofTheOtherType,
    diastolic: ofTheOtherType,
    pulse: ofTheOtherType,
  }),
  sharedFields
    .extend({
      type: z.literal('bloodPressure'),
      glucoseMgDl: ofTheOtherType,
      systolic: measures.systolic,
      diastolic: measures.diastolic,
      pulse: measures.pulse.nullable().default(null),
    })
    .check(systolicAboveDiastolic),
]);
/** What a client sends. */
export type SentReading = z.input<typeof readingInputSchema>;
export type ReadingInput = z.output<typeof readingInputSchema>;

export const readingSchema = z.object({
  id: sentId,
  relativeId: sentId,
  type: readingType,
  glucoseMgDl: z.number().nullable(),
  systolic: z.number().nullable(),
  diastolic: z.number().nullable(),
  pulse: z.number().nullable(),
  context: readingContext.nullable(),
  takenAt: sentInstant,
  enteredBy: z.enum(['caregiver', 'relative']),
  enteredById: sentId.nullable().describe('The caregiver, for as long as their account exists.'),
  enteredByName: z.string().nullable(),
});
export type Reading = z.output<typeof readingSchema>;

export const IN_THE_FUTURE = /* i18n */ 'A reading cannot be in the future.';

/** Two clocks never agree exactly, and "now" on one must not be the future on the other. */
const CLOCK_LEEWAY = 5 * MINUTE;

export function isInTheFuture(takenAt: Moment, now: Moment): boolean {
  return timeBetween(now, takenAt) > CLOCK_LEEWAY;
}
