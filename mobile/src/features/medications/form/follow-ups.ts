import { addDays } from '@companion/core/calendar';
import { doseDaysFrom } from '@companion/core/dose-days';
import { laterOf } from '@companion/core/durations';
import { EVERY_WEEKDAY, type Medication } from '@companion/core/medications';

import { BLANK, type MedicationValues } from './values';

// These give what a new medication changes in the one that it is filled in from.

// Another dose may mean other tablets, so the count doesn't carry over.
const ANOTHER_DOSE = {
  doseText: BLANK.doseText,
  stockCount: BLANK.stockCount,
  unitsPerDose: BLANK.unitsPerDose,
  paused: false,
};

/** The next step of a taper. It starts on a day that the old one would have, to keep its rhythm. */
export function continuationOf(old: Medication, today: string): Partial<MedicationValues> {
  const earliest = addDays(laterOf(today, old.endDate ?? old.startDate), 1);
  return { ...ANOTHER_DOSE, startDate: doseDayFrom(old, earliest), endDate: null };
}

export function hasOtherDays(values: Pick<MedicationValues, 'frequency' | 'everyNDays'>): boolean {
  const isEveryOtherDay = values.frequency === 'interval' && Number(values.everyNDays) === 2;
  return values.frequency === 'weekdays' || isEveryOtherDay;
}

export function otherDaysOf(first: Medication, today: string): Partial<MedicationValues> {
  const earliest = laterOf(today, first.startDate);
  if (first.everyNDays === 2) {
    const daysInBetween = { ...first, startDate: addDays(first.startDate, 1) };
    return { ...ANOTHER_DOSE, startDate: doseDayFrom(daysInBetween, earliest) };
  }
  const weekdays = EVERY_WEEKDAY.filter((weekday) => !first.weekdays.includes(weekday));
  return { ...ANOTHER_DOSE, startDate: earliest, weekdays };
}

function doseDayFrom(medication: Medication, date: string): string {
  return doseDaysFrom({ ...medication, endDate: null }, date).next().value ?? date;
}
