import { deadlineOf } from '@companion/core/dose-windows';
import type { Dose, DoseStatus } from '@companion/core/doses';

export type DoseState = DoseStatus | 'unknown';

/** A dose that is still pending past its deadline is old news: by now it is taken or missed. */
export function stateOf(dose: Dose, now: Date): DoseState {
  const isOldNews = dose.status === 'pending' && deadlineOf(dose) <= now.toISOString();
  return isOldNews ? 'unknown' : dose.status;
}

/** Whether it counts in "2 of 4 taken". */
export function isExpected(dose: Dose): boolean {
  return !dose.asNeeded && dose.status !== 'skipped';
}
