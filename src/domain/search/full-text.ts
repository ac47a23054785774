// What goes into the index and the terms that find it, side by side because the two must agree.
import { isCompound, soundOf } from './fold';
import type { Market } from './market';
import { headOf, namesIn, spacedWords, type SearchText } from './search-text';

export interface Term {
  token: string;
  isPrefix: boolean;
}

/** Asks for the first `limit` foods, in the catalogue's order, with all the terms of any group. */
export interface Lookup {
  anyOf: Term[][];
  limit: number;
}

/** These tell other tokens from those of words. No folded word can contain them. */
export const TOKEN_MARKS = { name: '_', market: '@' };

/** Prefixes this short match too much to be found without an index of their own. */
export const INDEXED_PREFIX_LENGTHS = [1, 2];

/** Longer tokens would add megabytes and sift out little, since ranking checks each candidate. */
const MAX_LENGTH = { japanese: 6, latin: 8, name: 16 };

const isIndexedPrefix = (text: string) => INDEXED_PREFIX_LENGTHS.includes(text.length);

/** Finds a word by its start, or anywhere in a compound. */
export const wordTerm = (word: string): Term =>
  isCompound(word)
    ? { token: Array.from(word).slice(0, MAX_LENGTH.japanese).join(''), isPrefix: true }
    : { token: word.slice(0, MAX_LENGTH.latin), isPrefix: isIndexedPrefix(word) };

/** Finds a whole name by its sound. */
export const nameTerm = (sound: string): Term => ({
  token: TOKEN_MARKS.name + sound,
  isPrefix: false,
});

export const marketTerm = (market: Market): Term => ({
  token: TOKEN_MARKS.market + market,
  isPrefix: false,
});

/**
 * An index finds a token only by its start, so a compound goes in once from each of its letters. A
 * Latin word goes in with each of its beginnings, because a prefix query reads every food that
 * matches before it gives the first, and thousands have "choc".
 */
function partsOf(word: string): string[] {
  const letters = Array.from(word);
  if (isCompound(word)) return letters.map((_, at) => letters.slice(at).join(''));

  const beginnings = letters.map((_, at) => word.slice(0, at + 1));
  return [word, ...beginnings.filter((beginning) => !isIndexedPrefix(beginning))];
}

export function indexTokens(food: SearchText & { market: Market | null }): string[] {
  const words = spacedWords(food).match(/[^ |,]+/g) ?? [];
  const heads = [food.names, food.spellings].flatMap(namesIn).map(headOf);
  const sounds = heads.filter((head) => head.length <= MAX_LENGTH.name).map(soundOf);

  const terms = [
    ...words.flatMap(partsOf).map(wordTerm),
    ...sounds.map(nameTerm),
    ...(food.market ? [marketTerm(food.market)] : []),
  ];
  return [...new Set(terms.map((term) => term.token))];
}
