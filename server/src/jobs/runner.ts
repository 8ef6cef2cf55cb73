import { once } from 'node:events';

import { MINUTE } from '@companion/core/durations';
import { parseCronItems, run, type RunnerOptions } from 'graphile-worker';

import type { Services } from '../services.ts';
import { jobs } from './jobs.ts';
import { oneAtATime } from './one-at-a-time.ts';

export const CONCURRENCY = 5;

/** One job of a name waits at a time. One that is running, or whose process died, gives up its key. */
export function optionsOf(name: string) {
  return { jobKey: name, jobKeyMode: 'preserve_run_at', maxAttempts: 1 } as const;
}

const parsedCronItems = parseCronItems(
  Object.entries(jobs).map(([name, { cron }]) => ({
    task: name,
    match: cron,
    options: { ...optionsOf(name), backfillPeriod: MINUTE },
  })),
);

/**
 * Runs graphile-worker until `stopping` aborts, or throws at its first trouble with the database.
 * It has to be replaced then: some failures shut it down, and after others it never takes a job again.
 */
export async function runUntilTrouble(
  services: Services,
  options: Pick<RunnerOptions, 'pgPool' | 'logger'>,
  stopping: AbortSignal,
): Promise<void> {
  const trouble = new AbortController();
  const ending = AbortSignal.any([stopping, trouble.signal]);
  const runner = await run({
    ...options,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: tasksOf(services, ending),
    parsedCronItems,
    // Without this, failing to record a job's end is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0 } },
  });
  runner.events.on('worker:getJob:error', ({ error }) => trouble.abort(error));
  runner.events.on('pool:gracefulShutdown', () => trouble.abort());

  if (!ending.aborted) await once(ending, 'abort');
  await runner.stop();
  if (!stopping.aborted) trouble.signal.throwIfAborted();
}

function tasksOf(services: Services, stopping: AbortSignal) {
  const tasks = Object.entries(jobs).map(([name, job]) => {
    const logFailure = (error: unknown) =>
      services.log.error({ err: error, job: name }, 'A job failed');
    return [name, oneAtATime(() => job.run(services, stopping).catch(logFailure))] as const;
  });
  return Object.fromEntries(tasks);
}
