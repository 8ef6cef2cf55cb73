import {
  measures,
  typedGlucose,
  type GlucoseUnit,
  type Measure,
  type ReadingType,
} from '@companion/core/readings';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { z } from 'zod';

/** One number of a reading. */
export interface Question {
  measure: Measure;
  label: MessageDescriptor;
  /** Takes what was typed, and gives the number to store. */
  schema: z.ZodType<number>;
  hasDecimals?: boolean;
  next?: Question;
}

export function firstQuestion(type: ReadingType, unit: GlucoseUnit): Question {
  if (type === 'glucose') {
    return {
      measure: 'glucoseMgDl',
      label: msg`Glucose, ${unit}`,
      schema: typedGlucose[unit],
      hasDecimals: unit === 'mmol/L',
    };
  }
  return {
    measure: 'systolic',
    label: msg`High number`,
    schema: measures.systolic,
    next: { measure: 'diastolic', label: msg`Low number`, schema: measures.diastolic },
  };
}
