import { interpret, MAX_QUERY_LENGTH } from '../search/meanings/query';
import { foldText, foldWords, isTelling } from '../search/words/fold';
import { piecesOf } from '../search/words/pieces';
import { readText } from '../search/words/readings';
import { foldWidthAndCase } from '../text/characters';
import { literalPattern, wordPattern } from './word-pattern';

/** One interpretation of a query. */
export interface Terms {
  /** Puts a text in the form in which the patterns are looked for. */
  fold: (text: string) => string;
  /** A text matches if it has every pattern of any one phrase. */
  phrases: readonly (readonly RegExp[])[];
}

/** Symbols that folding would drop, other than the dashes and marks that only join words. */
const SIGN = /[^\p{L}\p{N}\p{M}\p{Pd}\s'’~・]/u;

type Words = readonly string[];

const telling = (phrases: readonly Words[]) => phrases.filter((words) => isTelling(words.join('')));

function termsOf(phrases: readonly Words[]): Terms {
  const distinct = new Map(phrases.map((words) => [words.join(' '), words]));
  return { fold: foldText, phrases: [...distinct.values()].map((words) => words.map(wordPattern)) };
}

/**
 * What a query may mean, from the literal to the loose. Results are not ranked, so a search stops
 * at the first meaning that finds anything.
 * @param foodTexts The folded foods, by which words that were run together are told apart.
 */
export function* meaningsOf(query: string, foodTexts: readonly string[]): Generator<Terms> {
  const text = foldWidthAndCase(query).slice(0, MAX_QUERY_LENGTH).trim();
  const words = foldWords(text);
  if (text === '') return;

  if (words.length === 0 || SIGN.test(text)) {
    yield { fold: foldWidthAndCase, phrases: [text.split(/\s+/).map(literalPattern)] };
  }
  if (words.length === 0) return;

  yield termsOf([words, ...telling(readText(text).map(foldWords))]);
  yield termsOf(telling(interpret(text).map((phrase) => phrase.words)));
  yield termsOf(foodTexts.map((food) => piecesOf(words, food)).filter((pieces) => pieces !== null));
}
