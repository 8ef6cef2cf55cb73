import { waitFor } from '@testing-library/react-native';

import { signInOn } from '../accounts';
import { newFamily, openCaregiverPhone, openRelativePhone } from '../kit';
import { confirmWithPassword, phoneWithCopies, savedOn, untilCopiesAreGone } from '../privacy';

async function deleteAccountOn(phone, { password }) {
  await confirmWithPassword(phone, 'Delete account', 'Delete for good', password);
  await phone.findByText('Your account is deleted.');
}

test('after deleting the account, nothing is left on the phone and signing in fails', async () => {
  const family = await newFamily();
  const phone = await phoneWithCopies(family);

  await deleteAccountOn(phone, family.caregiver);
  await signInOn(phone, family.caregiver);

  expect(await phone.findByText("The e-mail or password isn't right.")).toBeOnTheScreen();
  await untilCopiesAreGone(phone);
});

test('the linked phone forgets its plan and returns to Enter code at its next launch', async () => {
  const family = await newFamily();
  await family.addMedication({ times: ['06:30'] });
  const relativePhone = await openRelativePhone(family);
  await relativePhone.findByText('Metformin');

  await deleteAccountOn(await openCaregiverPhone(family, { path: '/more' }), family.caregiver);
  await relativePhone.reopen();

  await waitFor(() =>
    expect(relativePhone.services.crashReports.screens.at(-1)).toBe('/(visitor)/enter-code'),
  );
  expect(await savedOn(relativePhone)).not.toMatch(/Metformin|Carmen/);
});
