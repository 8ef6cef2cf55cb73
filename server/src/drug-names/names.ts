import { hash } from 'node:crypto';

import { fold } from '@companion/core/fold';

import type { Drug, NamesInCountry } from './drug.ts';
import { drugs } from './drugs.ts';

const ID_LENGTH = 12;

// One brand can be two different drugs in two countries, so the id takes the ingredient too.
function idOf(brandName: string, genericName: string) {
  return hash('sha256', `${fold(brandName)}\n${fold(genericName)}`).slice(0, ID_LENGTH);
}

function suggestionsFor(names: NamesInCountry) {
  const [genericName] = names;
  return names.map((brandName) => ({ id: idOf(brandName, genericName), brandName, genericName }));
}

function namesOf({ us, es, common }: Drug) {
  return [us, es]
    .filter((names) => names !== undefined)
    .flatMap(suggestionsFor)
    .map((suggestion) => ({ suggestion, isCommon: common ?? false }));
}

const namesById = Map.groupBy(drugs.flatMap(namesOf), (name) => name.suggestion.id);

/** Every generic and brand name, once. A generic is its own `brandName`. */
export const drugNames = [...namesById.values()].flatMap((spellings) => spellings.slice(0, 1));
