export type { Database, Sql, SqlValue } from './sql';
