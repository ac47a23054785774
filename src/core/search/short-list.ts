import { interpret } from './meanings/query';
import { findHits, rank, TIER, type Candidate } from './ranking/rank';
import { sieve } from './sieve';
import { searchTextOf, type Wording } from './words/search-text';

/** The catalogue's rules, for a list that is short enough to need no index. */
export function shortList<Item extends object>(wordingOf: (item: Item) => Wording) {
  // The same items are searched at every keystroke, and folding them costs more than matching.
  const candidates = new WeakMap<Item, Candidate<Item>>();

  function candidateOf(item: Item): Candidate<Item> {
    const known = candidates.get(item);
    if (known) return known;

    const candidate = {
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

    const phrases = interpret(query);
    return rank(findHits(sieve(items.map(candidateOf), phrases), phrases)) as Each[];
  }

  return { candidateOf, search };
}
