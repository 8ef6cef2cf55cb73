import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const NOT_REGISTERED = { status: 'error', message: '', details: { error: 'DeviceNotRegistered' } };

/**
 * Speaks the protocol of Expo's push service on this machine. A token with "dead" in it is refused
 * in its ticket, one with "uninstalled" in its receipt, and one with "foreign" is another app's.
 */
export async function startLocalExpo() {
  const receipts = new Map();
  /** `faults` answer the next requests: each is an HTTP status, or 'hang'. */
  const expo = { accepted: [], faults: [] };

  function ticketFor({ to }) {
    if (to.includes('dead')) return { ...NOT_REGISTERED, message: `${to} is not registered` };
    const id = randomUUID();
    receipts.set(id, to.includes('uninstalled') ? NOT_REGISTERED : { status: 'ok' });
    return { status: 'ok', id };
  }

  function send(messages) {
    const tokens = messages.map(({ to }) => to);
    const details = Object.groupBy(tokens, (to) => (to.includes('foreign') ? '@a/other' : '@a/us'));
    if (Object.keys(details).length > 1) {
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: '', details }] }];
    }
    expo.accepted.push(messages);
    return [200, { data: messages.map(ticketFor) }];
  }

  function answer(url, body, fault) {
    if (fault) return [fault, { errors: [{ code: `HTTP_${fault}`, message: 'Try later.' }] }];
    if (url === '/--/api/v2/push/send') return send(body);
    return [200, { data: Object.fromEntries(body.ids.map((id) => [id, receipts.get(id)])) }];
  }

  const server = createServer(async (request, response) => {
    const isZipped = request.headers['content-encoding'] === 'gzip';
    const body = await json(isZipped ? request.pipe(createGunzip()) : request);
    const fault = expo.faults.shift();
    if (fault === 'hang') return;
    const [status, reply] = answer(request.url, body, fault);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(expo, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}
