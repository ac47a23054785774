import { charactersOf, firstCharactersOf } from '../text/characters';
import type { Terms } from './terms';

/** A stretch of the original text. */
export interface TextPart {
  text: string;
  isMatch: boolean;
}

const SNIPPET_LENGTH = 80;
/** Characters shown before a match: few enough that it stays in view on a narrow screen. */
const LEAD_IN = 12;

/** Turns a position in folded text into one in the original, since folding changes lengths. */
function countFoldingTo(length: number, characters: readonly string[], { fold }: Terms) {
  let [low, high] = [0, characters.length];

  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (fold(characters.slice(0, middle).join('')).length >= length) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Where the terms are in the folded text, earliest first. */
function foldedSpans(text: string, { fold, phrases }: Terms) {
  const folded = fold(text);

  return phrases
    .flat()
    .flatMap(({ regex }) => [...folded.matchAll(regex)])
    .map((match) => ({ start: match.index, end: match.index + match[0].length }))
    .sort((a, b) => a.start - b.start);
}

export function highlight(text: string, terms: Terms): TextPart[] {
  const characters = charactersOf(text);
  const spans = foldedSpans(text, terms).map(({ start, end }) => ({
    start: countFoldingTo(start + 1, characters, terms) - 1,
    end: countFoldingTo(end, characters, terms),
  }));

  const parts: TextPart[] = [];
  for (const [at, character] of characters.entries()) {
    const isMatch = spans.some(({ start, end }) => start <= at && at < end);
    const last = parts.at(-1);

    if (last?.isMatch === isMatch) last.text += character;
    else parts.push({ text: character, isMatch });
  }
  return parts;
}

/** A little before the match, and at the start of a word if the text has spaces. */
function snippetStart(characters: readonly string[], matchAt: number): number {
  const earliest = matchAt - LEAD_IN;
  if (earliest <= 0) return 0;

  return earliest + characters.slice(earliest, matchAt).indexOf(' ') + 1;
}

/** Ends where no word can go on, and is longer than a snippet unless it is mostly emoji. */
const PASSAGE = /.{1,200}[^ 。、]*[ 。、]?/g;

/** The part of a text that a snippet is taken from. Folding all of a long memo would be slow. */
function aroundFirstMatch(line: string, terms: Terms) {
  const passages = line.match(PASSAGE) ?? [];
  const at = passages.findIndex((passage) => foldedSpans(passage, terms).length > 0);
  // Only a query with a sign in it can reach from one passage into the next.
  if (at < 0) return { before: '', passage: line, after: '' };

  return {
    before: passages[at - 1] ?? '',
    passage: passages[at] ?? '',
    after: passages.slice(at + 1).join(''),
  };
}

/** A few lines of a long text, around its first match. */
export function snippet(text: string, terms: Terms): string {
  const { before, passage, after } = aroundFirstMatch(text.replace(/\s+/g, ' '), terms);
  const [earlier, within] = [charactersOf(before), charactersOf(passage)];
  const characters = [...earlier, ...within, ...firstCharactersOf(after, SNIPPET_LENGTH)];
  const [first] = foldedSpans(passage, terms);

  const matchAt = first ? earlier.length + countFoldingTo(first.start + 1, within, terms) - 1 : 0;
  const start = snippetStart(characters, matchAt);
  const end = start + SNIPPET_LENGTH;

  return [start > 0 && '…', ...characters.slice(start, end), end < characters.length && '…']
    .filter(Boolean)
    .join('');
}
