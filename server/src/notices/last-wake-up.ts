import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import type { Services } from '../services.ts';
import { handOver } from './hand-over.ts';
import { type Sleeper, wakeUpOf } from './wake-phones.ts';

/** Read it before these relatives' phones are deleted, since their push tokens go with them. */
export async function phonesToWake(db: Database, relativeIds: string[]): Promise<Sleeper[]> {
  const { rows } = await sql<Sleeper>`
    select id, array_agg(token) as tokens from devices join push_tokens on device_id = id
    where relative_id = any(${relativeIds}) group by id`.execute(db);
  return rows;
}

/**
 * After the commit, prompts deleted phones to find that out and stop ringing. Nothing of them is
 * kept for a retry: one that misses this finds out at its next sync.
 */
export function wakeOneLastTime(services: Services, phones: Sleeper[]): void {
  void handOver(services, phones.map(wakeUpOf));
}
