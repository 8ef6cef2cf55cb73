import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  newFamily,
  openCaregiverPhone,
  openPhone,
  openRelativePhone,
  startServer,
} from '../../../test/kit';

const EVEN_BENEATH = { includeHiddenElements: true };

/** As from a message, while the app is running. */
function tapSharedLink() {
  const [, open] = Linking.addEventListener.mock.lastCall;
  return act(() => open({ url: 'carecompanion://enter-code?code=ABCDEFGH' }));
}

test('a shared link fills in the code on a phone that is at Welcome', async () => {
  const phone = await openPhone(await startServer());
  await phone.findByText('I received a code');

  await tapSharedLink();

  expect(await phone.findByLabelText('Typed so far: A B C D E F G H')).toBeOnTheScreen();
});

test('tapped again on the linked phone, it leaves one Dose screen', async () => {
  const phone = await openRelativePhone(await newFamily());
  await phone.findByText('No medicine now.');

  await tapSharedLink();

  await phone.findByText('No medicine now.');
  expect(phone.getAllByText('No medicine now.', EVEN_BENEATH)).toHaveLength(1);
});

test("tapped on the caregiver's phone, it leaves one Today", async () => {
  const phone = await openCaregiverPhone(await newFamily());
  await phone.findByText('No medications yet');

  await tapSharedLink();

  await phone.findByText('No medications yet');
  expect(phone.getAllByText('No medications yet', EVEN_BENEATH)).toHaveLength(1);
});
