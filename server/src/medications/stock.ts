import { localDateOf } from '@companion/core/calendar';
import { doseDaysFrom } from '@companion/core/dose-days';
import { DAY, timeBetween } from '@companion/core/durations';

import { type Schedule, slotsOn } from '../doses/schedule.ts';

/** A stock that outlasts this many days of doses needs no date. */
const DOSE_DAYS_COUNTED = 1000;

export interface Stocked extends Schedule {
  unitsPerDose: number;
  stockLeft: number | null;
  /** The first dose that has yet to come out of the stock. */
  nextDoseAt: string | null;
}

/** The time of the first dose that the stock won't cover, if every dose is taken. */
export function runsOutAt(medication: Stocked): string | null {
  const { stockLeft, nextDoseAt, unitsPerDose, times, timeZone } = medication;
  if (stockLeft === null || nextDoseAt === null) return null;

  const firstDay = localDateOf(nextDoseAt, timeZone);
  const behind = slotsOn(medication, firstDay).filter((slot) => slot.scheduledAt < nextDoseAt);
  const covered = behind.length + Math.floor(Number((stockLeft / unitsPerDose).toFixed(6)));
  const wholeDays = Math.floor(covered / times.length);
  if (wholeDays > DOSE_DAYS_COUNTED || times.length === 0) return null;

  const lastDay = doseDaysFrom(medication, firstDay).drop(wholeDays).next().value;
  const slots = lastDay ? slotsOn(medication, lastDay) : [];
  return (slots[covered % times.length] ?? slots.at(-1))?.scheduledAt ?? null;
}

export function daysLeftOf(medication: Stocked, now: string): number | null {
  const end = runsOutAt(medication);
  return end === null ? null : Math.max(0, Math.floor(timeBetween(now, end) / DAY));
}
