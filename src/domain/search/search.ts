import type { Language } from '../language';
import { byEnds, byName, byWords, lookupsFor, type Lookup } from './full-text';
import { byUnslippedParts, corrections, endsOf, withoutOneWord } from './guess';
import { MARKET_OF } from './market';
import { interpret, type Phrase } from './query';
import { findHits, rank, type Candidate, type Hit } from './rank';

const MAX_RESULTS = 50;

/** A search looks no further once it has a hit this cheap, an exact one, or this many. */
const ENOUGH = { cost: 12, hits: 20 };

/** Guesses multiply with a query's length, and a sentence is no mistyped name. */
const MAX_GUESSED_LENGTH = 32;

interface Shelf<Item> {
  language: Language;
  /** The foods that any of the lookups asks for, each once, in the catalogue's order. */
  lookUp: (lookups: readonly Lookup[]) => Promise<Candidate<Item>[]>;
  /** Foods to weigh whatever the lookups find: the user's own, and those that they eat. */
  familiar?: readonly Candidate<Item>[];
}

const isEnough = (hits: readonly Hit<unknown>[]) =>
  hits.length >= ENOUGH.hits || hits.some(({ cost, isExact }) => isExact || cost <= ENOUGH.cost);

/** The best answers to a query, from whatever store holds the index. */
export async function search<Item>(
  query: string,
  { language, lookUp, familiar = [] }: Shelf<Item>,
): Promise<Item[]> {
  const home = MARKET_OF[language];
  const meanings = interpret(query);
  const words = meanings[0]?.words;
  if (!words) return [];

  const fetch = async (lookups: readonly Lookup[]) => (lookups.length > 0 ? lookUp(lookups) : []);
  const find = async (phrases: readonly Phrase[], lookups: readonly Lookup[]) =>
    findHits(await fetch(lookups), phrases, home);
  const guess = async (phrases: readonly Phrase[]) => [
    ...findHits(familiar, phrases, home),
    ...(await find(phrases, [
      ...byName(phrases),
      ...byWords(phrases.map((phrase) => phrase.words)),
    ])),
  ];

  const hits = await find(meanings, lookupsFor(meanings, home));
  if (!isEnough(hits)) hits.push(...(await find(meanings, byEnds(meanings))));
  hits.unshift(...findHits(familiar, meanings, home));

  if (!isEnough(hits) && words.join('').length <= MAX_GUESSED_LENGTH) {
    const spelt = [...familiar, ...(await fetch(byUnslippedParts(words)))];
    hits.push(...(await guess(corrections(words, spelt))));
    if (hits.length === 0) hits.push(...(await guess(withoutOneWord(words))));
    if (hits.length === 0) hits.push(...(await find(endsOf(words), byName(endsOf(words)))));
  }
  return rank(hits).slice(0, MAX_RESULTS);
}
