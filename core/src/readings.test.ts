import { expect, test } from 'vitest';

import { glucoseIn } from './glucose.ts';
import { measures, readingInputSchema, typedGlucose } from './readings.ts';

const PRESSURE = {
  relativeId: '6f1c7a52-0b8e-4c57-9d55-3f0a2b7c9e11',
  type: 'bloodPressure',
  systolic: 130,
  diastolic: 85,
  takenAt: '2027-03-01T09:00:00Z',
};

const problemWith = (schema, input) => schema.safeParse(input).error?.issues[0];

test.each([
  ['glucoseMgDl', [19, 20, 600, 601], [20, 600]],
  ['systolic', [59, 60, 260, 261], [60, 260]],
  ['diastolic', [29, 30, 160, 161], [30, 160]],
  ['pulse', [29, 30, 220, 221], [30, 220]],
])('%s takes both ends of its range and nothing beyond', (measure, tried, accepted) => {
  expect(tried.filter((value) => measures[measure].safeParse(value).success)).toEqual(accepted);
});

test.each([
  [80, 90],
  [90, 90],
])('%i/%i is refused, since systolic is not the higher', (systolic, diastolic) => {
  expect(problemWith(readingInputSchema, { ...PRESSURE, systolic, diastolic })).toMatchObject({
    path: ['systolic'],
    message: 'Systolic must be higher than diastolic.',
  });
});

test('a glucose value on a blood-pressure reading is refused, not dropped', () => {
  expect(problemWith(readingInputSchema, { ...PRESSURE, glucoseMgDl: 100 }).path).toEqual([
    'glucoseMgDl',
  ]);
});

test.each(['12,8', '12.8', ' 12.80 '])('"%s" mmol/L is 12.8', (typed) => {
  expect(glucoseIn('mmol/L', typedGlucose['mmol/L'].parse(typed))).toBe(12.8);
});

test('mmol/L is stored as whole mg/dL', () => {
  expect(typedGlucose['mmol/L'].parse('5,6')).toBe(101);
});

test('every mmol/L value from 1.1 to 33.3 is shown again as it was typed', () => {
  const typed = Array.from({ length: 323 }, (_, tenths) => ((11 + tenths) / 10).toFixed(1));

  const shown = typed.map((text) =>
    glucoseIn('mmol/L', typedGlucose['mmol/L'].parse(text)).toFixed(1),
  );

  expect(shown).toEqual(typed);
});

test('the ends of the mmol/L range are the ends of the stored one', () => {
  expect(typedGlucose['mmol/L'].parse('1.1')).toBe(20);
  expect(typedGlucose['mmol/L'].parse('33.3')).toBe(600);
});

test.each([
  ['5,6', 'mg/dL', 'Enter a whole number from 20 to 600 mg/dL.'],
  ['22.4', 'mg/dL', 'Enter a whole number from 20 to 600 mg/dL.'],
  ['110', 'mmol/L', 'Enter a number from 1.1 to 33.3 mmol/L.'],
])('"%s" typed as %s is refused with a message that names the unit', (typed, unit, message) => {
  expect(problemWith(typedGlucose[unit], typed).message).toBe(message);
});
