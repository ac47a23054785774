import path from 'node:path';
import { z } from 'zod';
import { nameList, ownTable } from '../tables/own-table';
import { anyWordOf } from './any-word';

/** The words of food names. The first Japanese form is the likeliest on a pack. */
export const ENGLISH_WORDS = ownTable(
  path.join(__dirname, 'english-words.tsv'),
  z.object({ en: z.string(), ja: nameList }),
);

const JAPANESE = new Map(ENGLISH_WORDS.map(({ en, ja }) => [en.toLowerCase(), ja[0]]));
const ENGLISH_WORD = new RegExp(String.raw`\b(${anyWordOf([...JAPANESE.keys()])})s?\b ?`, 'gi');

/** A text with each English word that is known put into Japanese. */
export const withJapaneseWords = (text: string) =>
  /[a-z]/i.test(text)
    ? text
        .replace(/\bchoco\b/gi, 'chocolate')
        .replace(/\bflavor\b/gi, 'flavour')
        .replace(ENGLISH_WORD, (found, word: string) => JAPANESE.get(word.toLowerCase()) ?? found)
    : text;

/** English words in Japanese, or as they are unless every one of them is known. */
export function inJapanese(text: string): string {
  const japanese = withJapaneseWords(text);
  return /[a-z]/i.test(japanese) ? text : japanese.replace(/, ?/g, '・').replaceAll('& ', '&');
}
