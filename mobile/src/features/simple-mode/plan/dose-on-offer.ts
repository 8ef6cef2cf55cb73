import { askedUntil, deadlineOf, LATE_TAP_LIMIT } from '@companion/core/dose-windows';
import type { PlannedDose } from '@companion/core/doses';
import { DAY, HOUR, MINUTE, shifted, timeBetween } from '@companion/core/durations';

const EARLIEST_APPEARANCE = HOUR;

export interface Offer {
  dose: PlannedDose;
  /** A missed dose is asked about, never asked for. */
  isMissed: boolean;
  /** Among the doses of its time, as in "2 of 3". */
  position: number;
  count: number;
}

export function isUnanswered({ status }: PlannedDose): boolean {
  return status === 'pending' || status === 'missed';
}

/** The one dose on the screen: the earliest that is due, or else the earliest missed one. */
export function doseOnOffer(doses: PlannedDose[], now: string): Offer | null {
  const open = openDoses(doses, now);
  const dose = open.find((candidate) => !isMissed(candidate, now)) ?? open[0];
  if (!dose) return null;

  const ofItsTime = dosesAt(dose.scheduledAt, doses);
  const taken = ofItsTime.filter(({ status }) => status === 'taken');
  return {
    dose,
    isMissed: isMissed(dose, now),
    position: taken.length + 1,
    count: ofItsTime.length,
  };
}

/** Those that have appeared and not yet left. */
export function openDoses(doses: PlannedDose[], now: string): PlannedDose[] {
  const earliest = shifted(now, -LATE_TAP_LIMIT);
  const latest = shifted(now, EARLIEST_APPEARANCE);
  return doses
    .filter((dose) => earliest < dose.scheduledAt && dose.scheduledAt <= latest)
    .filter(isUnanswered)
    .filter((dose) => appearsAt(dose, doses) <= now && !hasLeft(dose, doses, now));
}

/** The doses of one time, leaving out those that a caregiver has skipped. */
export function dosesAt(instant: string, doses: PlannedDose[]): PlannedDose[] {
  return doses.filter(({ scheduledAt, status }) => scheduledAt === instant && status !== 'skipped');
}

function isMissed(dose: PlannedDose, now: string): boolean {
  return dose.status === 'missed' || now >= deadlineOf(dose);
}

/** Never before halfway from the previous dose time, so that spaced medicines stay spaced. */
function appearsAt({ scheduledAt, missedAfterMin }: PlannedDose, doses: PlannedDose[]): string {
  const previous = doses.findLast(
    (other) => other.scheduledAt < scheduledAt && other.status !== 'skipped',
  );
  const halfGap = previous ? timeBetween(previous.scheduledAt, scheduledAt) / 2 : Infinity;
  return shifted(scheduledAt, -Math.min(missedAfterMin * MINUTE, EARLIEST_APPEARANCE, halfGap));
}

function hasLeft(dose: PlannedDose, doses: PlannedDose[], now: string): boolean {
  const dayLater = shifted(dose.scheduledAt, DAY);
  const later = doses.filter(
    ({ scheduledAt }) => dose.scheduledAt < scheduledAt && scheduledAt <= dayLater,
  );
  // A taken dose has appeared, whatever the time by a clock that was set back since.
  const isOvertaken = later
    .filter(({ medicationId }) => medicationId === dose.medicationId)
    .some((next) => next.status === 'taken' || appearsAt(next, doses) <= now);
  if (isOvertaken) return true;

  // A taper's next step is another medication with the same name.
  const next = later.find(
    ({ medicationId, name }) => medicationId === dose.medicationId || name === dose.name,
  );
  return isMissed(dose, now) && now >= askedUntil(dose, next?.scheduledAt ?? null);
}
