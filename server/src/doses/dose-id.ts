import { v5 } from 'uuid';

import type { Slot } from './schedule.ts';

/** Changing it would give every planned dose a second id. */
const DOSE_NAMESPACE = '6f1b0c5e-3d7a-4e0b-9c41-8a52d7e9b3f6';

/** Derived, so that a phone can confirm a dose whose row doesn't exist yet. */
export function doseIdOf(medicationId: string, { localDate, localTime }: Slot): string {
  return v5(`${medicationId} ${localDate} ${localTime}`, DOSE_NAMESPACE);
}
