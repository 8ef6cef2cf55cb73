import { waitFor } from '@testing-library/react-native';

import { CACHE_KEY } from '@/api/saved-cache';
import { readValue } from '@/storage/key-values';

import { moveClocks, newFamily, openCaregiverPhone } from '../../../test/kit';

/** Today at 09:30, with the 09:00 dose taken and the 14:00 one to come. */
async function wellSoFar() {
  const family = await newFamily();
  await family.addMedication({ times: ['09:00', '14:00'] });
  await moveClocks(family.server, '2027-03-01T09:30:00Z');
  const [first] = await family.dosesOn('2027-03-01');
  await family.relativePhone.confirm(first, '2027-03-01T09:05:00Z');
  const phone = await openCaregiverPhone(family);
  await phone.findByText('All is well so far');
  return { ...family, phone };
}

const untilSaved = ({ services }) =>
  waitFor(async () =>
    expect(await readValue(services.database, CACHE_KEY)).toContain('recentDoses'),
  );

test('a good day says when the next dose is, and how many are taken', async () => {
  const { phone } = await wellSoFar();

  expect(phone.getByText('Next dose: 14:00.')).toBeOnTheScreen();
  expect(phone.getByText('1 of 2 taken')).toBeOnTheScreen();
});

test("offline past a deadline, the data's age is shown and nothing says that all is well", async () => {
  const { server, phone } = await wellSoFar();

  await phone.goOffline();
  await moveClocks(server, '2027-03-01T15:01:00Z');

  expect(await phone.findByText('A dose may have been missed')).toBeOnTheScreen();
  expect(phone.getByText('Last update: 09:30.')).toBeOnTheScreen();
  expect(phone.getByText('No news')).toBeOnTheScreen();
  expect(phone.queryByText(/All is well|Pending/)).toBeNull();
});

test('a saved Today shows while the server has yet to answer, without its old verdict', async () => {
  const { clock, phone } = await wellSoFar();
  await untilSaved(phone);
  clock.set('2027-03-01T12:00:00Z');
  phone.services.server.fetch = () => new Promise(() => undefined);

  await phone.reopen();

  expect(await phone.findByText('Taken 09:05')).toBeOnTheScreen();
  expect(phone.getByText('Checking for news…')).toBeOnTheScreen();
});

test('after a week offline, the last day that was heard of shows under its own date', async () => {
  const { clock, phone } = await wellSoFar();
  await untilSaved(phone);
  await phone.goOffline();
  clock.set('2027-03-08T12:00:00Z');

  await phone.reopen();

  expect(await phone.findByRole('heading', { name: 'Mon, Mar 1' })).toBeOnTheScreen();
  expect(phone.getByText('Taken 09:05')).toBeOnTheScreen();
});

test('stepping back shows an earlier day', async () => {
  const { server, phone } = await wellSoFar();
  await moveClocks(server, '2027-03-03T06:00:00Z');
  await phone.findByRole('heading', { name: "Today's doses" });

  await phone.press('Day before');
  await phone.findByRole('heading', { name: 'Yesterday' });
  await phone.press('Day before');

  expect(await phone.findByText('Taken 09:05')).toBeOnTheScreen();
});

test("the day turns at the relative's midnight, not the caregiver's", async () => {
  const family = await newFamily({ timeZone: 'Europe/Madrid', now: '2027-03-01T22:59:00Z' });
  await family.addMedication();
  const phone = await openCaregiverPhone(family, {
    timeZone: 'America/New_York',
    path: '/today?date=2027-03-01',
  });
  await phone.findByText('No doses on this day.');

  await moveClocks(family.server, '2027-03-01T23:00:00Z');

  expect(await phone.findByText('Nothing due yet')).toBeOnTheScreen();
  expect(phone.getByText('Tuesday, March 2 · 00:00 in Madrid')).toBeOnTheScreen();
  expect(phone.getByText('09:00 · 850 mg')).toBeOnTheScreen();
});
