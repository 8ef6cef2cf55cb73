import { waitFor } from '@testing-library/react-native';

import { signInOn } from '../../../test/accounts';
import { newFamily, openCaregiverPhone } from '../../../test/kit';
import { phoneWithCopies, untilCopiesAreGone } from '../../../test/privacy';

function untilPushTokens({ server }, count) {
  const tokens = server.db.selectFrom('pushTokens').selectAll();
  return waitFor(async () => expect(await tokens.execute()).toHaveLength(count));
}

test('signing out warns of the card photo, then wipes the copies and the push registration', async () => {
  const family = await newFamily();
  const phone = await phoneWithCopies(family);
  await untilPushTokens(family, 1);

  await phone.press('Sign out');
  await phone.findByText(/Health card photos are kept only on this phone/);
  await phone.press('Sign out of this phone');

  expect(await phone.findByRole('button', { name: 'I am the caregiver' })).toBeOnTheScreen();
  await untilCopiesAreGone(phone);
  await untilPushTokens(family, 0);
});

test('a sign-out made offline says that alerts may go on, and ends them once online', async () => {
  const family = await newFamily();
  const phone = await openCaregiverPhone(family, {
    path: '/more',
    prepare: ({ push }) => push.grant(),
  });
  await untilPushTokens(family, 1);
  await phone.goOffline();

  await phone.press('Sign out');
  await phone.press('Sign out of this phone');

  expect(await phone.findByText(/Alerts may still arrive/)).toBeOnTheScreen();
  await phone.reopen();
  await phone.findByRole('button', { name: 'I am the caregiver' });
  await phone.goOnline();
  await untilPushTokens(family, 0);
});

test('a session that only expired keeps the card photo for the next sign-in', async () => {
  const family = await newFamily();
  const phone = await phoneWithCopies(family);
  family.clock.set('2027-09-01T06:00:00Z');

  await phone.reopen();
  await signInOn(phone, family.caregiver);
  await phone.press('More', 'tab');
  await phone.press('Health card');

  expect(await phone.findByRole('button', { name: 'View large' })).toBeOnTheScreen();
});
