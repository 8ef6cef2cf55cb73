import { timeBetween } from '@companion/core/durations';

import { type Schedule, type Slot, slotsFrom, slotsOn, usualGapBefore } from './schedule.ts';

/**
 * Where a changed schedule may begin without doubling a dose. `kept` are the latest doses that
 * were already due or taken, in order.
 */
export function firstSafeSlot(schedule: Schedule, kept: Slot[], from: string): Slot | undefined {
  const last = kept.at(-1);
  return slotsFrom(schedule, from).find(
    (slot) => !isUsedUp(schedule, slot, kept) && !(last && followsTooSoon(schedule, slot, last)),
  );
}

/** A day's doses use up its first times: moving a taken 08:00 to 21:00 adds nothing today. */
function isUsedUp(schedule: Schedule, slot: Slot, kept: Slot[]): boolean {
  // After a flight west, a day that is already over can come round again.
  if (kept.some((dose) => dose.localDate > slot.localDate)) return true;

  const used = kept.filter((dose) => dose.localDate === slot.localDate).length;
  return slotsOn(schedule, slot.localDate)
    .slice(0, used)
    .some(({ localTime }) => localTime === slot.localTime);
}

/** Less than half the usual gap: moving a taken 23:30 to 00:30 adds nothing tonight. */
export function followsTooSoon(schedule: Schedule, slot: Slot, earlier: Slot): boolean {
  return timeBetween(earlier.scheduledAt, slot.scheduledAt) < usualGapBefore(schedule, slot) / 2;
}
