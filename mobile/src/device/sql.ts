export type SqlValue = string | number | null;

export interface Sql {
  /** Runs several statements, without parameters. */
  exec: (statements: string) => Promise<void>;
  run: (statement: string, params?: SqlValue[]) => Promise<{ changes: number }>;
  all: <Row>(query: string, params?: SqlValue[]) => Promise<Row[]>;
}

export interface Database extends Sql {
  /** Other callers wait until it ends, so inside it use only the `Sql` that it hands you. */
  transaction: <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;
}

/**
 * Callers share one connection, so they take turns. Otherwise a tap saved during another
 * caller's transaction would become part of it, and be lost if that one rolled back.
 */
export function takeTurns(open: () => Promise<Sql>): Database {
  let connection: Sql | undefined;
  let previousTurn: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    const turn = previousTurn.then(async () => {
      connection ??= await open();
      return work(connection);
    });
    previousTurn = Promise.allSettled([turn]);
    return turn;
  }

  return {
    exec: (statements) => inTurn((sql) => sql.exec(statements)),
    run: (statement, params) => inTurn((sql) => sql.run(statement, params)),
    all: (query, params) => inTurn((sql) => sql.all(query, params)),
    transaction: (work) => inTurn((sql) => inTransaction(sql, work)),
  };
}

async function inTransaction<Result>(sql: Sql, work: (sql: Sql) => Promise<Result>) {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and its refusal would hide the cause.
    await Promise.allSettled([sql.exec('ROLLBACK')]);
    throw error;
  }
}
