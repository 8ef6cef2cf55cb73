import { addDays, daysBetween, instantOf } from './calendar.ts';

export interface Axis {
  min: number;
  max: number;
  /** Where the labels stand, in rising order. */
  ticks: number[];
}

/** How far along an axis a value stands, from 0 to 1. */
export function shareOf(value: number, { min, max }: Axis): number {
  return (value - min) / (max - min);
}

const ROUND_STEPS = [1, 2, 5, 10, 20, 50, 100];
const LARGEST_STEP = 200;
const MOST_STEPS = 5;

/** Whole, round ticks that reach past the values on both sides, even when those are all equal. */
export function valueAxis(values: number[]): Axis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  // Without some room, a difference of one or two would fill the chart and look like a leap.
  const room = highest / 20;
  const below = (step: number) => Math.max(0, Math.floor((lowest - room) / step));
  const stepCount = (step: number) => Math.ceil((highest + room) / step) - below(step);

  const step = ROUND_STEPS.find((step) => stepCount(step) <= MOST_STEPS) ?? LARGEST_STEP;
  const min = below(step) * step;
  const ticks = Array.from({ length: stepCount(step) + 1 }, (_, index) => min + index * step);
  return { min, max: Math.max(...ticks), ticks };
}

export interface Period {
  /** The relative's dates, both included. */
  from: string;
  to: string;
  timeZone: string;
}

/** Whole days in milliseconds, with a tick at noon of the first, the middle and the last. */
export function timeAxis({ from, to, timeZone }: Period): Axis {
  const at = (date: string, time: string) => Date.parse(instantOf(date, time, timeZone));
  const middle = addDays(from, Math.round(daysBetween(from, to) / 2));
  return {
    min: at(from, '00:00'),
    max: at(addDays(to, 1), '00:00'),
    ticks: [...new Set([from, middle, to])].map((date) => at(date, '12:00')),
  };
}
