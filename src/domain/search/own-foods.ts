import type { Food } from '../food';
import { rank, TIER } from './rank';
import { readText } from './readings';
import { shortListSearch } from './short-list';

/** A food that is kept in the diary rather than in the catalogue. */
export interface OwnFood {
  food: Food;
  /** Kana by which a name in kanji can be found. May be empty. */
  reading: string;
}

export const findOwnHits = shortListSearch<OwnFood>(TIER.custom, ({ food, reading }) => ({
  names: [food.name, reading],
  spellings: readText(food.name),
  keywords: [food.brand ?? ''],
}));

/** Filters the user's own foods by the catalogue's rules. A blank query keeps them all. */
export function searchOwnFoods<Own extends OwnFood>(
  ownFoods: readonly Own[],
  query: string,
): Own[] {
  return query.trim() === '' ? [...ownFoods] : (rank(findOwnHits(ownFoods, query)) as Own[]);
}
