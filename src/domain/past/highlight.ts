import { charactersOf } from '../characters';
import type { Terms } from './terms';

/** A stretch of the original text. */
export interface TextPart {
  text: string;
  isMatch: boolean;
}

const SNIPPET_LENGTH = 80;
/** Few enough that the match stays in view on a narrow screen. */
const LEAD_IN = 12;

/** Folding changes lengths, so a place is traced back by how much text folds to that length. */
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
    .flatMap((pattern) => [...folded.matchAll(pattern)])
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

/** A line or two of a long text, from just before its first match. */
export function snippet(text: string, terms: Terms): string {
  const line = text.replace(/\s+/g, ' ');
  const characters = charactersOf(line);
  const [first] = foldedSpans(line, terms);

  const matchAt = first ? countFoldingTo(first.start + 1, characters, terms) - 1 : 0;
  if (matchAt <= LEAD_IN) return shortened(characters);

  const wordAt = characters.indexOf(' ', matchAt - LEAD_IN) + 1;
  return `…${shortened(characters.slice(wordAt > 0 && wordAt <= matchAt ? wordAt : matchAt - LEAD_IN))}`;
}

const shortened = (characters: readonly string[]) =>
  characters.slice(0, SNIPPET_LENGTH).join('') + (characters.length > SNIPPET_LENGTH ? '…' : '');
