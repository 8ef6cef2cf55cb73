import { MAILED_CODE_DIGITS, MAILED_CODE_MINUTES } from '@companion/core/accounts';
import { MINUTE, shifted } from '@companion/core/durations';

import { insist } from '../database/insist.ts';
import type { Services } from '../services.ts';
import { keyedHash, randomCode } from '../tokens.ts';
import { codeMail } from './code-mail.ts';
import { causeOfFailure } from './mailer.ts';

const RETRY_AFTER = MINUTE;

/** Sends the codes that are waiting. What fails stays in the table for a later run. */
export async function sendMail(services: Services, stopping?: AbortSignal): Promise<void> {
  const { db, clock, mailer, log } = services;
  const startedAt = clock.now();

  while (!stopping?.aborted) {
    const claimed = await claimNext(services, startedAt);
    if (!claimed) return;
    try {
      await mailer.send(claimed.mail);
    } catch (error) {
      const cause = causeOfFailure(error);
      log.warn({ err: error, cause }, 'A mail was not sent');
      if (cause === 'outage') return;
      if (cause === 'recipientBusy') continue;
    }
    await insist(db.updateTable('mailedCodes').set({ sendAt: null }).where('id', '=', claimed.id));
  }
}

/** The code is drawn only now, so it is never stored readable and no outage shortens its life. */
async function claimNext({ db, clock, config }: Services, dueBy: string) {
  const now = clock.now();
  const code = randomCode('0123456789', MAILED_CODE_DIGITS);
  const next = db
    .selectFrom('mailedCodes')
    .select('id')
    .where('sendAt', '<=', dueBy)
    // Whoever waits for a reset can't sign in meanwhile.
    .orderBy((eb) => eb('purpose', '=', 'resetPassword'), 'desc')
    .orderBy('sendAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  const row = await db
    .updateTable('mailedCodes')
    .from('caregivers')
    .set({
      sendAt: shifted(now, RETRY_AFTER),
      codeHash: keyedHash(config, code),
      expiresAt: shifted(now, MAILED_CODE_MINUTES * MINUTE),
    })
    .where('mailedCodes.id', '=', next)
    .whereRef('caregivers.id', '=', 'mailedCodes.caregiverId')
    .returning(['mailedCodes.id', 'mailedCodes.email', 'purpose', 'language'])
    .executeTakeFirst();
  return row && { id: row.id, mail: codeMail(row, code) };
}
