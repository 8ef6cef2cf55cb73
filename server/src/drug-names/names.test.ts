import { fold } from '@companion/core/fold';
import { medicationName } from '@companion/core/medications';
import { expect, test } from 'vitest';

import { drugs } from './drugs.ts';
import { drugNames } from './names.ts';

const suggestions = drugNames.map(({ suggestion }) => suggestion);

test('the list holds more than 2,500 names', () => {
  expect(suggestions.length).toBeGreaterThan(2500);
});

test('every name can be saved as a medication', () => {
  const refused = suggestions.filter(
    ({ brandName }) => !medicationName.safeParse(brandName).success,
  );

  expect(refused).toEqual([]);
});

test.each(['us', 'es'])('no name stands for two drugs within "%s"', (country) => {
  const names = drugs.flatMap((drug) => drug[country] ?? []).map(fold);

  const repeated = names.filter((name, index) => names.indexOf(name) !== index);

  expect(repeated).toEqual([]);
});

test('an id depends on the names alone, so saved medications keep pointing at it', () => {
  expect(suggestions).toContainEqual({
    id: '589d80e12ed4',
    brandName: 'Lipitor',
    genericName: 'Atorvastatin',
  });
});
