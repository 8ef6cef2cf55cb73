import { IN_THE_FUTURE, isInTheFuture } from '@companion/core/readings';

import type { Caller } from '../callers.ts';
import { Refusal } from '../refusal.ts';

/**
 * No reading is stored in the future. A caregiver chose the time and can mend it. The relative did
 * not, and a fast clock on their phone must not cost them the reading.
 */
export function timeToStore(caller: Caller, takenAt: string, now: string): string {
  if (caller.kind === 'caregiver' && isInTheFuture(takenAt, now)) {
    throw new Refusal(400, 'in_the_future', IN_THE_FUTURE, { field: 'takenAt' });
  }
  return takenAt < now ? takenAt : now;
}
