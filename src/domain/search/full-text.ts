// What goes into the FTS5 index and how it is asked, side by side because the two must agree.
import { isCompound } from './fold';
import type { Phrase } from './query';
import { spacedWords, wholeNames, type SearchText } from './search-text';

/** Tells the token of a whole name from that of a word. No folded word can contain it. */
export const WHOLE_NAME_MARK = '_';

function suffixesOf(word: string): string[] {
  const letters = Array.from(word);
  return letters.map((_, at) => letters.slice(at).join(''));
}

/** FTS5 finds a token only by its start, so a compound goes in once from each of its letters. */
export function indexTokens(text: SearchText): string[] {
  const words = spacedWords(text).split(' ').filter(Boolean);
  const parts = words.flatMap((word) => (isCompound(word) ? suffixesOf(word) : word));
  const names = [text.names, text.spellings]
    .flatMap(wholeNames)
    .map((name) => WHOLE_NAME_MARK + name);

  return [...new Set([...names, ...parts])];
}

export interface Term {
  token: string;
  isPrefix: boolean;
}

/** Asks for the first `limit` foods, in the catalogue's order, that have all the terms of any group. */
export interface Lookup {
  anyOf: Term[][];
  limit: number;
}

export function lookupsFor(phrases: readonly Phrase[]): Lookup[] {
  const names = phrases.map((phrase) => [
    { token: WHOLE_NAME_MARK + phrase.join(''), isPrefix: false },
  ]);
  const words = phrases.map((phrase) => phrase.map((token) => ({ token, isPrefix: true })));
  return [
    { anyOf: names, limit: 50 },
    { anyOf: words, limit: 150 },
  ];
}
