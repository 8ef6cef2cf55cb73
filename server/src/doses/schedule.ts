import { addDays, localDateOf } from '@companion/core/calendar';
import { doseDaysFrom, fitsRhythm, isDoseDay, isInCourse } from '@companion/core/dose-days';
import { timeBetween } from '@companion/core/durations';
import type { Prescription } from '@companion/core/medications';

import { zonedInstant } from './zoned-instant.ts';

export interface Schedule extends Omit<Prescription, 'name' | 'doseText'> {
  timeZone: string;
}

/** A moment at which a schedule calls for a dose. */
export interface Slot {
  localDate: string;
  localTime: string;
  scheduledAt: string;
}

/** The slots at or after an instant, in order. Endless, unless the course has an end. */
export function* slotsFrom(schedule: Schedule, from: string): Generator<Slot, undefined> {
  // A clock change can push the last dose of the day before past midnight.
  const dayBefore = addDays(localDateOf(from, schedule.timeZone), -1);
  for (const date of doseDaysFrom(schedule, dayBefore)) {
    yield* timesOn(schedule, date).filter((slot) => slot.scheduledAt >= from);
  }
}

export function slotsOn(schedule: Schedule, date: string): Slot[] {
  return isDoseDay(schedule, date) ? timesOn(schedule, date) : [];
}

export function lastSlotOf(schedule: Schedule): Slot | undefined {
  for (let date = schedule.endDate; date && isInCourse(schedule, date); date = addDays(date, -1)) {
    if (fitsRhythm(schedule, date)) return timesOn(schedule, date).at(-1);
  }
  return undefined;
}

/** The time since the slot before, as if the schedule, which must have times, had always run. */
export function usualGapBefore(schedule: Schedule, slot: Slot): number {
  for (let date = slot.localDate; ; date = addDays(date, -1)) {
    const slots = fitsRhythm(schedule, date) ? timesOn(schedule, date) : [];
    const previous = slots.findLast(({ scheduledAt }) => scheduledAt < slot.scheduledAt);
    if (previous) return timeBetween(previous.scheduledAt, slot.scheduledAt);
  }
}

export function byTime(one: { scheduledAt: string }, other: { scheduledAt: string }): number {
  return timeBetween(other.scheduledAt, one.scheduledAt);
}

export function nearestTo<Timed extends Pick<Slot, 'scheduledAt'>>(instant: string, all: Timed[]) {
  const distance = ({ scheduledAt }: Timed) => Math.abs(timeBetween(instant, scheduledAt));
  return all.toSorted((one, other) => distance(one) - distance(other)).at(0);
}

function timesOn({ times, timeZone }: Schedule, localDate: string): Slot[] {
  // When the clocks skip from 02:00 to 03:00, 02:30 lands on 03:30, and the two make one dose.
  const byInstant = new Map<string, Slot>();
  for (const localTime of times) {
    const scheduledAt = zonedInstant(localDate, localTime, timeZone);
    byInstant.set(scheduledAt, { localDate, localTime, scheduledAt });
  }
  return [...byInstant.values()].sort(byTime);
}
