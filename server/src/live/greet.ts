import { SECOND } from '@companion/core/durations';
import { greetingSchema } from '@companion/core/live';
import type { WebSocket } from 'ws';

import { consentRequired } from '../access.ts';
import { deviceRevoked, identify } from '../callers.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { type Listeners, refuse, sendEvent } from './listeners.ts';

const GREETING_TIMEOUT = 5 * SECOND;

/** Waits for a new socket's first message, and makes it a listener if that holds a good token. */
export function greet(services: Services, listeners: Listeners, socket: WebSocket): void {
  const openedAt = services.clock.now();
  const timer = setTimeout(refuse, GREETING_TIMEOUT, socket, { status: 401, code: 'no_token' });

  async function admit(message: Buffer) {
    const { token, changes } = readGreeting(message);
    const caller = await identify(services, `Bearer ${token}`);
    if (caller.kind === 'phone' && caller.revokedAt) throw deviceRevoked();
    if (caller.kind === 'caregiver' && !caller.consents) throw consentRequired();
    if (socket.readyState !== socket.OPEN) return;

    const listener = { socket, caller, wantsEvents: changes, openedAt };
    listeners.add(listener);
    sendEvent([listener], { event: 'catch_up' });
  }

  function turnAway(error: unknown) {
    if (error instanceof Refusal) return refuse(socket, error);
    services.log.warn({ err: error }, 'A live connection could not be opened');
    refuse(socket, { status: 503, code: 'unavailable' });
  }

  socket.once('close', () => clearTimeout(timer));
  socket.once('message', (message: Buffer) => {
    clearTimeout(timer);
    admit(message).catch(turnAway);
  });
}

function readGreeting(message: Buffer) {
  try {
    return greetingSchema.parse(JSON.parse(message.toString()));
  } catch {
    throw new Refusal(400, 'invalid_input', 'The first message must be {token}.');
  }
}
