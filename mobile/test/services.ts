import { openStorage } from '@/storage/open-storage';
import { storeSession } from '@/storage/stored-session';

import { createNodeDatabase } from '../dev/node-database';
import { createStandIns } from '../dev/stand-ins';

const { fetch, WebSocket } = globalThis.outsideJest;

/** A phone without its screens: stand-ins, real SQLite, and a clock that follows the server's. */
export async function createServices(
  server,
  { token, deviceToken, language, timeZone = 'UTC' } = {},
) {
  const services = createStandIns({
    apiUrl: server.url,
    clock: { now: () => new Date(server.clock.now()) },
    database: createNodeDatabase(),
    fetch,
    WebSocket,
    language,
    timeZone,
  });
  await openStorage(services);
  if (token) await storeSession(services.secureStore, { kind: 'caregiver', token });
  if (deviceToken) await storeSession(services.secureStore, { kind: 'relative', deviceToken });
  return services;
}

/** One run of the app. Once killed, work that it had begun can neither save nor send anything. */
export function startRun(services) {
  let isAlive = true;
  const forever = new Promise(() => undefined);
  const whileAlive = (service, names) => ({
    ...services[service],
    ...Object.fromEntries(
      names.map((name) => [
        name,
        (...args) => (isAlive ? services[service][name](...args) : forever),
      ]),
    ),
  });

  return {
    services: {
      ...services,
      database: whileAlive('database', ['exec', 'run', 'all', 'transaction']),
      server: whileAlive('server', ['fetch']),
    },
    kill() {
      isAlive = false;
    },
  };
}
