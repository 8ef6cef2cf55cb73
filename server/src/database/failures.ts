import pg from 'pg';

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
/** Lost connection, idle time-out, deadlock, no resources, and cancelled or shutting down. */
const PASSING_TROUBLE = /^(08|25P03|40|53|57)/;

const SOCKET_FAILURE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** The driver gives its own time-outs and closed connections no code. */
const DRIVER_FAILURE =
  /^(Query read timeout|timeout exceeded|Connection terminated)|not queryable$/;

/** Whether the same request may well succeed a moment later. */
export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  if (error instanceof pg.DatabaseError) return PASSING_TROUBLE.test(error.code ?? '');
  return SOCKET_FAILURE.test(error.code ?? '') || DRIVER_FAILURE.test(error.message);
}

export function isMissingParent(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

export function isDuplicate(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
}
