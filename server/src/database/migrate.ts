import { Kysely, PostgresDialect } from 'kysely';
import { Migrator } from 'kysely/migration';
import pg from 'pg';

import { StartupError } from '../startup-error.ts';
import { DATABASE_TIMEOUT } from './database.ts';
import * as accounts from './migrations/001-accounts.ts';
import * as relatives from './migrations/002-relatives.ts';
import * as medications from './migrations/003-medications.ts';
import * as notices from './migrations/004-notices.ts';
import * as appointments from './migrations/005-appointments.ts';
import * as readings from './migrations/006-readings.ts';

const migrations = {
  '001-accounts': accounts,
  '002-relatives': relatives,
  '003-medications': medications,
  '004-notices': notices,
  '005-appointments': appointments,
  '006-readings': readings,
};

export async function migrate(databaseUrl: string): Promise<void> {
  const db = new Kysely({ dialect: new PostgresDialect({ pool: await reach(databaseUrl) }) });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  await db.destroy();
  if (error) throw new Error('A migration failed', { cause: error });
}

/** A pool for setting up, whose statements may take as long as they need. */
export async function reach(databaseUrl: string): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT,
  });
  try {
    await pool.query('select 1');
    return pool;
  } catch (error) {
    const reason = error instanceof Error && error.message ? error.message : 'no answer';
    throw new StartupError(
      `Can't reach PostgreSQL (${reason}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
    );
  }
}
