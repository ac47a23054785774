import type { Food } from '../foods/food';
import { shortList } from './short-list';
import { readText } from './words/readings';
import type { Wording } from './words/search-text';

/** A food that is kept in the diary rather than in the catalogue. */
export interface OwnFood {
  food: Food;
  /** Kana for a name in kanji or, for a food from the online lookup, the query that found it. */
  reading: string;
}

const withReadings = (text: string) => [...new Set([text, ...readText(text)])];

function wordingOf({ food, reading }: OwnFood): Wording {
  const names = withReadings(food.name);
  const brand = withReadings(food.brand ?? '');

  return food.source === 'online'
    ? { names, brand, keywords: [reading] }
    : { names: [...names, reading], brand };
}

export const { candidateOf: ownCandidate, search: searchOwnFoods } = shortList(wordingOf);
