import pLimit, { type LimitFunction } from 'p-limit';

import { tooManyTries } from '../refusal.ts';

/** Hashes run on Node's four helper threads, which opening a database connection needs too. */
const AT_ONCE = 2;
const MOST_WAITING_FOR_ONE_ASKER = 5000;
const RETRY_AFTER_SECONDS = 60;

const sharedLine = pLimit(AT_ONCE);
const ownLines = new Map<string, LimitFunction>();

/**
 * Runs a slow hash when its turn comes. Each asker, a network or an account, waits in a line of its
 * own before the shared one, so a flood delays only whoever sends it.
 */
export async function hashInTurn<Result>(
  asker: string,
  hash: () => Promise<Result>,
): Promise<Result> {
  const ownLine = ownLines.get(asker) ?? pLimit(AT_ONCE);
  if (ownLine.pendingCount >= MOST_WAITING_FOR_ONE_ASKER) throw tooManyTries(RETRY_AFTER_SECONDS);
  ownLines.set(asker, ownLine);
  try {
    return await ownLine(() => sharedLine(hash));
  } finally {
    if (ownLine.activeCount + ownLine.pendingCount === 0) ownLines.delete(asker);
  }
}
