import { expect, test } from 'vitest';

import { newServer } from '../../test/fixtures.ts';

test.each([
  ['/privacy', 'fr', 'They never name a medicine or a reading.'],
  ['/privacy', 'ca,es-ES;q=0.9,en;q=0.8', 'Nunca nombran un medicamento ni una medición.'],
  ['/delete-account?language=en', 'es', '<h1>How to delete your account</h1>'],
  ['/delete-account?language=es', 'en', '<h1>Cómo eliminar tu cuenta</h1>'],
])('anyone can read %s in a browser that prefers %s', async (path, preferred, sentence) => {
  const visitor = (await newServer()).client();

  const page = await visitor.send('GET', path, undefined, { 'accept-language': preferred });

  expect(page.headers['content-type']).toBe('text/html; charset=utf-8');
  expect(page.body).toContain(sentence);
});

test("the operator's address is shown as text", async () => {
  const server = await newServer({ settings: { PRIVACY_CONTACT: 'A & B <data@example.org>' } });

  const page = await server.client().get('/delete-account');

  expect(page).toContain('Write to A &amp; B &lt;data@example.org&gt; from');
});
