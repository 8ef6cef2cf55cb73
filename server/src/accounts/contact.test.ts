import { expect, test } from 'vitest';

import { atOnce, lastMailedCode, signUpConfirmed } from '../../test/accounts.ts';
import { PASSWORD, signUp } from '../../test/families.ts';
import { newFamily, newServer } from '../../test/fixtures.ts';

const edit = async (caregiver, fields) =>
  caregiver.send('PUT', '/account', { ...(await caregiver.get('/account')), ...fields });
const confirm = (caregiver, code) => caregiver.send('POST', '/account/email/confirm', { code });
const newAddress = { email: 'new@example.org', password: PASSWORD };

test('a name and phone number change with no password, and the address stays confirmed', async () => {
  const caregiver = await signUpConfirmed(await newServer());

  const { body } = await edit(caregiver, { displayName: ' Lu ', phone: '+34 600 123 456' });

  expect(body).toMatchObject({ displayName: 'Lu', phone: '+34 600 123 456', emailConfirmed: true });
});

test("a new name reaches the relative's phone as a new plan", async () => {
  const { caregiver, relativePhone } = await newFamily();
  const before = await relativePhone.get('/phone/plan');

  await edit(caregiver, { displayName: 'Lu' });

  const after = await relativePhone.get('/phone/plan');
  expect(after).toMatchObject({ caregiverName: 'Lu', version: before.version + 1 });
});

test('saving the same details leaves the plan alone', async () => {
  const { caregiver, relativePhone } = await newFamily();
  const { version } = await relativePhone.get('/phone/plan');

  await edit(caregiver, {});

  expect(await relativePhone.get('/phone/plan')).toMatchObject({ version });
});

test('a change of address needs the password', async () => {
  const caregiver = await signUp(await newServer());

  const answer = await edit(caregiver, { email: 'new@example.org' });

  expect(answer).toMatchObject({ status: 400, body: { field: 'password' } });
});

test('a new address is unconfirmed until the code mailed to it is entered', async () => {
  const server = await newServer();
  const caregiver = await signUpConfirmed(server);

  const { body } = await edit(caregiver, newAddress);
  await confirm(caregiver, await lastMailedCode(server));

  expect(body).toMatchObject({ email: 'new@example.org', emailConfirmed: false });
  expect(server.mailer.sent.at(-1).to).toBe('new@example.org');
  expect(await caregiver.get('/account')).toMatchObject({ emailConfirmed: true });
});

test('a code mailed to the old address does not confirm the new one', async () => {
  const server = await newServer();
  const caregiver = await signUp(server);
  const oldCode = await lastMailedCode(server);

  await edit(caregiver, newAddress);

  expect((await confirm(caregiver, oldCode)).body).toMatchObject({ code: 'wrong_code' });
});

test("another account's address is refused, and nothing else is saved", async () => {
  const server = await newServer();
  await signUp(server, newAddress);
  const caregiver = await signUp(server);

  const answer = await edit(caregiver, { ...newAddress, displayName: 'Lu' });

  expect(answer).toMatchObject({ status: 409, body: { field: 'email' } });
  expect(await caregiver.get('/account')).toMatchObject({ displayName: 'Lucía' });
});

test("another account's code confirms nothing", async () => {
  const server = await newServer();
  const caregiver = await signUp(server);
  await signUp(server);

  expect((await confirm(caregiver, await lastMailedCode(server))).status).toBe(400);
});

test('a code typed in two groups is accepted', async () => {
  const server = await newServer();
  const caregiver = await signUp(server);
  const code = await lastMailedCode(server);

  expect((await confirm(caregiver, `${code.slice(0, 4)} ${code.slice(4)} `)).status).toBe(200);
});

test('the first code still works after asking for another, since mail arrives in any order', async () => {
  const server = await newServer();
  const caregiver = await signUp(server);
  const first = await lastMailedCode(server);

  await caregiver.post('/account/email/code');

  expect(await lastMailedCode(server)).not.toBe(first);
  expect((await confirm(caregiver, first)).status).toBe(200);
});

test('an account gets five tries at a confirmation code', async () => {
  const caregiver = await signUp(await newServer());

  expect(await atOnce(7, () => confirm(caregiver, '00000000'))).toEqual({ 400: 5, 429: 2 });
});

test('an account can ask for five confirmation mails at a time', async () => {
  const caregiver = await signUp(await newServer());

  const answers = await atOnce(7, () => caregiver.send('POST', '/account/email/code'));

  expect(answers).toEqual({ 204: 5, 429: 2 });
});
