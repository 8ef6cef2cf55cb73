import { SECOND, shifted, timeBetween } from '@companion/core/durations';
import { sql } from 'kysely';

import { type Refusal, tooManyTries } from '../refusal.ts';
import type { Services } from '../services.ts';
import { keyedHash } from '../tokens.ts';
import { type Counter, LIMITS } from './limits.ts';

type Counting = Pick<Services, 'db' | 'clock' | 'config'>;

/**
 * Gives what `lookUp` finds for a password or code. Finding nothing counts as a wrong try; a right
 * one never counts. `lookUp` must change nothing, and this must not run inside a transaction, whose
 * rollback would undo the count.
 */
export async function limitGuess<Found>(
  services: Counting,
  counters: Counter[],
  lookUp: () => Promise<Found>,
): Promise<Found> {
  await checkTriesLeft(services, counters);
  const found = await lookUp();

  // Guesses sent together all pass the first check. Here they queue on the counters' rows, and
  // those past the limit get the same refusal whether they were right or wrong.
  if (found) await checkTriesLeft(services, counters);
  else await spendTry(services, counters);
  return found;
}

/** Counts one try, and refuses it if there was none left. */
export async function spendTry(services: Counting, counters: Counter[]): Promise<void> {
  const now = services.clock.now();
  const firstTries = counters.map((counter) => {
    const { tries, period } = LIMITS[counter[0]];
    return { key: keyOf(services, counter), triesLeft: tries - 1, resetsAt: shifted(now, period) };
  });
  const hasLapsed = sql`try_counters.resets_at <= ${now}`;

  const counted = await services.db
    .insertInto('tryCounters')
    // Always locking in the order of the keys rules out a deadlock.
    .values(firstTries.toSorted((a, b) => a.key.compare(b.key)))
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        triesLeft: sql`case when ${hasLapsed}
          then excluded.tries_left else try_counters.tries_left - 1 end`,
        resetsAt: sql`case when ${hasLapsed} or try_counters.tries_left = 1
          then excluded.resets_at else try_counters.resets_at end`,
      }),
    )
    .returning(['triesLeft', 'resetsAt'])
    .execute();
  const overdrawn = counted.filter(({ triesLeft }) => triesLeft < 0);
  if (overdrawn.length > 0) throw refusalUntilReset(overdrawn, now);
}

async function checkTriesLeft(services: Counting, counters: Counter[]): Promise<void> {
  const now = services.clock.now();
  const keys = counters.map((counter) => keyOf(services, counter));
  const running = await services.db
    .selectFrom('tryCounters')
    .select(['triesLeft', 'resetsAt'])
    .where('key', 'in', keys)
    .where('resetsAt', '>', now)
    .orderBy('key')
    .forUpdate()
    .execute();
  const spent = running.filter(({ triesLeft }) => triesLeft <= 0);
  if (spent.length > 0) throw refusalUntilReset(spent, now);
}

function keyOf({ config }: Counting, [limit, subject]: Counter): Buffer {
  return keyedHash(config, `${limit} ${subject}`);
}

function refusalUntilReset(spent: { resetsAt: string }[], now: string): Refusal {
  const wait = Math.max(...spent.map(({ resetsAt }) => timeBetween(now, resetsAt)));
  return tooManyTries(Math.ceil(wait / SECOND));
}
