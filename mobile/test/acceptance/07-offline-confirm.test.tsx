import { waitFor } from '@testing-library/react-native';

import { openScreenAt } from '@/features/simple-mode/test/open-screen';

async function confirmOffline(phone) {
  await phone.goOffline();
  await phone.press('I took it');
  await phone.findByRole('heading', { name: 'Done' });
}

function expectTakenAt(confirmedAt, dosesOn) {
  return waitFor(async () => {
    const doses = await dosesOn(confirmedAt.slice(0, 10));
    expect(doses).toMatchObject([{ status: 'taken', source: 'relative', confirmedAt }]);
  });
}

test('a dose confirmed in airplane mode syncs on reconnecting, with its original time', async () => {
  const { phone, moveTo, dosesOn } = await openScreenAt('09:05');
  await confirmOffline(phone);
  await moveTo('14:00');

  await phone.goOnline();

  await expectTakenAt('2027-03-01T09:05:00.000Z', dosesOn);
});

test('a tap outlives the app being killed before it could sync', async () => {
  const { phone, moveTo, dosesOn } = await openScreenAt('09:05');
  await confirmOffline(phone);
  await phone.kill();
  await moveTo('14:00');
  await phone.goOnline();

  await phone.reopen();

  await expectTakenAt('2027-03-01T09:05:00.000Z', dosesOn);
});

test('reopened while still offline, the phone knows that the dose was taken', async () => {
  const { phone } = await openScreenAt('09:05');
  await confirmOffline(phone);

  await phone.reopen();

  expect(await phone.findByText('You took your 09:00 Metformin')).toBeOnTheScreen();
  expect(phone.queryByRole('button')).toBeNull();
});

test('after ten days offline the phone still offers doses, and every tap arrives', async () => {
  const { phone, moveTo, dosesOn } = await openScreenAt('09:05');
  await confirmOffline(phone);
  await phone.kill();
  await moveTo('09:20', 11);
  await phone.reopen();
  await confirmOffline(phone);

  await phone.goOnline();

  await expectTakenAt('2027-03-01T09:05:00.000Z', dosesOn);
  await expectTakenAt('2027-03-11T09:20:00.000Z', dosesOn);
});
