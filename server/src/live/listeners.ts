import { type LiveEvent, REFUSAL_CLOSE_CODE } from '@companion/core/live';
import type { WebSocket } from 'ws';

import type { Caller } from '../callers.ts';
import { Refusal } from '../refusal.ts';

const MOST_SOCKETS_A_CALLER = 200;

/** A live connection whose token was accepted. */
export interface Listener {
  socket: WebSocket;
  caller: Caller;
  wantsEvents: boolean;
  openedAt: string;
}

export type Listeners = ReturnType<typeof createListeners>;

/** The listeners of this process. A caregiver's go by their id, and a phone's by its relative's. */
export function createListeners() {
  const byKey = new Map<string, Set<Listener>>();

  function add(listener: Listener) {
    const { caller, socket } = listener;
    const key = caller.kind === 'phone' ? caller.relativeId : caller.id;
    const siblings = byKey.get(key) ?? new Set();
    if (siblings.size >= MOST_SOCKETS_A_CALLER) {
      throw new Refusal(429, 'too_many_connections', 'Close another connection first.');
    }
    byKey.set(key, siblings.add(listener));
    socket.once('close', () => {
      siblings.delete(listener);
      if (siblings.size === 0) byKey.delete(key);
    });
  }

  return {
    add,
    isEmpty: () => byKey.size === 0,
    has: (key: string) => byKey.has(key),
    keys: () => [...byKey.keys()],
    of: (key: string) => [...(byKey.get(key) ?? [])],
    all: () => [...byKey.values()].flatMap((siblings) => [...siblings]),
  };
}

export function sendEvent(listeners: Listener[], event: LiveEvent): void {
  for (const { socket, wantsEvents } of listeners) {
    if (wantsEvents) socket.send(JSON.stringify(event));
  }
}

export function refuse(socket: WebSocket, { status, code }: Pick<Refusal, 'status' | 'code'>) {
  socket.close(REFUSAL_CLOSE_CODE + status, code);
}
