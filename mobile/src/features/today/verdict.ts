import { deadlineOf } from '@companion/core/dose-windows';
import type { Dose } from '@companion/core/doses';
import { DAY, timeBetween } from '@companion/core/durations';

import { isExpected, stateOf } from '@/features/doses/dose-state';
import { REFRESH_EVERY, type RecentDoses } from '@/features/doses/queries';

const TRUSTED_FOR = 2 * REFRESH_EVERY;

/** The answer to "is all well today?". */
export type Verdict =
  | { kind: 'missed'; doses: Dose[] }
  | { kind: 'unknown'; maybeMissed: number }
  | { kind: 'due'; dose: Dose }
  | { kind: 'nothingYet' | 'wellSoFar'; next: Dose }
  | { kind: 'nothingToday' | 'allTaken'; next?: Dose };

interface Present {
  now: Date;
  today: string;
}

/** Whether time alone has overtaken what the server last said. */
export function isOutdated({ date, fetchedAt, doses }: RecentDoses, { now, today }: Present) {
  const hasRunOutSince = (dose: Dose) =>
    stateOf(dose, now) === 'unknown' && deadlineOf(dose) > fetchedAt;
  return date < today || timeBetween(fetchedAt, now) > TRUSTED_FOR || doses.some(hasRunOutSince);
}

export function verdictOf(recent: RecentDoses, present: Present, isInTouch: boolean): Verdict {
  const { doses } = recent;
  const { now } = present;

  const missed = recentlyMissed(recent, now);
  if (missed.length > 0) return { kind: 'missed', doses: missed };

  if (!isInTouch || isOutdated(recent, present)) {
    const maybeMissed = doses.filter((dose) => stateOf(dose, now) === 'unknown').length;
    return { kind: 'unknown', maybeMissed };
  }
  return progressOf(doses.filter(isExpected), present);
}

export function recentlyMissed({ doses, fetchedAt }: RecentDoses, now: Date): Dose[] {
  return doses.filter(
    (dose) => wasUnconfirmed(dose, fetchedAt) && timeBetween(dose.scheduledAt, now) < DAY,
  );
}

// The server marks a dose missed up to a minute after its deadline.
function wasUnconfirmed(dose: Dose, fetchedAt: string): boolean {
  return dose.status === 'missed' || (dose.status === 'pending' && deadlineOf(dose) <= fetchedAt);
}

function progressOf(doses: Dose[], { now, today }: Present): Verdict {
  const next = doses.find(({ status }) => status === 'pending');
  const hasTakenAny = doses.some((dose) => dose.localDate === today && dose.status === 'taken');

  if (next && next.scheduledAt <= now.toISOString()) return { kind: 'due', dose: next };
  if (next?.localDate === today) return { kind: hasTakenAny ? 'wellSoFar' : 'nothingYet', next };
  return { kind: hasTakenAny ? 'allTaken' : 'nothingToday', next };
}
