import { newFamily, openCaregiverPhone, signUp, startServer } from '../../../test/kit';

async function newCaregiver(options) {
  const server = await startServer();
  const caregiver = await signUp(server);
  const phone = await openCaregiverPhone(
    { server, caregiver },
    { path: '/relative/new', ...options },
  );
  return { caregiver, phone };
}

test("a name is enough: the zone is the phone's, and linking can wait", async () => {
  const { caregiver, phone } = await newCaregiver({ timeZone: 'America/Chicago' });

  await phone.type('Their name', 'Carmen');
  await phone.press('Continue');
  await phone.findByText('Expires in 15:00');
  await phone.press('Do this later');

  expect(await phone.findByRole('button', { name: 'Add a first medication' })).toBeOnTheScreen();
  expect(await caregiver.get('/relatives')).toMatchObject([
    { displayName: 'Carmen', timeZone: 'America/Chicago' },
  ]);
});

test('a zone is found by its country and shows the time there, in Spanish', async () => {
  const { caregiver, phone } = await newCaregiver({ language: 'es' });
  await phone.type('Su nombre', 'José');

  await phone.press(/Su zona horaria/);
  await phone.type('Ciudad o país', 'peru');
  await phone.press(/Lima.*01:00/);
  await phone.findByText('Hora actual allí: 01:00');
  await phone.press('Continuar');
  await phone.findByText('Caduca en 15:00');

  expect(await caregiver.get('/relatives')).toMatchObject([{ timeZone: 'America/Lima' }]);
});

test('a bad phone number is named, and nothing typed is lost', async () => {
  const { phone } = await newCaregiver();
  await phone.type('Their name', 'Carmen');
  await phone.type('Their phone number (optional)', 'the landline');

  await phone.press('Continue');

  expect(await phone.findByText('Use a phone number like +34 600 123 456.')).toBeOnTheScreen();
  expect(phone.getByLabelText('Their name')).toHaveDisplayValue('Carmen');
});

test('saving details keeps what another caregiver changed meanwhile', async () => {
  const family = await newFamily();
  const pablo = await family.addSibling();
  const phone = await openCaregiverPhone(family, { path: '/relative/edit' });
  await phone.press('mmol/L');
  await pablo.put(`/relatives/${family.relative.id}`, { timeZone: 'America/Lima' });

  await phone.press('Save');
  await phone.findByText('Details saved');

  expect(await pablo.get('/relatives')).toMatchObject([
    { glucoseUnit: 'mmol/L', timeZone: 'America/Lima' },
  ]);
});

test('after a change of zone, the caregiver is told of a dose that today lost', async () => {
  const family = await newFamily();
  await family.addMedication({ times: ['09:00'] });
  const phone = await openCaregiverPhone(family, { path: '/relative/edit' });

  await phone.press(/Their time zone/);
  await phone.type('City or country', 'tokyo');
  await phone.press(/Tokyo/);
  await phone.press('Save');

  expect(
    await phone.findByText(/Next dose: tomorrow, 09:00\. Today has no dose at 09:00\./),
  ).toBeOnTheScreen();
});
