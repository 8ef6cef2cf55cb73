import { sql } from 'kysely';
import { TOTP } from 'otpauth';

import { signUp } from './families.ts';

/** The code in the last mail that the server sent. */
export async function lastMailedCode(server) {
  await server.settle();
  return /\d{8}/.exec(server.mailer.sent.at(-1).text)[0];
}

export async function signUpConfirmed(server, account = {}) {
  const caregiver = await signUp(server, account);
  await caregiver.post('/account/email/confirm', { code: await lastMailedCode(server) });
  return caregiver;
}

/** Gives `{status, body, headers}`, whatever the answer. */
export function logIn(server, { email, password }, headers = {}) {
  return server.client().send('POST', '/auth/login', { email, password }, headers);
}

export async function mailedResetCode(server, { email }) {
  await server.client().post('/auth/password-reset', { email });
  return lastMailedCode(server);
}

/** What an authenticator app shows, if its clock is `secondsAhead` of the server's. */
export function authenticatorCode(server, secret, secondsAhead = 0) {
  return TOTP.generate({ secret, timestamp: Date.parse(server.clock.now()) + secondsAhead * 1000 });
}

/** Turns the second factor on, and moves the clock a minute past the code that this used. */
export async function turnOnTwoFactor(server, caregiver) {
  const { secret } = await caregiver.post('/account/totp', { password: caregiver.password });
  const code = authenticatorCode(server, secret);
  const { recoveryCodes } = await caregiver.post('/account/totp/confirm', { code });
  server.clock.set(Date.parse(server.clock.now()) + 60_000);
  return { secret, recoveryCodes };
}

/** Sends `count` requests at once, and counts the answers by status. */
export async function atOnce(count, send) {
  const answers = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  const tally = {};
  for (const { status } of answers) tally[status] = (tally[status] ?? 0) + 1;
  return tally;
}

/** A table as whoever stole it would read it. */
export async function tableText(server, table) {
  const { rows } = await sql`select * from ${sql.table(table)}`.execute(server.db);
  return rows.flatMap((row) => Object.values(row).map(String)).join(' ');
}
