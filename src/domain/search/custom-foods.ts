import type { CustomFood } from '../custom-food';
import { interpret } from './query';
import { findHits, rank, TIER, type Candidate, type Hit } from './rank';
import { readText } from './readings';
import { searchTextOf } from './search-text';

// The same foods are searched at every keystroke, and folding them costs more than matching.
const candidateCache = new WeakMap<CustomFood, Candidate<CustomFood>>();

function candidateOf(food: CustomFood): Candidate<CustomFood> {
  const candidate = candidateCache.get(food) ?? {
    item: food,
    tier: TIER.custom,
    ...searchTextOf({
      names: [food.name, food.reading],
      spellings: readText(food.name),
      keywords: [],
    }),
  };
  candidateCache.set(food, candidate);
  return candidate;
}

export function findCustomHits(
  customFoods: readonly CustomFood[],
  query: string,
): Hit<CustomFood>[] {
  if (customFoods.length === 0) return [];

  const candidates = customFoods.map(candidateOf);
  for (const phrases of interpret(query)) {
    const hits = findHits(candidates, phrases);
    if (hits.length > 0) return hits;
  }
  return [];
}

/** Filters the user's own foods by the catalogue's rules. A blank query keeps them all. */
export function searchCustomFoods(customFoods: readonly CustomFood[], query: string): CustomFood[] {
  return query.trim() === '' ? [...customFoods] : rank(findCustomHits(customFoods, query));
}
