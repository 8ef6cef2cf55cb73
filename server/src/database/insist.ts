import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@companion/core/durations';

import { isDatabaseUnavailable } from './failures.ts';

const GIVE_UP_AFTER = MINUTE;
const RETRY_AFTER_MS = 50;

/**
 * Repeats a statement while the database is away. It is for recording that something was sent, which
 * would otherwise be sent again. A try that timed out may still have run, so it must be safe to repeat.
 */
export async function insist(statement: { execute(): Promise<unknown> }): Promise<void> {
  const patience = AbortSignal.timeout(GIVE_UP_AFTER);
  for (;;) {
    try {
      await statement.execute();
      return;
    } catch (error) {
      const mayPass = error instanceof Error && isDatabaseUnavailable(error);
      if (!mayPass || patience.aborted) throw error;
      await sleep(RETRY_AFTER_MS);
    }
  }
}
