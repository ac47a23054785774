// Food search turns each name into kana in advance. A memo's match could then not be highlighted,
// so here the query's kana are turned into the kanji that they may be.
import { groupBy } from '../numbers/group-by';
import { foldWords, isCompound } from '../search/words/fold';
import lexicon from '../search/words/lexicon.json';
import { lazy } from '../text/lazy';
import { letterTokens, literalTokens, matchAny, phraseOf } from './tokens';

/** One way to write the letters of a word between two places. */
export interface Writing {
  from: number;
  to: number;
  text: string;
}

/** A part of a query, in two forms that find the same. */
export interface Pattern {
  /** For a folded text. */
  regex: RegExp;
  /** For the index. */
  match: string;
  /** These combine in too many ways to list, so the index is asked which of those it has. */
  writings?: readonly Writing[];
}

/** The ways to divide a word multiply with its length. Letters past this must match as they are. */
const MAX_RESPELT_LENGTH = 12;

/** A letter of no food's name. */
const SEPARATOR = 'ǂ';

/** As one text, which is several times as quick as folding each. */
const foldEach = (texts: readonly string[]) =>
  foldWords(texts.join(SEPARATOR)).join('').split(SEPARATOR);

const writingsByReading = lazy(() => {
  const entries = Object.entries(lexicon);
  const readings = foldEach(entries.flatMap(([, each]) => each));
  const writings = foldEach(entries.flatMap(([written, each]) => each.map(() => written)));

  return groupBy(
    writings.map((text, index) => ({ text, reading: readings[index] })),
    ({ reading }) => reading,
  );
});

/** Longest first, so that a match takes in all of 唐揚げ and not just 唐揚. */
function writingsOf(compound: string): Writing[] {
  const letters = Array.from(compound);
  const rest = letters.splice(MAX_RESPELT_LENGTH).join('');
  const writings = [...letters, rest]
    .filter(Boolean)
    .map((text, from) => ({ from, to: from + 1, text }));

  for (let to = 1; to <= letters.length; to++) {
    for (let from = 0; from < to; from++) {
      const inKanji = writingsByReading().get(letters.slice(from, to).join('')) ?? [];
      writings.push(...inKanji.map(({ text }) => ({ from, to, text })));
    }
  }
  return writings.sort((a, b) => b.to - a.to || b.text.length - a.text.length);
}

function anyWritingFrom(start: number, writings: readonly Writing[]): string {
  const heads = writings.filter(({ from }) => from === start);
  const branches = [...groupBy(heads, ({ to }) => to)].map(
    ([to, alike]) =>
      `(?:${alike.map(({ text }) => text).join('|')})${anyWritingFrom(to, writings)}`,
  );
  return `(?:${branches.join('|')})`;
}

/** The singulars that a plural may have, and the one plural that does not start with its word. */
const otherNumberOf = (word: string) =>
  [
    word.replace(/(?<=..[^s])s$/, ''),
    word.replace(/(?<=..[hosxz])es$/, ''),
    word.replace(/(?<=..)ies$/, 'y'),
    word.replace(/(?<=..)y$/, 'ies'),
  ].filter((other) => other !== word);

/** Finds a folded word in folded text: からあげ also as 唐揚げ or から揚げ, and rice not in price. */
export function wordPattern(word: string): Pattern {
  if (isCompound(word)) {
    const writings = writingsOf(word);
    const regex = new RegExp(anyWritingFrom(0, writings), 'g');
    return { regex, match: phraseOf(letterTokens(word)), writings };
  }

  const others = otherNumberOf(word);
  return {
    regex: new RegExp(`\\b(?:${[word, ...others.map((other) => `${other}\\b`)].join('|')})`, 'g'),
    match: matchAny([`${phraseOf(word)}*`, ...others.map(phraseOf)]),
  };
}

export const literalPattern = (text: string, isWhole: boolean): Pattern => ({
  regex: new RegExp(
    text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&') + (isWhole ? '(?![a-z])' : ''),
    'g',
  ),
  match: phraseOf(literalTokens(text, isWhole)),
});
