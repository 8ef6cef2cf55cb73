import { waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { openCaregiverPhone } from '../../../../test/kit';
import { drawnLines, familyWithReadings, pressure } from '../test/readings';

/** The three readings stand at about 12, 152 and 302 across a chart that is 316 wide. */
async function fingerOnTheChart(gestureName) {
  const family = await familyWithReadings([
    pressure(145, 91, '2027-03-01'),
    pressure(128, 79, '2027-03-15'),
    pressure(130, 85, '2027-03-30'),
  ]);
  const phone = await openCaregiverPhone(family, { path: '/readings' });
  await drawnLines(phone);
  const finger = createGestureController(gestureName);
  finger.begin();
  return { finger, readout: () => phone.getByRole('summary', { name: /mmHg/ }) };
}

test('a tap on the chart reads out the nearest reading', async () => {
  const { finger, readout } = await fingerOnTheChart('chart-tap');

  finger.activate({ x: 170 });

  await waitFor(() => expect(readout()).toHaveTextContent(/^128\/79.*Mar 15/));
});

test('the cursor follows a finger that drags across the chart', async () => {
  const { finger, readout } = await fingerOnTheChart('chart-drag');

  finger.activate({ x: 170 });
  finger.update({ x: 40 });

  await waitFor(() => expect(readout()).toHaveTextContent(/^145\/91/));
});
