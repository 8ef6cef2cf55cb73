import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const POSTGRESQL_PORT = 5432;

/** Stands between a service and its clients, so that a test can take the service away. */
export async function startRelay(serviceUrl) {
  const { hostname, port } = new URL(serviceUrl);
  const sockets = new Set();
  let state = 'open';

  function forward(from, to) {
    sockets.add(from);
    from.on('data', (bytes) => to.write(bytes));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
    if (state === 'stalled') from.pause();
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'cut') return client.resetAndDestroy();
    const service = connect({ host: hostname, port: port || POSTGRESQL_PORT, noDelay: true });
    forward(client, service);
    forward(service, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const relay = {
    url: Object.assign(new URL(serviceUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    nextConnection: () => once(server, 'connection'),
    /** Breaks every connection and refuses new ones, as a service that crashed does. */
    cut() {
      state = 'cut';
      sockets.forEach((socket) => socket.destroy());
    },
    /** Holds every byte until `restore`, as a service that is frozen does. */
    stall() {
      state = 'stalled';
      sockets.forEach((socket) => socket.pause());
    },
    restore() {
      state = 'open';
      sockets.forEach((socket) => socket.resume());
    },
    stop() {
      server.close();
      relay.cut();
    },
  };
  return relay;
}
