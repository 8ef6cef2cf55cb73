import { fold } from '@companion/core/fold';
import type { Suggestion } from '@companion/core/medications';

import { drugNames } from './names.ts';

const MAX_SUGGESTIONS = 5;

// Folded text with a space before every word, so that `includes(' met')` finds a word's start.
function words(text: string) {
  return ` ${fold(text)}`;
}

const entries = drugNames
  .map(({ suggestion, isCommon }) => ({
    suggestion,
    isCommon,
    isGeneric: suggestion.brandName === suggestion.genericName,
    isCombination: suggestion.brandName.includes(' + '),
    name: words(suggestion.brandName),
    nameAndIngredient: words(`${suggestion.brandName} ${suggestion.genericName}`),
  }))
  .sort(
    (a, b) =>
      Number(b.isCommon) - Number(a.isCommon) ||
      Number(b.isGeneric) - Number(a.isGeneric) ||
      a.name.length - b.name.length,
  );

type Entry = (typeof entries)[number];

export function suggestDrugNames(typed: string): Suggestion[] {
  if (fold(typed) === '') return [];
  const phrase = words(typed);
  const wordStarts = fold(typed).split(' ').map(words);
  const hasEveryWord = (text: string) => wordStarts.every((start) => text.includes(start));

  const bestFirst: ((entry: Entry) => boolean)[] = [
    ({ name }) => name === phrase,
    ({ name, isCombination }) => !isCombination && name.startsWith(phrase),
    ({ name, isCombination }) => !isCombination && hasEveryWord(name),
    ({ name }) => hasEveryWord(name),
    ({ suggestion }) => !suggestion.genericName.includes(' + '),
  ];
  const matches = entries.filter((entry) => hasEveryWord(entry.nameAndIngredient));
  const ranked = new Set([...bestFirst.flatMap((fits) => matches.filter(fits)), ...matches]);

  return [...ranked].slice(0, MAX_SUGGESTIONS).map((entry) => entry.suggestion);
}
