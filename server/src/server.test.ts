import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { newFamily, newServer } from '../test/fixtures.ts';

test("the OpenAPI document is made from the routes' schemas", async () => {
  const server = await newServer();

  const { paths } = await server.client().get('/openapi.json');

  const { requestBody } = paths['/doses/{id}/confirm'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['confirmedAt']);
});

test('a database that takes over five seconds gives 503', async () => {
  const { server, caregiver, relative } = await newFamily();

  const answer = await server.db.transaction().execute(async (blocker) => {
    await sql`lock table doses`.execute(blocker);
    return caregiver.send('GET', `/doses?relativeId=${relative.id}`);
  });

  expect(answer).toMatchObject({
    status: 503,
    headers: { 'retry-after': '1' },
    body: { code: 'unavailable' },
  });
});

test('an oversized body is refused with 413', async () => {
  const { addMedication } = await newFamily();

  await expect(addMedication({ notes: 'x'.repeat(20_000) })).rejects.toThrow(
    '413 {"code":"too_large"',
  );
});

test('no answer may be cached', async () => {
  const { caregiver } = await newFamily();

  expect(await caregiver.send('GET', '/relatives')).toMatchObject({
    headers: { 'cache-control': 'no-store' },
  });
});
