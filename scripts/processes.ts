import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

export function startExpo(
  workspace: 'mobile' | 'preview',
  { port, apiUrl, isRelease }: { port: string; apiUrl: string; isRelease?: boolean },
  options: Pick<SpawnOptions, 'stdio'>,
) {
  const reach = workspace === 'mobile' ? '--dev-client' : '--localhost';
  const mode = isRelease ? ['--no-dev', '--minify'] : [];
  return spawn(process.execPath, [expoCli, 'start', reach, ...mode, '--port', port], {
    ...options,
    cwd: path.join(import.meta.dirname, '..', workspace),
    env: {
      ...process.env,
      NODE_ENV: isRelease ? 'production' : 'development',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

/** Asks until the address answers, or gives false once `signal` aborts. */
export async function comesUp(url: string, signal: AbortSignal): Promise<boolean> {
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return true;
    await sleep(200);
  }
  return false;
}

export async function isFree(port: string): Promise<boolean> {
  const probe = createServer();
  try {
    await once(probe.listen(Number(port)), 'listening');
  } catch {
    return false;
  }
  await once(probe.close(), 'close');
  return true;
}

export async function freePort(): Promise<string> {
  const probe = createServer().listen(0, 'localhost');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return String(port);
}
