// Food search turns each name into kana in advance. Memos are too long for that, and the match could
// not be highlighted, so here the query's kana are turned into the kanji that they may be.
import { foldWords, isCompound } from '../search/words/fold';
import lexicon from '../search/words/lexicon.json';

/** The ways to divide a word multiply with its length. Letters past this must match as they are. */
const MAX_RESPELT_LENGTH = 12;

const writingsByReading = new Map<string, string[]>();

/** Built at first use rather than at launch. */
export function loadWritings(): ReadonlyMap<string, readonly string[]> {
  if (writingsByReading.size > 0) return writingsByReading;

  for (const [written, readings] of Object.entries(lexicon)) {
    const writing = foldWords(written).join('');

    for (const reading of readings.flatMap(foldWords)) {
      writingsByReading.set(reading, [...(writingsByReading.get(reading) ?? []), writing]);
    }
  }
  return writingsByReading;
}

/** Longest first, so that a match takes in all of 唐揚げ and not just 唐揚. */
const anyOf = (texts: readonly string[]) =>
  `(?:${[...texts].sort((a, b) => b.length - a.length).join('|')})`;

function anyWritingOf(word: string): string {
  const branches = [];

  for (let length = word.length; length > 0; length -= 1) {
    const head = word.slice(0, length);
    const writings = [...(loadWritings().get(head) ?? []), ...(length === 1 ? [head] : [])];
    if (writings.length > 0) branches.push(anyOf(writings) + anyWritingOf(word.slice(length)));
  }
  return `(?:${branches.join('|')})`;
}

/** The singulars that a plural may have, and the one plural that does not start with its word. */
const otherNumberOf = (word: string) => [
  word.replace(/(?<=..[^s])s$/, ''),
  word.replace(/(?<=..[hosxz])es$/, ''),
  word.replace(/(?<=..)ies$/, 'y'),
  word.replace(/(?<=..)y$/, 'ies'),
];

/** Finds a folded word in folded text: からあげ also as 唐揚げ or から揚げ, and rice not in price. */
export const wordPattern = (word: string) =>
  new RegExp(
    isCompound(word)
      ? anyWritingOf(word.slice(0, MAX_RESPELT_LENGTH)) + word.slice(MAX_RESPELT_LENGTH)
      : `\\b(?:${word}|(?:${otherNumberOf(word).join('|')})\\b)`,
    'g',
  );

export const literalPattern = (text: string, isWhole: boolean) =>
  new RegExp(text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&') + (isWhole ? '(?![a-z])' : ''), 'g');
