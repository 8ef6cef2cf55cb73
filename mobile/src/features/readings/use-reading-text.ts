import { CHARTED_MEASURES } from '@companion/core/reading-chart';
import type { Measure, Reading, ReadingType } from '@companion/core/readings';

import { useRelative } from '@/features/relatives/current-relative';
import { useFormat } from '@/ui/use-format';
import { useNow } from '@/ui/use-now';

import { glucoseText, PRESSURE_UNIT } from './reading-names';

/** Writes one type of reading in the relative's unit and time. */
export function useReadingText(type: ReadingType) {
  const { glucoseUnit, timeZone } = useRelative();
  const format = useFormat(timeZone);
  const now = useNow();

  function number(stored: number): string {
    return type === 'glucose' ? glucoseText(stored, glucoseUnit, format) : format.number(stored, 0);
  }

  /** "112", or "130/85". */
  function numbers(valueOf: (measure: Measure) => number | null | undefined): string {
    const values = CHARTED_MEASURES[type].flatMap((measure) => valueOf(measure) ?? []);
    return values.map(number).join('/');
  }

  return {
    unit: type === 'glucose' ? glucoseUnit : PRESSURE_UNIT,
    number,
    numbers,
    value: (reading: Reading) => numbers((measure) => reading[measure]),
    when: (reading: Reading) => format.dayAndTime(reading.takenAt, now),
  };
}
