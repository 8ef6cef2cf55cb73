import { expect, test } from 'vitest';

import { newServer } from '../../test/fixtures.ts';

test.each([
  ['/enter-code/abcd2345', 'href="carecompanion://enter-code?code=ABCD2345"'],
  ['/join/ABCD2345', 'href="carecompanion://join?code=ABCD2345"'],
  ['/enter-code/ABCD2345?language=es', 'Abrir la aplicación'],
])('the page at %s holds %s', async (path, text) => {
  const server = await newServer();

  expect(await server.client().get(path)).toContain(text);
});

test('nothing but a code gets into the page', async () => {
  const server = await newServer();

  const refused = await server.client().send('GET', '/enter-code/%22%3E%3Cb%3Ehello');

  expect(refused).toMatchObject({ status: 400, body: { field: 'code' } });
});
