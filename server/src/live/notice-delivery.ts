import { MINUTE, shifted } from '@companion/core/durations';
import { type NotNull, sql } from 'kysely';

import { isAmong } from '../database/is-among.ts';
import { describeNotice } from '../notices/describe-notice.ts';
import { selectNoticeFacts } from '../notices/notice-facts.ts';
import type { Services } from '../services.ts';
import type { Listeners } from './listeners.ts';

/** A notice bears the time at which its job began, and is committed some while later. */
const LONGEST_COMMIT_DELAY = 2 * MINUTE;

/** Sends each notice to its recipient's sockets on this process, once. */
export function createNoticeDelivery({ db, preparedDb, clock }: Services, listeners: Listeners) {
  /** The creation times of the notices that were sent and that a sweep could still find. */
  const sent = new Map<number, string>();
  let sweepFrom = clock.now();

  async function send(ids: number[]) {
    if (ids.length === 0) return;
    const notices = await selectNoticeFacts(preparedDb)
      // The subquery hides the list's length, for which PostgreSQL would plan afresh each time.
      .where(sql<boolean>`notices.id = any(array(select unnest(${ids}::bigint[])))`)
      .orderBy('notices.id')
      .execute();

    for (const notice of notices.filter(({ id }) => !sent.has(id))) {
      sent.set(notice.id, notice.createdAt);
      const message = JSON.stringify(describeNotice(notice, clock.now()));
      const recipient = notice.caregiverId ?? notice.relativeId;
      for (const { socket } of listeners.of(recipient)) socket.send(message);
    }
  }

  /** Sends caregivers the notices that nobody announced, as when a process dies after its commit. */
  async function sweep() {
    const startedAt = clock.now();
    const recent = listeners.isEmpty() ? [] : await findRecent();
    const unannounced = recent.filter(
      ({ id, caregiverId, createdAt }) =>
        !sent.has(id) && listeners.of(caregiverId).some(({ openedAt }) => openedAt <= createdAt),
    );
    await send(unannounced.map(({ id }) => id));

    sweepFrom = shifted(startedAt, -LONGEST_COMMIT_DELAY);
    for (const [id, createdAt] of sent) if (createdAt < sweepFrom) sent.delete(id);
  }

  function findRecent() {
    return db
      .selectFrom('notices')
      .select(['id', 'caregiverId', 'createdAt'])
      .where(isAmong('notices.caregiverId', listeners.keys()))
      .where('acknowledgedAt', 'is', null)
      .where('createdAt', '>=', sweepFrom)
      .$narrowType<{ caregiverId: NotNull }>()
      .execute();
  }

  return { send, sweep };
}
