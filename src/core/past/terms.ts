import { translations } from '../search/guesses/guesses';
import glossary from '../search/meanings/glossary.json';
import { interpret, MAX_QUERY_LENGTH } from '../search/meanings/query';
import { foldKeepingPlurals, foldText, isCompound, isTelling } from '../search/words/fold';
import { piecesOf } from '../search/words/pieces';
import { readText } from '../search/words/readings';
import vocabulary from '../search/words/vocabulary.json';
import { foldWidthAndCase } from '../text/characters';
import { lazy } from '../text/lazy';
import { foldPast } from './tokens';
import { literalPattern, wordPattern, type Pattern } from './word-pattern';

/** One interpretation of a query. */
export interface Terms {
  /** Puts a text in the form in which the patterns are looked for. */
  fold: (text: string) => string;
  /** A text matches if it has every pattern of any one phrase. */
  phrases: readonly (readonly Pattern[])[];
  /** A dish's English name often tells what it is made of: 冷奴 is chilled tofu. */
  inEnglish: readonly string[];
}

/** Symbols that folding would drop, other than the dashes and marks that only join words. */
const SIGN = /[^\p{L}\p{N}\p{M}\p{Pd}\s'’~・]/u;

type Words = readonly string[];

const telling = (phrases: readonly Words[]) => phrases.filter((words) => isTelling(words.join('')));

const glosses = lazy(() =>
  Object.entries(glossary).map(([english, japanese]) => ({
    english,
    japanese: japanese.map(foldPast),
  })),
);

function termsOf(phrases: readonly Words[]): Terms {
  const distinct = new Map(phrases.map((words) => [words.join(' '), words]));
  const meant = glosses().filter(({ japanese }) => japanese.some((word) => distinct.has(word)));

  return {
    fold: foldPast,
    phrases: [...distinct.values()].map((words) => words.map(wordPattern)),
    inEnglish: meant.map(({ english }) => foldPast(english)),
  };
}

/**
 * What a query may mean, from the literal to the loose. Last come its bare words, which only the
 * logged foods can give a further meaning: see `dividedBy`.
 * @param tags The names of the memo icons, each after a #.
 */
export function* meaningsOf(query: string, tags: readonly string[]): Generator<Terms | Words> {
  const text = foldWidthAndCase(query).slice(0, MAX_QUERY_LENGTH).trim();
  const words = foldKeepingPlurals(text);
  const parts = text.split(/\s+/);
  const isTag = (part: string) => tags.some((tag) => foldWidthAndCase(tag) === part);
  if (text === '') return;

  if (words.length === 0 || SIGN.test(text)) {
    const phrase = parts.map((part) => literalPattern(part, isTag(part) && /[a-z]$/.test(part)));
    yield { fold: foldWidthAndCase, phrases: [phrase], inEnglish: [] };
  }
  if (words.length === 0 || parts.some(isTag)) return;

  yield termsOf([words, ...telling(readText(text).map(foldKeepingPlurals))]);

  const looser = interpret(text)
    .flatMap((phrase) => [phrase, ...translations(phrase)])
    .filter((phrase) => phrase.text !== foldText(text));
  yield termsOf(telling(looser.map((phrase) => phrase.words)));
  if (words.some(isCompound)) yield words;
}

/** Words that were run together, told apart as these folded foods have them. */
export const dividedBy = (foodTexts: readonly string[], words: Words) =>
  termsOf(foodTexts.map((food) => piecesOf(words, food)).filter((pieces) => pieces !== null));

/** A food that divides the words has all their Japanese letters, but for particles between pieces. */
export const lettersToDivide = (words: Words) =>
  words
    .filter(isCompound)
    .flatMap((word) =>
      Array.from(word).filter(
        (letter) => word.endsWith(letter) || !vocabulary.particles.includes(letter),
      ),
    );

/** Builds the lists that a query is read by, so that the first keystroke need not. */
export const prepareMeanings = () => void meaningsOf('ご飯', []).next();
