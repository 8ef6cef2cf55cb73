import type pg from 'pg';

import { findPhones, type Phone } from './callers.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import { batched } from './database/batched.ts';
import { createDatabase, createPool, type Database } from './database/database.ts';
import { preparingPool } from './database/prepared.ts';
import type { JobQueue } from './jobs/jobs.ts';
import type { Log } from './log.ts';
import type { Mailer } from './mail/mailer.ts';
import { type Announcer, createAnnouncer } from './notices/announcer.ts';
import type { PushSender } from './notices/push-sender.ts';

/** What an entry point hands in: the real thing in production, a stand-in elsewhere. */
export interface Parts {
  config: Config;
  clock: Clock;
  log: Log;
  pushSender: PushSender;
  mailer: Mailer;
  jobs: JobQueue;
}

export interface Services extends Parts {
  pool: pg.Pool;
  db: Database;
  /** For the few statements that every tap waits for. See `preparingPool`. */
  preparedDb: Database;
  findPhone: (token: string) => Promise<Phone | undefined>;
  announcer: Announcer;
}

export function openServices(parts: Parts): Services {
  const pool = createPool(parts.config, parts.log);
  const preparedDb = createDatabase(preparingPool(pool));
  return {
    ...parts,
    pool,
    db: createDatabase(pool),
    preparedDb,
    findPhone: batched((tokens: readonly string[]) => findPhones(preparedDb, tokens)),
    announcer: createAnnouncer(parts),
  };
}

export async function closeServices({ announcer, pool }: Services): Promise<void> {
  await announcer.close();
  await pool.end();
}
