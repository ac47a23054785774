// Other ways to put a query that ask for the same food.
import { oneOf, plainTokens, readerOf } from '../words/dictionary';
import { foldText, isTelling } from '../words/fold';
import vocabulary from '../words/vocabulary.json';
import informalEnglish from './informal-english.json';
import synonyms from './synonyms.json';

const { asides, joiningWords, stemsBeforeDroppedDouble } = vocabulary;

/** Folding drops the ッ of ッティ, but cannot do so until the ティ has been typed. */
const PENDING_DOUBLE = new RegExp(`(?<=${oneOf(stemsBeforeDroppedDouble)})[ッっ](?=[テて]?$)`);
const JOINING_WORDS = new RegExp(`(?<=\\S )${oneOf(joiningWords)} (?=\\S)`, 'gi');

/** A query without each kind of thing that names mostly leave out, starting with a polite お. */
export const plainerForms = (text: string) => [
  text.startsWith('お') && isTelling(text.slice(1)) ? text.slice(1) : text,
  text.replace(JOINING_WORDS, ''),
  text.replace(PENDING_DOUBLE, ''),
  text.replace(/(?<=[^ 風]{2})風?味$/, ''),
];

/** Words for how a food was cut or served, or where it came from. Few names have them. */
const ASIDES = new RegExp(
  [
    `^${oneOf(asides.articles)} `,
    `^${oneOf(asides.leadingMeasures)}s?(?: of)? `,
    `\\b(?:${oneOf(asides.sizes)} )?${oneOf(asides.measures)}s? of `,
    `\\b${oneOf(asides.adjectives)} `,
    `^${oneOf(asides.origins)}の?`,
    `^${oneOf(asides.places)}[の ]`,
    `^${oneOf(asides.prefixes)}(?=[^ッっー].)`,
    ` ${oneOf(asides.lastWords)}$`,
  ].join('|'),
  'gi',
);

export const withoutAsides = (text: string) => text.replace(ASIDES, '');

const paraphrase = readerOf(informalEnglish);

/** English words with their short forms, slang and British terms put as the sources put them. */
export const paraphrases = (words: readonly string[]) =>
  paraphrase(plainTokens(words)).map((each) => each.join(' '));

const wordsOf = (list: string) => list.split(' ').map(foldText);

/** In "ブレッド > パン" only the first is exchanged, since the second finds enough by itself. */
const SYNONYMS = synonyms.map((group) => {
  const [typed = '', meant = typed] = group.split(' > ');
  return { typed: wordsOf(typed), meant: wordsOf(meant) };
});
const ANY_SYNONYM = new RegExp(SYNONYMS.flatMap(({ typed }) => typed).join('|'));

/** A folded text with one word at a time exchanged for another of the same meaning. */
export const withSynonyms = (text: string) =>
  (ANY_SYNONYM.test(text) ? SYNONYMS : []).flatMap(({ typed, meant }) => {
    const used = typed.find((word) => text.includes(word));
    return used
      ? meant.filter((word) => word !== used).map((word) => text.replace(used, word))
      : [];
  });
