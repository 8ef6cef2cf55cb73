import { waitFor } from '@testing-library/react-native';

import { CACHE_KEY } from '@/api/saved-cache';
import { readValue } from '@/storage/key-values';

import { newFamily } from '../../../../test/kit';
import { medicationsOf, save, startMedication } from '../test/screens';

test('a name and a dose are enough for a daily medication', async () => {
  const phone = await startMedication(await newFamily(), 'The blue pill', '1 tablet');

  expect(await save(phone)).toHaveTextContent('Saved. Next dose: today, 08:00.');
  expect(await phone.findByText('1 tablet · Every day at 08:00')).toBeOnTheScreen();
});

test('every field of the long form is saved', async () => {
  const family = await newFamily();
  const phone = await startMedication(family, 'Furosemide', '40 mg');

  await phone.press('Days of the week');
  await phone.press('Friday');
  await phone.press('Tuesday');
  await phone.press('Add a time');
  await phone.type('Time 2', '07:15');
  await phone.press(/^More options/);
  await phone.type('First day', '2027-03-03');
  await phone.press('Add a last day');
  await phone.type('Last day', '2027-04-30');
  await phone.type('Notes', 'With food');
  await phone.press('Increase: Missed after');
  await save(phone);

  expect(await medicationsOf(family)).toMatchObject([
    {
      weekdays: [2, 5],
      times: ['07:15', '08:00'],
      startDate: '2027-03-03',
      endDate: '2027-04-30',
      notes: 'With food',
      missedAfterMin: 75,
    },
  ]);
});

test('each mistake is named beside its field, in Spanish', async () => {
  const phone = await startMedication(await newFamily(), 'Furosemida', ' ', 'es');

  await phone.press('Días de la semana');
  await phone.press('Añadir una hora');
  await phone.type('Hora 2', '08:00');
  await phone.press('Guardar');

  expect(await phone.findByText('Rellena este campo.')).toBeOnTheScreen();
  expect(phone.getByText('Elige al menos un día.')).toBeOnTheScreen();
  expect(phone.getByText('La misma hora aparece dos veces.')).toBeOnTheScreen();
});

test('a save whose answer was lost is saved once, with what was corrected since', async () => {
  const family = await newFamily();
  const phone = await startMedication(family, 'Furosemide', '400 mg');
  const { server } = phone.services;
  const { fetch } = server;
  server.fetch = (...request) => fetch(...request).then(() => Promise.reject(new Error('Lost')));
  await phone.press('Save');
  await phone.findByText(/Can't reach the server/);
  server.fetch = fetch;

  await phone.type('Dose', '40 mg');
  await save(phone);

  expect(await medicationsOf(family)).toMatchObject([{ doseText: '40 mg' }]);
});

test('a brand is suggested beside its ingredient, and fills in the name', async () => {
  const family = await newFamily();
  const phone = await startMedication(family, 'eliq', '5 mg');

  await phone.press(/^Eliquis.*Apixaban$/);
  await save(phone);

  expect(await medicationsOf(family)).toMatchObject([
    { name: 'Eliquis', labelRef: expect.stringMatching(/^\w{12}$/) },
  ]);
});

test('a name typed over a suggestion no longer refers to it', async () => {
  const family = await newFamily();
  const phone = await startMedication(family, 'eliq', '5 mg');
  await phone.press(/^Eliquis.*Apixaban$/);

  await phone.type('Name', 'The pink pill');
  await save(phone);

  expect(await medicationsOf(family)).toMatchObject([{ name: 'The pink pill', labelRef: null }]);
});

test('a failed search hides the suggestions and shows no error', async () => {
  const phone = await startMedication(await newFamily(), 'eliq', '5 mg');
  await phone.findAllByText('Eliquis');
  await phone.goOffline();

  await phone.type('Name', 'eliqu');

  await waitFor(() => expect(phone.queryAllByText('Eliquis')).toHaveLength(0));
  expect(phone.queryByRole('alert')).toBeNull();
});

test('what was searched for stays out of the saved cache', async () => {
  const family = await newFamily();
  const phone = await startMedication(family, 'eliq', '5 mg');
  await phone.findAllByText('Eliquis');
  const savedCache = () => readValue(phone.services.database, CACHE_KEY);

  await family.addMedication({ name: 'Added after the search' });

  await waitFor(async () => expect(await savedCache()).toContain('Added after the search'));
  expect(await savedCache()).not.toMatch(/eliq/i);
});
