// What goes into the index and the terms that find it, side by side because the two must agree.
import type { Market } from '../foods/market';
import { TIER, type Candidate } from './ranking/rank';
import { isCompound, soundOf } from './words/fold';
import { headOf, indexedWords, namesIn, type SearchText } from './words/search-text';

export interface Term {
  token: string;
  isPrefix: boolean;
}

/** Asks for the first `limit` foods, in the catalogue's order, with all the terms of any group. */
export interface Lookup {
  anyOf: Term[][];
  limit: number;
}

/** The first character of each token that is not a word. No folded word can contain one. */
export const TOKEN_MARKS = { name: '_', market: '@', outline: '~' };

/**
 * The only prefixes that are asked for. One without an index of its own would read every food that
 * matches before it gave the first, and thousands have "choc".
 */
export const INDEXED_PREFIX_LENGTHS = [1, 2];

/** Longer tokens would add megabytes and sift out little, since ranking checks each candidate. */
const MAX_LENGTH = { japanese: 3, latin: 8, name: 16 };

const termOf = (token: string): Term => ({
  token,
  isPrefix: INDEXED_PREFIX_LENGTHS.includes(Array.from(token).length),
});

const markedTerm = (mark: keyof typeof TOKEN_MARKS, text: string): Term => ({
  token: TOKEN_MARKS[mark] + text,
  isPrefix: false,
});

/** The letters from each place in a compound on, so that 牛丼 is found inside チーズ牛丼. */
const runsOf = (compound: string) =>
  Array.from(compound).map((_, at, letters) =>
    letters.slice(at, at + MAX_LENGTH.japanese).join(''),
  );

const beginningsOf = (word: string) =>
  Array.from(word.slice(0, MAX_LENGTH.latin), (_, at) => word.slice(0, at + 1)).filter(
    (beginning) => beginning === word || !INDEXED_PREFIX_LENGTHS.includes(beginning.length),
  );

/** Finds a Latin word by its start, and Japanese anywhere by enough runs to cover it. */
export function wordTerms(word: string): Term[] {
  if (!isCompound(word)) return [termOf(word.slice(0, MAX_LENGTH.latin))];

  const runs = runsOf(word);
  const last = Math.max(runs.length - MAX_LENGTH.japanese, 0);
  return runs
    .filter((_, at) => at === last || (at < last && at % MAX_LENGTH.japanese === 0))
    .map(termOf);
}

/** Finds a whole name by its sound. */
export const nameTerm = (sound: string) => markedTerm('name', sound);

export const marketTerm = (market: Market) => markedTerm('market', market);

export const MIN_OUTLINED_LENGTH = 4;

/** A word's outlines: its outer four letters, less each in turn. One of them survives any slip. */
export function outlineTerms(word: string): Term[] {
  const letters = Array.from(word);
  const ends = [...letters.slice(0, 2), ...letters.slice(-2)];

  return ends.map((_, left) => markedTerm('outline', ends.filter((_, at) => at !== left).join('')));
}

export const nameTokens = ({ names, spellings, products, lines }: SearchText) =>
  [names, spellings, products, lines]
    .flatMap(namesIn)
    .map(headOf)
    .filter((head) => head.length <= MAX_LENGTH.name)
    .map((head) => nameTerm(soundOf(head)).token);

/**
 * Gives each food's tokens, and must meet the foods in the catalogue's order. One food is enough to
 * learn a spelling from, so only the first with a word gets its outlines, and none is crowded out.
 */
export function createIndexer() {
  const outlined = new Set<string>();

  function newOutlines(word: string): string[] {
    if (word.length < MIN_OUTLINED_LENGTH || outlined.has(word)) return [];

    outlined.add(word);
    return outlineTerms(word).map((term) => term.token);
  }

  return function tokensOf(food: Omit<Candidate<unknown>, 'item'>): string[] {
    if (food.tier === TIER.namesake) return [];

    const words = indexedWords(food).match(/[^ |,]+/g) ?? [];

    const tokens = new Set([
      ...words.flatMap((word) => (isCompound(word) ? runsOf(word) : beginningsOf(word))),
      ...nameTokens(food),
      // Menus and packages have misspellings of their own.
      ...(food.tier <= TIER.reference ? words.flatMap(newOutlines) : []),
    ]);
    if (food.market) tokens.add(marketTerm(food.market).token);
    return [...tokens];
  };
}
