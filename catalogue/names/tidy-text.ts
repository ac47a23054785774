import { titleCase } from 'title-case';
import type { Localized } from '../../src/core/text/language';
import { rewrite, type Rewrites } from './rewrite';

export const isJapanese = (text: string) =>
  /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u.test(text);

/** Trade marks, invisible characters, and what an earlier conversion could not read. */
const NOISE = /[®™©\p{Cf}\ufffd]/gu;

const JAPANESE_STYLE: Rewrites = [
  [/(?<=[ァ-ヶ])[―−‐]/g, 'ー'],
  [/~/g, '〜'],
  [/·/g, '・'],
  [/\) ?\(/g, '・'],
  [/ ?\( ?/g, '（'],
  [/ ?\) ?/g, '）'],
];

const ENGLISH_STYLE: Rewrites = [
  [/[‘’`]/g, "'"],
  [/[“”]/g, '"'],
  [/,? ?\( ?/g, ' ('],
  [/ (?=[,)])/g, ''],
  [/^[-,;:. ]+|[-,;: ]+$/g, ''],
];

const INITIALISMS = /\b(bbq|blt|ipa|usa|usda|pb&j|pb|m&m|a&w|gmo|dha|mct|ny|xl|iqf)\b/gi;

/** One width for each character, and one space between words. */
export const plainText = (text: string) =>
  text
    .replace(NOISE, '')
    .normalize('NFKC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** A plain text under its language, punctuated as the catalogue writes that language. */
export const inItsLanguage = (text: string): Partial<Localized> =>
  isJapanese(text) ? { ja: rewrite(text, JAPANESE_STYLE) } : { en: rewrite(text, ENGLISH_STYLE) };

export const inTitleCase = (text: string) =>
  titleCase(text.toLowerCase()).replace(INITIALISMS, (letters) => letters.toUpperCase());
