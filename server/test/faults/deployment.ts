import { renameSync, writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { test as plainTest } from 'vitest';

import { DEV_SETTINGS } from '../../dev/settings.ts';
import { reach } from '../../src/database/migrate.ts';
import { startLocalExpo } from '../local-expo.ts';
import { startLocalSmtp } from '../local-smtp.ts';
import { createEmptyDatabase } from '../test-database.ts';
import { START } from '../test-server.ts';
import { startRelay } from './relay.ts';
import { startServerProcess } from './server-process.ts';

/** A test with an empty database, a push service and a mail server, and no server process yet. */
export const test = plainTest.extend('deployment', ({ onTestFinished }) => {
  const cleanUp = new AsyncDisposableStack();
  onTestFinished(() => cleanUp.disposeAsync());
  return createDeployment(cleanUp);
});

async function createDeployment(cleanUp) {
  const untilTheEnd = async (starting) => cleanUp.adopt(await starting, (part) => part.stop());
  const database = cleanUp.adopt(await createEmptyDatabase(), ({ drop }) => drop());
  const sql = cleanUp.adopt(await reach(database.url), (pool) => pool.end());
  const expo = await untilTheEnd(startLocalExpo());
  const smtp = await untilTheEnd(startLocalSmtp());
  const relays = {
    database: await untilTheEnd(startRelay(database.url)),
    push: await untilTheEnd(startRelay(expo.url)),
    mail: await untilTheEnd(startRelay(smtp.url)),
  };
  const clock = await createSharedClock(cleanUp);
  const settings = {
    ...DEV_SETTINGS,
    DATABASE_URL: relays.database.url,
    DATABASE_POOL_SIZE: '4',
    SMTP_URL: relays.mail.url,
    EXPO_BASE_URL: new URL(relays.push.url).origin,
    CLOCK_FILE: clock.file,
  };

  const started = [];
  async function startProcess() {
    const server = await startServerProcess(settings, cleanUp);
    started.push(server);
    return server;
  }
  return {
    /** Goes straight to PostgreSQL, whatever its relay does. */
    sql,
    expo,
    smtp,
    relays,
    clock,
    settings,
    cleanUp,
    startProcess,
    startTwoProcesses: () => Promise.all([startProcess(), startProcess()]),
    running: () => started.filter((server) => server.isRunning()),
  };
}

async function createSharedClock(cleanUp) {
  const folder = await mkdtemp(`${tmpdir()}/companion-`);
  cleanUp.defer(() => rm(folder, { recursive: true }));
  const file = `${folder}/now`;

  function set(instant) {
    // A rename, so that no process reads half an instant.
    writeFileSync(`${folder}/next`, new Date(instant).toISOString());
    renameSync(`${folder}/next`, file);
  }
  set(START);
  return { file, set };
}
