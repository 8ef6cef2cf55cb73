import { waitFor } from '@testing-library/react-native';

import { reportPhone } from '../../../../server/test/phone-reports';
import { moveClocks, newFamily, openCaregiverPhone, openRelativePhone } from '../../../test/kit';

const OLD_PLAN = "Carmen's phone doesn't have the latest change yet";

/** Carmen's phone set its reminders and went offline, and then her one medication was paused. */
async function pausedWhileOffline() {
  const family = await newFamily({ phone: '+34 600 123 456' });
  const medication = await family.addMedication();
  const carmen = await openRelativePhone(family, { prepare: ({ reminders }) => reminders.grant() });
  await waitFor(() => expect(carmen.services.reminders.scheduled).not.toEqual([]));
  await carmen.goOffline();
  await family.caregiver.put(`/medications/${medication.id}`, { ...medication, paused: true });
  return { carmen, lucia: await openCaregiverPhone(family) };
}

test('a pause made while the phone is offline shows that it has the old plan, so call', async () => {
  const { lucia } = await pausedWhileOffline();

  await lucia.press('Call Carmen');

  expect(lucia.getByText(OLD_PLAN)).toBeOnTheScreen();
  expect(lucia.services.links.opened).toEqual(['tel:+34600123456']);
});

test('the alarms of a paused medication go at the next sync, and so does the warning', async () => {
  const { carmen, lucia } = await pausedWhileOffline();
  await lucia.findByText(OLD_PLAN);

  await carmen.goOnline();

  await waitFor(() => expect(lucia.queryByText(OLD_PLAN)).toBeNull());
  expect(carmen.services.reminders.scheduled).toEqual([]);
});

test('after a day of silence, Today says when the phone was last heard from', async () => {
  const family = await newFamily();
  await family.addMedication({ startDate: '2027-04-01' });
  await reportPhone(family);
  const phone = await openCaregiverPhone(family);
  await phone.findByText('Turn on alerts');

  await moveClocks(family.server, '2027-03-02T06:00:00Z');

  expect(await phone.findByText(/^Last heard from: yesterday, 06:00/)).toBeOnTheScreen();
});

test('in Spanish, Today says that the reminders are off', async () => {
  const family = await newFamily();
  await family.addMedication();
  await reportPhone(family, { remindersAllowed: false });

  const phone = await openCaregiverPhone(family, { language: 'es' });

  expect(await phone.findByText('El teléfono de Carmen no va a sonar')).toBeOnTheScreen();
});

test('with no phone linked, Today leads to linking one', async () => {
  const family = await newFamily();
  await family.addMedication();
  await family.server.db.deleteFrom('devices').execute();
  const phone = await openCaregiverPhone(family);

  await phone.press('Link the phone');

  await waitFor(() => expect(phone.requests()).toContain('POST /link-codes'));
});
