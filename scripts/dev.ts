import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

import { comesUp, isFree, startExpo } from './processes.ts';

const { PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8090' } = process.env;
const localApiUrl = `http://localhost:${PORT}`;
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress()}:${PORT}`;

for (const [setting, port] of Object.entries({ PORT, METRO_PORT, PREVIEW_PORT })) {
  if (await isFree(port)) continue;
  console.error(`Can't listen on port ${port}. Stop what is using it, or set ${setting}.`);
  process.exit(1);
}

const ending = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => ending.abort());

if (await startServer()) {
  console.log(`
  Preview   http://localhost:${PREVIEW_PORT}  (both phones, in a browser)
  Server    ${localApiUrl}  (phones use ${phoneApiUrl})
  Metro     http://${lanAddress()}:${METRO_PORT}  (for a development build on this network)

  Ctrl-C ends all three.
`);
  endTogether(
    startExpo(
      'preview',
      { port: PREVIEW_PORT, apiUrl: localApiUrl },
      { stdio: ['ignore', 'ignore', 'inherit'] },
    ),
  );
  endTogether(startExpo('mobile', { port: METRO_PORT, apiUrl: phoneApiUrl }, { stdio: 'inherit' }));
}

async function startServer(): Promise<boolean> {
  const server = spawn(
    process.execPath,
    ['--watch', '--watch-preserve-output', 'server/dev/main.ts'],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  endTogether(server);

  // `node --watch` outlives a failure and waits for an edit, which won't mend a missing database.
  let isUp = false;
  createInterface(server.stdout).on('line', (line) => {
    if (!isUp && line.includes('Failed running')) end(1);
    else console.log(line);
  });
  isUp = await comesUp(`${localApiUrl}/health`, ending.signal);
  return isUp;
}

function endTogether(child: ChildProcess) {
  child.on('exit', (code) => end(code ?? 0));
  ending.signal.addEventListener('abort', () => child.kill());
}

function end(exitCode: number) {
  if (!ending.signal.aborted) process.exitCode = exitCode;
  ending.abort();
}

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((assigned) => assigned ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home routers hand out 192.168.…, while Docker and VPNs tend to use the other private ranges.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}
