import { CHARTED_MEASURES } from '@companion/core/reading-chart';
import { statisticsOf } from '@companion/core/reading-statistics';
import type { Measure } from '@companion/core/readings';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { MEASURE_NAMES, TYPE_NAMES } from '../reading-names';
import { useReadingText } from '../use-reading-text';
import type { Trend } from '../use-trend';

/** What a screen reader says in place of the picture. The list below it has every reading. */
export function useChartSummary({ type, days, readings }: Trend): string {
  const { t } = useLingui();
  const { number, unit } = useReadingText(type);

  function describeLine(measure: Measure): string[] {
    const statistics = statisticsOf(readings, measure);
    const start = readings.at(0)?.[measure];
    const end = readings.at(-1)?.[measure];
    if (!statistics || !start || !end) return [];

    const line = t(MEASURE_NAMES[measure]);
    const first = number(start);
    const last = number(end);
    const lowest = number(statistics.min);
    const highest = number(statistics.max);
    return [
      t`${line} starts at ${first}, ends at ${last} and ranges from ${lowest} to ${highest} ${unit}.`,
    ];
  }

  const subject = t(TYPE_NAMES[type]);
  const count = readings.length;
  return [
    t`${subject}: chart of the last ${days} days, with ${plural(count, { one: '# reading', other: '# readings' })}.`,
    ...CHARTED_MEASURES[type].flatMap(describeLine),
  ].join(' ');
}
