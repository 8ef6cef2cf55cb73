import { DatabaseSync } from 'node:sqlite';
import { takeTurns, type Database, type SqlValue } from '../src/device/sql';

/** Real SQLite in memory. Hand the same one to a second mount to act as a restart of the app. */
export function createNodeDatabase(): Database {
  const sqlite = new DatabaseSync(':memory:');
  return takeTurns(async () => ({
    exec: async (statements) => sqlite.exec(statements),
    run: async (statement, params = []) => ({
      changes: Number(sqlite.prepare(statement).run(...params).changes),
    }),
    all: async <Row>(query: string, params: SqlValue[] = []) =>
      Array.from(sqlite.prepare(query).all(...params), (row) => ({ ...row }) as Row),
  }));
}
