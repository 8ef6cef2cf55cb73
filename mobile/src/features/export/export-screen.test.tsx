import { waitFor } from '@testing-library/react-native';

import { newFamily, openCaregiverPhone } from '../../../test/kit';

test('a Spanish phone shares a CSV file that its spreadsheet can open', async () => {
  const family = await newFamily();
  await family.addMedication({ name: 'Ácido fólico' });
  const phone = await openCaregiverPhone(family, { path: '/more', language: 'es' });

  await phone.press('Exportar datos');
  await phone.press('Medicamentos', 'button');

  await waitFor(() =>
    expect(phone.services.sharing.csvs).toEqual([
      {
        fileName: 'Carmen medicamentos 2027-03-01.csv',
        text: expect.stringMatching(/^\ufeffMedicamento;Dosis;.*\r\nÁcido fólico;850 mg;/),
      },
    ]),
  );
});

test('a share sheet that fails to open is reported', async () => {
  const phone = await openCaregiverPhone(await newFamily(), { path: '/export' });
  phone.services.sharing.fail();

  await phone.press('Doses');

  expect(await phone.findByRole('alert', { name: /Something went wrong/ })).toBeOnTheScreen();
});

test('offline, exporting says that it needs a connection', async () => {
  const phone = await openCaregiverPhone(await newFamily(), { path: '/export' });
  await phone.findByRole('button', { name: 'Doses' });

  await phone.goOffline();

  expect(await phone.findByText('Exporting needs a connection.')).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: 'Doses' })).toBeDisabled();
});
