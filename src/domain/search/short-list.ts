import { interpret } from './query';
import { findHits, rank, TIER, type Candidate } from './rank';
import { searchTextOf, type Wording } from './search-text';

/** The catalogue's rules, for a list that is short enough to need no index. */
export function shortList<Item extends object>(wordingOf: (item: Item) => Wording) {
  // The same items are searched at every keystroke, and folding them costs more than matching.
  const candidates = new WeakMap<Item, Candidate<Item>>();

  function candidateOf(item: Item): Candidate<Item> {
    const candidate = candidates.get(item) ?? {
      ...searchTextOf(wordingOf(item)),
      item,
      tier: TIER.custom,
      market: null,
    };
    candidates.set(item, candidate);
    return candidate;
  }

  /** A blank query keeps every item in its place. */
  function search<Each extends Item>(items: readonly Each[], query: string): Each[] {
    if (query.trim() === '') return [...items];
    return rank(findHits(items.map(candidateOf), interpret(query))) as Each[];
  }

  return { candidateOf, search };
}
