import { allowPreview } from '../dev/allow-preview.ts';
import { createRecordingMailer } from '../dev/recording-mailer.ts';
import { createRecordingPushSender } from '../dev/recording-push-sender.ts';
import { DEV_SETTINGS } from '../dev/settings.ts';
import { parseConfig } from '../src/config.ts';
import { jobs } from '../src/jobs/jobs.ts';
import { createLog } from '../src/log.ts';
import { buildServer } from '../src/server.ts';
import { closeServices, openServices } from '../src/services.ts';
import { createClient } from './client.ts';
import { createTestDatabase } from './test-database.ts';

/** A Monday. */
export const START = '2027-03-01T06:00:00.000Z';

/**
 * The real server on a database of its own, with a clock that stands still until it is moved.
 * `beside` starts a second process on the database and clock of another test server.
 */
export async function startTestServer(options = {}) {
  const { beside, settings } = options;
  const { pushSender = createRecordingPushSender(), mailer = createRecordingMailer() } = options;
  const database = beside?.database ?? options.database ?? (await createTestDatabase());
  const config = parseConfig({ ...DEV_SETTINGS, DATABASE_URL: database.url, ...settings });
  const logs = [];
  const log = createLog(config, { write: (line) => logs.push(line) });

  let now = new Date(options.now ?? START).toISOString();
  const clock = beside?.clock ?? {
    now: () => now,
    /** Moves the clock while no job runs, as in an outage. */
    set(moment) {
      now = new Date(moment).toISOString();
    },
    /** Moves the clock, and runs the jobs of that minute. */
    async advanceTo(moment) {
      clock.set(moment);
      for (const name of ['minute', 'sendPushes', 'sendMail']) await runJob(name);
    },
  };

  let queue = Promise.resolve();
  function start(name) {
    const logFailure = (error) => log.error({ err: error, job: name }, 'A job failed');
    queue = queue.then(() => jobs[name].run(services)).catch(logFailure);
  }
  /** Waits for the jobs that requests have started, such as pushes and mail. */
  async function settle() {
    const awaited = queue;
    await awaited;
    if (queue !== awaited) await settle();
  }
  async function runJob(name) {
    await settle();
    await jobs[name].run(services);
    await settle();
  }

  const services = openServices({ config, clock, log, pushSender, mailer, jobs: { start } });
  const app = await buildServer(services, allowPreview);
  app.server.keepAliveTimeout = 0;
  const url = await app.listen({ port: options.port ?? 0, host: '127.0.0.1' });

  return {
    url,
    app,
    services,
    db: services.db,
    database,
    clock,
    pushSender,
    mailer,
    logs,
    settle,
    runJob,
    client: (token) => createClient(url, token, logs),
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await settle();
      await closeServices(services);
      if (!beside) await database.drop();
    },
  };
}
