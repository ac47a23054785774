import type { CustomFood } from '../custom-food';
import { rank, TIER } from './rank';
import { readText } from './readings';
import { shortListSearch } from './short-list';

export const findCustomHits = shortListSearch<CustomFood>(TIER.custom, ({ name, reading }) => ({
  names: [name, reading],
  spellings: readText(name),
  keywords: [],
}));

/** Filters the user's own foods by the catalogue's rules. A blank query keeps them all. */
export function searchCustomFoods(customFoods: readonly CustomFood[], query: string): CustomFood[] {
  return query.trim() === '' ? [...customFoods] : rank(findCustomHits(customFoods, query));
}
