import { chartOf } from '@companion/core/reading-chart';
import { statisticsOf } from '@companion/core/reading-statistics';
import { type Measure, type Reading, readingContext, readingType } from '@companion/core/readings';
import type { StatisticsRow } from '@companion/core/summary';

import type { Scope } from './scope.ts';

export function summarizeReadings(readings: Reading[], scope: Scope) {
  return {
    statistics: [
      ...rowOf(readings, 'glucoseMgDl'),
      ...glucoseByContext(readings.filter(({ type }) => type === 'glucose')),
      ...rowOf(readings, 'systolic'),
      ...rowOf(readings, 'diastolic'),
      ...rowOf(readings, 'pulse'),
    ],
    chartedReadings: readingType.options.flatMap(
      (type) => chartOf(readings, { ...scope, type, unit: 'mg/dL' })?.readings ?? [],
    ),
  };
}

function glucoseByContext(readings: Reading[]): StatisticsRow[] {
  if (readings.every(({ context }) => context === null)) return [];
  return [...readingContext.options, null].flatMap((context) => {
    const inContext = readings.filter((reading) => reading.context === context);
    return rowOf(inContext, 'glucoseMgDl', context ?? 'unstated');
  });
}

function rowOf(
  readings: Reading[],
  measure: Measure,
  context: StatisticsRow['context'] = 'all',
): StatisticsRow[] {
  const statistics = statisticsOf(readings, measure);
  const type = measure === 'glucoseMgDl' ? 'glucose' : 'bloodPressure';
  return statistics ? [{ ...statistics, type, measure, context }] : [];
}
