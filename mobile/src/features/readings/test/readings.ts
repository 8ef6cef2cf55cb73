import { fireEvent } from '@testing-library/react-native';

import { newFamily } from '../../../../test/kit';

export const glucose = (glucoseMgDl, day) => ({
  type: 'glucose',
  glucoseMgDl,
  takenAt: `${day}T09:00:00Z`,
});

export const pressure = (systolic, diastolic, day) => ({
  type: 'bloodPressure',
  systolic,
  diastolic,
  takenAt: `${day}T09:00:00Z`,
});

/** A family at noon on 30 March 2027, whose caregiver has entered these readings. */
export async function familyWithReadings(readings, relativeFields = {}) {
  const family = await newFamily({ now: '2027-03-30T06:00:00Z', ...relativeFields });
  const { caregiver, relative, clock } = family;
  clock.set('2027-03-30T12:00:00Z');
  for (const reading of readings) {
    await caregiver.post('/readings', { relativeId: relative.id, ...reading });
  }
  return { ...family, savedReadings: () => caregiver.get(`/readings?relativeId=${relative.id}`) };
}

/** Gives the chart a size, as a phone would, and reads the `[x, y]` of each line that it draws. */
export async function drawnLines(phone, name = /chart of the last/) {
  const chart = await phone.findByRole('img', { name });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 316, height: 180 } } });
  const paths = chart.queryAll(({ type }) => type === 'RNSVGPath').map(({ props }) => props.d);
  return [...new Set(paths)].map((path) =>
    path.match(/[\d.]+,[\d.]+/g).map((point) => point.split(',').map(Number)),
  );
}
