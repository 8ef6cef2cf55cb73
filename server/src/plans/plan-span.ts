import { utcOffsetOf } from '@companion/core/calendar';
import { MINUTE } from '@companion/core/durations';
import type { Plan } from '@companion/core/plans';
import { Temporal } from 'temporal-polyfill';

/** Whose plan it is, and the stretch of time that it covers. */
export interface PlanSpan {
  relativeId: string;
  timeZone: string;
  madeAt: string;
  until: string;
}

/** With these the phone tells the relative's time by adding, whatever zones its system knows. */
export function clocksOver(span: PlanSpan): Pick<Plan, 'utcOffsetMin' | 'clockChange'> {
  const atStart = utcOffsetOf(span.madeAt, span.timeZone) / MINUTE;
  const atEnd = utcOffsetOf(span.until, span.timeZone) / MINUTE;
  // Looking for a zone's next change is slow where none is coming.
  const at = atStart === atEnd ? null : nextClockChange(span);
  return { utcOffsetMin: atStart, clockChange: at ? { at, utcOffsetMin: atEnd } : null };
}

function nextClockChange({ madeAt, timeZone }: PlanSpan): string | null {
  const start = Temporal.Instant.from(madeAt).toZonedDateTimeISO(timeZone);
  const change = start.getTimeZoneTransition('next');
  return change && new Date(change.epochMilliseconds).toISOString();
}
