import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { freePort } from './processes.ts';

async function runDev(settings: Record<string, string>) {
  const [PORT, METRO_PORT, PREVIEW_PORT] = await Promise.all([freePort(), freePort(), freePort()]);
  return promisify(execFile)(process.execPath, ['scripts/dev.ts'], {
    cwd: path.join(import.meta.dirname, '..'),
    env: { PORT, METRO_PORT, PREVIEW_PORT, ...settings },
    timeout: 30_000,
  });
}

/** A port whose holder hangs up on everyone. */
async function takenPort(): Promise<string> {
  const port = await freePort();
  const holder = createServer((socket) => socket.destroy()).listen(Number(port));
  await once(holder, 'listening');
  onTestFinished(() => void holder.close());
  return port;
}

test('an unreachable database ends it, with one line that says what to set', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await takenPort()}/companion_dev`;

  await expect(runDev({ DATABASE_URL })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Can't reach PostgreSQL .* set DATABASE_URL .*\n$/),
  });
});

test('a busy port ends it, with one line that names its setting', async () => {
  const port = await takenPort();
  const DATABASE_URL = `postgres://127.0.0.1:${port}/companion_dev`;

  await expect(runDev({ DATABASE_URL, METRO_PORT: port })).rejects.toMatchObject({
    code: 1,
    stderr: `Can't listen on port ${port}. Stop what is using it, or set METRO_PORT.\n`,
  });
});
