import { fromByteArray, toByteArray } from 'base64-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { takeTurns, type Database, type Sql, type SqlValue } from '../src/device/sql';

/** Real SQLite, kept in localStorage so that a reload is like restarting the app. */
export function createBrowserDatabase(storageKey: string): Database {
  return takeTurns(() => open(`${storageKey}.sqlite`));
}

export function eraseBrowserDatabase(storageKey: string): void {
  localStorage.removeItem(`${storageKey}.sqlite`);
}

async function open(storageKey: string): Promise<Sql> {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database(toByteArray(localStorage.getItem(storageKey) ?? ''));
  const enforceForeignKeys = () => sqlite.run('PRAGMA foreign_keys = ON');
  let inTransaction = false;

  // Exporting reopens the database, which would end a transaction and forgets pragmas.
  function save() {
    if (inTransaction) return;
    localStorage.setItem(storageKey, fromByteArray(sqlite.export()));
    enforceForeignKeys();
  }

  enforceForeignKeys();
  return {
    exec: async (statements) => {
      if (statements.startsWith('BEGIN')) inTransaction = true;
      if (statements === 'COMMIT' || statements === 'ROLLBACK') inTransaction = false;
      sqlite.exec(statements);
      save();
    },
    run: async (statement, params = []) => {
      const changes = sqlite.run(statement, params).getRowsModified();
      save();
      return { changes };
    },
    all: async <Row>(query: string, params: SqlValue[] = []) => {
      const statement = sqlite.prepare(query, params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
