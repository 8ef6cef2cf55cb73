import { HOUR, MINUTE, shifted, timeBetween } from './durations.ts';

/** How long after its time a dose can still be confirmed by the relative. */
export const LATE_TAP_LIMIT = 12 * HOUR;

interface TimedDose {
  scheduledAt: string;
  missedAfterMin: number;
}

/** The earliest that a dose can be confirmed. */
export function opensAt(dose: TimedDose): string {
  return shifted(dose.scheduledAt, -dose.missedAfterMin * MINUTE);
}

/** When an unconfirmed dose becomes missed. */
export function deadlineOf(dose: TimedDose): string {
  return shifted(dose.scheduledAt, dose.missedAfterMin * MINUTE);
}

/** Until when the relative is asked about a missed dose: halfway to that medication's next one. */
export function askedUntil(
  dose: Pick<TimedDose, 'scheduledAt'>,
  nextDoseAt: string | null,
): string {
  const halfway = nextDoseAt ? timeBetween(dose.scheduledAt, nextDoseAt) / 2 : Infinity;
  return shifted(dose.scheduledAt, Math.min(halfway, LATE_TAP_LIMIT));
}
