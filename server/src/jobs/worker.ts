import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@companion/core/durations';
import { Logger, makeWorkerUtils } from 'graphile-worker';

import { createPool } from '../database/database.ts';
import type { Parts, Services } from '../services.ts';
import { type JobQueue, URGENT_JOBS, type UrgentJob } from './jobs.ts';
import { CONCURRENCY, optionsOf, runUntilTrouble } from './runner.ts';

/** Starts that come this close together become one job. */
const GATHER_MS = 100;
const RESTART_AFTER = SECOND;

export interface Worker extends JobQueue {
  /** Runs the jobs, through any trouble with the database, until `stopping` aborts. */
  run(services: Services, stopping: AbortSignal): Promise<void>;
  /** Asks the other processes to take up whatever this one leaves undone. */
  close(): Promise<void>;
}

/** Queues the jobs in graphile-worker, which gives each turn to one of the server processes. */
export async function openWorker({ config, log }: Pick<Parts, 'config' | 'log'>): Promise<Worker> {
  const pgPool = createPool(config, log, CONCURRENCY);
  const logger = new Logger(() => (level, message) => {
    log[level === 'error' ? 'warn' : 'debug'](message);
  });
  const queue = await makeWorkerUtils({ pgPool, logger });
  const gathering = new Map<UrgentJob, NodeJS.Timeout>();

  async function enqueue(name: UrgentJob) {
    clearTimeout(gathering.get(name));
    gathering.delete(name);
    try {
      await queue.addJob(name, {}, optionsOf(name));
    } catch (error) {
      log.warn({ err: error, job: name }, 'A job must wait for its next turn');
    }
  }
  const enqueueUrgentJobs = () => Promise.all(URGENT_JOBS.map(enqueue));

  return {
    start(name) {
      if (gathering.has(name)) return;
      gathering.set(name, setTimeout(() => void enqueue(name), GATHER_MS).unref());
    },
    async run(services, stopping) {
      let wasInterrupted = false;
      while (!stopping.aborted) {
        try {
          // The jobs of a process that was killed.
          await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
          // The database is back, but another process may have yet to record what it sent.
          if (wasInterrupted) await sleep(RESTART_AFTER);
          await enqueueUrgentJobs();
          await runUntilTrouble(services, { pgPool, logger }, stopping);
        } catch (error) {
          log.error({ err: error }, 'The jobs are interrupted');
          wasInterrupted = true;
          await sleep(RESTART_AFTER);
        }
      }
    },
    async close() {
      await enqueueUrgentJobs();
      await queue.release();
      await pgPool.end();
    },
  };
}
