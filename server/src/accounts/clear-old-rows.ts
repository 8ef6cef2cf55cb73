import { DAY, shifted } from '@companion/core/durations';

import type { Services } from '../services.ts';
import { SESSION_IDLE_LIMIT } from './sessions.ts';

const GIVE_UP_MAIL_AFTER = 7 * DAY;

/** An expired session's push token stays, so that its caregiver still gets alerts. */
export async function clearOldAccountRows({ db, clock, announcer }: Services): Promise<void> {
  const now = clock.now();
  const expired = await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', shifted(now, -SESSION_IDLE_LIMIT))
    .returning('caregiverId')
    .execute();
  announcer.accessChanged(expired.map(({ caregiverId }) => caregiverId));

  await db.deleteFrom('challenges').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('tryCounters').where('resetsAt', '<=', now).execute();
  await db
    .deleteFrom('mailedCodes')
    .where((eb) =>
      eb.or([
        eb('sendAt', 'is', null).and('expiresAt', '<=', now),
        eb('requestedAt', '<=', shifted(now, -GIVE_UP_MAIL_AFTER)),
      ]),
    )
    .execute();
}
