import { once } from 'node:events';

import { SECOND } from '@companion/core/durations';

import type { App } from './app.ts';
import type { Config } from './config.ts';
import { migrate } from './database/migrate.ts';
import { openWorker } from './jobs/worker.ts';
import type { Log } from './log.ts';
import { buildServer } from './server.ts';
import { closeServices, openServices, type Parts } from './services.ts';
import { StartupError } from './startup-error.ts';

const LONGEST_STOP = 25 * SECOND;

/** Migrates, then serves and runs the jobs until the process is asked to stop. */
export async function start(parts: Omit<Parts, 'jobs'>, extend?: (app: App) => Promise<void>) {
  await migrate(parts.config.DATABASE_URL);
  const worker = await openWorker(parts);
  const services = openServices({ ...parts, jobs: worker });
  const app = await buildServer(services, extend);

  const stopping = stopSignal(parts.log);
  await listen(app, parts.config);
  await Promise.all([serveUntil(app, stopping), worker.run(services, stopping)]);

  await worker.close();
  await closeServices(services);
}

function stopSignal(log: Log): AbortSignal {
  const stop = new AbortController();
  // Not `once`: under npm, Ctrl-C arrives twice.
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => stop.abort());

  stop.signal.addEventListener('abort', () => {
    log.info('Stopping');
    setTimeout(() => {
      log.error('Stopping took too long');
      process.exit(1);
    }, LONGEST_STOP).unref();
  });
  return stop.signal;
}

async function listen(app: App, { HOST, PORT }: Config): Promise<void> {
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (cause) {
    const message = `Can't listen on ${HOST}:${PORT}. Set PORT or HOST to a free one.`;
    throw new StartupError(message, { cause });
  }
}

async function serveUntil(app: App, stopping: AbortSignal): Promise<void> {
  if (!stopping.aborted) await once(stopping, 'abort');
  // A connection that is busy just now would otherwise be kept alive long after its answer.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 0.1 * SECOND);
  await app.close();
  clearInterval(sweep);
}
