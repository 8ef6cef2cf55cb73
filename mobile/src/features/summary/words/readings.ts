import { chartOf } from '@companion/core/reading-chart';
import { readingType } from '@companion/core/readings';
import type { StatisticsRow, Summary } from '@companion/core/summary';
import { msg } from '@lingui/core/macro';

import {
  CONTEXT_NAMES,
  glucoseText,
  MEASURE_NAMES,
  PRESSURE_UNIT,
  TYPE_NAMES,
} from '@/features/readings/reading-names';

import type { Wording } from './wording';

export const STATISTIC_NAMES = {
  count: msg({ message: 'Count', context: 'summary' }),
  min: msg({ message: 'Min', context: 'summary' }),
  average: msg({ message: 'Average', context: 'summary' }),
  max: msg({ message: 'Max', context: 'summary' }),
};

const GLUCOSE_GROUPS = {
  ...CONTEXT_NAMES,
  all: msg({ message: 'All readings', context: 'summary' }),
  unstated: msg({ message: 'Not stated', context: 'summary' }),
};

export type ReadingsPart = ReturnType<typeof readingsParts>[number];

/** One for glucose and one for blood pressure. */
export function readingsParts(summary: Summary, wording: Wording) {
  const { from, to, timeZone, glucoseUnit: unit } = summary;
  return readingType.options.map((type) => ({
    type,
    title: wording.i18n._(TYPE_NAMES[type]),
    unit: type === 'glucose' ? unit : PRESSURE_UNIT,
    chart: chartOf(summary.chartedReadings, { type, unit, from, to, timeZone }),
    rows: summary.statistics
      .filter((row) => row.type === type)
      .map((row) => rowInWords(row, summary, wording)),
  }));
}

function rowInWords(row: StatisticsRow, { glucoseUnit }: Summary, { i18n, format }: Wording) {
  const isGlucose = row.type === 'glucose';
  const shown = (value: number) =>
    isGlucose ? glucoseText(value, glucoseUnit, format) : format.number(Math.round(value));
  return {
    name: i18n._(isGlucose ? GLUCOSE_GROUPS[row.context] : MEASURE_NAMES[row.measure]),
    count: row.count,
    min: shown(row.min),
    average: shown(row.average),
    max: shown(row.max),
  };
}
