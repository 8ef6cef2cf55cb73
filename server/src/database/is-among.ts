import { type Expression, sql, type SqlBool } from 'kysely';

/** Like `in`, but the list is one parameter, so it may be empty or very long. */
export function isAmong(column: string, values: unknown[]): Expression<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}
