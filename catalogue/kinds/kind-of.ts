import { memoize, partition, uniq } from 'es-toolkit';
import { anyWordOf } from '../names/any-word';
import { isJapanese } from '../names/tidy-text';
import { KINDS, UNKNOWN_KIND, type Kind } from './kinds';

const WORDS = uniq(KINDS.flatMap(({ words }) => words));

const kindsOfWord = memoize((word: string) => KINDS.filter(({ words }) => words.includes(word)));
const likeliestKindOf = (word: string) => kindsOfWord(word).slice(0, 1);

const [JAPANESE, ENGLISH] = partition(WORDS, isJapanese);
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
  /[(（].*?[)）]|[〜~].*[〜~]$| \S+(味|仕立て|入り|付き?)(?= |$)| with .*|[中大激]辛|[甘辛]口|大盛り?|無糖|ミニ|ビッグ|ゼロ|セット/g;

/** These have a kind's word in them by chance, such as ライス, ルー or ロール. */
const FALSE_FRIENDS = /[スプ]ライス|フルーツ|コレステロール|(?<![ァ-ヶ])ラ・?フランス|のきもち/g;

const comparable = (name: string) => name.toLowerCase().replace(FALSE_FRIENDS, ' ');

/** The word of a kind that each part of a name ends with, since a compound names the food last. */
const sureWordsIn = (name: string) =>
  comparable(name)
    .replace(ASIDES, ' ')
    .split(' ')
    .flatMap((part) => part.match(SURE_WORD)?.at(-1) ?? []);

export const sureKindsIn = (name: string) => sureWordsIn(name).flatMap(likeliestKindOf);

/** The kinds of food that a pack of this name may hold, likeliest first. */
export const kindsOf = memoize((name: string): Kind[] => {
  const leads = (word: string) => isJapanese(name) && kindsOfWord(word)[0]?.leadsName === true;
  const [leading, others] = partition(sureWordsIn(name), leads);
  return [...leading, ...others.reverse()].flatMap((word) => kindsOfWord(word));
});

export const kindOf = (name: string) => kindsOf(name)[0] ?? UNKNOWN_KIND;

/** Every kind that a name mentions, also by a word that is there by chance. */
export const mentionedKindsIn = (name: string) =>
  (comparable(name).match(ANY_WORD) ?? []).flatMap(likeliestKindOf);
