import { moveClocks, newFamily } from '../../../../test/kit';
import { editMetformin, medicationsOf, save } from '../test/screens';

async function editing(fields) {
  const family = await newFamily();
  const medication = await family.addMedication(fields);
  return { family, medication, phone: await editMetformin(family) };
}

async function takeFirstDose(family) {
  await moveClocks(family.server, '2027-03-01T09:30:00Z');
  const [dose] = await family.dosesOn('2027-03-01');
  await family.caregiver.post(`/doses/${dose.id}/confirm`, { confirmedAt: '2027-03-01T09:05:00Z' });
}

test('moving a taken dose to later says that today gets no second one', async () => {
  const { family, phone } = await editing({ times: ['09:00'] });
  await takeFirstDose(family);

  await phone.type('Time 1', '11:00');

  expect(await save(phone)).toHaveTextContent(
    'Saved. Next dose: tomorrow, 11:00. Today has no dose at 11:00.',
  );
});

test('a paused medication is listed as paused', async () => {
  const { phone } = await editing();

  await phone.press('Pause');

  expect(await phone.findByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

test("after a pause, the list says that the relative's phone still has the old plan", async () => {
  const { phone } = await editing();

  await phone.press('Pause');

  await phone.findByRole('heading', { name: 'Paused' });
  expect(
    await phone.findByText("Carmen's phone doesn't have the latest change yet"),
  ).toBeOnTheScreen();
});

test('pausing also saves what was typed', async () => {
  const { phone } = await editing();
  await phone.type('Dose', '500 mg');

  await phone.press('Save and pause');

  expect(await phone.findByText('500 mg · Every day at 09:00')).toBeOnTheScreen();
});

test('resuming says when the next dose is', async () => {
  const { phone } = await editing({ paused: true });

  await phone.press('Resume');

  expect(await phone.findByText('Saved. Next dose: today, 09:00.')).toBeOnTheScreen();
});

test('deleting asks once, even with changes unsaved', async () => {
  const { phone } = await editing();
  await phone.type('Dose', '500 mg');

  await phone.press('Delete medication');
  await phone.press('Delete');

  expect(await phone.findByText('No medications yet')).toBeOnTheScreen();
});

test('a dose taken while the form is open stays out of the count', async () => {
  const { family, phone } = await editing({ stockCount: 30 });
  await takeFirstDose(family);

  await phone.type('Notes', 'With food');
  await save(phone);

  expect(await medicationsOf(family)).toMatchObject([{ notes: 'With food', stockLeft: 29 }]);
});

test('clearing the count stops the counting', async () => {
  const { family, phone } = await editing({ stockCount: 30 });

  await phone.type('Units left', '');
  await save(phone);

  expect(await medicationsOf(family)).toMatchObject([{ stockLeft: null }]);
});

describe('when another caregiver has changed the dose and the time meanwhile', () => {
  async function clash(language) {
    const family = await newFamily();
    const medication = await family.addMedication();
    const pablo = await family.addSibling();
    const phone = await editMetformin(family, language);
    await phone.type(/^(Dose|Dosis)$/, '500 mg');
    await pablo.put(`/medications/${medication.id}`, {
      ...medication,
      doseText: '1000 mg',
      times: ['10:00'],
    });
    await phone.press(/^(Save|Guardar)$/);
    return { family, phone };
  }

  test.each([
    ['en', /Dose: now 1000 mg \(was 850 mg\)/],
    ['es', /Dosis: ahora 1000 mg \(antes 850 mg\)/],
  ])('saving overwrites nothing, and says what they changed (%s)', async (language, change) => {
    const { family, phone } = await clash(language);

    expect(await phone.findByText(change)).toBeOnTheScreen();
    expect(await medicationsOf(family)).toMatchObject([{ doseText: '1000 mg' }]);
  });

  test('saving again keeps the typed dose and their time', async () => {
    const { family, phone } = await clash('en');
    await phone.findByText('Check, then save again');

    await save(phone);

    expect(await medicationsOf(family)).toMatchObject([{ doseText: '500 mg', times: ['10:00'] }]);
  });
});
