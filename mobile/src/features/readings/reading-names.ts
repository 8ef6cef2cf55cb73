import { GLUCOSE_DECIMALS, glucoseIn } from '@companion/core/glucose';
import type { GlucoseUnit, Measure, ReadingContext, ReadingType } from '@companion/core/readings';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Format } from '@/ui/format';

export const PRESSURE_UNIT = 'mmHg';

export const TYPE_NAMES: Record<ReadingType, MessageDescriptor> = {
  glucose: msg`Glucose`,
  bloodPressure: msg`Blood pressure`,
};

export const MEASURE_NAMES: Record<Measure, MessageDescriptor> = {
  glucoseMgDl: TYPE_NAMES.glucose,
  systolic: msg`Systolic`,
  diastolic: msg`Diastolic`,
  pulse: msg`Pulse`,
};

export const CONTEXT_NAMES: Record<ReadingContext, MessageDescriptor> = {
  fasting: msg`Fasting`,
  afterMeal: msg`After a meal`,
  other: msg({ message: 'Other', context: 'When a reading was taken' }),
};

/** The number alone, without its unit. */
export function glucoseText(mgDl: number, unit: GlucoseUnit, format: Format): string {
  return format.number(glucoseIn(unit, mgDl), GLUCOSE_DECIMALS[unit]);
}
