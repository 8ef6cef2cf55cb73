import { SECOND } from '@companion/core/durations';
import { HEARTBEAT_EVERY } from '@companion/core/live';
import websocket from '@fastify/websocket';
import type { WebSocket } from 'ws';

import type { App } from '../app.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { greet } from './greet.ts';
import { createListeners, sendEvent } from './listeners.ts';
import { createRelay } from './relay.ts';

// A phone in a tunnel never answers a close, and must not hold up a server that is stopping.
const socketOptions = { maxPayload: 1024, closeTimeout: 2 * SECOND };

export async function liveRoutes(app: App, services: Services): Promise<void> {
  await app.register(websocket, {
    options: socketOptions,
    // The socket is already closing, with a code that tells the client what it did wrong.
    errorHandler: (error) => services.log.debug({ err: error }, 'A live connection broke'),
  });

  const listeners = createListeners();
  const relay = createRelay(services, listeners);
  services.announcer.onNews(relay.hear);

  const heartbeat = setInterval(() => {
    for (const { socket } of listeners.all()) pingOrDrop(socket);
    sendEvent(listeners.all(), { event: 'heartbeat' });
    relay.mend();
  }, HEARTBEAT_EVERY).unref();
  app.addHook('preClose', async () => clearInterval(heartbeat));

  app.route({
    method: 'GET',
    url: '/live',
    config: { access: 'anyone' },
    schema: {
      summary: 'A WebSocket that sends each new notice. Its first message must be `{token}`',
    },
    wsHandler: (socket: WebSocket) => greet(services, listeners, socket),
    handler: () => {
      throw new Refusal(400, 'websocket_only', 'Open this address as a WebSocket.');
    },
  });
}

const awaitingPong = new WeakSet<WebSocket>();

function pingOrDrop(socket: WebSocket): void {
  if (awaitingPong.has(socket)) return socket.terminate();
  awaitingPong.add(socket);
  socket.once('pong', () => awaitingPong.delete(socket));
  socket.ping();
}
