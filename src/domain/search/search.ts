import type { Language } from '../language';
import { byEnds, byName, byWords, lookupsFor, type Lookup } from './full-text';
import { byUnslippedParts, corrections, endsOf, withoutOneWord } from './guess';
import { MARKET_OF } from './market';
import { interpret, type Phrase } from './query';
import { findHits, rank, type Candidate, type Hit } from './rank';

const MAX_RESULTS = 50;

/** Each looser way to search is tried only while the best hit costs more than this. */
const TRY_ABOVE_COST = { dividing: 6, mending: 24, shortening: 33 };

/** Guesses multiply with a query's length, and a sentence is no mistyped name. */
const MAX_GUESSED_LENGTH = 32;

interface Shelf<Item> {
  language: Language;
  /** The foods that any of the lookups asks for, each once, in the catalogue's order. */
  lookUp: (lookups: readonly Lookup[]) => Promise<Candidate<Item>[]>;
  /** Foods to weigh whatever the lookups find: the user's own, and those that they eat. */
  familiar?: readonly Candidate<Item>[];
}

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
  const hits = findHits(await fetch(lookupsFor(meanings, home)), meanings, home);
  const allCostOver = (cost: number) => hits.every((hit) => hit.cost > cost);

  if (allCostOver(TRY_ABOVE_COST.dividing)) {
    hits.push(...findHits(await fetch(byEnds(meanings)), meanings, home));
  }
  hits.unshift(...findHits(familiar, meanings, home));

  async function guess(
    phrases: readonly Phrase[],
    lookups = [...byName(phrases), ...byWords(phrases.map((phrase) => phrase.words))],
  ) {
    const found = findHits([...familiar, ...(await fetch(lookups))], phrases, home);
    hits.push(...found.map((hit): Hit<Item> => ({ ...hit, spells: 'part' })));
  }

  if (words.join('').length <= MAX_GUESSED_LENGTH) {
    if (allCostOver(TRY_ABOVE_COST.mending)) {
      await guess(corrections(words, [...familiar, ...(await fetch(byUnslippedParts(words)))]));
    }
    if (allCostOver(TRY_ABOVE_COST.shortening)) await guess(withoutOneWord(words));
    if (allCostOver(TRY_ABOVE_COST.shortening)) await guess(endsOf(words), byName(endsOf(words)));
  }
  return rank(hits).slice(0, MAX_RESULTS);
}
