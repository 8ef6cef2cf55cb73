import { SECOND } from '@companion/core/durations';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';

import type { AccountTables } from '../accounts/tables.ts';
import type { AppointmentTables } from '../appointments/tables.ts';
import type { Config } from '../config.ts';
import type { Log } from '../log.ts';
import type { MedicationTables } from '../medications/tables.ts';
import type { NoticeTables } from '../notices/tables.ts';
import type { ReadingTables } from '../readings/tables.ts';
import type { RelativeTables } from '../relatives/tables.ts';

export interface Tables
  extends
    AccountTables,
    RelativeTables,
    MedicationTables,
    NoticeTables,
    AppointmentTables,
    ReadingTables {}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export const DATABASE_TIMEOUT = 5 * SECOND;

// Instants and dates stay ISO text, as the API sends them, so a row needs no converting.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(config: Config, log: Log, size = config.DATABASE_POOL_SIZE): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: size,
    types,
    keepAlive: true,
    // Every statement here is short and has an index, which these keep the planner from doubting.
    options: '-c jit=off -c random_page_cost=1.1 -c max_parallel_workers_per_gather=0',
    connectionTimeoutMillis: DATABASE_TIMEOUT,
    statement_timeout: DATABASE_TIMEOUT,
    // A stalled PostgreSQL can't enforce its own time-out.
    query_timeout: DATABASE_TIMEOUT + 250,
    // Only in this mode does that time-out close the connection. One that went back to the pool
    // could still run a late `begin`, and no write made on it afterwards would be committed.
    pipeline: true,
    idle_in_transaction_session_timeout: 6 * DATABASE_TIMEOUT,
  });
  const logLostConnection = (error: Error) =>
    log.warn({ err: error }, 'Lost a database connection');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return pool;
}

export function createDatabase(pool: PostgresPool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ underscoreBetweenUppercaseLetters: true })],
  });
}
