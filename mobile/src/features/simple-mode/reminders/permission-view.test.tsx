import { act, waitFor } from '@testing-library/react-native';

import { openScreenAt } from '../test/open-screen';
import { at } from '../test/plans';

const asNewAndroid = ({ reminders }) => reminders.turnOffExactAlarms();

test('a newly linked phone asks for notifications, and then for exact alarms', async () => {
  const { phone } = await openScreenAt('07:00', { prepare: asNewAndroid });

  await phone.press('Turn on reminders');
  await phone.findByText(/^One more step/);
  await phone.press('Turn on reminders');

  await waitFor(() => expect(phone.queryByRole('button')).toBeNull());
  expect(await phone.services.reminders.permission()).toBe('granted');
  expect(await phone.services.reminders.exactAlarmsAllowed()).toBe(true);
});

test('once allowed, the phone gives the server its push token', async () => {
  const { phone } = await openScreenAt('07:00', { prepare: asNewAndroid });

  await phone.press('Turn on reminders');

  const { requests } = phone.services.server;
  await waitFor(() => expect(requests.at(-1).body).toContain('"pushToken":"ExponentPushToken['));
});

test('a due dose comes before the permission', async () => {
  const { phone, moveTo } = await openScreenAt('07:00', { prepare: asNewAndroid });
  await phone.findByRole('button', { name: 'Turn on reminders' });

  await moveTo('09:00');

  expect(phone.getByRole('button')).toHaveAccessibleName('I took it');
});

test('a permission that was taken away is offered again, by way of Settings', async () => {
  const { phone } = await openScreenAt('07:00', { language: 'es' });
  phone.services.reminders.refuse();
  await act(phone.services.appState.comeToForeground);

  await phone.press('Activar recordatorios');

  await waitFor(() => expect(phone.services.links.timesSettingsOpened).toBe(1));
});

test('a reminder rings with the app closed and offline, and opens on its dose', async () => {
  const { phone, moveTo } = await openScreenAt('07:00');
  const { reminders } = phone.services;
  await waitFor(() => expect(reminders.scheduled).not.toEqual([]));
  await phone.goOffline();
  await phone.kill();
  await moveTo('09:01');

  reminders.tap(reminders.rung[0].id);
  await phone.reopen();

  expect(reminders.rung).toMatchObject([{ at: new Date(at('09:00')) }]);
  expect(await phone.findByRole('heading', { name: 'Metformin' })).toBeOnTheScreen();
});
