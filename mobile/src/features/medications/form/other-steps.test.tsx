import { newFamily } from '../../../../test/kit';
import { openMedications } from '../test/screens';

/** 850 mg ends on 4 March, and 500 mg starts on the 5th. */
async function editStep(doseText, language = 'en') {
  const family = await newFamily();
  const { id, ...first } = await family.addMedication();
  const next = { ...first, doseText: '500 mg', startDate: '2027-03-05' };
  await family.caregiver.post(`/medications/${id}/continue`, next);
  const phone = await openMedications(family, language);
  await phone.press(new RegExp(doseText));
  return phone;
}

test("a step says that stopping it doesn't stop the next", async () => {
  const phone = await editStep('850 mg');

  expect(
    await phone.findByText(
      'If you pause or delete this dose, Metformin (500 mg) still starts on Mar 5.',
    ),
  ).toBeOnTheScreen();
});

test("in Spanish, a step says that stopping it doesn't bring back the last", async () => {
  const phone = await editStep('500 mg', 'es');

  expect(await phone.findByText(/el último día de Metformin \(850 mg\)/)).toBeOnTheScreen();
});

test('a step that would run into the next is not saved, and says why', async () => {
  const phone = await editStep('850 mg');

  await phone.type('Last day', '2027-03-07');
  await phone.press('Save');

  expect(await phone.findByText(/^Another dose takes over before then/)).toBeOnTheScreen();
});
