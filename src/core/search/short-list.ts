// Searching foods that are held in memory, and so have no index.
import { nameTerm, nameTokens } from './full-text';
import { interpret, type Phrase } from './meanings/query';
import { findHits, rank, TIER, type Candidate } from './ranking/rank';
import { hasKanji } from './words/fold';
import { indexedWords, searchTextOf, type SearchText, type Wording } from './words/search-text';

/** The same items are searched at every keystroke, and folding them costs more than matching. */
function oncePerItem<Item extends object, Value>(work: (item: Item) => Value) {
  const known = new WeakMap<Item, Value>();

  return (item: Item) => {
    const value = known.get(item) ?? work(item);
    known.set(item, value);
    return value;
  };
}

const textOf = oncePerItem((food: SearchText) => indexedWords(food) + nameTokens(food).join(' '));

/** The least that is left in one piece, however a word is divided. */
const startOf = (word: string) => word.slice(0, hasKanji(word.charAt(0)) ? 1 : 2);

/** Quickly drops the foods that cannot match, since ranking them all would be slow. */
export function sieve<Food extends SearchText>(foods: readonly Food[], phrases: readonly Phrase[]) {
  if (foods.length === 0) return [];

  const signs = phrases.flatMap(({ words: [first = ''], sound }) => [
    startOf(first),
    nameTerm(sound).token,
  ]);
  const pattern = new RegExp([...new Set(signs)].join('|'));

  return foods.filter((food) => pattern.test(textOf(food)));
}

/** The catalogue's rules, for a list that is short enough to need no index. */
export function shortList<Item extends object>(
  wordingOf: (item: Item) => Wording,
  standingOf?: (item: Item) => Pick<Candidate<Item>, 'tier' | 'market'>,
) {
  const candidateOf = oncePerItem((item: Item): Candidate<Item> => ({
    ...searchTextOf(wordingOf(item)),
    item,
    tier: TIER.custom,
    market: null,
    ...standingOf?.(item),
  }));

  /** A blank query keeps every item in its place. */
  function search<Each extends Item>(items: readonly Each[], query: string): Each[] {
    if (query.trim() === '') return [...items];

    const phrases = interpret(query);
    return rank(findHits(sieve(items.map(candidateOf), phrases), phrases)) as Each[];
  }

  return { candidateOf, search };
}
