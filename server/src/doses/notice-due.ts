import { sql } from 'kysely';

import { dosesIn, noticesToPhones } from '../notices/write-notices.ts';
import type { Services } from '../services.ts';
import { updateAndNotice } from './update-and-notice.ts';

/** Tells each relative's phone of the doses whose time has come. */
export function noticeDue(services: Services): Promise<void> {
  const now = services.clock.now();
  return updateAndNotice(services, {
    pick: sql`status = 'pending' and not due_noticed and scheduled_at <= ${now} order by scheduled_at`,
    set: sql`due_noticed = true`,
    notices: noticesToPhones({ type: 'dose_due', now, about: dosesIn('updated') }),
  });
}
