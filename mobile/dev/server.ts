import type { Server } from '../src/device/server';
import type { createNetwork } from './network';

interface SentRequest {
  method: string;
  url: string;
  body: RequestInit['body'];
}

/** The real server, reached through a network that can be switched off. */
export function createServer(real: Server, network: ReturnType<typeof createNetwork>) {
  const requests: SentRequest[] = [];

  function failIfOffline() {
    if (!network.online) throw new TypeError('Network request failed');
  }

  async function fetch(url: string, init?: RequestInit) {
    failIfOffline();
    requests.push({ method: init?.method ?? 'GET', url, body: init?.body });
    const response = await real.fetch.call(undefined, url, init);
    failIfOffline();
    return response;
  }

  class Socket extends real.WebSocket {
    constructor(url: string) {
      super(url);
      const closeIfOffline = () => {
        if (!network.online) this.close();
      };
      this.addEventListener('close', network.onChange(closeIfOffline));
      // Deferred, so that the caller has attached its own listeners by then.
      void Promise.resolve().then(closeIfOffline);
    }
  }

  return { url: real.url, fetch, WebSocket: Socket, requests };
}
