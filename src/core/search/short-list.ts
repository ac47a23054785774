// Searching foods that are held in memory, and so have no index.
import { oncePerItem } from '../text/lazy';
import { nameTerm, nameTokens } from './full-text';
import { interpret, type Phrase } from './meanings/query';
import { findHits, rank, TIER, type Candidate } from './ranking/rank';
import { hasKanji } from './words/fold';
import { indexedWords, type SearchText } from './words/search-text';

// The same items are searched at every keystroke, and folding them costs more than matching.
const wordsOf = oncePerItem(indexedWords);
const soundsOf = oncePerItem((food: SearchText) => nameTokens(food).join(' '));

/** The least that is left in one piece, however a word is divided. */
const startOf = (word: string) => word.slice(0, hasKanji(word.charAt(0)) ? 1 : 2);

/** A sound is unvoiced, and the two letters after は are ば and ぱ. */
const initialsOf = (sound: string) =>
  sound && ` [${sound.charAt(0)}-${String.fromCharCode(sound.charCodeAt(0) + 2)}]`;

/** Quickly drops the foods that cannot match, since ranking them all would be slow. */
export function sieve<Food extends SearchText>(foods: readonly Food[], phrases: readonly Phrase[]) {
  if (foods.length === 0) return [];

  const anyOf = (signOf: (phrase: Phrase) => string) =>
    new RegExp([...new Set(phrases.map(signOf))].join('|'));
  const starts = anyOf(({ words: [first = ''] }) => startOf(first));
  const initials = anyOf(({ sound }) => initialsOf(sound));
  const sounds = anyOf(({ sound }) => nameTerm(sound).token);

  // Working out a food's sounds is slow, so that waits until one of its words starts alike.
  return foods.filter((food) => {
    const words = wordsOf(food);
    return starts.test(words) || (initials.test(words) && sounds.test(soundsOf(food)));
  });
}

/** The catalogue's rules, for a list that is short enough to need no index. */
export function shortList<Item extends object>(
  textOf: (item: Item) => SearchText,
  standingOf?: (item: Item) => Pick<Candidate<Item>, 'tier' | 'market'>,
) {
  const candidateOf = oncePerItem((item: Item): Candidate<Item> => ({
    ...textOf(item),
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
