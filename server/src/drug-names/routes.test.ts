import { expect, test } from 'vitest';

import { signUp } from '../../test/families.ts';
import { newServer } from '../../test/fixtures.ts';

test('a caregiver gets suggestions for what they typed', async () => {
  const caregiver = await signUp(await newServer());

  const suggestions = await caregiver.get('/medication-suggestions?q=s%C3%ADntr');

  expect(suggestions).toEqual([
    { id: expect.any(String), brandName: 'Sintrom', genericName: 'Acenocumarol' },
  ]);
});

test('a query of more than 100 characters is refused', async () => {
  const caregiver = await signUp(await newServer());

  const { status } = await caregiver.send('GET', `/medication-suggestions?q=${'a'.repeat(101)}`);

  expect(status).toBe(400);
});

test('suggestions need a signed-in caller', async () => {
  const server = await newServer();

  const { status } = await server.client().send('GET', '/medication-suggestions?q=met');

  expect(status).toBe(401);
});
