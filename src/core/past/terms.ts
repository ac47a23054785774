import { translations } from '../search/guesses/guesses';
import glossary from '../search/meanings/glossary.json';
import { interpret, MAX_QUERY_LENGTH } from '../search/meanings/query';
import { foldKeepingPlurals, foldText, isTelling } from '../search/words/fold';
import { piecesOf } from '../search/words/pieces';
import { readText } from '../search/words/readings';
import { foldWidthAndCase } from '../text/characters';
import { literalPattern, wordPattern } from './word-pattern';

/** A text matches if it has every pattern of any one phrase. */
export type Phrases = readonly (readonly RegExp[])[];

/** One interpretation of a query. */
export interface Terms {
  /** Puts a text in the form in which the patterns are looked for. */
  fold: (text: string) => string;
  phrases: Phrases;
  /** A dish's English name often tells what it is made of: 冷奴 is chilled tofu. */
  inEnglish: Phrases;
}

export const foldPast = (text: string) => foldKeepingPlurals(text).join(' ');

/** Symbols that folding would drop, other than the dashes and marks that only join words. */
const SIGN = /[^\p{L}\p{N}\p{M}\p{Pd}\s'’~・]/u;

type Words = readonly string[];

const telling = (phrases: readonly Words[]) => phrases.filter((words) => isTelling(words.join('')));

const GLOSSES = Object.entries(glossary).map(([english, japanese]) => ({
  english,
  japanese: japanese.map(foldPast),
}));

function termsOf(phrases: readonly Words[]): Terms {
  const distinct = new Map(phrases.map((words) => [words.join(' '), words]));
  const glosses = GLOSSES.filter(({ japanese }) => japanese.some((word) => distinct.has(word)));

  return {
    fold: foldPast,
    phrases: [...distinct.values()].map((words) => words.map(wordPattern)),
    inEnglish: glosses.map(({ english }) => [new RegExp(`\\b${foldPast(english)}\\b`)]),
  };
}

/**
 * What a query may mean, from the literal to the loose.
 * @param foodTexts The folded foods, by which words that were run together are told apart.
 * @param tags The names of the memo icons, each after a #.
 */
export function* meaningsOf(
  query: string,
  foodTexts: readonly string[],
  tags: readonly string[] = [],
): Generator<Terms> {
  const text = foldWidthAndCase(query).slice(0, MAX_QUERY_LENGTH).trim();
  const words = foldKeepingPlurals(text);
  const parts = text.split(/\s+/);
  const isTag = (part: string) => tags.some((tag) => foldWidthAndCase(tag) === part);
  if (text === '') return;

  if (words.length === 0 || SIGN.test(text)) {
    const phrase = parts.map((part) => literalPattern(part, isTag(part)));
    yield { fold: foldWidthAndCase, phrases: [phrase], inEnglish: [] };
  }
  if (words.length === 0 || parts.some(isTag)) return;

  yield termsOf([words, ...telling(readText(text).map(foldKeepingPlurals))]);

  const looser = interpret(text)
    .flatMap((phrase) => [phrase, ...translations(phrase)])
    .filter((phrase) => phrase.text !== foldText(text));
  yield termsOf(telling(looser.map((phrase) => phrase.words)));
  yield termsOf(foodTexts.map((food) => piecesOf(words, food)).filter((pieces) => pieces !== null));
}
