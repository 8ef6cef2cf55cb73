import type { App } from './app.ts';
import { migrate } from './database/migrate.ts';
import { createWorker } from './jobs/worker.ts';
import { buildServer } from './server.ts';
import { closeServices, openServices, type Parts } from './services.ts';
import { StartupError } from './startup-error.ts';

/** Migrates, serves and runs the jobs until the process is asked to stop. */
export async function start(parts: Omit<Parts, 'jobs'>, extend?: (app: App) => Promise<void>) {
  const { config, log } = parts;
  await migrate(config.DATABASE_URL);

  const worker = createWorker(log);
  const services = openServices({ ...parts, jobs: worker });
  const app = await buildServer(services, extend);
  await worker.run(services);
  await app.listen({ port: config.PORT, host: config.HOST }).catch((cause: unknown) => {
    const address = `${config.HOST}:${config.PORT}`;
    throw new StartupError(`Can't listen on ${address}. Set PORT or HOST to a free one.`, {
      cause,
    });
  });
  worker.start('minute');

  let stopping: Promise<void> | undefined;
  async function stop() {
    log.info('Stopping');
    await Promise.all([app.close(), worker.stop()]);
    await closeServices(services);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      stopping ??= stop();
    });
  }
}
