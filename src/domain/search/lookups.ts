// Which foods are worth ranking. They are stored likeliest first, so each lookup takes the first few.
import { hasKanji, isCompound, isTelling } from './fold';
import { marketTerm, nameTerm, wordTerm, type Lookup, type Term } from './full-text';
import type { Market } from './market';
import type { Phrase } from './query';

const LIMIT = { names: 10, nameStarts: 80, words: 50, lesser: 20 };

function lookup(groups: readonly Term[][], limit: number): Lookup[] {
  const distinct = new Map(groups.map((terms) => [terms.map((term) => term.token).join(), terms]));
  return distinct.size > 0 ? [{ anyOf: [...distinct.values()], limit }] : [];
}

export function byWords(groups: readonly Pick<Phrase, 'words'>[], limit = LIMIT.words): Lookup[] {
  const terms = groups.map(({ words }) => words.map(wordTerm));
  return lookup(terms, limit);
}

export function byName(phrases: readonly Phrase[]): Lookup[] {
  const terms = phrases.map(({ sound }) => [nameTerm(sound)]);
  return lookup(terms, LIMIT.names);
}

/** Each kind of match is asked for apart, so that a common kind cannot crowd out a better one. */
export function byMeanings(typed: Phrase, others: readonly Phrase[], home: Market): Lookup[] {
  const common = [...byName([typed, ...others]), ...byWords(others, LIMIT.lesser)];
  const isJapanese = typed.words.some(isCompound);

  if (isJapanese && !isTelling(typed.letters)) {
    const startsName = { ...nameTerm(typed.sound), isPrefix: true };
    return [...common, ...lookup([[startsName]], LIMIT.nameStarts), ...byWords([typed])];
  }

  // Japan's foods are stored first, so they could use up the limit of another market's user.
  const atHome =
    home === 'jp' || isJapanese ? [] : [[...typed.words.map(wordTerm), marketTerm(home)]];
  return [...common, ...byWords([typed]), ...lookup(atHome, LIMIT.lesser)];
}

/** How many kana to take from each end of a compound. A kanji says as much as two. */
interface Ends {
  first: number;
  last: number;
}

/** One lookup each: those that sift best, those that miss nothing, and a last word just begun. */
const ENDS: Ends[][] = [
  [
    { first: 3, last: 3 },
    { first: 2, last: 6 },
    { first: 6, last: 2 },
  ],
  [{ first: 2, last: 2 }],
  [{ first: 3, last: 1 }],
];

function endsOf(word: string, { first, last }: Ends): string[] {
  if (!isCompound(word)) return [word];

  return [
    word.slice(0, hasKanji(word.charAt(0)) ? Math.ceil(first / 2) : first),
    word.slice(-(hasKanji(word.slice(-1)) ? Math.ceil(last / 2) : last)),
  ];
}

const isDivisible = (word: string) => isCompound(word) && word.length > 1 && isTelling(word);

/** However a compound divides, a food that has its pieces has its first and its last letters. */
export function byEnds(phrases: readonly Phrase[]): Lookup[] {
  const divisible = phrases.filter(({ words }) => words.some(isDivisible));
  const groupsBy = (ends: Ends) =>
    divisible.map(({ words }) => ({ words: words.flatMap((word) => endsOf(word, ends)) }));

  return ENDS.flatMap((ends, at) =>
    byWords(ends.flatMap(groupsBy), at === 0 ? LIMIT.words : LIMIT.lesser),
  );
}
