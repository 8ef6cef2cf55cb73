import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { insist } from '../database/insist.ts';
import { isAmong } from '../database/is-among.ts';
import type { Services } from '../services.ts';
import { dueMissedNotices, dueOtherNotices, isInNextBatch } from './due-notices.ts';
import { handOver, nextTryAt } from './hand-over.ts';
import { planPushes } from './plan-pushes.ts';
import { readPushFacts } from './push-facts.ts';
import { wakePhones } from './wake-phones.ts';

type Batch = () => Promise<void>;

/**
 * Pushes all that is due, a batch at a time. A run that finds another one sending leaves the work to
 * it, which is safe because each looks again after every batch.
 */
export async function sendPushes(services: Services, stopping?: AbortSignal): Promise<void> {
  let batch = await mostUrgentBatch(services);
  while (batch && !stopping?.aborted && (await runAlone(services.db, batch))) {
    batch = await mostUrgentBatch(services);
  }
}

async function mostUrgentBatch(services: Services): Promise<Batch | undefined> {
  const now = services.clock.now();
  const [missed, others] = [dueMissedNotices(now), dueOtherNotices(now)];
  const oldest = await services.db
    .selectNoFrom([
      sql`(select min(push_due_at) from notices where ${missed})`.as('missed'),
      sql`(select min(wake_due_at) from devices where wake_due_at <= ${now})`.as('wakeUp'),
      sql`(select min(push_due_at) from notices where ${others})`.as('other'),
    ])
    .executeTakeFirstOrThrow();

  if (oldest.missed) return () => pushNotices(services, missed);
  if (oldest.wakeUp) return () => wakePhones(services);
  return oldest.other ? () => pushNotices(services, others) : undefined;
}

/**
 * The push service's limit is for all our processes together, so they take turns, and a turn is the
 * claim on its batch. The transaction holds nothing else: no row stays locked while we send, and a
 * process that dies or hangs loses the turn with its batch still due.
 */
function runAlone(db: Database, batch: Batch): Promise<boolean> {
  return db.transaction().execute(async (turn) => {
    const { isOurs } = await turn
      .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock(hashtext('pushes'))`.as('isOurs'))
      .executeTakeFirstOrThrow();
    if (isOurs) await batch();
    return isOurs;
  });
}

async function pushNotices(services: Services, due: RawBuilder<boolean>): Promise<void> {
  const { db, clock } = services;
  const notices = await readPushFacts(db, isInNextBatch(due, clock.now()));
  const planned = planPushes(notices, clock.now());
  const pushes = planned.map(({ push }) => push);
  const failed = await handOver(services, pushes);

  const tried = notices.map(({ id }) => id);
  const toRetry = planned.flatMap(({ push, noticeIds }) => (failed.has(push) ? noticeIds : []));
  const retryAt = nextTryAt('pushAttempts', clock.now());
  const recordTry = db
    .updateTable('notices')
    .set({
      pushDueAt: sql`case when ${isAmong('id', toRetry)} then ${retryAt} end`,
      pushAttempts: sql`push_attempts + 1`,
    })
    .where(isAmong('id', tried))
    .where('pushDueAt', '<=', clock.now());
  await insist(recordTry);
}
