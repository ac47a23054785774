// Which foods are worth ranking. They are stored likeliest first, so each lookup takes the first few.
import type { Market } from '../foods/market';
import { marketTerm, nameTerm, wordTerms, type Lookup, type Term } from './full-text';
import type { Phrase } from './meanings/query';
import { hasKanji, isCompound, isTelling } from './words/fold';
import vocabulary from './words/vocabulary.json';

const LIMIT = { names: 10, nameStarts: 50, words: 50, lesser: 20 };

function lookup(groups: readonly Term[][], limit: number): Lookup[] {
  const distinct = new Map(groups.map((terms) => [terms.map((term) => term.token).join(), terms]));
  return distinct.size > 0 ? [{ anyOf: [...distinct.values()], limit }] : [];
}

/** So many foods have these that looking them up takes long and sifts out little. */
const COMMONEST_WORDS = new Set(vocabulary.commonestWords.split(' '));

function termsOf({ words }: Pick<Phrase, 'words'>): Term[] {
  const sifting = words.filter((word, at) => at === 0 || !COMMONEST_WORDS.has(word));
  return [...new Set(sifting)].flatMap(wordTerms);
}

export const byWords = (groups: readonly Pick<Phrase, 'words'>[], limit = LIMIT.words) =>
  lookup(groups.map(termsOf), limit);

export function byName(phrases: readonly Phrase[]): Lookup[] {
  const terms = phrases.map(({ sound }) => [nameTerm(sound)]);
  return lookup(terms, LIMIT.names);
}

/** Each kind of match is asked for apart, so that a common kind cannot crowd out a better one. */
export function byMeanings(typed: Phrase, others: readonly Phrase[], home: Market): Lookup[] {
  const common = [...byName([typed, ...others]), ...byWords(others, LIMIT.lesser)];
  const isJapanese = typed.words.some(isCompound);

  if (isJapanese && !typed.isTelling) {
    const startsName = { ...nameTerm(typed.sound), isPrefix: true };
    return [
      ...common,
      ...lookup([[startsName]], LIMIT.nameStarts),
      ...byWords([typed], LIMIT.lesser),
    ];
  }

  // Japan's foods are stored first, so they could use up the limit of another market's user.
  const atHome = home === 'jp' || isJapanese ? [] : [[...termsOf(typed), marketTerm(home)]];
  return [...common, ...byWords([typed]), ...lookup(atHome, LIMIT.lesser)];
}

/** A phrase with only so many kana from each end of its compounds. A kanji says as much as two. */
function endsOf({ words }: Phrase, first: number, last: number) {
  const lengthAt = (letter: string, kana: number) =>
    hasKanji(letter) ? Math.ceil(kana / 2) : kana;
  const ends = (word: string) => [
    word.slice(0, lengthAt(word.charAt(0), first)),
    word.slice(-lengthAt(word.slice(-1), last)),
  ];
  return { words: words.flatMap((word) => (isCompound(word) ? ends(word) : word)) };
}

const isDivisible = (word: string) => isCompound(word) && word.length > 1 && isTelling(word);

/** However a compound divides, a food that has its pieces has its first and its last letters. */
export function byEnds(typed: Phrase, others: readonly Phrase[]): Lookup[] {
  if (!typed.words.some(isDivisible)) return [];

  return [
    ...byWords([typed, ...others].map((phrase) => endsOf(phrase, 2, 2))),
    // Longer ends help where short ones match too many, and one letter finds a word just begun.
    ...byWords([endsOf(typed, 3, 3)], LIMIT.lesser),
    ...byWords([endsOf(typed, 2, 6)], LIMIT.lesser),
    ...byWords([endsOf(typed, 3, 1)], LIMIT.lesser),
  ];
}
