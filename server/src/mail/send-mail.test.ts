import { expect, onTestFinished, test } from 'vitest';

import { mailedResetCode, signUpConfirmed, tableText } from '../../test/accounts.ts';
import { signUp } from '../../test/families.ts';
import { newServer } from '../../test/fixtures.ts';
import { startLocalSmtp } from '../../test/local-smtp.ts';
import { createSmtpMailer } from './mailer.ts';

/** The real mailer, sending to an SMTP server on this machine. */
async function serverWithSmtp() {
  const smtp = await startLocalSmtp();
  onTestFinished(smtp.stop);
  const mailer = createSmtpMailer({ SMTP_URL: smtp.url, MAIL_FROM: 'care@example.org' });
  return { smtp, mailer, server: await newServer({ mailer }) };
}

const codeIn = (message) => /^\d{8}$/m.exec(message)[0];

test('signing up mails a code over SMTP, from the configured sender', async () => {
  const { server, smtp } = await serverWithSmtp();

  await signUp(server, { email: 'lucia@example.org' });
  await server.settle();

  expect(smtp.received[0].split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: care@example.org',
      'To: lucia@example.org',
      'Subject: Confirm your e-mail address',
      expect.stringMatching(/^\d{8}$/),
    ]),
  );
});

test('a mailed code is not stored readable', async () => {
  const { server, smtp } = await serverWithSmtp();

  await signUp(server);
  await server.settle();

  expect(await tableText(server, 'mailed_codes')).not.toContain(codeIn(smtp.received[0]));
});

test('a code asked for during a three-day outage arrives afterwards, and works', async () => {
  const { server, smtp } = await serverWithSmtp();
  smtp.isDown = true;
  const caregiver = await signUp(server);
  await server.settle();

  server.clock.set('2027-03-04T06:00:00Z');
  await server.runJob('clearOldAccountRows');
  smtp.isDown = false;
  await server.runJob('sendMail');

  const account = await caregiver.post('/account/email/confirm', {
    code: codeIn(smtp.received[0]),
  });
  expect(account.emailConfirmed).toBe(true);
});

test('two processes send each waiting mail once', async () => {
  const { server, smtp, mailer } = await serverWithSmtp();
  const other = await newServer({ beside: server, mailer });
  smtp.isDown = true;
  await Promise.all([signUp(server), signUp(server), signUp(server)]);
  await server.settle();

  smtp.isDown = false;
  server.clock.set('2027-03-01T06:01:00Z');
  await Promise.all([server.runJob('sendMail'), other.runJob('sendMail')]);
  await server.clock.advanceTo('2027-03-01T06:05:00Z');

  expect(smtp.received).toHaveLength(3);
});

test('an address that does not exist is tried once', async () => {
  const { server, smtp } = await serverWithSmtp();
  await signUp(server, { email: 'unknown@example.org' });
  await server.settle();

  await server.clock.advanceTo('2027-03-01T06:05:00Z');

  expect(smtp.recipientsTried).toEqual(['unknown@example.org']);
});

test('a full mailbox is tried again, and holds up no other mail', async () => {
  const { server, smtp } = await serverWithSmtp();
  await signUp(server, { email: 'full@example.org' });
  await server.settle();

  server.clock.set('2027-03-01T06:05:00Z');
  await signUp(server, { email: 'lucia@example.org' });
  await server.settle();

  expect(smtp.recipientsTried).toEqual([
    'full@example.org',
    'full@example.org',
    'lucia@example.org',
  ]);
});

test('a failure is logged without the address that the mail server quotes', async () => {
  const { server } = await serverWithSmtp();

  await signUp(server, { email: 'unknown@example.org' });
  await server.settle();

  expect(server.logs.join()).toContain('A mail was not sent');
  expect(server.logs.join()).not.toContain('unknown@example.org');
});

test("mail is written in the caregiver's language", async () => {
  const server = await newServer();

  await mailedResetCode(server, await signUpConfirmed(server, { language: 'es' }));

  expect(server.mailer.sent).toMatchObject([
    { subject: 'Confirma tu correo electrónico' },
    { subject: 'Restablece tu contraseña' },
  ]);
});

test('a reset code goes out ahead of the confirmations that are waiting', async () => {
  const { server, smtp } = await serverWithSmtp();
  const lucia = await signUp(server, { email: 'lucia@example.org' });
  await server.settle();
  await lucia.post('/account/email/confirm', { code: codeIn(smtp.received[0]) });
  smtp.isDown = true;
  await signUp(server, { email: 'pablo@example.org' });
  await server.settle();
  server.clock.set('2027-03-01T06:00:30Z');
  await server.client().post('/auth/password-reset', { email: lucia.email });
  await server.settle();

  smtp.isDown = false;
  await server.clock.advanceTo('2027-03-01T06:05:00Z');

  expect(smtp.recipientsTried.slice(1)).toEqual(['lucia@example.org', 'pablo@example.org']);
});
