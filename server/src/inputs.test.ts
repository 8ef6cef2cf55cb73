import { expect, test } from 'vitest';

import { newFamily } from '../test/fixtures.ts';

test('null in an optional field is the same as leaving it out', async () => {
  const { addMedication } = await newFamily();

  const medication = await addMedication({ id: null, missedAfterMin: null, paused: null });

  expect(medication).toMatchObject({ missedAfterMin: 60, paused: false });
});

test('null keeps its meaning in a field that has one for it', async () => {
  const { caregiver, relative } = await newFamily({ phone: '600 123 456' });

  const saved = await caregiver.put(`/relatives/${relative.id}`, {
    displayName: null,
    phone: null,
  });

  expect(saved).toMatchObject({ displayName: 'Carmen', phone: null });
});

test('null in a required field is refused by name', async () => {
  const { addMedication } = await newFamily();

  await expect(addMedication({ id: null, doseText: null })).rejects.toThrow('"field":"doseText"');
});

test('a request with no body may still name JSON as its type', async () => {
  const { caregiver, addMedication } = await newFamily();
  const { id } = await addMedication();

  const answer = await caregiver.send('DELETE', `/medications/${id}`, undefined, {
    'content-type': 'application/json',
  });

  expect(answer.status).toBe(204);
});
