import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';

import { createPool } from '../database/database.ts';
import type { Log } from '../log.ts';
import type { Services } from '../services.ts';
import { type JobQueue, jobs, type UrgentJob } from './jobs.ts';

const CONCURRENCY = 5;
/** Starts that come this close together become one job. */
const GATHER_MS = 100;

export interface Worker extends JobQueue {
  run(services: Services): Promise<void>;
  stop(): Promise<void>;
}

/** Runs the jobs through graphile-worker, which gives each turn to one of the server processes. */
export function createWorker(log: Log): Worker {
  let running: { runner: Runner; pool: pg.Pool } | undefined;
  const gathering = new Set<UrgentJob>();

  async function enqueue(name: UrgentJob) {
    gathering.delete(name);
    try {
      await running?.runner.addJob(name, {}, optionsOf(name));
    } catch (error) {
      log.warn({ err: error, job: name }, 'A job must wait for its next turn');
    }
  }

  return {
    start(name) {
      if (gathering.has(name)) return;
      gathering.add(name);
      setTimeout(() => void enqueue(name), GATHER_MS).unref();
    },
    async run(services) {
      const pool = createPool(services.config, log, CONCURRENCY);
      running = { pool, runner: await startRunner(services, pool) };
    },
    async stop() {
      const stopping = running;
      running = undefined;
      await stopping?.runner.stop();
      await stopping?.pool.end();
    },
  };
}

function optionsOf(name: string) {
  return { jobKey: name, maxAttempts: 1 };
}

function startRunner(services: Services, pgPool: pg.Pool): Promise<Runner> {
  const { log } = services;
  const named = Object.entries(jobs);
  const tasks = named.map(([name, job]) => {
    const logFailure = (error: unknown) => log.error({ err: error, job: name }, 'A job failed');
    return [name, () => job.run(services).catch(logFailure)] as const;
  });
  return run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(
      named.map(([name, job]) => ({ task: name, match: job.cron, options: optionsOf(name) })),
    ),
    logger: new Logger(() => (level, message) => {
      log[level === 'error' ? 'warn' : 'debug'](message);
    }),
  });
}
