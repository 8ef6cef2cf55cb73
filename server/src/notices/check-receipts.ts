import { DAY, MINUTE, shifted } from '@companion/core/durations';

import { isAmong } from '../database/is-among.ts';
import { inChunks } from '../jobs/in-chunks.ts';
import type { Services } from '../services.ts';
import { forgetPushTokens } from './push-tokens.ts';

const RECEIPT_READY_AFTER = 15 * MINUTE;
const RECEIPT_GONE_AFTER = DAY;
const TICKETS_A_BATCH = 900;

/** Learns from the push service's receipts which tokens are dead, and removes them. */
export async function checkReceipts({ db, clock, pushSender }: Services): Promise<void> {
  const now = clock.now();
  const forgetTickets = db.deleteFrom('pushTickets');
  await forgetTickets.where('sentAt', '<', shifted(now, -RECEIPT_GONE_AFTER)).execute();

  const ready = db
    .selectFrom('pushTickets')
    .select(['id', 'token'])
    .where('sentAt', '<=', shifted(now, -RECEIPT_READY_AFTER))
    .orderBy('sentAt')
    .limit(TICKETS_A_BATCH);

  await inChunks(async () => {
    const tickets = await ready.execute();
    await forgetPushTokens(db, await pushSender.findDeadTokens(tickets));
    const ids = tickets.map(({ id }) => id);
    await forgetTickets.where(isAmong('id', ids)).execute();
    return ids.length;
  });
}
