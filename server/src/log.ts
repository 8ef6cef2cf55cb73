import { type DestinationStream, type Logger, pino } from 'pino';

import type { Config } from './config.ts';

export type Log = Logger;

export function createLog(config: Config, destination?: DestinationStream): Log {
  return pino(
    {
      level: config.LOG_LEVEL,
      serializers: { err: describeError },
      // Fastify adds these to its own warnings, and a request's address holds search text.
      redact: { paths: ['req', 'res'], remove: true },
    },
    destination,
  );
}

/** Leaves out the message: those of PostgreSQL, mail and push servers quote the values sent. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: frames.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
  };
}
