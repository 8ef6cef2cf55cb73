import { addDays, instantOf, localDateOf } from '@companion/core/calendar';
import { daysEndingOn, USUAL_SUMMARY_DAYS } from '@companion/core/summary';

import type { RelativeRow } from '../access.ts';

export type Scope = ReturnType<typeof scopeOf>;

/** Whom and what time a summary covers: as the relative's dates, and as instants. */
export function scopeOf(
  { id: relativeId, timeZone, createdAt }: RelativeRow,
  asked: { from?: string; to?: string },
  now: string,
) {
  const today = localDateOf(now, timeZone);
  const to = asked.to ?? (asked.from ? addDays(asked.from, USUAL_SUMMARY_DAYS - 1) : today);
  const from = asked.from ?? daysEndingOn(to, USUAL_SUMMARY_DAYS).from;
  const startsAt = instantOf(from, '00:00', timeZone);
  const endsAt = instantOf(addDays(to, 1), '00:00', timeZone);
  const addedOn = localDateOf(createdAt, timeZone);
  return { relativeId, timeZone, addedOn, now, today, from, to, startsAt, endsAt };
}
