import { addDays, localDateOf } from '@companion/core/calendar';

export const DAYS_OF_HISTORY = 90;

export type Span = ReturnType<typeof spanUntil>;

export function spanUntil(now: string, timeZone: string) {
  const today = localDateOf(now, timeZone);
  return { now, today, firstDay: addDays(today, -DAYS_OF_HISTORY) };
}
