import type { PushRegistration } from '@companion/core/notices';

import type { Caregiver } from '../callers.ts';
import type { Services } from '../services.ts';
import { savePushToken } from './push-tokens.ts';

export function registerForPushes(
  { db, clock }: Services,
  caregiver: Caregiver,
  { token, language, ...format }: PushRegistration,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('caregivers').set({ language }).where('id', '=', caregiver.id).execute();
    await trx
      .insertInto('noticeFormats')
      .values({ ...format, caregiverId: caregiver.id })
      .onConflict((conflict) => conflict.column('caregiverId').doUpdateSet(format))
      .execute();
    if (token) await savePushToken(trx, caregiver, token, clock.now());
  });
}
