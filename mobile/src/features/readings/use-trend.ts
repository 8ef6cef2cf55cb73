import { addDays, instantOf } from '@companion/core/calendar';
import { type Chart, chartOf } from '@companion/core/reading-chart';
import type { Reading, ReadingType } from '@companion/core/readings';
import { useMemo } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { useToday } from '@/features/relatives/use-today';

export interface Trend {
  type: ReadingType;
  days: number;
  /** All of them, oldest first. */
  readings: Reading[];
  chart: Chart | null;
}

/** One type of reading over the relative's last days, today included. */
export function useTrend(recent: Reading[] | undefined, type: ReadingType, days: number): Trend {
  const { timeZone, glucoseUnit: unit } = useRelative();
  const to = useToday();

  return useMemo(() => {
    const from = addDays(to, 1 - days);
    const start = instantOf(from, '00:00', timeZone);
    const readings = recent?.filter((one) => one.type === type && one.takenAt >= start) ?? [];
    return { type, days, readings, chart: chartOf(readings, { type, unit, from, to, timeZone }) };
  }, [recent, type, days, to, timeZone, unit]);
}
