import { MINUTE, shifted } from '@companion/core/durations';
import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import type { Services } from '../services.ts';
import type { Push, SendResult, Ticket } from './push-sender.ts';
import { forgetPushTokens } from './push-tokens.ts';

const RETRY_WAITS = [MINUTE, 5 * MINUTE, 20 * MINUTE];
export const MOST_TRIES = 1 + RETRY_WAITS.length;

/** When to try again, by the column that counts the earlier tries. Null after the last. */
export function nextTryAt(triesColumn: string, now: string) {
  const times = RETRY_WAITS.map((wait) => shifted(now, wait));
  return sql`(${times}::timestamptz[])[${sql.ref(triesColumn)} + 1]`;
}

/** Hands pushes to the sender, and gives back those that failed. */
export async function handOver(services: Services, pushes: Push[]): Promise<Set<Push>> {
  const { db, clock, log, pushSender } = services;
  if (pushes.length === 0) return new Set();

  const result = await pushSender.send(pushes).catch((error: unknown): SendResult => {
    log.error({ err: error }, 'Pushes could not be sent');
    return { failed: pushes, tickets: [], deadTokens: [] };
  });
  try {
    await forgetPushTokens(db, result.deadTokens);
    await keepTickets(db, result.tickets, clock.now());
  } catch (error) {
    // Failing here would send the batch again, and a dead token shows itself on its next push too.
    log.warn({ err: error }, "The push service's answer could not be kept");
  }
  return new Set(result.failed);
}

async function keepTickets(db: Database, tickets: Ticket[], now: string): Promise<void> {
  if (tickets.length === 0) return;
  // The join and its lock leave out a token that is deleted meanwhile, as on signing out.
  await sql`
    insert into push_tickets (id, token, sent_at)
    select id, token, ${now}
    from json_to_recordset(${JSON.stringify(tickets)}) as tickets (id text, token text)
    join push_tokens using (token)
    for key share of push_tokens
    on conflict do nothing
  `.execute(db);
}
