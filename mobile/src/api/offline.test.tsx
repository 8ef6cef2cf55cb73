import { waitFor } from '@testing-library/react-native';

import { readValue } from '@/storage/key-values';

import { moveClocks, newFamily, openCaregiverPhone } from '../../test/kit';
import { CACHE_KEY } from './saved-cache';

// TanStack Query stamps its answers by the system's clock, not the one that is handed in.
beforeAll(() => {
  const ahead = Date.parse('2027-03-01T06:00:00Z') - Date.now();
  Date.now = () => new Date().getTime() + ahead;
});

/** A caregiver who looked at a screen on 1 March at 06:00, and then lost the connection. */
async function phoneOfflineOn(path) {
  const family = await newFamily();
  await family.addMedication();
  const phone = await openCaregiverPhone(family, { path });
  await phone.findByText('Metformin');
  await waitFor(async () => {
    expect(await readValue(phone.services.database, CACHE_KEY)).toContain('Metformin');
  });
  await phone.goOffline();
  return { ...family, phone };
}

test('opened offline a week later, the app shows what it had and how old that is', async () => {
  const { phone, clock } = await phoneOfflineOn('/medications');
  clock.set('2027-03-08T06:00:00Z');

  await phone.reopen('/medications');

  expect(await phone.findByText('Metformin')).toBeOnTheScreen();
  expect(await phone.findByText(/^Offline, last updated Mon, Mar 1, 06:0\d$/)).toBeOnTheScreen();
});

test('back online, the app catches up with what happened meanwhile', async () => {
  const { phone, server } = await phoneOfflineOn('/today');
  await moveClocks(server, '2027-03-01T10:01:00Z');
  await phone.findByText(/^Offline, last updated 06:0\d$/);

  await phone.goOnline();

  expect(await phone.findByText('09:00 dose not confirmed')).toBeOnTheScreen();
  await waitFor(() => expect(phone.queryByText(/^Offline/)).toBeNull());
});
