import { hash } from 'node:crypto';

import type { PostgresCursor, PostgresPool, PostgresQueryResult } from 'kysely';
import type pg from 'pg';

/**
 * The same pool, but each statement is named by its text, so that PostgreSQL plans it once for each
 * connection. Only for statements whose text is fixed and whose best plan is always the same.
 */
export function preparingPool(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();

      function query<Row>(
        text: string,
        values: readonly unknown[],
      ): Promise<PostgresQueryResult<Row>>;
      function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
      function query(text: unknown, values: readonly unknown[] = []): unknown {
        if (typeof text !== 'string') throw new Error('A stream cannot be prepared');
        return client.query({ name: hash('sha1', text), text, values: [...values] });
      }

      return { query, release: (destroy) => client.release(destroy) };
    },
  };
}
