import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { createClient } from '../client.ts';

/** Starts a server process on a free port. `cleanUp` is an AsyncDisposableStack. */
export async function startServerProcess(settings, cleanUp) {
  const name = randomUUID();
  const child = spawn(process.execPath, [`${import.meta.dirname}/main.ts`], {
    env: { ...settings, HOST: '127.0.0.1', PORT: '0', PGAPPNAME: name },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const errors = text(child.stderr);
  const exited = once(child, 'exit').then(async ([exitCode]) => {
    if (exitCode) console.error(await errors);
    return exitCode;
  });

  /** Gives the exit code. */
  function kill(signal) {
    child.kill(signal);
    return exited;
  }
  cleanUp.defer(() => kill('SIGKILL'));

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    child.on('exit', () => reject(new Error('The server did not start')));
  });

  return {
    /** What PostgreSQL calls its connections. */
    name,
    url,
    kill,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    client: (token) => createClient(url, token),
  };
}
