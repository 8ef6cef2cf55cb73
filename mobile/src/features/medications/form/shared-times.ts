import { addDays } from '@companion/core/calendar';
import { doseDaysFrom, isDoseDay } from '@companion/core/dose-days';
import { earlierOf, laterOf } from '@companion/core/durations';
import { MAX_DAYS_BETWEEN_DOSES, type Prescription } from '@companion/core/medications';

const ignoringCaseAndAccents = new Intl.Collator('en', { sensitivity: 'base' });

/** The times at which two entries of one name would both be asked for, within a year. */
export function sharedTimes(one: Prescription, other: Prescription, today: string): string[] {
  if (ignoringCaseAndAccents.compare(one.name, other.name) !== 0) return [];

  const from = [one.startDate, other.startDate].reduce(laterOf, today);
  const horizon = addDays(from, MAX_DAYS_BETWEEN_DOSES);
  const days = [
    ...doseDaysFrom({ ...one, endDate: earlierOf(one.endDate ?? horizon, horizon) }, from),
  ];
  const shareADay = days.some((day) => isDoseDay(other, day));
  return shareADay ? one.times.filter((time) => other.times.includes(time)) : [];
}
