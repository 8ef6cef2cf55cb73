import { moveClocks, openCaregiverPhone, openPhone } from '../kit';
import { familyWithoutPhone, keyIn, readCode } from '../linking';

test('a code older than 15 minutes shows "Code expired" on both phones', async () => {
  const family = await familyWithoutPhone();
  const caregiverPhone = await openCaregiverPhone(family, { path: '/relative/link' });
  const code = await readCode(caregiverPhone);
  const relativePhone = await openPhone(family.server, { path: '/enter-code' });
  await moveClocks(family.server, '2027-03-01T06:16:00Z');

  await keyIn(relativePhone, code);
  await relativePhone.press('Continue');

  expect(await relativePhone.findByText('Code expired')).toBeOnTheScreen();
  expect(await caregiverPhone.findByText('Code expired')).toBeOnTheScreen();
});
