import { MINUTE, timeBetween } from '@companion/core/durations';
import { sentInstant } from '@companion/core/fields';
import { sql } from 'kysely';
import { z } from 'zod';

import type { App } from './app.ts';
import { Refusal } from './refusal.ts';
import type { Services } from './services.ts';

const MINUTE_JOB_OVERDUE = 3 * MINUTE;

export function healthRoutes(app: App, { db, clock }: Services): void {
  app.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Whether this process can reach the database',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  );

  app.get(
    '/health/minute-job',
    {
      config: { access: 'anyone' },
      schema: {
        summary: '503 when no process has finished the minute job for three minutes',
        response: { 200: z.object({ finishedAt: sentInstant }) },
      },
    },
    async () => {
      const run = await db
        .selectFrom('jobRuns')
        .select('finishedAt')
        .where('name', '=', 'minute')
        .executeTakeFirst();
      if (!run || timeBetween(run.finishedAt, clock.now()) > MINUTE_JOB_OVERDUE) {
        throw new Refusal(503, 'minute_job_stopped', 'Missed doses are not being reported.');
      }
      return run;
    },
  );
}
