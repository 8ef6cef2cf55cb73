import { moveClocks, newFamily, openCaregiverPhone } from '../../../test/kit';

/** Metformin is due at 09:00, and it is 09:30. */
async function familyWithDueDose() {
  const family = await newFamily();
  await family.addMedication();
  await moveClocks(family.server, '2027-03-01T09:30:00Z');
  const [dose] = await family.dosesOn('2027-03-01');
  return { ...family, dose };
}

async function openDose(family, options) {
  const phone = await openCaregiverPhone(family, options);
  await phone.press(/^Metformin/);
  return phone;
}

test('a dose is marked as taken at the time that the caregiver gives', async () => {
  const phone = await openDose(await familyWithDueDose());

  await phone.press('Mark as taken');
  await phone.type('Time taken', '09:12');
  await phone.press('Save as taken');

  expect(
    await phone.findByRole('button', { name: /Marked by you.*Taken 09:12/ }),
  ).toBeOnTheScreen();
});

test('a time that is still to come is refused', async () => {
  const phone = await openDose(await familyWithDueDose());

  await phone.press('Mark as taken');
  await phone.type('Time taken', '21:00');
  await phone.press('Save as taken');

  expect(await phone.findByText('That time is still to come.')).toBeOnTheScreen();
});

test('a dose shows which other caregiver marked it', async () => {
  const family = await familyWithDueDose();
  const pablo = await family.addSibling();
  await pablo.post(`/doses/${family.dose.id}/confirm`, { confirmedAt: '2027-03-01T09:10:00Z' });

  const phone = await openCaregiverPhone(family, { language: 'es' });

  expect(await phone.findByText('Marcada por Pablo')).toBeOnTheScreen();
});

test('a wrong tap by the relative is undone', async () => {
  const family = await familyWithDueDose();
  await family.relativePhone.confirm(family.dose, '2027-03-01T09:05:00Z');
  const phone = await openDose(family);
  await phone.findByText('Confirmed by Carmen');

  await phone.press("It wasn't taken");

  expect(await phone.findByRole('button', { name: /Metformin.*Pending/ })).toBeOnTheScreen();
});

test("tomorrow's dose is skipped with a reason", async () => {
  const family = await familyWithDueDose();
  const phone = await openCaregiverPhone(family);

  await phone.press('Day after');
  await phone.press(/^Metformin/);
  await phone.press('Skip this dose');
  await phone.type('Reason', 'Fasting for a scan');
  await phone.press('Skip dose');

  expect(
    await phone.findByRole('button', { name: /Skipped by you: Fasting for a scan/ }),
  ).toBeOnTheScreen();
  expect(await family.dosesOn('2027-03-01', '2027-03-02')).toMatchObject([
    { status: 'pending' },
    { status: 'skipped' },
  ]);
});

test("tomorrow's dose can't be marked as taken", async () => {
  const phone = await openDose(await familyWithDueDose(), { path: '/today?date=2027-03-02' });

  await phone.findByText('Tomorrow, 09:00');

  expect(phone.queryByRole('button', { name: 'Mark as taken' })).toBeNull();
});

test('a dose is skipped for one of the usual reasons, in Spanish', async () => {
  const phone = await openDose(await familyWithDueDose(), { language: 'es' });

  await phone.press('Omitir esta toma');
  await phone.press('Indicación médica');
  await phone.press('Omitir toma');

  expect(
    await phone.findByRole('button', { name: /Omitida por ti: Indicación médica/ }),
  ).toBeOnTheScreen();
});

test('a skip is undone', async () => {
  const family = await familyWithDueDose();
  await family.caregiver.post(`/doses/${family.dose.id}/skip`, { reason: 'Fasting' });
  const phone = await openDose(family);

  await phone.press('Undo the skip');

  expect(await phone.findByRole('button', { name: /Metformin.*Pending/ })).toBeOnTheScreen();
});

test('"Undo the skip" leaves alone a tap that gets there first', async () => {
  const family = await familyWithDueDose();
  await family.caregiver.post(`/doses/${family.dose.id}/skip`, { reason: 'Fasting' });
  const phone = await openDose(family);
  const { server } = phone.services;
  const { fetch } = server;
  const undoAnswered = Promise.withResolvers();
  server.fetch = (url, request) => {
    if (!url.endsWith('/undo')) return fetch(url, request);
    const tapped = family.relativePhone.confirm(family.dose, '2027-03-01T09:05:00Z');
    return tapped.then(() => fetch(url, request)).finally(undoAnswered.resolve);
  };

  await phone.press('Undo the skip');

  await undoAnswered.promise;
  expect(await family.dosesOn('2027-03-01')).toMatchObject([{ status: 'taken' }]);
});

test('offline, a skip fails aloud and keeps its reason', async () => {
  const phone = await openDose(await familyWithDueDose());
  await phone.press('Skip this dose');
  await phone.type('Reason', 'Fasting');
  await phone.goOffline();

  await phone.press('Skip dose');

  expect(await phone.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(phone.getByLabelText('Reason')).toHaveDisplayValue('Fasting');
});
