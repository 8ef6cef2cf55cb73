import { instantOf, localDateOf, localTimeOf } from '@companion/core/calendar';
import { date, wallTime } from '@companion/core/fields';
import { glucoseIn } from '@companion/core/glucose';
import {
  IN_THE_FUTURE,
  isInTheFuture,
  measures,
  type Reading,
  readingContext,
  type SentReading,
  systolicAboveDiastolic,
  typedGlucose,
} from '@companion/core/readings';
import type { Relative } from '@companion/core/relatives';
import { z } from 'zod';

import type { Format } from '@/ui/format';

import { glucoseText } from '../reading-names';

/** What a form starts from: a saved reading, or a new one that has no values yet. */
export type Draft = Pick<Reading, 'id' | 'relativeId' | 'type' | 'takenAt'> & Partial<Reading>;

type Settings = Pick<Relative, 'timeZone' | 'glucoseUnit'>;

export type ReadingFormValues = z.input<ReturnType<typeof readingFormSchema>>;

export function formValuesOf(draft: Draft, { timeZone, glucoseUnit }: Settings, format: Format) {
  return {
    type: draft.type,
    glucose: draft.glucoseMgDl ? glucoseText(draft.glucoseMgDl, glucoseUnit, format) : '',
    systolic: String(draft.systolic ?? ''),
    diastolic: String(draft.diastolic ?? ''),
    pulse: String(draft.pulse ?? ''),
    context: draft.context ?? null,
    date: localDateOf(draft.takenAt, timeZone),
    time: localTimeOf(draft.takenAt, timeZone),
  };
}

const sharedFields = z.object({ context: readingContext.nullable(), date, time: wallTime });

const pressureFields = sharedFields
  .extend({
    type: z.literal('bloodPressure'),
    systolic: measures.systolic,
    diastolic: measures.diastolic,
    pulse: z.preprocess((typed: string) => typed.trim() || null, measures.pulse.nullable()),
  })
  .check(systolicAboveDiastolic);

/**
 * The form shows less than is stored: no seconds, and tenths of mmol/L. A time or a glucose value
 * that is left as it was shown keeps what was stored.
 */
export function readingFormSchema(
  draft: Draft,
  { timeZone, glucoseUnit }: Settings,
  now: () => Date,
) {
  const glucoseFields = sharedFields.extend({
    type: z.literal('glucose'),
    glucose: typedGlucose[glucoseUnit],
  });

  function takenAtOf({ date, time }: z.output<typeof sharedFields>): string {
    const isAsShown =
      date === localDateOf(draft.takenAt, timeZone) &&
      time === localTimeOf(draft.takenAt, timeZone);
    return isAsShown ? draft.takenAt : instantOf(date, time, timeZone);
  }

  function glucoseOf(typed: number): number {
    const stored = draft.glucoseMgDl ?? typed;
    return glucoseIn(glucoseUnit, typed) === glucoseIn(glucoseUnit, stored) ? stored : typed;
  }

  return z
    .discriminatedUnion('type', [glucoseFields, pressureFields])
    .refine((typed) => !isInTheFuture(takenAtOf(typed), now()), {
      path: ['time'],
      error: IN_THE_FUTURE,
    })
    .transform((typed): SentReading => {
      const { id, relativeId } = draft;
      const shared = { id, relativeId, context: typed.context, takenAt: takenAtOf(typed) };
      if (typed.type === 'glucose') {
        return { ...shared, type: typed.type, glucoseMgDl: glucoseOf(typed.glucose) };
      }
      const { type, systolic, diastolic, pulse } = typed;
      return { ...shared, type, systolic, diastolic, pulse };
    });
}
