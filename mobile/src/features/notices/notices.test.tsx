import { act, waitFor } from '@testing-library/react-native';

import { moveClocks, newFamily, openCaregiverPhone } from '../../../test/kit';

/** Lucía also looks after Luis, who has just missed his Enalapril. The app opens on Carmen. */
async function familyWhereLuisMissed() {
  const family = await newFamily();
  family.clock.set('2027-03-01T07:00:00Z');
  const luis = await family.caregiver.post('/relatives', { displayName: 'Luis', timeZone: 'UTC' });
  await family.addMedication({ relativeId: luis.id, name: 'Enalapril' });
  await family.clock.advanceTo('2027-03-01T10:01:00Z');
  return { ...family, alert: family.server.pushSender.sent.at(-1) };
}

test("a tap shows on the caregiver's open app at once, and is acknowledged", async () => {
  const family = await newFamily();
  await family.addMedication();
  const [dose] = await family.dosesOn('2027-03-01');
  const phone = await openCaregiverPhone(family);
  await phone.findByText('Metformin');
  await moveClocks(family.server, '2027-03-01T09:05:00Z');

  await family.relativePhone.confirm(dose, '2027-03-01T09:05:00Z');

  expect(await phone.findByText("Taken: Carmen's 09:00 dose")).toBeOnTheScreen();
  expect(await phone.findByText('Taken 09:05')).toBeOnTheScreen();
  await waitFor(async () => expect(await family.caregiver.get('/notices')).toHaveLength(0));
});

test('a change made on another phone shows without a refresh', async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family);
  await phone.findByText('Add a first medication');

  await family.addMedication();

  expect(await phone.findByText('Metformin')).toBeOnTheScreen();
});

test('a session that is ended elsewhere signs the open app out', async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family);
  await phone.findByText('Add a first medication');

  await family.caregiver.post('/auth/logout');

  expect(await phone.findByText('I am the caregiver')).toBeOnTheScreen();
});

test("another relative's missed dose waits on Today, and leads to their day", async () => {
  const phone = await openCaregiverPhone(await familyWhereLuisMissed());

  await phone.press("View: Missed: Luis's 09:00 dose");

  expect(await phone.findByText('Enalapril')).toBeOnTheScreen();
});

test('a miss that came while another tab was open still waits on Today two days later', async () => {
  const family = await newFamily();
  await family.addMedication({ weekdays: [1] });
  const phone = await openCaregiverPhone(family);
  await phone.findByText('Nothing due yet');
  await phone.press(/^Medications/);
  await moveClocks(family.server, '2027-03-01T10:01:00Z');
  await phone.findByText("Missed: Carmen's 09:00 dose");
  await moveClocks(family.server, '2027-03-03T10:01:00Z');

  await phone.press(/^Today/);

  expect(await phone.findByRole('button', { name: /^View: Missed: Carmen/ })).toBeOnTheScreen();
});

test('in Spanish, dismissing an alert acknowledges it', async () => {
  const family = await familyWhereLuisMissed();
  await family.caregiver.put('/push-registration', { language: 'es' });
  const phone = await openCaregiverPhone(family, { language: 'es' });

  await phone.press('Descartar: Sin confirmar: Luis, toma de las 09:00');

  await waitFor(async () => expect(await family.caregiver.get('/notices')).toHaveLength(0));
});

test("tapping an alert with the app closed opens that relative's Today", async () => {
  const family = await familyWhereLuisMissed();

  const phone = await openCaregiverPhone(family, {
    prepare: ({ push }) => push.tap(family.alert.data),
  });

  expect(await phone.findByText('Enalapril')).toBeOnTheScreen();
});

test("tapping an alert over another screen opens that relative's Today", async () => {
  const family = await familyWhereLuisMissed();
  const phone = await openCaregiverPhone(family, { path: '/more' });
  await phone.press(/^Health card/);

  await act(() => phone.services.push.tap(family.alert.data));

  expect(await phone.findByText('Enalapril')).toBeOnTheScreen();
});
