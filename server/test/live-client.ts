import { on, once } from 'node:events';

/** A socket to `/live` that has sent nothing yet. `next` gives its messages in turn. */
export async function openSocket(server) {
  const socket = new WebSocket(`${server.url}/live`);
  const messages = on(socket, 'message');
  const closed = new Promise((resolve) => {
    socket.addEventListener('close', ({ code, reason }) => resolve({ code, reason }));
  });
  await once(socket, 'open');

  const next = async () => JSON.parse((await messages.next()).value[0].data);
  /** Skips events, such as the `catch_up` that a newly started process causes. */
  async function nextNotice() {
    const message = await next();
    return message.event ? nextNotice() : message;
  }
  return { closed, send: (text) => socket.send(text), next, nextNotice };
}

/** An app's live connection, once the server has accepted its token. */
export async function listen(server, { token }) {
  const live = await openSocket(server);
  live.send(JSON.stringify({ token, changes: true }));
  await live.next();
  return live;
}
