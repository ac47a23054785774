import { interpret } from './query';
import { findHits, rank, TIER } from './rank';
import { searchTextOf, type SearchText, type Wording } from './search-text';

/** The same items are searched at every keystroke, and folding them costs more than matching. */
export function foldedOnce<Item extends object>(wordingOf: (item: Item) => Wording) {
  const texts = new WeakMap<Item, SearchText>();

  return (item: Item): SearchText => {
    const text = texts.get(item) ?? searchTextOf(wordingOf(item));
    texts.set(item, text);
    return text;
  };
}

/**
 * Makes a search, by the catalogue's rules, for a list that is short enough to need no index. A
 * blank query keeps every item in its place.
 */
export function shortListSearch<Item extends object>(wordingOf: (item: Item) => Wording) {
  const textOf = foldedOnce(wordingOf);

  return <Each extends Item>(items: readonly Each[], query: string): Each[] => {
    if (query.trim() === '') return [...items];

    const candidates = items.map((item) => ({
      ...textOf(item),
      item,
      tier: TIER.custom,
      market: null,
    }));
    return rank(findHits(candidates, interpret(query)));
  };
}
