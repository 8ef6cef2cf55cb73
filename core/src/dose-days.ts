import { addDays, daysBetween, weekdayOf } from './calendar.ts';
import { laterOf } from './durations.ts';
import type { Prescription } from './medications.ts';

type Course = Omit<Prescription, 'name' | 'doseText' | 'times'>;

export function isInCourse({ asNeeded, startDate, endDate }: Course, date: string): boolean {
  return !asNeeded && startDate <= date && (endDate === null || date <= endDate);
}

export function fitsRhythm({ everyNDays, startDate, weekdays }: Course, date: string): boolean {
  return (
    weekdays.includes(weekdayOf(date)) && daysBetween(startDate, date) % (everyNDays ?? 1) === 0
  );
}

export function isDoseDay(course: Course, date: string): boolean {
  return isInCourse(course, date) && fitsRhythm(course, date);
}

/** Endless, unless the course has an end. */
export function* doseDaysFrom(course: Course, firstDate: string): Generator<string, undefined> {
  let date = laterOf(firstDate, course.startDate);
  for (; isInCourse(course, date); date = addDays(date, 1)) {
    if (fitsRhythm(course, date)) yield date;
  }
}
