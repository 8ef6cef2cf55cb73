import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const refusal = (responseCode, reason) => Object.assign(new Error(reason), { responseCode });
const REFUSALS = {
  'unknown@example.org': refusal(550, 'unknown@example.org does not exist'),
  'full@example.org': refusal(452, 'full@example.org is over its quota'),
};

/** An SMTP server on this machine. It turns everyone away while `isDown` is set. */
export async function startLocalSmtp() {
  const smtp = { isDown: false, recipientsTried: [], received: [] };
  const listener = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(smtp.isDown ? refusal(421, 'Down') : undefined),
    onRcptTo({ address }, _session, done) {
      smtp.recipientsTried.push(address);
      done(REFUSALS[address]);
    },
    async onData(stream, _session, done) {
      smtp.received.push(await text(stream));
      done();
    },
  });
  // A client that is cut off is no fault of this server's.
  listener.on('error', () => {});
  await new Promise((resolve) => listener.listen(0, '127.0.0.1', resolve));

  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    stop: () => new Promise((resolve) => listener.close(resolve)),
  });
}
