import { interpret } from './query';
import { findHits, type Candidate, type Hit, type Tier } from './rank';
import { searchTextOf, type Wording } from './search-text';

/** Makes a search, by the catalogue's rules, for a list that is short enough to need no index. */
export function shortListSearch<Item extends object>(
  tier: Tier,
  wordingOf: (item: Item) => Wording,
) {
  // The same items are searched at every keystroke, and folding them costs more than matching.
  const cache = new WeakMap<Item, Candidate<Item>>();

  function candidateOf(item: Item): Candidate<Item> {
    const candidate = cache.get(item) ?? { item, tier, ...searchTextOf(wordingOf(item)) };
    cache.set(item, candidate);
    return candidate;
  }

  return (items: readonly Item[], query: string): Hit<Item>[] => {
    if (items.length === 0) return [];

    const candidates = items.map(candidateOf);
    for (const phrases of interpret(query)) {
      const hits = findHits(candidates, phrases);
      if (hits.length > 0) return hits;
    }
    return [];
  };
}
