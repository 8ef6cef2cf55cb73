import { moveClocks, newFamily, openCaregiverPhone } from '../../../test/kit';
import { addAppointment, appointmentsOf } from '../../../test/visits';

test("the coming ones stand above the past ones, in the relative's time", async () => {
  const family = await newFamily({ timeZone: 'Europe/Madrid' });
  await addAppointment(family, { title: 'Dentist', startAt: '2026-11-20T08:00:00Z' });
  await addAppointment(family, { place: 'Health centre' });
  const phone = await openCaregiverPhone(family, { path: '/appointments' });

  const [first, second] = await phone.findAllByRole('button', { name: /Cardiology|Dentist/ });

  expect(first).toHaveTextContent(/Mar.*12.*Friday, 10:30.*Health centre/);
  expect(second).toHaveTextContent(/Nov 20, 2026, 09:00/);
  expect(phone.getByText(/Madrid/)).toBeOnTheScreen();
});

test('Today moves on to the next appointment once one has ended', async () => {
  const family = await newFamily();
  await addAppointment(family, { title: 'Dentist', startAt: '2027-03-01T05:45:00Z' });
  await addAppointment(family);
  const phone = await openCaregiverPhone(family, { path: '/today' });
  await phone.findByText('Dentist');

  await moveClocks(family.server, '2027-03-01T06:15:00Z');

  expect(await phone.findByText('Cardiology')).toBeOnTheScreen();
  expect(phone.queryByText('Dentist')).toBeNull();
});

test('a save that fails offline keeps what was typed', async () => {
  const phone = await openCaregiverPhone(await newFamily(), { path: '/appointment/new' });
  await phone.type('Title', 'Eye doctor');
  await phone.goOffline();

  await phone.press('Save');

  expect(await phone.findByText(/^Can't reach the server/)).toBeOnTheScreen();
  expect(phone.getByLabelText('Title')).toHaveDisplayValue('Eye doctor');
});

test('a correction is kept when an earlier try had arrived unanswered', async () => {
  const family = await newFamily();
  const { id } = await addAppointment(family, { title: 'Eye docter' });
  const prepare = (services) => (services.newId = () => id);
  const phone = await openCaregiverPhone(family, { path: '/appointment/new', prepare });

  await phone.type('Title', 'Eye doctor');
  await phone.press('Save');
  await phone.findByText('Appointment saved');

  expect(await appointmentsOf(family)).toMatchObject([{ title: 'Eye doctor' }]);
});

test('in Spanish, a title that is too long gets its message', async () => {
  const phone = await openCaregiverPhone(await newFamily(), {
    path: '/appointments',
    language: 'es',
  });

  await phone.press('Añadir una cita');
  await phone.type('Título', 'x'.repeat(81));
  await phone.press('Guardar');

  expect(await phone.findByRole('alert', { name: /80 caracteres/ })).toBeOnTheScreen();
});
