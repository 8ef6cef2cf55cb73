import { expect, test } from 'vitest';

import { signUp } from '../../test/families.ts';
import { newFamily } from '../../test/fixtures.ts';

async function familyWithNoPrompts() {
  const family = await newFamily();
  const relativeId = family.relative.id;
  return {
    ...family,
    readPrompts: (caregiver = family.caregiver) =>
      caregiver.send('GET', `/reading-prompts?relativeId=${relativeId}`),
    setPrompts: (times, caregiver = family.caregiver) =>
      caregiver.send('PUT', '/reading-prompts', {
        relativeId,
        glucose: [],
        bloodPressure: [],
        ...times,
      }),
  };
}

test('the phone asks for no reading until a caregiver sets a time', async () => {
  const { readPrompts } = await familyWithNoPrompts();

  expect((await readPrompts()).body).toMatchObject({ glucose: [], bloodPressure: [] });
});

test('new times replace the old ones, tidied and in order', async () => {
  const { readPrompts, setPrompts } = await familyWithNoPrompts();
  await setPrompts({ glucose: ['07:00'] });

  await setPrompts({ bloodPressure: ['20:00', '9.30'] });

  expect((await readPrompts()).body).toMatchObject({
    glucose: [],
    bloodPressure: ['09:30', '20:00'],
  });
});

test('removing every time turns the prompts off', async () => {
  const { readPrompts, setPrompts } = await familyWithNoPrompts();
  await setPrompts({ glucose: ['07:00'] });

  await setPrompts({ glucose: [] });

  expect((await readPrompts()).body.glucose).toEqual([]);
});

test("new times reach the phone's plan, under a new version", async () => {
  const { relativePhone, setPrompts } = await familyWithNoPrompts();
  const before = await relativePhone.get('/phone/plan');

  await setPrompts({ glucose: ['07:15'] });

  const after = await relativePhone.get('/phone/plan');
  expect(after.version).toBeGreaterThan(before.version);
  expect(after.readingPrompts[0]).toEqual({ type: 'glucose', at: '2027-03-01T07:15:00.000Z' });
});

test('the same time twice is refused', async () => {
  const { setPrompts } = await familyWithNoPrompts();

  expect(await setPrompts({ glucose: ['07:00', '7:00'] })).toMatchObject({
    status: 400,
    body: { message: 'glucose: The same time is listed twice.' },
  });
});

test('another family can neither read nor set the times', async () => {
  const { server, readPrompts, setPrompts } = await familyWithNoPrompts();
  const stranger = await signUp(server);

  expect((await readPrompts(stranger)).status).toBe(404);
  expect((await setPrompts({ glucose: ['07:00'] }, stranger)).status).toBe(404);
});
