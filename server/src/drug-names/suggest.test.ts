import { fold } from '@companion/core/fold';
import { expect, test } from 'vitest';

import { drugNames } from './names.ts';
import { suggestDrugNames } from './suggest.ts';

const namesFor = (typed) => suggestDrugNames(typed).map(({ brandName }) => brandName);

test.each([
  ['Lipitor', 'Atorvastatin'],
  ['Tylenol', 'Acetaminophen'],
  ['Sintrom', 'Acenocumarol'],
  ['Adiro', 'Ácido Acetilsalicílico'],
  ['Hyzaar', 'Losartan + Hydrochlorothiazide'],
])('the brand %s comes with its ingredient, %s', (brandName, genericName) => {
  expect(suggestDrugNames(brandName)[0]).toMatchObject({ brandName, genericName });
});

test.each(['acido folico', 'ÁCIDO FÓLICO', '  ácido   fól', 'folico acido', 'a\u0301cido-folico'])(
  '"%s" finds Ácido Fólico',
  (typed) => {
    expect(namesFor(typed)[0]).toBe('Ácido Fólico');
  },
);

test('a combination is found with a slash between its ingredients', () => {
  expect(namesFor('carbidopa/levodopa')[0]).toBe('Carbidopa + Levodopa');
});

test('a later word matches from its start', () => {
  expect(namesFor('succ')[0]).toBe('Metoprolol Succinate');
});

test('the middle of a word does not match', () => {
  expect(namesFor('formin')).toEqual([]);
});

test('every name, typed in full, comes first', () => {
  const names = drugNames.map(({ suggestion }) => suggestion.brandName);

  const outranked = names.filter((name) => fold(namesFor(name)[0]) !== fold(name));

  expect(outranked).toEqual([]);
});

test('plain names come before their combinations', () => {
  expect(namesFor('metfor')).toEqual([
    'Metformin',
    'Metformina',
    'Metformin ER',
    'Glipizide + Metformin',
    'Glyburide + Metformin',
  ]);
});

test('a plain name comes before a combination that more people take', () => {
  expect(namesFor('hydrocod').slice(0, 2)).toEqual(['Hydrocodone', 'Hydrocodone + Acetaminophen']);
});

test('a widely taken drug comes before a shorter name', () => {
  expect(namesFor('am')[0]).toBe('Amlodipine');
});

test('an ingredient is followed by its brands', () => {
  expect(namesFor('apixaban')).toEqual(['Apixaban', 'Eliquis']);
});

test('a brand sold in both countries keeps the ingredient that each gives it', () => {
  expect(suggestDrugNames('januvia')).toMatchObject([
    { brandName: 'Januvia', genericName: 'Sitagliptin' },
    { brandName: 'Januvia', genericName: 'Sitagliptina' },
  ]);
});

test('there are at most five suggestions', () => {
  expect(namesFor('a')).toHaveLength(5);
});

test.each(['', '   ', '.*', '%', 'the small white one'])('"%s" suggests nothing', (typed) => {
  expect(namesFor(typed)).toEqual([]);
});
