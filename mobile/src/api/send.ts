import { SECOND } from '@companion/core/durations';

import type { Network } from '@/device/network';
import type { Server } from '@/device/server';

import { unreachable } from './api-error';

const TIME_OUT = 15 * SECOND;
const WAITS_BEFORE_REPEATING = [0.5 * SECOND, SECOND, 2 * SECOND];
const PASSING_FAULTS = [502, 503, 504];

export interface Transport {
  server: Pick<Server, 'url' | 'fetch'>;
  /** With it, a phone that knows it is offline gives up after one try. */
  network?: Pick<Network, 'isOnline'>;
}

export interface Reply {
  status: number;
  headers: Headers;
  text: string;
}

type Outcome = Reply | 'lost' | 'timed out';

/** Sends a request, and again after a passing fault if it is `repeatable`. */
export async function send(
  { server, network }: Transport,
  path: string,
  request: RequestInit,
  repeatable: boolean,
): Promise<Reply & { wasRepeated: boolean }> {
  let outcome = await sendOnce(server, path, request);
  let wasRepeated = false;

  for (const wait of repeatable ? WAITS_BEFORE_REPEATING : []) {
    if (!isWorthRepeating(outcome) || (await network?.isOnline()) === false) break;
    // The random part keeps every phone from coming back to a struggling server at once.
    await new Promise((resolve) => setTimeout(resolve, wait * (0.5 + Math.random())));
    outcome = await sendOnce(server, path, request);
    wasRepeated = true;
  }

  if (outcome === 'lost' || outcome === 'timed out') throw unreachable();
  return { ...outcome, wasRepeated };
}

function isWorthRepeating(outcome: Outcome): boolean {
  if (outcome === 'timed out') return false;
  return outcome === 'lost' || PASSING_FAULTS.includes(outcome.status);
}

async function sendOnce(
  server: Transport['server'],
  path: string,
  request: RequestInit,
): Promise<Outcome> {
  const timeOut = new AbortController();
  const timer = setTimeout(() => timeOut.abort(), TIME_OUT);
  try {
    const response = await server.fetch(server.url + path, { ...request, signal: timeOut.signal });
    return { status: response.status, headers: response.headers, text: await response.text() };
  } catch {
    return timeOut.signal.aborted ? 'timed out' : 'lost';
  } finally {
    clearTimeout(timer);
  }
}
