import pg from 'pg';

import { reach } from '../src/database/migrate.ts';

/** The address of another database on the same PostgreSQL server. */
export function siblingUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function databaseExists(
  admin: pg.ClientBase | pg.Pool,
  name: string,
): Promise<boolean> {
  const { rowCount } = await admin.query('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const admin = await reach(siblingUrl(databaseUrl, 'postgres'));
  if (!(await databaseExists(admin, name))) {
    await admin.query(`create database ${pg.escapeIdentifier(name)}`);
  }
  await admin.end();
}
