import { z } from 'zod';

import type { Measure, Reading } from './readings.ts';

export const statisticsSchema = z.object({
  count: z.number(),
  min: z.number(),
  average: z.number().describe('Not rounded, so that it can be shown in either unit.'),
  max: z.number(),
});
export type Statistics = z.output<typeof statisticsSchema>;

/** Over the readings that hold this measure. Null when none does. */
export function statisticsOf(
  readings: readonly Pick<Reading, Measure>[],
  measure: Measure,
): Statistics | null {
  const values = readings.flatMap((reading) => reading[measure] ?? []);
  if (values.length === 0) return null;
  return {
    count: values.length,
    min: values.reduce((least, value) => Math.min(least, value)),
    average: values.reduce((sum, value) => sum + value) / values.length,
    max: values.reduce((most, value) => Math.max(most, value)),
  };
}
