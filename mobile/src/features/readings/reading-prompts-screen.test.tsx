import { fireEvent } from '@testing-library/react-native';

import { newFamily, openCaregiverPhone } from '../../../test/kit';

const savedPrompts = ({ caregiver, relative }) =>
  caregiver.get(`/reading-prompts?relativeId=${relative.id}`);

test("a caregiver sets a time at which the relative's phone asks for blood pressure", async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family, { path: '/readings' });
  await phone.press('Ask for readings');

  const [, addToBloodPressure] = await phone.findAllByRole('button', { name: /^Add a time/ });
  await fireEvent.press(addToBloodPressure);
  await phone.type('Time 1', '09:30');
  await phone.press('Save');

  await phone.findByText('Times saved');
  expect(await savedPrompts(family)).toMatchObject({ glucose: [], bloodPressure: ['09:30'] });
});

test('in Spanish, removing the only time turns the asking off', async () => {
  const family = await newFamily();
  const relativeId = family.relative.id;
  await family.caregiver.put('/reading-prompts', {
    relativeId,
    glucose: ['07:00'],
    bloodPressure: [],
  });
  const phone = await openCaregiverPhone(family, { path: '/readings', language: 'es' });
  await phone.press('Pedir mediciones');

  await phone.press(/^Quitar/);
  await phone.press('Guardar');

  await phone.findByText('Horas guardadas');
  expect(await savedPrompts(family)).toMatchObject({ glucose: [], bloodPressure: [] });
});
