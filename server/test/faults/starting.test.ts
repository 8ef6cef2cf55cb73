import { execFile } from 'node:child_process';

import { expect } from 'vitest';

import { test } from './deployment.ts';

/** Runs the production entry point, which is expected to give up. */
function failToStart(settings) {
  const main = `${import.meta.dirname}/../../src/main.ts`;
  return new Promise((resolve) => {
    execFile(process.execPath, [main], { env: settings }, (error, stdout, stderr) => {
      resolve({ exitCode: error?.code, lines: (stdout + stderr).trim().split('\n') });
    });
  });
}

test('missing settings are named in one line', async () => {
  expect(await failToStart({})).toEqual({
    exitCode: 1,
    lines: [expect.stringMatching(/^Check the settings: DATABASE_URL .*APP_SECRET .*SMTP_URL /)],
  });
});

test('an unreachable database gets one line that says what to set', async ({ deployment }) => {
  deployment.relays.database.cut();

  expect(await failToStart(deployment.settings)).toEqual({
    exitCode: 1,
    lines: [expect.stringMatching(/^Can't reach PostgreSQL .* set DATABASE_URL/)],
  });
});

test('a busy port gets one line that says what to set', async ({ deployment }) => {
  const { port } = new URL(deployment.expo.url);

  expect(await failToStart({ ...deployment.settings, HOST: '127.0.0.1', PORT: port })).toEqual({
    exitCode: 1,
    lines: [`Can't listen on 127.0.0.1:${port}. Set PORT or HOST to a free one.`],
  });
});

test('two processes can start at once on an empty database', async ({ deployment }) => {
  const [first, second] = await deployment.startTwoProcesses();

  const minuteJob = () => first.client().send('GET', '/health/minute-job');

  await expect.poll(minuteJob, { timeout: 20_000 }).toMatchObject({ status: 200 });
  expect(await second.client().get('/health')).toEqual({ status: 'ok' });
});
