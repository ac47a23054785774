import { memoize, partition } from 'es-toolkit';
import { anyWordOf } from '../names/any-word';
import { isJapanese } from '../names/tidy-text';
import { KINDS, UNKNOWN_KIND, type Kind } from './kinds';

const KIND_BY_WORD = new Map(KINDS.flatMap((kind) => kind.words.map((word) => [word, kind])));

const [JAPANESE, ENGLISH] = partition([...KIND_BY_WORD.keys()], isJapanese);
const ENGLISH_WORD = String.raw`\b${anyWordOf(ENGLISH)}(?=(?:e?s)?\b)`;

/** A shorter word is inside others by chance, as ルー is in フルーツ, unless it ends the name. */
const MIN_LENGTH_INSIDE = 4;
const LONG_WORD = anyWordOf(JAPANESE.filter((word) => word.length >= MIN_LENGTH_INSIDE));

const SURE_WORD = new RegExp(
  `${LONG_WORD}(?![風味用]|シート)|${anyWordOf(JAPANESE)}(?![ぁ-龥])|${ENGLISH_WORD}`,
  'g',
);
const ANY_WORD = new RegExp(`${anyWordOf(JAPANESE)}|${ENGLISH_WORD}`, 'g');

/** What is in brackets, a flavour, a side or a size does not say what the food is. */
const ASIDES =
  /[(（].*?[)）]|[〜~].*[〜~]$| \S+(味|仕立て|入り|付き?)(?= |$)| with .*|[中大激]辛|[甘辛]口|大盛り?|無糖|[スプ]ライス|フルーツ|ミニ|ビッグ|ゼロ|セット/g;

/** The kind that each word of a name ends with, since a compound names the food last. */
const kindsIn = (text: string, pattern: RegExp) =>
  text.split(' ').flatMap((word) => KIND_BY_WORD.get(word.match(pattern)?.at(-1) ?? '') ?? []);

export const sureKindsIn = (name: string) =>
  kindsIn(name.toLowerCase().replace(ASIDES, ' '), SURE_WORD);

/** What kind of food a pack holds, where its name leaves little doubt. */
export const kindOf = memoize((name: string): Kind => {
  const kinds = sureKindsIn(name);
  const leading = isJapanese(name) ? kinds.find((kind) => kind.leadsName) : undefined;
  return leading ?? kinds.at(-1) ?? UNKNOWN_KIND;
});

/** Every kind that a name mentions, also by a word that is there by chance. */
export const mentionedKindsIn = (name: string) =>
  (
    name
      .toLowerCase()
      .replace(/[スプ]ライス|フルーツ/g, ' ')
      .match(ANY_WORD) ?? []
  ).flatMap((word) => KIND_BY_WORD.get(word) ?? []);
