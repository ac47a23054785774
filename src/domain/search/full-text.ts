// What goes into the index and how it is asked, side by side because the two must agree.
import { hasKanji, isCompound, isTelling, soundOf } from './fold';
import type { Market } from './market';
import type { Phrase } from './query';
import type { Candidate } from './rank';
import { headOf, namesIn, spacedWords } from './search-text';

export interface Term {
  token: string;
  isPrefix: boolean;
}

/** Asks for the first `limit` foods, in the catalogue's order, that have all the terms of any group. */
export interface Lookup {
  anyOf: Term[][];
  limit: number;
}

/** These tell other tokens from those of words. No folded word can contain them. */
export const TOKEN_MARKS = { name: '_', market: '@' };

/** Longer tokens would add megabytes and sift out little, since ranking checks each candidate. */
const MAX_LENGTH = { japanese: 6, latin: 8, name: 16 };

/** The store is expected to find a token quickly by this many of its first letters. */
export const INDEXED_PREFIX_LENGTHS = [1, 2];

/** Foods are stored likeliest first, so the first matches are the ones worth ranking. */
const LIMIT = { names: 10, nameStarts: 80, typed: 50, others: 20 };

const part = (word: string, start: number, end?: number) =>
  Array.from(word).slice(start, end).join('');

/**
 * An index finds a token only by its start, so a compound goes in once from each of its letters. A
 * Latin word goes in with each of its beginnings, because a prefix query reads every food that
 * matches before it gives the first, and ten thousand have "choc".
 */
function tokensOf(word: string): string[] {
  return isCompound(word)
    ? Array.from(word, (_, at) => part(word, at, at + MAX_LENGTH.japanese))
    : Array.from(word.slice(0, MAX_LENGTH.latin), (_, at) => word.slice(0, Math.max(at + 1, 3)));
}

const startOf = (word: string): Term =>
  isCompound(word)
    ? { token: part(word, 0, MAX_LENGTH.japanese), isPrefix: true }
    : {
        token: word.slice(0, MAX_LENGTH.latin),
        isPrefix: INDEXED_PREFIX_LENGTHS.includes(word.length),
      };

const nameToken = (name: string) => TOKEN_MARKS.name + soundOf(name);

export function indexTokens(food: Omit<Candidate<unknown>, 'item' | 'tier'>): string[] {
  const words = spacedWords(food).match(/[^ |,]+/g) ?? [];
  const heads = [food.names, food.spellings].flatMap(namesIn).map(headOf);

  return [
    ...new Set([
      ...words.flatMap(tokensOf),
      ...heads.filter((head) => head.length <= MAX_LENGTH.name).map(nameToken),
      ...(food.market ? [TOKEN_MARKS.market + food.market] : []),
    ]),
  ];
}

function lookup(groups: readonly Term[][], limit: number): Lookup[] {
  const distinct = new Map(groups.map((terms) => [terms.map((term) => term.token).join(), terms]));
  return distinct.size > 0 ? [{ anyOf: [...distinct.values()], limit }] : [];
}

export const byWords = (groups: readonly (readonly string[])[], limit = LIMIT.typed) =>
  lookup(
    groups.map((words) => words.map(startOf)),
    limit,
  );

export const byName = (phrases: readonly Phrase[], isPrefix = false) =>
  lookup(
    phrases.map(({ sound }) => [{ token: TOKEN_MARKS.name + sound, isPrefix }]),
    isPrefix ? LIMIT.nameStarts : LIMIT.names,
  );

/** Each kind of match is asked for apart, so that a common kind cannot crowd out a better one. */
export function lookupsFor(phrases: readonly Phrase[], home: Market): Lookup[] {
  const [typed = [], ...others] = phrases.map(({ words }) => words);
  const isJapanese = typed.some(isCompound);
  const isBrief = isJapanese && !isTelling(typed.join(''));
  const atHome = [...typed.map(startOf), { token: TOKEN_MARKS.market + home, isPrefix: false }];

  return [
    ...byName(phrases),
    ...(isBrief ? byName(phrases.slice(0, 1), true) : []),
    ...byWords([typed], isBrief ? LIMIT.others : LIMIT.typed),
    ...byWords(others, LIMIT.others),
    // Japan's foods are stored first, so only the other market's can lie beyond the limit.
    ...(home === 'jp' || isJapanese ? [] : lookup([atHome], LIMIT.others)),
  ];
}

/** How many kana to take from each end. A kanji says more, so one letter fewer is taken there. */
type Ends = readonly [first: number, last: number];

const SHORTEST_ENDS: Ends[] = [[2, 2]];
const LONGER_ENDS: Ends[] = [
  [3, 3],
  [2, 6],
  [6, 2],
];

function endsOf(word: string, [first, last]: Ends): string[] {
  if (!isCompound(word)) return [word];

  return [
    part(word, 0, hasKanji(word.charAt(0)) ? first - 1 : first),
    part(word, hasKanji(word.slice(-1)) ? 1 - last : -last),
  ];
}

const isDivisible = (word: string) => isCompound(word) && word.length > (hasKanji(word) ? 1 : 2);

/** However a compound divides, a food that has its pieces has its first and its last letters. */
export function byEnds(phrases: readonly Phrase[]): Lookup[] {
  const divisible = phrases.filter(({ words }) => words.some(isDivisible));
  const groupsBy = (ends: Ends) =>
    divisible.map(({ words }) => words.flatMap((word) => endsOf(word, ends)));

  return [LONGER_ENDS, SHORTEST_ENDS].flatMap((lengths) => byWords(lengths.flatMap(groupsBy)));
}
