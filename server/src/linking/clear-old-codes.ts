import { DAY, shifted } from '@companion/core/durations';

import type { Services } from '../services.ts';

/** Until then, whoever types a code is told that it expired, not that it is wrong. */
const KEEP_EXPIRED_CODES = 7 * DAY;
/** Well past the end of its last plan, so that it has time to hand in its taps. */
const KEEP_REPLACED_PHONES = 90 * DAY;

/** Clears expired codes, and the tokens of phones that were replaced long ago. */
export async function clearOldCodes({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('oneTimeCodes')
    .where('expiresAt', '<', shifted(now, -KEEP_EXPIRED_CODES))
    .execute();
  await db
    .deleteFrom('devices')
    .where('revokedAt', '<', shifted(now, -KEEP_REPLACED_PHONES))
    .execute();
}
