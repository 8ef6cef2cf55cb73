import { openCaregiverPhone, openRelativePhone } from '../../../test/kit';
import { familyWithReadings, glucose, pressure } from './test/readings';

const mockChartsLoaded = jest.fn();
jest.mock('react-native-wagmi-charts', () => {
  mockChartsLoaded();
  return jest.requireActual('react-native-wagmi-charts');
});

const READINGS = [
  glucose(112, '2025-06-01'),
  pressure(145, 91, '2027-03-29'),
  pressure(130, 85, '2027-03-30'),
];

test('Today shows the latest reading of each type, however old', async () => {
  const phone = await openCaregiverPhone(await familyWithReadings(READINGS));

  expect(await phone.findByRole('button', { name: /^Glucose.*112.*2025/ })).toBeOnTheScreen();
  expect(
    phone.getByRole('button', { name: /^Blood pressure.*130\/85.*Today, 09:00/ }),
  ).toBeOnTheScreen();
});

test("neither Today nor the relative's phone loads the chart library", async () => {
  const family = await familyWithReadings(READINGS);

  const caregiverPhone = await openCaregiverPhone(family);
  await caregiverPhone.findByText('130/85');
  const relativePhone = await openRelativePhone(family);
  await relativePhone.findByText(/No medicine now/);

  expect(mockChartsLoaded).not.toHaveBeenCalled();
});
