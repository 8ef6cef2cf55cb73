import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@companion/core/durations';
import type pg from 'pg';
import { z } from 'zod';

import type { Config } from '../config.ts';
import { createPool } from '../database/database.ts';
import type { Log } from '../log.ts';

const newsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('notice'), id: z.number(), recipient: z.string() }),
  z.object({ kind: z.literal('changed'), relativeId: z.string() }),
  z.object({ kind: z.literal('access'), caregiverId: z.string() }),
  /** Some news may never have been sent or heard. */
  z.object({ kind: z.literal('gap') }),
]);
const payloadSchema = newsSchema.array();
export type News = z.output<typeof newsSchema>;

/** PostgreSQL takes 8,000 bytes in a payload. */
const NEWS_A_PAYLOAD = 80;
const PAYLOADS_A_STATEMENT = 100;
const PROBE_EVERY = 10 * SECOND;
const RECONNECT_AFTER = 0.5 * SECOND;

/**
 * Carries news to every server process, this one too, on one connection of its own. News leaves at
 * once, and whatever comes up while it travels makes the next batch.
 */
export function openNewsChannel(config: Config, log: Log, hear: (news: News[]) => void) {
  const pool = createPool(config, log, 1);
  // This process may stand in for one that was killed with news unsent.
  let unsent: News[] = [{ kind: 'gap' }];
  let isOpen = true;
  let wake = () => {};
  const probe = setInterval(() => wake(), PROBE_EVERY).unref();

  async function serve(client: pg.PoolClient) {
    client.on('error', () => wake());
    client.on('notification', ({ payload = '[]' }) => {
      // During an upgrade, a newer process may send news that this one can't read.
      hear(payloadSchema.safeParse(JSON.parse(payload)).data ?? [{ kind: 'gap' }]);
    });
    await client.query('listen news');
    while (isOpen || unsent.length > 0) {
      if (unsent.length === 0) await new Promise<void>((resolve) => (wake = resolve));
      // With nothing to say, this still finds out whether the connection is dead.
      await client.query("select pg_notify('news', unnest($1::text[]))", [takePayloads(unsent)]);
    }
  }

  async function stayConnected() {
    while (isOpen) {
      try {
        const client = await pool.connect();
        await serve(client).finally(() => client.release(true));
      } catch (error) {
        log.warn({ err: error }, 'Live news is interrupted');
        unsent = [{ kind: 'gap' }];
        await sleep(RECONNECT_AFTER);
      }
    }
  }
  const running = stayConnected();

  return {
    publish(news: News) {
      unsent.push(news);
      wake();
    },
    async close() {
      isOpen = false;
      clearInterval(probe);
      wake();
      await running;
      await pool.end();
    },
  };
}

function takePayloads(unsent: News[]): string[] {
  const batch = unsent.splice(0, NEWS_A_PAYLOAD * PAYLOADS_A_STATEMENT);
  const payloads: string[] = [];
  while (batch.length > 0) payloads.push(JSON.stringify(batch.splice(0, NEWS_A_PAYLOAD)));
  return payloads;
}
