import type pg from 'pg';

import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import { createDatabase, createPool, type Database } from './database/database.ts';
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
  announcer: Announcer;
}

export function openServices(parts: Parts): Services {
  const pool = createPool(parts.config, parts.log);
  const db = createDatabase(pool);
  return { ...parts, pool, db, announcer: createAnnouncer(parts) };
}

export async function closeServices({ announcer, pool }: Services): Promise<void> {
  await announcer.close();
  await pool.end();
}
