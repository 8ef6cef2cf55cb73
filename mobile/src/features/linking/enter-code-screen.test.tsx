import { waitFor } from '@testing-library/react-native';

import { openPhone } from '../../../test/kit';
import { familyWithLinkCode, keyIn } from '../../../test/linking';

/** The server gets the first request, and the phone loses its signal before the answer. */
function loseFirstAnswer({ server, network }) {
  const { fetch } = server;
  server.fetch = async (...request) => {
    server.fetch = fetch;
    await fetch(...request);
    network.online = false;
    throw new TypeError('Network request failed');
  };
}

test('a mistyped code stays on the screen to be mended, in Spanish', async () => {
  const { server } = await familyWithLinkCode();
  const phone = await openPhone(server, { path: '/enter-code', language: 'es' });
  await keyIn(phone, 'ABCD23456');

  await phone.press('Continuar');
  await phone.findByText('Código incorrecto');
  await phone.press('Borrar');

  expect(await phone.findByLabelText('Escrito hasta ahora: A B C D 2 3 4')).toBeOnTheScreen();
});

test('a phone that has run out of tries is told how long to wait', async () => {
  const { server } = await familyWithLinkCode();
  const phone = await openPhone(server, { path: '/enter-code?code=AAAAAAAA' });
  await phone.press('Continue');
  await phone.findByText('Code not recognised');
  const sameTry = JSON.parse(phone.services.server.requests[0].body);
  await Promise.all(
    Array.from({ length: 4 }, () => server.client().send('POST', '/link-codes/redeem', sameTry)),
  );

  await phone.press('Continue');

  expect(await phone.findByText('Too many tries. Try again in 10 minutes.')).toBeOnTheScreen();
});

test('a code whose answer was lost still links that phone, even after a restart', async () => {
  const { server, code } = await familyWithLinkCode();
  const path = `/enter-code?code=${code}`;
  const phone = await openPhone(server, { path, prepare: loseFirstAnswer });
  await phone.press('Continue');
  await phone.findByText('No connection.');

  await phone.goOnline();
  await phone.reopen(path);
  await phone.press('Continue');

  await waitFor(() => expect(phone.getByText('Carmen')).toBeOnTheScreen());
});

test('Back leads to the first choice', async () => {
  const { server } = await familyWithLinkCode();
  const phone = await openPhone(server, { path: '/enter-code' });

  await phone.press('Back');

  expect(await phone.findByRole('button', { name: /I am the caregiver/ })).toBeOnTheScreen();
});
