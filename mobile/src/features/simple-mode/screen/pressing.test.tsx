import { fireEvent, userEvent, waitFor } from '@testing-library/react-native';

import { openScreenAt } from '../test/open-screen';

const TWO_AT_EIGHT = [{ times: ['08:00'] }, { name: 'Enalapril', times: ['08:00'] }];
const buttonOf = (phone) => phone.getByRole('button', { name: 'I took it' });

test('a double tap on the first of two medicines takes only the first', async () => {
  const { phone, dosesOn } = await openScreenAt('08:02', { medications: TWO_AT_EIGHT });
  const button = buttonOf(phone);

  await fireEvent.press(button);
  await fireEvent.press(button);

  await phone.findByRole('heading', { name: 'Done' });
  expect(phone.queryByRole('button')).toBeNull();
  expect(await phone.findByText('08:00 · 2 of 2')).toBeOnTheScreen();
  await waitFor(async () => {
    const taken = (await dosesOn('2027-03-01')).filter(({ status }) => status === 'taken');
    expect(taken).toMatchObject([{ name: 'Enalapril' }]);
  });
});

test('a slow press confirms', async () => {
  const { phone } = await openScreenAt('09:05');

  await userEvent.longPress(buttonOf(phone), { duration: 800 });

  expect(await phone.findByRole('heading', { name: 'Done' })).toBeOnTheScreen();
});

test('when another dose takes the screen, the button under the finger goes and the new one waits', async () => {
  const medications = [{}, { name: 'Enalapril', times: ['12:00'] }];
  const { phone, moveTo } = await openScreenAt('10:59', { medications });
  const underTheFinger = buttonOf(phone);

  await moveTo('11:00');

  expect(phone.getByRole('heading', { name: 'Enalapril' })).toBeOnTheScreen();
  expect(underTheFinger).not.toBeOnTheScreen();
  expect(buttonOf(phone)).toBeDisabled();
  await waitFor(() => expect(buttonOf(phone)).toBeEnabled());
});

test('a dose on the screen goes as soon as a caregiver pauses it', async () => {
  const { phone, caregiver, medication } = await openScreenAt('09:05');

  await caregiver.put(`/medications/${medication.id}`, { ...medication, paused: true });

  expect(await phone.findByText('No medicine now.')).toBeOnTheScreen();
});

test('"Done" does not wait for the network', async () => {
  const { phone } = await openScreenAt('09:05');
  const reply = Promise.withResolvers();
  const { fetch } = phone.services.server;
  phone.services.server.fetch = (...request) => reply.promise.then(() => fetch(...request));

  await phone.press('I took it');

  expect(await phone.findByRole('heading', { name: 'Done' })).toBeOnTheScreen();
  reply.resolve();
});

test('a tap that the phone could not store is not called done', async () => {
  const { phone } = await openScreenAt('09:05');
  await phone.services.database.exec(`
    CREATE TRIGGER full_disk BEFORE INSERT ON outbox
    BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);

  await phone.press('I took it');

  expect(await phone.findByText('Not saved. Press again.')).toBeOnTheScreen();
  expect(buttonOf(phone)).toBeEnabled();
});
