import type { Phrase } from '../meanings/query';
import { MATCH_COST } from '../weights';
import { isTelling } from '../words/fold';
import { piecesOf } from '../words/pieces';
import { namesIn, spacedWords, type SearchText } from '../words/search-text';
import { fitOfName, fitOfSound, partialFit, type Fit } from './fit-name';

export const better = <Each extends Fit>(a: Each | null, b: Each | null) =>
  a && (!b || a.cost <= b.cost) ? a : b;

export const plus = (fit: Fit | null, cost: number): Fit | null =>
  fit && { spells: fit.spells, cost: fit.cost + cost, namesLine: fit.namesLine };

/** A `SearchText` taken apart, once for all the phrases. */
export const wordlistsOf = (text: SearchText) => ({
  allWords: spacedWords(text),
  names: namesIn(text.names),
  spellings: namesIn(text.spellings),
  keywords: text.keywords,
  brandNames: namesIn(text.brand),
});

export type Wordlists = ReturnType<typeof wordlistsOf>;

export const isKeyword = (word: string, keywords: SearchText['keywords']) =>
  keywords !== '' && ` ${keywords} `.includes(` ${word} `);

function hasAny(name: string, pieces: readonly string[]): boolean {
  for (const piece of pieces) if (name.includes(piece)) return true;
  return false;
}

export function fitOfNames(pieces: readonly string[], names: readonly string[]): Fit | null {
  let best: Fit | null = null;
  for (const name of names) {
    if (hasAny(name, pieces)) best = better(best, fitOfName(pieces, name));
  }
  return best;
}

export function fitOfWords(
  words: readonly string[],
  { allWords, names, spellings, keywords }: Wordlists,
) {
  const pieces = piecesOf(words, allWords);
  if (!pieces) return null;

  const fit =
    better(
      fitOfNames(pieces, names),
      plus(fitOfNames(pieces, spellings), MATCH_COST.otherSpelling),
    ) ?? fitOfName(pieces, names[0] ?? '');

  // ハイチュウ is not チューハイ, although it can be divided so.
  const divisions = pieces.length - words.length;
  const isWeak = divisions > 0 && !pieces.every(isTelling);
  const divided = plus(fit, divisions * (isWeak ? MATCH_COST.weakDivision : MATCH_COST.division));

  return isKeyword(words.join(''), keywords)
    ? better(divided, partialFit(MATCH_COST.keyword))
    : divided;
}

export function fitAsWrittenOrHeard(phrase: Phrase, food: Wordlists): Fit | null {
  const written = fitOfWords(phrase.words, food);
  if (!phrase.isTelling || (written && food.allWords.includes(phrase.text))) return written;

  // ちゃはん is チャーハン misspelt, although it can be found in it as two pieces.
  return better(written, fitOfSound(phrase, food.names) ?? fitOfSound(phrase, food.spellings));
}
