import { act, waitFor } from '@testing-library/react-native';

import { newFamily, openCaregiverPhone } from '../../../test/kit';

const allowed = { prepare: ({ push }) => push.grant() };

function expectRegistered({ server }, { services }) {
  return waitFor(async () => {
    const registered = await server.db.selectFrom('pushTokens').select('token').execute();
    expect(registered).toEqual([await services.push.token()]);
  });
}

test('turning alerts on from Today registers the phone for pushes', async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family);

  await phone.press('Turn on alerts');

  await expectRegistered(family, phone);
  await waitFor(() => expect(phone.queryByText('Turn on alerts')).toBeNull());
});

test('refusing notifications shows what that means, and the way to Settings', async () => {
  const phone = await openCaregiverPhone(await newFamily(), {
    prepare: ({ push }) => push.refuse(),
  });

  await phone.press('Turn on alerts');
  await phone.press('Open Settings');

  expect(phone.getByText(/^Confirmations and alerts won't arrive/)).toBeOnTheScreen();
  expect(phone.services.links.timesSettingsOpened).toBe(1);
});

test('allowing notifications in Settings registers the phone on coming back', async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family);
  await phone.findByText('Turn on alerts');

  phone.services.push.grant();
  await act(phone.services.appState.comeToForeground);

  await expectRegistered(family, phone);
});

test('a token that the system replaces is registered again', async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family, allowed);
  await expectRegistered(family, phone);

  await act(phone.services.push.replaceToken);

  await expectRegistered(family, phone);
});

test("each launch tells the server the phone's language", async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family, { language: 'es' });

  await phone.findByText('Activar avisos');

  expect(await family.caregiver.get('/account')).toMatchObject({ language: 'es' });
});

test('a phone that can get no push token says that alerts may not reach it', async () => {
  const phone = await openCaregiverPhone(await newFamily(), {
    prepare: ({ push }) => push.withholdToken('unavailable'),
  });

  await phone.press('Turn on alerts');

  expect(await phone.findByText('Alerts may not reach this phone')).toBeOnTheScreen();
});
