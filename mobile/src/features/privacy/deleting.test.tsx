import { waitFor } from '@testing-library/react-native';

import { newFamily, openCaregiverPhone, openRelativePhone } from '../../../test/kit';
import {
  confirmWithPassword,
  phoneWithCopies,
  savedOn,
  untilCopiesAreGone,
} from '../../../test/privacy';
import { addAppointment, calendarEventsOn } from '../../../test/visits';

const A_MINUTE_LATER = '2027-03-01T06:01:00Z';

test('deleting health data wipes both phones', async () => {
  const family = await newFamily();
  const phone = await phoneWithCopies(family);
  const relativePhone = await openRelativePhone(family);
  await waitFor(async () => expect(await savedOn(relativePhone)).toContain('Metformin'));
  family.clock.set(A_MINUTE_LATER);

  await confirmWithPassword(
    phone,
    "Delete Carmen's health data",
    'Delete for good',
    family.caregiver.password,
  );

  expect(await phone.findByText("Carmen's health data is deleted.")).toBeOnTheScreen();
  await untilCopiesAreGone(phone);
  await relativePhone.reopen();
  await untilCopiesAreGone(relativePhone);
});

test("a member's phone that was closed during a deletion wipes its copies on opening", async () => {
  const family = await newFamily();
  const { caregiver, relative } = family;
  const phone = await phoneWithCopies(family, await family.addSibling());
  await phone.kill();
  family.clock.set(A_MINUTE_LATER);

  await caregiver.delete('/health-data', { relativeId: relative.id, password: caregiver.password });
  await phone.reopen('/more');

  await untilCopiesAreGone(phone);
});

test('withdrawing consent locks the app and wipes its copies', async () => {
  const family = await newFamily();
  const phone = await phoneWithCopies(family);

  await confirmWithPassword(
    phone,
    'Withdraw consent',
    'Withdraw and delete',
    family.caregiver.password,
  );

  expect(await phone.findByRole('button', { name: 'Review consent' })).toBeOnTheScreen();
  await untilCopiesAreGone(phone);
});

test('after withdrawing, a relative can be removed without consenting again', async () => {
  const family = await newFamily();
  const { caregiver } = family;
  const { password } = caregiver;
  await caregiver.put('/consent', { healthDataGranted: false, textVersion: 1, password });
  const phone = await openCaregiverPhone(family, { path: '/more' });

  await confirmWithPassword(phone, 'Remove Carmen from the app', 'Remove for good', password);

  await waitFor(() => expect(phone.queryByText('Remove Carmen from the app')).toBeNull());
  expect(await caregiver.get('/relatives')).toEqual([]);
});

test("an owner's withdrawal wipes a member's open app at once", async () => {
  const family = await newFamily();
  const { password } = family.caregiver;
  const phone = await phoneWithCopies(family, await family.addSibling());

  await family.caregiver.put('/consent', { healthDataGranted: false, textVersion: 1, password });

  expect(await phone.findByRole('button', { name: 'Add a relative' })).toBeOnTheScreen();
  await untilCopiesAreGone(phone);
});

test('removing a relative takes their appointments out of the calendar', async () => {
  const family = await newFamily();
  const { id } = await addAppointment(family);
  const phone = await openCaregiverPhone(family, { path: `/appointment/${id}` });
  await phone.press('Add to calendar');
  await waitFor(async () => expect(await savedOn(phone)).toContain('Carmen: Cardiology'));
  await phone.reopen('/more');

  await confirmWithPassword(
    phone,
    'Remove Carmen from the app',
    'Remove for good',
    family.caregiver.password,
  );

  expect(await phone.findByText('Everything about Carmen is deleted.')).toBeOnTheScreen();
  await waitFor(() => expect(calendarEventsOn(phone)).toEqual([]));
});

test('a wrong password is said so, and deletes nothing', async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family, { path: '/more' });

  await confirmWithPassword(phone, 'Delete account', 'Delete for good', 'not the password');

  expect(await phone.findByText("That password isn't right.")).toBeOnTheScreen();
  expect(await family.caregiver.get('/relatives')).toHaveLength(1);
});

test('an owner is told, in Spanish, that reminders stop and who else loses access', async () => {
  const family = await newFamily();
  await family.addSibling({ displayName: 'Ana' });
  await family.addSibling({ displayName: 'Pablo' });
  const phone = await openCaregiverPhone(family, { path: '/more', language: 'es' });

  await phone.press('Eliminar los datos de salud de Carmen');

  const warning = 'Ana y Pablo también pierden el acceso a los datos de Carmen.';
  expect(await phone.findByText(warning)).toBeOnTheScreen();
  expect(phone.getByText(/Sus recordatorios dejarán de sonar/)).toBeOnTheScreen();
});
