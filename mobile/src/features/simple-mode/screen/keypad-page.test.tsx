import { act, fireEvent } from '@testing-library/react-native';

import { openScreenAt } from '../test/open-screen';

test("Android's back button leads from a keypad back to the dose", async () => {
  const { phone } = await openScreenAt('09:05');
  await fireEvent(phone.getByText('Carmen'), 'longPress');
  await phone.findByRole('heading', { name: 'Unlink code' });

  await act(phone.services.backButton.press);

  expect(phone.getByRole('button', { name: 'I took it' })).toBeOnTheScreen();
});
