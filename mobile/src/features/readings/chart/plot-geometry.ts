import { shareOf } from '@companion/core/chart-axes';
import type { Chart } from '@companion/core/reading-chart';
import type { Reading } from '@companion/core/readings';

export interface Size {
  width: number;
  height: number;
}

/** Room at each side for a marker that stands at the very start or end. */
export const SIDE_GUTTER = 8;

export type Plot = ReturnType<typeof plotOf>;

/** Where a chart's times and values fall in a box of this size. */
export function plotOf(chart: Chart, { width, height }: Size) {
  // The labels share the height equally, and each has its grid line through its middle.
  const topGutter = height / chart.values.ticks.length / 2;
  const x = (timestamp: number) =>
    SIDE_GUTTER + shareOf(timestamp, chart.time) * (width - 2 * SIDE_GUTTER);
  const y = (value: number) =>
    topGutter + (1 - shareOf(value, chart.values)) * (height - 2 * topGutter);

  function readingNearest(touchX: number): Reading {
    const distance = ({ takenAt }: Reading) => Math.abs(x(Date.parse(takenAt)) - touchX);
    return chart.readings.reduce((best, next) => (distance(next) <= distance(best) ? next : best));
  }

  return { chart, width, height, topGutter, x, y, readingNearest };
}
