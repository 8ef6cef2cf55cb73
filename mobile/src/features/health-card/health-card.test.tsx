import { act, waitFor } from '@testing-library/react-native';

import { storeSession } from '@/storage/stored-session';
import { forgetSessionValues } from '@/storage/key-values';

import { newFamily, openCaregiverPhone } from '../../../test/kit';
import { photographCard, shareSummary } from '../../../test/visits';

async function openHealthCard(options = {}) {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family, { path: '/health-card', ...options });
  return { family, phone, files: () => [...phone.services.cardPhotos.fileNames] };
}

test('a photo is still there after a restart, and can be viewed large offline', async () => {
  const { phone, files } = await openHealthCard();
  await photographCard(phone);
  await phone.reopen('/health-card');
  await phone.findByText("Carmen's card, photographed on Mar 1, 2027");
  await phone.goOffline();

  await phone.press('View large');

  const photo = await phone.findByRole('img', { name: "Carmen's health card" });
  expect(photo).toHaveProp('source', { uri: expect.stringContaining(files()[0]) });
});

test('replacing the photo removes the earlier file', async () => {
  const { phone, files } = await openHealthCard();
  await photographCard(phone);
  const [earlier] = files();

  await phone.press('Replace photo');
  await phone.press('Take the photo');
  await phone.findByRole('button', { name: 'View large' });

  expect(files()).toEqual([expect.not.stringMatching(earlier)]);
});

test('a replacement that cannot be saved says so, and keeps the earlier photo', async () => {
  const { phone, files } = await openHealthCard();
  await photographCard(phone);
  const [earlier] = files();
  phone.services.cardPhotos.fail();

  await phone.press('Replace photo');
  await phone.press('Take the photo');

  expect(await phone.findByText(/^The photo couldn't be saved/)).toBeOnTheScreen();
  expect(files()).toEqual([earlier]);
});

test('deleting the photo removes its file', async () => {
  const { phone, files } = await openHealthCard();
  await photographCard(phone);

  await phone.press('Delete photo');
  await phone.press('Delete');

  expect(await phone.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  expect(files()).toEqual([]);
});

test('in Spanish, a refused camera shows the way to Settings until it is allowed', async () => {
  const { phone } = await openHealthCard({ language: 'es' });
  phone.services.camera.refuse();

  await phone.press('Tomar una foto');
  expect(await phone.findByText(/^Abre Ajustes.*Cámara/)).toBeOnTheScreen();

  phone.services.camera.grant();
  await act(phone.services.appState.comeToForeground);
  await waitFor(() => expect(phone.queryByText('Sin acceso a la cámara')).toBeNull());
});

test('a camera that will not start says so', async () => {
  const { phone } = await openHealthCard();
  phone.services.camera.fail();

  await phone.press('Take a photo');

  expect(await phone.findByText("The camera didn't start")).toBeOnTheScreen();
});

test("another caregiver who signs in on this phone doesn't see the photo", async () => {
  const { family, phone } = await openHealthCard();
  await photographCard(phone);
  const { token } = await family.addSibling();
  await phone.kill();
  await forgetSessionValues(phone.services.database);
  await storeSession(phone.services.secureStore, { kind: 'caregiver', token });

  await phone.reopen('/health-card');

  expect(await phone.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
});

test('the photo never enters a request or the summary', async () => {
  const { phone, files } = await openHealthCard();
  await photographCard(phone);
  await phone.reopen('/summary');

  const shared = await shareSummary(phone);

  const leftThePhone = JSON.stringify([phone.services.server.requests, shared]);
  expect(leftThePhone).toContain('/summary?relativeId=');
  expect(leftThePhone).not.toContain(files()[0]);
  expect(leftThePhone).not.toMatch(/data:image|card|photo/i);
});
